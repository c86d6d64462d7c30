import type { AccountRecords, Ride } from "../records/index.ts";
import type { Patch, PatchContext } from "../sync/index.ts";
import type { Activity } from "./activity.ts";
import {
  buildDuplicateRemovalPatches,
  listCreatedRides,
  planImport,
  type ImportPlan,
} from "./import-patches.ts";
import type { RideLog } from "./ride-log.ts";
import { calculateRideLogRanges, type TimeRange } from "./time-ranges.ts";

/** Keeps the entries that start between the first range's start and the last range's end. */
function filterByStart<Entry extends { startAt: string }>(
  entries: readonly Entry[],
  ranges: readonly TimeRange[],
): Entry[] {
  const from = ranges[0]?.from ?? "";
  const to = ranges.at(-1)?.to ?? "";
  return entries.filter(({ startAt }) => startAt >= from && startAt <= to);
}

function selectRideLog(account: AccountRecords, startTimes: readonly string[], now: Date): RideLog {
  const ranges = calculateRideLogRanges(startTimes);
  return {
    rides: account.bikes.flatMap(({ rides }) => filterByStart(rides, ranges.rides)),
    hiddenImports: filterByStart(account.hiddenImports, ranges.hiddenImports),
    editedFieldNames: new Map(),
    utcOffsetSec: -now.getTimezoneOffset() * 60,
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
  const storedRides = account.bikes.flatMap(({ rides }) =>
    rides.filter(({ externalId }) => externalIds.has(externalId)),
  );
  const startTimes = [...storedRides, ...activities.map(({ details }) => details)].map(
    ({ startAt }) => startAt,
  );
  return planImport(
    { source: "health", activities, deletedExternalIds: [] },
    selectRideLog(account, startTimes, now),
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
  const log = selectRideLog(
    account,
    newRides.map(({ startAt }) => startAt),
    now,
  );
  const rides = [...log.rides, ...newRides];
  return [...patches, ...buildDuplicateRemovalPatches({ ...log, rides }, createId)];
}

export function listRidesFromSource(account: AccountRecords, source: Ride["source"]): Ride[] {
  return account.bikes.flatMap(({ rides }) => rides.filter((ride) => ride.source === source));
}
