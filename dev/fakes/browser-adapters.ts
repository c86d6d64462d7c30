import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { DeviceAdapters } from "@/platform/device-adapters";
import { readDeviceLocale } from "@/platform/locale";
import { createNetworkMonitor } from "@/platform/network";
import type { SharedFile } from "@/platform/sharing";

import { createPopupAuthBrowser } from "./browser-auth";
import { showBrowserBanner } from "./browser-banner";
import { BrowserDateTimePicker } from "./browser-date-time-picker";
import { createBrowserNotifications } from "./browser-notifications";

const noop = () => undefined;

function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement("a");
  link.download = name;
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.click();
  return Promise.resolve();
}

function showSharedText(text: string): Promise<void> {
  showBrowserBanner("Share sheet", text);
  return Promise.resolve();
}

/** Stands in for the phone in the browser preview. */
export function createBrowserAdapters(): DeviceAdapters {
  return {
    fetch: (url, init) => fetch(url, init),
    createId: randomUUID,
    getNow: () => new Date(),
    locale: readDeviceLocale(),
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    network: createNetworkMonitor(),
    appearance: { setTheme: noop },
    haptics: { playTick: noop, playSuccess: noop },
    sharing: { shareText: showSharedText, shareFile: downloadFile, removeSharedFiles: noop },
    notifications: createBrowserNotifications(),
    backgroundTask: { registerTask: noop },
    authBrowser: createPopupAuthBrowser(),
    DateTimePicker: BrowserDateTimePicker,
  };
}
