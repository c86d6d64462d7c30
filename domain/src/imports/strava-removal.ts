import type { CarriedHours } from "../api/index.ts";
import type { AccountRecords, BikeRecords, Ride } from "../records/index.ts";
import {
  listServiceProgress,
  SECONDS_PER_HOUR,
  sumRideSeconds,
  type ServiceProgress,
} from "../service/index.ts";
import type { Patch, PatchContext } from "../sync/index.ts";
import { detachRide, findHiddenCopy } from "./provider-changes.ts";
import { EMPTY_RIDE_LOG, RideLogDraft, type RideLog } from "./ride-log.ts";

/** A service item that counts rides which disconnecting Strava deletes. */
export interface AffectedServiceItem extends ServiceProgress {
  /** The hours of the rides that remain, which is the least total that the item can have. */
  remainingRideHours: number;
  /** The part of remainingRideHours from manual rides. */
  manualRideHours: number;
}

export interface StravaRemovalPreview {
  deletedRideCount: number;
  /** Rides that stay without Strava's data. */
  keptRideCount: number;
  affectedItems: AffectedServiceItem[];
}

function removeStravaData(log: RideLog, createId: () => string): RideLogDraft {
  const draft = new RideLogDraft(log, createId);
  for (const { id } of draft.listHiddenImports("strava")) draft.hiddenImports.delete(id);

  for (const { rides, hiddenImports } of draft.groupByDay()) {
    for (const ride of rides.filter(({ source }) => source === "strava")) {
      const unusedImports = hiddenImports.filter(({ id }) => draft.hiddenImports.has(id));
      detachRide(draft, ride, findHiddenCopy(ride, unusedImports));
    }
  }
  return draft;
}

/** Removes everything that came from Strava. See `detachRide` for the rides that stay. */
export function buildStravaRemovalPatches(log: RideLog, createId: () => string): Patch[] {
  return removeStravaData(log, createId).buildPatches();
}

function listAffectedItems(
  records: BikeRecords,
  remainingRidesById: ReadonlyMap<string, Ride>,
  now: Date,
): AffectedServiceItem[] {
  const deletedRides = records.rides.filter(({ id }) => !remainingRidesById.has(id));
  const remainingRides = records.rides.flatMap(({ id }) => remainingRidesById.get(id) ?? []);
  const manualRides = remainingRides.filter(({ source }) => source === "manual");
  return listServiceProgress(records, now).flatMap((progress) => {
    const sumHours = (rides: Ride[]) =>
      sumRideSeconds(rides, progress.component, progress.lastDoneAt) / SECONDS_PER_HOUR;
    if (progress.serviceItem.intervalHours === null || sumHours(deletedRides) === 0) return [];
    return {
      ...progress,
      remainingRideHours: sumHours(remainingRides),
      manualRideHours: sumHours(manualRides),
    };
  });
}

export function previewStravaRemoval(
  { bikes, hiddenImports }: AccountRecords,
  { now, createId }: PatchContext,
): StravaRemovalPreview {
  const rides = bikes.flatMap((records) => records.rides);
  const draft = removeStravaData({ ...EMPTY_RIDE_LOG, rides, hiddenImports }, createId);
  const deletedRideCount = rides.length - draft.rides.size;
  return {
    deletedRideCount,
    keptRideCount: rides.filter(({ source }) => source === "strava").length - deletedRideCount,
    affectedItems: bikes.flatMap((records) => listAffectedItems(records, draft.rides, now)),
  };
}

/**
 * Returns the priorHours with which the item totals `confirmedHours` after the removal. Only manual
 * rides are subtracted, because `calculateUsedSeconds` counts earlier imports as part of priorHours.
 */
export function calculateCarriedHours(
  item: AffectedServiceItem,
  confirmedHours: number,
): CarriedHours {
  return {
    id: item.serviceItem.id,
    priorHours: Math.max(0, confirmedHours - item.manualRideHours),
  };
}
