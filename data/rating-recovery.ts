import { buildRatingRecoveryPatches } from "@detent/domain/imports";
import type { Ride } from "@detent/domain/records";

import type { RecordStore } from "./record-store";

/** Returns the imported rides that a pending mutation updates. */
export function listEditedImports(store: RecordStore): Ride[] {
  const rideIds = store.outbox.pendingMutations
    .flatMap(({ patches }) => patches)
    .filter(({ operation, type }) => operation === "update" && type === "ride")
    .map(({ id }) => id);
  return [...new Set(rideIds)]
    .flatMap((id) => store.findRecord("ride", id) ?? [])
    .filter(({ source }) => source !== "manual");
}

/** Saves the ratings of the `editedImports` that a sync has deleted, because the server ignored their updates. */
export function recoverRatings(store: RecordStore, editedImports: readonly Ride[]): Promise<void> {
  const deletedRides = editedImports.filter(({ id }) => !store.findRecord("ride", id));
  return store.savePatches(
    buildRatingRecoveryPatches(store.records.getValue(), deletedRides, store.createPatchContext()),
  );
}
