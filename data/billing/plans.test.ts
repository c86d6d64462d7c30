import { PLAN_PRODUCT_IDS } from "@detent/domain/api";
import { expect, it, vi } from "vitest";

import { createFakeStoreBilling } from "@/dev/fakes/store-billing";

import { calculateYearlySavingPercent, loadPlanProducts } from "./plans";
import { StoreError } from "./store-error";

function buildProduct(price: number) {
  return { id: PLAN_PRODUCT_IDS.monthly, displayPrice: `€${price}`, price };
}

it("rejects with a StoreError when the store sells only one plan", async () => {
  const storeBilling = createFakeStoreBilling();
  vi.spyOn(storeBilling, "listProducts").mockResolvedValue([buildProduct(4.99)]);

  await expect(loadPlanProducts(storeBilling)).rejects.toThrow(StoreError);
});

it("rounds a yearly saving of 41.6% down", () => {
  const products = { yearly: buildProduct(34.99), monthly: buildProduct(4.99) };

  expect(calculateYearlySavingPercent(products)).toBe(41);
});
