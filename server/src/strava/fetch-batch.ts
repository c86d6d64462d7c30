import {
  calculateImportStart,
  type GearMapping,
  type ImportBatch,
  type StravaActivity,
} from "@detent/domain/imports";
import type { Integration } from "@detent/domain/records";
import { and, eq, gt } from "drizzle-orm";

import type { AppDependencies } from "../dependencies.ts";
import { listRideLogEntries } from "../imports/load-ride-log.ts";
import { StravaApiClient } from "./api-client.ts";
import type { ImportJob } from "./jobs.ts";

/** Each check costs one request of the rate limit. Later imports check the rest. */
const MAX_DELETION_CHECK_COUNT = 20;
const UNNAMED_GEAR_NAME = "Unnamed bike";

export interface StravaBatch extends ImportBatch {
  activities: StravaActivity[];
  /** The bikes of `activities` that the integration does not list yet. */
  newGearMappings: GearMapping[];
}

async function fetchNewGearMappings(
  client: StravaApiClient,
  activities: StravaActivity[],
  { gearMappings }: Integration,
): Promise<GearMapping[]> {
  const rides = activities.filter(({ isOutdoorRide }) => isOutdoorRide);
  const newMappings: GearMapping[] = [];
  for (const gearId of new Set(rides.flatMap(({ details }) => details.gearId ?? []))) {
    if (gearMappings.some((mapping) => mapping.gearId === gearId)) continue;
    const name = (await client.getGearName(gearId)) || UNNAMED_GEAR_NAME;
    newMappings.push({ gearId, name, bikeId: null, isIgnored: false });
  }
  return newMappings;
}

async function listStoredActivityIds(
  { database }: AppDependencies,
  userId: string,
  startedAfter: string,
): Promise<string[]> {
  const entries = await listRideLogEntries(database, userId, (table) =>
    and(eq(table.source, "strava"), gt(table.startAt, startedAfter)),
  );
  return entries.flatMap(({ externalId }) => externalId ?? []);
}

/** Reads the job's activity or the import window. Only status 404 for an activity confirms its deletion. */
export async function fetchStravaBatch(
  dependencies: AppDependencies,
  { userId, activityId, startedAfter }: ImportJob,
  integration: Integration,
): Promise<StravaBatch> {
  const client = new StravaApiClient(dependencies, userId);
  const windowStart =
    startedAfter ?? calculateImportStart(integration.lastSyncAt, dependencies.getNow());
  const activities = activityId ? [] : await client.listActivities(windowStart);
  const expectedIds = activityId
    ? [activityId]
    : await listStoredActivityIds(dependencies, userId, windowStart);

  const listedIds = new Set(activities.map(({ externalId }) => externalId));
  const unlistedIds = expectedIds.filter((id) => !listedIds.has(id));
  const deletedExternalIds: string[] = [];
  for (const id of unlistedIds.slice(0, MAX_DELETION_CHECK_COUNT)) {
    const activity = await client.findActivity(id);
    if (activity === "deleted") deletedExternalIds.push(id);
    else if (activity !== "malformed") activities.push(activity);
  }

  const newGearMappings = await fetchNewGearMappings(client, activities, integration);
  return { source: "strava", activities, deletedExternalIds, newGearMappings };
}
