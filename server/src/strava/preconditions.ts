import { ApiError } from "@detent/domain/api";
import { hasActiveSubscription, INTEGRATION_IDS, type Integration } from "@detent/domain/records";

import type { Queryable } from "../db/database.ts";
import type { AppDependencies } from "../dependencies.ts";
import { findRecord, getRecord } from "../records/read-records.ts";
import type { StravaConfig } from "./config.ts";

export function getStravaConfig({ strava }: AppDependencies): StravaConfig {
  if (!strava) throw new ApiError("provider_not_configured", "STRAVA_CLIENT_ID is not set");
  return strava;
}

export async function assertSubscription(
  { database, getNow }: AppDependencies,
  userId: string,
): Promise<void> {
  const user = await getRecord(database, userId, "user", userId);
  if (!hasActiveSubscription(user, getNow())) {
    throw new ApiError("subscription_required", "ride import requires an active subscription");
  }
}

/** Throws `invalid_state` unless Strava is connected. */
export async function getConnectedIntegration(
  queryable: Queryable,
  userId: string,
): Promise<Integration> {
  const integration = await findRecord(queryable, userId, "integration", INTEGRATION_IDS.strava);
  if (!integration?.connected) throw new ApiError("invalid_state", "Strava is not connected");
  return integration;
}
