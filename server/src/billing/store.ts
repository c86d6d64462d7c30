import { ApiError, type StoreName } from "@detent/domain/api";
import type { Context } from "hono";

/** A subscription as its store reports it now, whatever the age of the receipt or notification. */
export interface StoreSubscription {
  /** Apple's originalTransactionId or Google's purchase token. Renewals keep it. */
  purchaseId: string;
  /** The user id that the app passed to the store. A purchase made outside the app has none. */
  accountId?: string;
  /** The end of access, grace period included. Null while the subscription grants nothing. */
  expiresAt: string | null;
  /** The purchase that this one replaces. */
  replacedPurchaseId?: string;
  /** Set while the store awaits confirmation that a user has received the purchase. */
  acknowledgePurchase?: () => Promise<void>;
}

/**
 * Both methods resolve to null when their input names no subscription to a plan, and throw an
 * ApiError when it is forged. Any other error is a failure of the store.
 */
export interface BillingStore {
  name: StoreName;
  verifyReceipt: (receipt: string) => Promise<StoreSubscription | null>;
  verifyNotification: (context: Context) => Promise<StoreSubscription | null>;
}

export function getBillingStore(stores: readonly BillingStore[], name: StoreName): BillingStore {
  const store = stores.find((candidate) => candidate.name === name);
  if (!store) throw new ApiError("provider_not_configured", `store ${name} is not configured`);
  return store;
}

export function isUnexpired(expiresAt: string | null, now: Date): boolean {
  return expiresAt !== null && expiresAt > now.toISOString();
}
