import type { BillingStore } from "@/server/src/billing/store";

export function createFakeBillingStores(): BillingStore[] {
  return [];
}
