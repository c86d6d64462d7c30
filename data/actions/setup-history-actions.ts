import type { BikeRecords, Setup } from "@detent/domain/records";
import { buildRestorePatches } from "@detent/domain/setup-history";
import { buildChangedFieldPatches } from "@detent/domain/sync";

import type { RecordStore } from "../record-store";

/** A blank `name` removes the name. */
export function renameSetup(store: RecordStore, setup: Setup, name: string): Promise<void> {
  return store.savePatches(buildChangedFieldPatches("setup", setup, { name: name.trim() || null }));
}

export function restoreSetup(
  store: RecordStore,
  records: BikeRecords,
  setup: Setup,
): Promise<void> {
  return store.savePatches(buildRestorePatches(records, setup, store.createPatchContext()));
}
