import { ApiError, submitReceiptEndpoint, type StoreName } from "@detent/domain/api";
import { object, string } from "yup";

import type { AppDependencies } from "../dependencies.ts";
import { consumeRateLimit } from "../http/rate-limits.ts";
import type { Router } from "../http/router.ts";
import { getBillingStore, isUnexpired } from "./store.ts";
import { saveSubscription } from "./subscriptions.ts";

export const NOTIFICATION_PATHS: Record<StoreName, string> = {
  appStore: "/billing/app-store/notifications",
  playStore: "/billing/play-store/notifications",
};

/** A signed App Store transaction, with its certificate chain, has about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 20_000;

const receiptRequestSchema = object({
  store: string<StoreName>().required().oneOf(["appStore", "playStore"]),
  receipt: string().required().max(MAX_RECEIPT_LENGTH),
});

export function addBillingRoutes(router: Router, dependencies: AppDependencies): void {
  const { billingStores, logger, getNow } = dependencies;
  const logStoreFailure = (error: unknown) => logger.error({ error }, "a store request failed");

  function throwApiError(error: unknown): never {
    if (error instanceof ApiError) throw error;
    logStoreFailure(error);
    throw new ApiError("provider_unavailable", "the request to the store failed");
  }

  router.addUserEndpoint(submitReceiptEndpoint, receiptRequestSchema, async ({ body, userId }) => {
    const { name: store, verifyReceipt } = getBillingStore(billingStores, body.store);
    await consumeRateLimit(dependencies, "receiptPerUser", userId);
    const checkedAt = getNow().toISOString();
    const subscription = await verifyReceipt(body.receipt).catch(throwApiError);
    if (!subscription)
      throw new ApiError("invalid_receipt", "receipt names no subscription to a plan");

    const checkedSubscription = { ...subscription, store, checkedAt };
    const ownerId = await saveSubscription(dependencies, checkedSubscription, userId);
    // The user has access already, and the device submits an unacknowledged purchase again.
    await subscription.acknowledgePurchase?.().catch(logStoreFailure);
    if (ownerId !== userId) {
      throw new ApiError("purchase_owned_by_other_account", "receipt is bound to another user");
    }
    return { isActive: isUnexpired(subscription.expiresAt, getNow()) };
  });

  // Both stores send a notification again after an error status.
  for (const { name: store, verifyNotification } of billingStores) {
    router.app.post(NOTIFICATION_PATHS[store], async (context) => {
      const checkedAt = getNow().toISOString();
      const subscription = await verifyNotification(context).catch(throwApiError);
      if (!subscription) return context.json({});

      const ownerId = await saveSubscription(dependencies, { ...subscription, store, checkedAt });
      if (ownerId) await subscription.acknowledgePurchase?.().catch(throwApiError);
      return context.json({});
    });
  }
}
