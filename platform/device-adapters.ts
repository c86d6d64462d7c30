import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Adapters } from "./adapters";
import { createAppearanceAdapter } from "./appearance";
import { createAuthBrowser } from "./auth-browser";
import { createBackgroundTaskAdapter } from "./background-task";
import { NativeDateTimePicker } from "./date-time-picker";
import { createHaptics } from "./haptics";
import { readDeviceLocale } from "./locale";
import { createNetworkMonitor } from "./network";
import { createNotificationAdapter } from "./notifications";
import { createSecureStorage } from "./secure-storage";
import { createSharingAdapter } from "./sharing";

export type DeviceAdapters = Omit<Adapters, "apiUrl" | "storeBilling" | "health">;

/** Creates the adapters that need nothing but a phone. An entry point adds the API, the store and Health. */
export function createDeviceAdapters(): DeviceAdapters {
  return {
    fetch: (url, init) => fetch(url, init),
    createId: randomUUID,
    getNow: () => new Date(),
    locale: readDeviceLocale(),
    storage: AsyncStorage,
    secureStorage: createSecureStorage(),
    network: createNetworkMonitor(),
    appearance: createAppearanceAdapter(),
    haptics: createHaptics(),
    sharing: createSharingAdapter(),
    notifications: createNotificationAdapter(),
    backgroundTask: createBackgroundTaskAdapter(),
    authBrowser: createAuthBrowser(),
    DateTimePicker: NativeDateTimePicker,
  };
}
