import type { StoreName } from "@detent/domain/api";
import { requireNativeModule } from "expo";

export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the currency of the user's storefront. */
  displayPrice: string;
  price: number;
}

export interface StorePurchase {
  id: string;
  receipt: string;
  /** False until `finishPurchase` on iOS, and until the server's acknowledgement on Android. */
  isFinished: boolean;
}

export type StorePurchaseResult =
  | { status: "purchased"; purchase: StorePurchase }
  | { status: "pending" | "cancelled" | "alreadyOwned" };

/** StoreKit 2 or Play Billing, as modules/store-billing exposes them. A store's error rejects the call. */
export interface StoreBilling {
  storeName: StoreName;
  /** Omits a product that the store does not sell. */
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Shows the store's payment sheet. The store records `accountId` with the purchase. */
  requestPurchase(productId: string, accountId: string): Promise<StorePurchaseResult>;
  /** Returns the current and the unfinished purchases of the store account, without a prompt. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Reloads the store account's purchases. Resolves to false when the user cancels the sign-in of iOS. */
  refreshPurchases(): Promise<boolean>;
  finishPurchase(id: string): Promise<void>;
  /** Reports a renewal, a completed pending purchase or a purchase made outside the app. */
  addListener(eventName: "onPurchasesChanged", listener: () => void): { remove: () => void };
}

export function createStoreBilling(): StoreBilling {
  return requireNativeModule<StoreBilling>("StoreBilling");
}
