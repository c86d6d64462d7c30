import type { StoreName } from "@detent/domain/api";
import { object, string } from "yup";

import type { BillingStore } from "@/server/src/billing/store";

const receiptSchema = object({
  purchaseId: string().required(),
  accountId: string(),
  expiresAt: string().required().datetime(),
}).json();

function createFakeBillingStore(name: StoreName): BillingStore {
  return {
    name,
    verifyReceipt: (receipt) =>
      receiptSchema.validate(receipt, { stripUnknown: true }).catch(() => null),
    verifyNotification: () => Promise.resolve(null),
  };
}

/** Both stores accept the unsigned JSON receipts of dev/fakes/store-billing.ts. */
export function createFakeBillingStores(): BillingStore[] {
  return [createFakeBillingStore("appStore"), createFakeBillingStore("playStore")];
}
