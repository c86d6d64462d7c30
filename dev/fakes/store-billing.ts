import { PLAN_PRODUCT_IDS, type StoreName } from "@detent/domain/api";
import { addMonths } from "date-fns/addMonths";

import type { StoreBilling, StorePurchase, StorePurchaseResult } from "@/platform/billing";

const PRODUCTS = [
  { id: PLAN_PRODUCT_IDS.yearly, displayPrice: "€34.99", price: 34.99 },
  { id: PLAN_PRODUCT_IDS.monthly, displayPrice: "€4.99", price: 4.99 },
];

/** An in-memory store that approves every purchase. Only dev/server/fake-billing.ts accepts its receipts. */
export function createFakeStoreBilling(storeName: StoreName = "appStore") {
  const purchases: StorePurchase[] = [];
  const listeners = new Set<() => void>();

  function createPurchase(accountId: string, expiresAt: Date): StorePurchase {
    const id = `${accountId}/${expiresAt.getTime()}`;
    const receipt = JSON.stringify({ purchaseId: id, accountId, expiresAt });
    const purchase = { id, receipt, isFinished: false };
    purchases.push(purchase);
    return purchase;
  }

  const storeBilling: StoreBilling = {
    storeName,
    listProducts: () => Promise.resolve(PRODUCTS),
    requestPurchase: (productId, accountId) => {
      const expiresAt = addMonths(new Date(), productId === PLAN_PRODUCT_IDS.yearly ? 12 : 1);
      // Like StoreKit, it returns an unfinished purchase instead of making a new one.
      const purchase =
        purchases.find(({ isFinished }) => !isFinished) ?? createPurchase(accountId, expiresAt);
      return Promise.resolve<StorePurchaseResult>({ status: "purchased", purchase });
    },
    listPurchases: () => Promise.resolve([...purchases]),
    refreshPurchases: () => Promise.resolve(true),
    finishPurchase: (id) => {
      for (const purchase of purchases) purchase.isFinished ||= purchase.id === id;
      return Promise.resolve();
    },
    addListener: (_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  return {
    ...storeBilling,
    /** Simulates a purchase that completes outside the payment sheet. */
    deliverPurchase: (accountId: string, expiresAt: Date): StorePurchase => {
      const purchase = createPurchase(accountId, expiresAt);
      for (const listener of listeners) listener();
      return purchase;
    },
  };
}
