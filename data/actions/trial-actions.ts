import type { BikeRecords, Outcome, Ride } from "@detent/domain/records";
import {
  buildRevertPatches,
  buildRideOutcomePatches,
  buildTrialOutcomePatches,
  findRevertOffer,
  type RevertOffer,
} from "@detent/domain/trials";

import type { RecordStore } from "../record-store";

export function rateTrial(
  store: RecordStore,
  records: BikeRecords,
  outcome: Outcome,
): Promise<void> {
  const { now } = store.createPatchContext();
  return store.savePatches(buildTrialOutcomePatches(records, outcome, now));
}

export function rateRideOutcome(
  store: RecordStore,
  records: BikeRecords,
  ride: Ride,
  outcome: Outcome,
): Promise<void> {
  const { now } = store.createPatchContext();
  return store.savePatches(buildRideOutcomePatches(records, ride, outcome, now));
}

/** Reads the store, which holds a rating before the screen that saved it has rendered again. */
export function readRevertOffer(store: RecordStore, bikeId: string): RevertOffer | undefined {
  const records = store.records.getValue().bikes.find(({ bike }) => bike.id === bikeId);
  return records && findRevertOffer(records);
}

export function revertTrial(store: RecordStore, records: BikeRecords): Promise<void> {
  return store.savePatches(buildRevertPatches(records, store.createPatchContext()));
}
