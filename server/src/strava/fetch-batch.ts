import {
  calculateImportStart,
  type GearMapping,
  type ImportBatch,
  type StravaActivity,
} from "@detent/domain/imports";
import type { Integration } from "@detent/domain/records";
import { and, eq, gt, type SQL } from "drizzle-orm";

import type { AppDependencies } from "../dependencies.ts";
import { listRideLogEntries, type RideLogTable } from "../imports/load-ride-log.ts";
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

type ActivityChanges = Pick<StravaBatch, "activities" | "deletedExternalIds">;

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
  buildCondition: (table: RideLogTable) => SQL,
): Promise<string[]> {
  const entries = await listRideLogEntries(database, userId, (table) =>
    and(eq(table.source, "strava"), buildCondition(table)),
  );
  return entries.flatMap(({ externalId }) => externalId ?? []);
}

/** Only status 404 for an activity confirms its deletion. */
async function fetchActivitiesById(
  client: StravaApiClient,
  activityIds: string[],
): Promise<ActivityChanges> {
  const activities: StravaActivity[] = [];
  const deletedExternalIds: string[] = [];
  for (const id of activityIds) {
    const activity = await client.findActivity(id);
    if (activity === "deleted") deletedExternalIds.push(id);
    else if (activity !== "malformed") activities.push(activity);
  }
  return { activities, deletedExternalIds };
}

/** Lists the activities after `windowStart`, and checks the stored ones that the list omits. */
async function fetchWindowChanges(
  dependencies: AppDependencies,
  client: StravaApiClient,
  windowStart: string,
): Promise<ActivityChanges> {
  const listedActivities = await client.listActivities(windowStart);
  const listedIds = new Set(listedActivities.map(({ externalId }) => externalId));
  const storedIds = await listStoredActivityIds(dependencies, client.userId, (table) =>
    gt(table.startAt, windowStart),
  );
  const unlistedIds = storedIds.filter((id) => !listedIds.has(id));
  const changes = await fetchActivitiesById(client, unlistedIds.slice(0, MAX_DELETION_CHECK_COUNT));
  return { ...changes, activities: [...listedActivities, ...changes.activities] };
}

/**
 * Strava sends an event for an edit of an activity of any age. One that is not stored and is older
 * than a first import is left out, because its hours would count on today's bike.
 */
async function fetchEventChanges(
  dependencies: AppDependencies,
  client: StravaApiClient,
  activityId: string,
): Promise<ActivityChanges> {
  const changes = await fetchActivitiesById(client, [activityId]);
  const storedIds = await listStoredActivityIds(dependencies, client.userId, (table) =>
    eq(table.externalId, activityId),
  );
  if (storedIds.length > 0) return changes;

  const earliestStart = calculateImportStart(null, dependencies.getNow());
  const activities = changes.activities.filter(({ details }) => details.startAt > earliestStart);
  return { ...changes, activities };
}

/** Reads the job's activity or the import window. */
export async function fetchStravaBatch(
  dependencies: AppDependencies,
  { userId, activityId, startedAfter }: ImportJob,
  integration: Integration,
): Promise<StravaBatch> {
  const client = new StravaApiClient(dependencies, userId);
  const windowStart =
    startedAfter ?? calculateImportStart(integration.lastSyncAt, dependencies.getNow());
  const changes = activityId
    ? await fetchEventChanges(dependencies, client, activityId)
    : await fetchWindowChanges(dependencies, client, windowStart);
  const newGearMappings = await fetchNewGearMappings(client, changes.activities, integration);
  return { source: "strava", ...changes, newGearMappings };
}
