import type { StoreName } from "@detent/domain/api";

/** `label` reads inside a sentence. */
export const STORES: Record<StoreName, { label: string; managementUrl: string }> = {
  appStore: {
    label: "the App Store",
    managementUrl: "https://apps.apple.com/account/subscriptions",
  },
  playStore: {
    label: "Google Play",
    managementUrl: "https://play.google.com/store/account/subscriptions",
  },
};
