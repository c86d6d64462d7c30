import type { Environment } from "../environment.ts";
import type { BillingStore } from "./store.ts";

export function loadBillingStores(environment: Environment): BillingStore[] {
  return [];
}
