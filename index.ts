import { startApp } from "@/components/shell/start-app";
import { createStoreBilling } from "@/platform/billing";
import { createDeviceAdapters } from "@/platform/device-adapters";
import { createHealthSource } from "@/platform/health";

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== "string") throw new Error("EXPO_PUBLIC_API_URL must be set");

startApp({
  ...createDeviceAdapters(),
  apiUrl: apiUrl.replace(/\/$/, ""),
  storeBilling: createStoreBilling(),
  health: createHealthSource(),
});
