import { buildApplySettingsPatches, type ComponentSetting } from "@detent/domain/bikes";
import type { BikeRecords } from "@detent/domain/records";

import type { RecordStore } from "../record-store";

/** Makes `settings` current, with any range that they correct. Other adjusters keep their values. */
export function applySettings(
  store: RecordStore,
  records: BikeRecords,
  source: "baseline" | "manual",
  settings: readonly ComponentSetting[],
): Promise<void> {
  return store.savePatches(
    buildApplySettingsPatches(records, source, settings, store.createPatchContext()),
  );
}
