import type { Endpoint } from "./endpoint.ts";
import type { ServerConfig } from "./server-config.ts";

export type StoreName = ServerConfig["billingStores"][number];

/** The product id of each plan, in both stores. */
export const PLAN_PRODUCT_IDS = { yearly: "detent_pro_yearly", monthly: "detent_pro_monthly" };
export type PlanId = keyof typeof PLAN_PRODUCT_IDS;

export function isPlanProductId(productId: string | undefined): boolean {
  return Object.values(PLAN_PRODUCT_IDS).some((id) => id === productId);
}

interface ReceiptRequest {
  store: StoreName;
  /** The App Store's signed transaction, or Google Play's purchase token. */
  receipt: string;
}

/** `isActive` is false for a genuine receipt whose subscription is expired, refunded or unpaid. */
export const submitReceiptEndpoint: Endpoint<ReceiptRequest, { isActive: boolean }> = {
  method: "POST",
  path: "/billing/receipts",
};
