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

export function logRide(store: RecordStore, records: BikeRecords, ride: NewRide): Promise<void> {
  return store.savePatches(buildLogRidePatches(records, ride, store.createPatchContext()));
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
