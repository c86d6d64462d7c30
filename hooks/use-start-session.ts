import type { SignInResponse } from "@detent/domain/api";
import type { UserSettings } from "@detent/domain/records";

import { updateUserSettings } from "@/data/actions/user-actions";
import type { DeviceLocale } from "@/platform/locale";

import { useApp } from "./use-app";

/** Pressure stays in psi everywhere, as on shock pumps and manufacturers' charts. */
const LOCALE_UNITS: Record<DeviceLocale["measurementSystem"], Partial<UserSettings>> = {
  metric: { unitsWeight: "kg", unitsDistance: "km" },
  uk: { unitsWeight: "kg", unitsDistance: "mi" },
  us: { unitsWeight: "lb", unitsDistance: "mi" },
};

/** Returns the last step of every sign-in method. A new account gets the units of the device's region. */
export function useStartSession(): (response: SignInResponse) => Promise<void> {
  const { sessionManager, adapters } = useApp();
  return async (response) => {
    const { store } = await sessionManager.startSession(response);
    if (response.isNewUser)
      await updateUserSettings(store, LOCALE_UNITS[adapters.locale.measurementSystem]);
  };
}
