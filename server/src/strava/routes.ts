import {
  authorizeStravaEndpoint,
  connectStravaEndpoint,
  disconnectStravaEndpoint,
  importStravaEndpoint,
  mapStravaGearEndpoint,
} from "@detent/domain/api";
import { createTextSchema, idSchema, serviceItemSchema, TEXT_LIMITS } from "@detent/domain/records";
import { array, boolean, object } from "yup";

import type { AppDependencies } from "../dependencies.ts";
import { EXPIRED_REQUEST_PAGE } from "../http/app-redirect.ts";
import { consumeRateLimit } from "../http/rate-limits.ts";
import { emptyBodySchema, type Router } from "../http/router.ts";
import { writeRecords } from "../records/record-writer.ts";
import {
  buildAppRedirectUrl,
  CALLBACK_PATH,
  connectStrava,
  createAuthorizationUrl,
} from "./connect.ts";
import { disconnectStrava } from "./disconnect.ts";
import { importStravaRides } from "./import-rides.ts";
import { mapGear } from "./map-gear.ts";
import { assertSubscription } from "./preconditions.ts";
import { addWebhookRoutes } from "./webhook.ts";

const MAX_SERVICE_ITEM_COUNT = 1000;

const parameterSchema = createTextSchema(TEXT_LIMITS.message);
const authorizeSchema = object({ redirectUri: parameterSchema });
const grantSchema = object({
  code: parameterSchema,
  state: parameterSchema,
  scope: parameterSchema,
});
const gearTargetSchema = object({ bikeId: idSchema.nullable(), isIgnored: boolean().defined() });
const disconnectSchema = object({
  serviceItems: array(serviceItemSchema.pick(["id", "priorHours"]))
    .max(MAX_SERVICE_ITEM_COUNT)
    .defined(),
});

export function addStravaRoutes(router: Router, dependencies: AppDependencies): void {
  router.addUserEndpoint(authorizeStravaEndpoint, authorizeSchema, async ({ body, userId }) => {
    await assertSubscription(dependencies, userId);
    return {
      authorizationUrl: await createAuthorizationUrl(dependencies, userId, body.redirectUri),
    };
  });

  router.app.get(CALLBACK_PATH, async (context) => {
    const appUrl = await buildAppRedirectUrl(dependencies, context.req.query());
    return appUrl ? context.redirect(appUrl) : context.html(EXPIRED_REQUEST_PAGE, 400);
  });

  router.addUserEndpoint(connectStravaEndpoint, grantSchema, async ({ body, userId }) => {
    await assertSubscription(dependencies, userId);
    await consumeRateLimit(dependencies, "providerCallPerUser", userId);
    await connectStrava(dependencies, userId, body);
    return {};
  });

  router.addUserEndpoint(importStravaEndpoint, emptyBodySchema, async ({ userId }) => {
    await consumeRateLimit(dependencies, "providerCallPerUser", userId);
    return importStravaRides(dependencies, { userId });
  });

  router.addUserEndpoint(
    mapStravaGearEndpoint,
    gearTargetSchema,
    async ({ body, context, userId }) => {
      const gearId = context.req.param("id") ?? "";
      await writeRecords(dependencies.database, userId, (writer) => mapGear(writer, gearId, body));
      return {};
    },
  );

  router.addUserEndpoint(disconnectStravaEndpoint, disconnectSchema, async ({ body, userId }) => {
    await disconnectStrava(dependencies, userId, body.serviceItems);
    return {};
  });

  addWebhookRoutes(router.app, dependencies);
}
