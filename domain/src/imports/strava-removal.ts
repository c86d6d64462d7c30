import type { CarriedHours } from "../api/index.ts";
import type { AccountRecords, BikeRecords, Ride } from "../records/index.ts";
import {
  listServiceProgress,
  SECONDS_PER_HOUR,
  sumRideSeconds,
  type ServiceProgress,
} from "../service/index.ts";
import type { Patch, PatchContext } from "../sync/index.ts";
import { groupByLocalDay } from "./matching.ts";
import { detachRide, findHiddenCopy } from "./provider-changes.ts";
import { RideLogDraft, type RideLog } from "./ride-log.ts";

/** A service item that counts rides which disconnecting Strava deletes. */
export interface AffectedServiceItem extends ServiceProgress {
  /** The hours of the manual rides that remain. priorHours includes the imported ones. */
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

  const entries = [...draft.listImportedRides("strava"), ...draft.listHiddenImports("health")];
  for (const group of groupByLocalDay(entries, 0)) {
    const healthImports = group.filter((entry) => "reason" in entry);
    for (const ride of group.filter((entry) => "bikeId" in entry)) {
      const unusedImports = healthImports.filter(({ id }) => draft.hiddenImports.has(id));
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
  const manualRides = records.rides.filter(
    ({ id }) => remainingRidesById.get(id)?.source === "manual",
  );
  return listServiceProgress(records, now).flatMap((progress) => {
    const sumHours = (rides: Ride[]) =>
      sumRideSeconds(rides, progress.component, progress.lastDoneAt) / SECONDS_PER_HOUR;
    if (progress.serviceItem.intervalHours === null || sumHours(deletedRides) === 0) return [];
    return { ...progress, manualRideHours: sumHours(manualRides) };
  });
}

export function previewStravaRemoval(
  { bikes, hiddenImports }: AccountRecords,
  { now, createId }: PatchContext,
): StravaRemovalPreview {
  const rides = bikes.flatMap((records) => records.rides);
  const log = { rides, hiddenImports, editedFieldNames: new Map(), utcOffsetSec: null };
  const remainingRidesById = removeStravaData(log, createId).rides;
  const deletedRideCount = rides.length - remainingRidesById.size;
  return {
    deletedRideCount,
    keptRideCount: rides.filter(({ source }) => source === "strava").length - deletedRideCount,
    affectedItems: bikes.flatMap((records) => listAffectedItems(records, remainingRidesById, now)),
  };
}

/** Returns the priorHours with which the item totals `confirmedHours` after the removal. */
export function calculateCarriedHours(
  item: AffectedServiceItem,
  confirmedHours: number,
): CarriedHours {
  return {
    id: item.serviceItem.id,
    priorHours: Math.max(0, confirmedHours - item.manualRideHours),
  };
}
