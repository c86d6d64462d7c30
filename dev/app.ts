import Constants from "expo-constants";
import { Alert, Platform } from "react-native";

import { startApp } from "@/components/shell/start-app";
import { createDeviceAdapters } from "@/platform/device-adapters";

import { createBrowserAdapters } from "./fakes/browser-adapters";
import { showBrowserBanner } from "./fakes/browser-banner";
import { preserveCoveredScreenLayout } from "./fakes/browser-screen-layout";
import { createFakeHealthSource } from "./fakes/health";
import { addMailPreview } from "./fakes/mail-preview";
import { createFakeStoreBilling } from "./fakes/store-billing";

const isBrowser = Platform.OS === "web";
// The API runs on the computer that serves this bundle.
const { hostname } = isBrowser
  ? window.location
  : new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);

const adapters = {
  ...(isBrowser ? createBrowserAdapters() : createDeviceAdapters()),
  apiUrl: `http://${hostname}:${String(process.env.EXPO_PUBLIC_API_PORT)}`,
  storeBilling: createFakeStoreBilling(Platform.OS === "android" ? "playStore" : "appStore"),
  health: Platform.OS === "android" ? null : createFakeHealthSource(),
};

if (isBrowser) preserveCoveredScreenLayout();
startApp(
  addMailPreview(
    adapters,
    isBrowser ? showBrowserBanner : (title, text) => Alert.alert(title, text),
  ),
);
