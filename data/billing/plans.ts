import { PLAN_PRODUCT_IDS, type PlanId } from "@detent/domain/api";

import type { StoreBilling, StoreProduct } from "@/platform/billing";

import { StoreError, throwStoreError } from "./store-error";

const MONTHS_PER_YEAR = 12;

export type PlanProducts = Record<PlanId, StoreProduct>;

/** Rejects with a StoreError unless the store sells both plans. */
export async function loadPlanProducts(storeBilling: StoreBilling): Promise<PlanProducts> {
  const productIds = Object.values(PLAN_PRODUCT_IDS);
  const products = await storeBilling.listProducts(productIds).catch(throwStoreError);
  const yearly = products.find(({ id }) => id === PLAN_PRODUCT_IDS.yearly);
  const monthly = products.find(({ id }) => id === PLAN_PRODUCT_IDS.monthly);
  if (!yearly || !monthly) throw new StoreError(`the store must sell ${productIds.join(" and ")}`);
  return { yearly, monthly };
}

/** Rounds down, so that the Paywall never overstates the saving. */
export function calculateYearlySavingPercent({ yearly, monthly }: PlanProducts): number {
  return Math.floor(100 - (100 * yearly.price) / (MONTHS_PER_YEAR * monthly.price));
}
