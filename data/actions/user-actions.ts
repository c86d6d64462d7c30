import type { UserSettings } from "@detent/domain/records";
import { buildChangedFieldPatches } from "@detent/domain/sync";

import type { RecordStore } from "../record-store";

export function updateUserSettings(
  store: RecordStore,
  settings: Partial<UserSettings>,
): Promise<void> {
  return store.savePatches(
    buildChangedFieldPatches("user", store.records.getValue().user, settings),
  );
}
