import { addDuplicateRemovalPatches } from "@detent/domain/imports";
import type { BikeRecords, Ride } from "@detent/domain/records";
import {
  buildEditRidePatches,
  buildLogRidePatches,
  buildMoveRidePatches,
  type NewRide,
  type RideDetails,
} from "@detent/domain/rides";
import { buildChangedFieldPatches, buildDeletePatch } from "@detent/domain/sync";

import type { RecordStore } from "../record-store";

/** The ride replaces an import of the same ride, so that its hours count once, offline too. */
export async function logRide(
  store: RecordStore,
  records: BikeRecords,
  ride: NewRide,
): Promise<{ hasReplacedImport: boolean }> {
  const context = store.createPatchContext();
  const ridePatches = buildLogRidePatches(records, ride, context);
  const patches = addDuplicateRemovalPatches(store.records.getValue(), ridePatches, context);
  await store.savePatches(patches);
  return { hasReplacedImport: patches.some(({ type }) => type === "hiddenImport") };
}

export function editRide(
  store: RecordStore,
  records: BikeRecords,
  originalRide: Ride,
  details: RideDetails,
): Promise<void> {
  return store.savePatches(buildEditRidePatches(records, originalRide, details));
}

export function rateRideFeel(store: RecordStore, ride: Ride, feel: number | null): Promise<void> {
  return store.savePatches(buildChangedFieldPatches("ride", ride, { feel }));
}

export function moveRide(store: RecordStore, ride: Ride, bikeId: string): Promise<void> {
  return store.savePatches(buildMoveRidePatches(ride, bikeId));
}

export function deleteRide(store: RecordStore, rideId: string): Promise<void> {
  return store.savePatches([buildDeletePatch("ride", rideId)]);
}
