import { ApiError, isPlanProductId, validateInput } from "@detent/domain/api";
import type { Context } from "hono";
import { createRemoteJWKSet } from "jose";
import { object, string } from "yup";

import { readBearerToken, readJsonBody } from "../http/router.ts";
import { GOOGLE_ISSUERS } from "../oauth/google.ts";
import { verifyIdToken } from "../oauth/id-token.ts";
import { PlayApi, type PlayApiConfig } from "./play-api.ts";
import type { BillingStore, StoreSubscription } from "./store.ts";

/** CANCELED means that renewal is off; the paid period still runs. */
const ENTITLED_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];

const pushRequestSchema = object({ message: object({ data: string().required() }).required() });
const purchaseEventSchema = object({ purchaseToken: string() });
const notificationSchema = object({
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
}).json();

interface PlayStoreConfig extends PlayApiConfig {
  jwksUrl: string;
  /** The service account and the audience of the Pub/Sub push subscription. */
  pushEmail: string;
  pushAudience: string;
}

async function fetchSubscription(
  api: PlayApi,
  purchaseToken: string,
): Promise<StoreSubscription | null> {
  const purchase = await api.fetchPurchase(purchaseToken);
  const lineItem = purchase?.lineItems.find(({ productId }) => isPlanProductId(productId));
  if (!purchase || !lineItem) return null;

  const { productId, expiryTime } = lineItem;
  const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
  const needsAcknowledgement =
    isEntitled && purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";
  return {
    purchaseId: purchaseToken,
    accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    expiresAt: isEntitled && expiryTime ? new Date(expiryTime).toISOString() : null,
    replacedPurchaseId: purchase.linkedPurchaseToken,
    acknowledgePurchase: needsAcknowledgement
      ? () => api.acknowledgePurchase(productId, purchaseToken)
      : undefined,
  };
}

async function readPurchaseToken(context: Context): Promise<string | undefined> {
  const { message } = validateInput(pushRequestSchema, await readJsonBody(context));
  const { subscriptionNotification, voidedPurchaseNotification } =
    await notificationSchema.validate(Buffer.from(message.data, "base64").toString());
  return subscriptionNotification.purchaseToken ?? voidedPurchaseNotification.purchaseToken;
}

export function createPlayStore(config: PlayStoreConfig): BillingStore {
  const api = new PlayApi(config);
  const getVerificationKey = createRemoteJWKSet(new URL(config.jwksUrl));

  /** Google signs tokens with any audience for any service account, so the email decides. */
  async function authenticatePush(context: Context): Promise<void> {
    const { email, email_verified } = await verifyIdToken(readBearerToken(context), {
      getVerificationKey,
      issuers: GOOGLE_ISSUERS,
      audience: config.pushAudience,
      errorCode: "unauthorized",
    });
    if (email !== config.pushEmail || email_verified !== true) {
      throw new ApiError("unauthorized", "the token's email must be the push service account");
    }
  }

  return {
    name: "playStore",
    verifyReceipt: (receipt) => fetchSubscription(api, receipt),
    verifyNotification: async (context) => {
      await authenticatePush(context);
      const purchaseToken = await readPurchaseToken(context);
      return purchaseToken ? fetchSubscription(api, purchaseToken) : null;
    },
  };
}
