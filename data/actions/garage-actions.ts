import { buildDeletePatch, buildUpdatePatch } from "@detent/domain/sync";

import type { RecordStore } from "../record-store";

export function setBikeArchived(
  store: RecordStore,
  bikeId: string,
  archived: boolean,
): Promise<void> {
  return store.savePatches([buildUpdatePatch("bike", bikeId, { archived })]);
}

/** The server deletes the bike's other records with it. */
export function deleteBike(store: RecordStore, bikeId: string): Promise<void> {
  return store.savePatches([buildDeletePatch("bike", bikeId)]);
}
