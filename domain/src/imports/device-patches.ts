import type { AccountRecords, Ride } from "../records/index.ts";
import type { Patch, PatchContext } from "../sync/index.ts";
import type { Activity } from "./activity.ts";
import {
  buildDuplicateRemovalPatches,
  listCreatedRides,
  planImport,
  type ImportPlan,
} from "./import-patches.ts";
import { recoverRating } from "./rating-recovery.ts";
import { EMPTY_RIDE_LOG, RideLogDraft, type RideLog } from "./ride-log.ts";
import { calculateRideLogRange } from "./time-ranges.ts";

export function getDeviceUtcOffsetSec(now: Date): number {
  return -now.getTimezoneOffset() * 60;
}

export function listRidesFromSource(account: AccountRecords, source: Ride["source"]): Ride[] {
  return account.bikes.flatMap(({ rides }) => rides.filter((ride) => ride.source === source));
}

/** Selects the records of the days around `entries`. */
function selectRideLog(
  account: AccountRecords,
  entries: readonly Pick<Ride, "startAt">[],
  now: Date,
): RideLog {
  const range = calculateRideLogRange(entries.map(({ startAt }) => startAt));
  if (!range) return EMPTY_RIDE_LOG;
  const isInRange = ({ startAt }: Pick<Ride, "startAt">) =>
    startAt >= range.from && startAt <= range.to;
  return {
    rides: account.bikes.flatMap(({ rides }) => rides.filter(isInRange)),
    hiddenImports: account.hiddenImports.filter(isInRange),
    editedFieldNames: new Map(),
    utcOffsetSec: getDeviceUtcOffsetSec(now),
  };
}

/** An empty result can be a denied permission, so it is an error and does not advance the import window. */
export function planHealthImport(
  account: AccountRecords,
  activities: readonly Activity[],
  { now, createId }: PatchContext,
): ImportPlan {
  if (activities.length === 0) return { patches: [], importedCount: 0, errorCode: "health_empty" };

  // The user can have moved an imported ride to any other date.
  const externalIds = new Set<string | null>(activities.map(({ externalId }) => externalId));
  const storedRides = listRidesFromSource(account, "health").filter(({ externalId }) =>
    externalIds.has(externalId),
  );
  return planImport(
    { source: "health", activities, deletedExternalIds: [] },
    selectRideLog(account, [...storedRides, ...activities.map(({ details }) => details)], now),
    { user: account.user, bikes: account.bikes.map(({ bike }) => bike), gearMappings: [] },
    createId,
  );
}

/** Appends to `patches` the removal of each import that a ride created by `patches` duplicates. */
export function addDuplicateRemovalPatches(
  account: AccountRecords,
  patches: readonly Patch[],
  { now, createId }: PatchContext,
): Patch[] {
  if (account.integrations.length === 0) return [...patches];
  const newRides = listCreatedRides(patches);
  const storedLog = selectRideLog(account, newRides, now);
  const log = { ...storedLog, rides: [...storedLog.rides, ...newRides] };
  return [...patches, ...buildDuplicateRemovalPatches(newRides, log, createId)];
}

export function buildRatingRecoveryPatches(
  account: AccountRecords,
  deletedRides: readonly Ride[],
  { now, createId }: PatchContext,
): Patch[] {
  const draft = new RideLogDraft(selectRideLog(account, deletedRides, now), createId);
  for (const ride of deletedRides) recoverRating(draft, ride);
  return draft.buildPatches();
}
