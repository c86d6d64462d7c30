import { ApiError, validateInput } from "@detent/domain/api";
import { eq } from "drizzle-orm";
import type { Hono } from "hono";
import { number, object, string } from "yup";

import { stravaConnections } from "../db/tables/strava.ts";
import type { AppDependencies } from "../dependencies.ts";
import { readJsonBody } from "../http/router.ts";
import { enqueueJob } from "./jobs.ts";
import { getStravaConfig } from "./preconditions.ts";

const WEBHOOK_PATH = "/strava/webhook/:token";

const eventSchema = object({
  object_type: string().required(),
  object_id: number().integer().positive().required(),
  owner_id: number().integer().positive().required(),
});

/** Compares keyed hashes, so that the comparison's duration reveals nothing about the token. */
function assertWebhookToken(dependencies: AppDependencies, token = ""): void {
  const { hashText } = dependencies.keyring;
  if (hashText(token) !== hashText(getStravaConfig(dependencies).webhookToken)) {
    throw new ApiError("unauthorized", "the token does not equal STRAVA_WEBHOOK_TOKEN");
  }
}

export function addWebhookRoutes(app: Hono, dependencies: AppDependencies): void {
  const { database } = dependencies;

  app.get(WEBHOOK_PATH, (context) => {
    assertWebhookToken(dependencies, context.req.param("token"));
    assertWebhookToken(dependencies, context.req.query("hub.verify_token"));
    return context.json({ "hub.challenge": context.req.query("hub.challenge") });
  });

  // Strava allows 2 s for the response. The job trusts no event: it asks the API what changed,
  // and an athlete's deauthorization appears there as a rejected token.
  app.post(WEBHOOK_PATH, async (context) => {
    assertWebhookToken(dependencies, context.req.param("token"));
    const event = validateInput(eventSchema, await readJsonBody(context));
    const connections = await database
      .select({ userId: stravaConnections.userId })
      .from(stravaConnections)
      .where(eq(stravaConnections.athleteId, String(event.owner_id)));

    const target = event.object_type === "activity" ? { activityId: String(event.object_id) } : {};
    for (const { userId } of connections) {
      await enqueueJob(database, "importStravaRides", { userId, ...target });
    }
    return context.json({});
  });
}
