import { getUnixTime, subHours } from "date-fns";
import type { Hono } from "hono";

import type { StravaConfig } from "@/server/src/strava/config";

import type { ServerUrls } from "../server-urls";
import { buildStravaActivity } from "./activities";
import { createApiRoutes } from "./api-routes";
import { FakeAthletes } from "./athletes";
import { FAKE_STRAVA_PATH, updateFakeAthleteEndpoint, type FakeAthlete } from "./endpoints";
import { CLIENT_CREDENTIALS, createOAuthRoutes } from "./oauth-routes";
import { renderUploadPage } from "./pages";

export const WEBHOOK_TOKEN = "development-webhook-token";

interface WebhookEvent {
  object_type: "activity" | "athlete";
  aspect_type: "create" | "update" | "delete";
  object_id: number;
  owner_id: number;
  updates?: Record<string, string>;
}

export function sendWebhookEvent(serverUrl: string, event: WebhookEvent): Promise<Response> {
  return fetch(`${serverUrl}/strava/webhook/${WEBHOOK_TOKEN}`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({
      subscription_id: 1,
      event_time: getUnixTime(new Date()),
      updates: {},
      ...event,
    }),
  });
}

/** Serves Strava's OAuth and API routes on `app`, and returns the configuration that points to them. */
export function addFakeStrava(app: Hono, urls: ServerUrls): StravaConfig {
  const athletes = new FakeAthletes();
  app.route(`${FAKE_STRAVA_PATH}/oauth`, createOAuthRoutes(athletes));
  app.route(`${FAKE_STRAVA_PATH}/api`, createApiRoutes(athletes));

  app.on(updateFakeAthleteEndpoint.method, updateFakeAthleteEndpoint.path, async (context) => {
    const athlete = athletes.getAthlete(context.req.param("id") ?? "");
    return context.json(Object.assign(athlete, await context.req.json<Partial<FakeAthlete>>()));
  });

  app.get(FAKE_STRAVA_PATH, (context) => context.html(renderUploadPage()));
  app.post(FAKE_STRAVA_PATH, async (context) => {
    const { athleteId = "" } = await context.req.parseBody<Record<string, string>>();
    const activity = buildStravaActivity(subHours(new Date(), 1), { gear_id: "b1" });
    athletes.getAthlete(athleteId).activities.push(activity);
    const { status } = await sendWebhookEvent(urls.localUrl, {
      object_type: "activity",
      aspect_type: "create",
      object_id: activity.id,
      owner_id: Number(athleteId),
    });
    return context.text(`Uploaded activity ${activity.id}. The webhook returned status ${status}.`);
  });

  return {
    ...CLIENT_CREDENTIALS,
    webhookToken: WEBHOOK_TOKEN,
    apiUrl: `${urls.localUrl}${FAKE_STRAVA_PATH}/api`,
    oauthUrl: `${urls.localUrl}${FAKE_STRAVA_PATH}/oauth`,
    authorizeUrl: `${urls.publicUrl}${FAKE_STRAVA_PATH}/oauth/mobile/authorize`,
  };
}
