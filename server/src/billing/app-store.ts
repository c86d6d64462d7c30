import {
  APIError,
  APIException,
  Environment,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  type SignedDataVerifier,
} from "@apple/app-store-server-library";
import { ApiError, isPlanProductId, validateInput } from "@detent/domain/api";
import type { Context } from "hono";
import { decodeJwt, errors } from "jose";
import { object, string } from "yup";

import { readJsonBody } from "../http/router.ts";
import type { BillingStore, StoreSubscription } from "./store.ts";

export interface AppStoreClients {
  verifier: SignedDataVerifier;
  api: Pick<AppStoreServerAPIClient, "getAllSubscriptionStatuses">;
}

/** App Review and TestFlight make sandbox purchases against the production server. */
type ClientsByEnvironment = Record<"production" | "sandbox", AppStoreClients>;

interface EnvironmentClaims {
  environment?: Environment;
  data?: { environment?: Environment };
}

const notificationSchema = object({ signedPayload: string().required() });

/** Reads the environment unverified. The selected verifier then checks it with the signature. */
function selectClients(clients: ClientsByEnvironment, signedData: string): AppStoreClients {
  const { environment, data } = decodeJwt<EnvironmentClaims>(signedData);
  const isSandbox = (environment ?? data?.environment) === Environment.SANDBOX;
  return isSandbox ? clients.sandbox : clients.production;
}

function throwVerificationError(error: unknown): never {
  const isInvalid =
    error instanceof errors.JWTInvalid ||
    (error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
  if (!isInvalid) throw error;
  throw new ApiError("invalid_receipt", "the data must be signed by the App Store for this app");
}

async function fetchLatestItem(
  api: AppStoreClients["api"],
  purchaseId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await api.getAllSubscriptionStatuses(purchaseId);
    return groups
      .flatMap(({ lastTransactions = [] }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === purchaseId);
  } catch (error) {
    const isUnknown =
      error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND;
    if (isUnknown) return undefined;
    throw error;
  }
}

async function readExpiryMs(
  verifier: SignedDataVerifier,
  { status, signedRenewalInfo = "" }: LastTransactionsItem,
  transaction: JWSTransactionDecodedPayload,
): Promise<number | undefined> {
  if (status === Status.ACTIVE) return transaction.expiresDate;
  if (status !== Status.BILLING_GRACE_PERIOD) return undefined;
  return (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate;
}

/**
 * A signed transaction stays valid after a renewal or a refund, so it only identifies the
 * subscription, and the state comes from the API. Resolves to null for another product.
 */
async function fetchSubscription(
  { verifier, api }: AppStoreClients,
  signedTransaction: string,
): Promise<StoreSubscription | null> {
  const { productId, originalTransactionId: purchaseId } =
    await verifier.verifyAndDecodeTransaction(signedTransaction);
  if (!purchaseId || !isPlanProductId(productId)) return null;

  const latestItem = await fetchLatestItem(api, purchaseId);
  // An error here would leave an old transaction unfinished on the device, where it blocks a new purchase.
  if (!latestItem?.signedTransactionInfo) return { purchaseId, expiresAt: null };

  const transaction = await verifier.verifyAndDecodeTransaction(latestItem.signedTransactionInfo);
  const expiryMs = await readExpiryMs(verifier, latestItem, transaction);
  return {
    purchaseId,
    accountId: transaction.appAccountToken?.toLowerCase(),
    expiresAt: expiryMs === undefined ? null : new Date(expiryMs).toISOString(),
  };
}

export function createAppStore(clientsByEnvironment: ClientsByEnvironment): BillingStore {
  async function verifyReceipt(receipt: string): Promise<StoreSubscription | null> {
    return fetchSubscription(selectClients(clientsByEnvironment, receipt), receipt);
  }

  async function verifyNotification(context: Context): Promise<StoreSubscription | null> {
    const { signedPayload } = validateInput(notificationSchema, await readJsonBody(context));
    const clients = selectClients(clientsByEnvironment, signedPayload);
    const { data } = await clients.verifier.verifyAndDecodeNotification(signedPayload);
    if (!data?.signedTransactionInfo) return null;
    return fetchSubscription(clients, data.signedTransactionInfo);
  }

  return {
    name: "appStore",
    verifyReceipt: (receipt) => verifyReceipt(receipt).catch(throwVerificationError),
    verifyNotification: (context) => verifyNotification(context).catch(throwVerificationError),
  };
}
