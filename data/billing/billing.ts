import {
  hasApiErrorCode,
  PLAN_PRODUCT_IDS,
  submitReceiptEndpoint,
  type PlanId,
} from "@detent/domain/api";
import { hasActiveSubscription } from "@detent/domain/records";

import type { Adapters } from "@/platform/adapters";
import type { StorePurchase } from "@/platform/billing";

import type { Session } from "../session";
import { throwStoreError } from "./store-error";

/** The server's verdicts on a receipt. Of several receipts, the earliest verdict here is reported. */
const RECEIPT_RESULTS = ["active", "otherAccount", "invalid", "inactive"] as const;
type ReceiptResult = (typeof RECEIPT_RESULTS)[number];

/** "unconfirmed" means that the store took the payment and the server's answer did not arrive. */
export type BillingResult = ReceiptResult | "pending" | "cancelled" | "unconfirmed";

/** "lapsed" means past its expiry, with no notification of a renewal or an end on the server. */
type SubscriptionStatus = "active" | "lapsed" | "inactive";

/** Carries receipts from the device's store to the server, which alone decides who is a subscriber. */
export class Billing {
  constructor(
    private readonly session: Session,
    private readonly adapters: Pick<Adapters, "storeBilling" | "getNow">,
  ) {}

  /** Reads the synced user record, so it works offline. */
  getStatus(): SubscriptionStatus {
    const { user } = this.session.store.records.getValue();
    if (hasActiveSubscription(user, this.adapters.getNow())) return "active";
    return user.isSubscriber ? "lapsed" : "inactive";
  }

  /** Rejects only when nothing was charged. */
  async purchase(planId: PlanId): Promise<BillingResult> {
    // StoreKit returns an unfinished transaction, even an expired one, instead of making a new purchase.
    await this.submitOutstandingPurchases();
    // Before any charge, the sync proves that the server is reachable and finds a subscription bought elsewhere.
    await this.session.syncRecords();
    if (this.getStatus() === "active") return "active";

    const result = await this.adapters.storeBilling
      .requestPurchase(PLAN_PRODUCT_IDS[planId], this.session.store.userId)
      .catch(throwStoreError);
    if (result.status === "purchased") {
      // After a failure the purchase is still unfinished, so submitOutstandingPurchases retries it.
      return this.submitPurchases([result.purchase]).catch(() => "unconfirmed" as const);
    }
    return result.status === "alreadyOwned" ? this.restore() : result.status;
  }

  async restore(): Promise<BillingResult> {
    const isRefreshed = await this.adapters.storeBilling.refreshPurchases().catch(throwStoreError);
    return isRefreshed ? this.submitPurchases(await this.listPurchases()) : "cancelled";
  }

  /** Submits unfinished purchases, and all purchases while the server may have missed a renewal. */
  async submitOutstandingPurchases(): Promise<void> {
    const isLapsed = this.getStatus() === "lapsed";
    const purchases = await this.listPurchases();
    const outstandingPurchases = purchases.filter(({ isFinished }) => isLapsed || !isFinished);
    if (outstandingPurchases.length > 0) await this.submitPurchases(outstandingPurchases);
  }

  private listPurchases(): Promise<StorePurchase[]> {
    return this.adapters.storeBilling.listPurchases().catch(throwStoreError);
  }

  private async submitPurchases(purchases: StorePurchase[]): Promise<ReceiptResult> {
    const results: ReceiptResult[] = [];
    for (const purchase of purchases) {
      const result = await this.submitReceipt(purchase.receipt);
      // A misconfigured server can reject a genuine receipt, so that purchase stays unfinished for a retry.
      if (result !== "invalid") {
        await this.adapters.storeBilling.finishPurchase(purchase.id).catch(throwStoreError);
      }
      results.push(result);
    }
    await this.session.syncRecords();
    return RECEIPT_RESULTS.find((result) => results.includes(result)) ?? "inactive";
  }

  private async submitReceipt(receipt: string): Promise<ReceiptResult> {
    const request = { store: this.adapters.storeBilling.storeName, receipt };
    try {
      const { isActive } = await this.session.api.callEndpoint(submitReceiptEndpoint, request);
      return isActive ? "active" : "inactive";
    } catch (error) {
      if (hasApiErrorCode(error, "purchase_owned_by_other_account")) return "otherAccount";
      if (hasApiErrorCode(error, "invalid_receipt")) return "invalid";
      throw error;
    }
  }
}
