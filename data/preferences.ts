import type { ThemePreference } from "@/platform/appearance";
import type { KeyValueStorage } from "@/platform/storage";

const PREFERENCES_KEY = "v1/preferences";

/** Settings of this device. They do not sync and they outlast a sign-out. */
export interface Preferences {
  theme: ThemePreference;
  areRemindersEnabled: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = { theme: "system", areRemindersEnabled: true };

export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const storedPreferences = JSON.parse(
    (await storage.getItem(PREFERENCES_KEY)) ?? "{}",
  ) as Partial<Preferences>;
  return { ...DEFAULT_PREFERENCES, ...storedPreferences };
}

export async function updatePreferences(
  storage: KeyValueStorage,
  changes: Partial<Preferences>,
): Promise<Preferences> {
  const preferences = { ...(await readPreferences(storage)), ...changes };
  await storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
  return preferences;
}
