import type { StoreBilling } from "@/platform/billing";

export function createFakeStoreBilling(): StoreBilling {
  return {};
}
