import { getLocales } from "expo-localization";

export interface DeviceLocale {
  /** ISO 4217. */
  currencyCode: string;
  measurementSystem: "metric" | "us" | "uk";
}

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  return {
    currencyCode: locale.currencyCode ?? "USD",
    measurementSystem: locale.measurementSystem ?? "metric",
  };
}
