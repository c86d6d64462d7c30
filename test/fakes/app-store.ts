import { randomUUID } from "node:crypto";

import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  type NotificationTypeV2,
} from "@apple/app-store-server-library";
import { PLAN_PRODUCT_IDS } from "@detent/domain/api";

import { createAppStore, type AppStoreClients } from "@/server/src/billing/app-store";

import { PERIOD_END } from "../builders/billing";
import { createCertificateChain } from "./certificate-chain";

const BUNDLE_ID = "app.detent.mobile";
const APP_ID = 1234;

export function buildTransaction(
  overrides: JWSTransactionDecodedPayload = {},
): JWSTransactionDecodedPayload {
  return {
    originalTransactionId: randomUUID(),
    bundleId: BUNDLE_ID,
    environment: Environment.PRODUCTION,
    productId: PLAN_PRODUCT_IDS.monthly,
    expiresDate: Date.parse(PERIOD_END),
    ...overrides,
  };
}

/** Signs data with a certificate chain of its own and answers the status API from memory. */
export class FakeAppStore {
  isApiFailing = false;
  readonly chain = createCertificateChain();
  private readonly itemsByKey = new Map<string, LastTransactionsItem>();
  /** The production adapter, with Apple's verifier trusting `chain`. */
  readonly billingStore = createAppStore({
    production: this.createClients(Environment.PRODUCTION),
    sandbox: this.createClients(Environment.SANDBOX),
  });

  /** Makes `transaction` the latest of its subscription and returns its receipt. */
  async saveTransaction(
    transaction: JWSTransactionDecodedPayload,
    status = Status.ACTIVE,
    gracePeriodExpiresDate?: number,
  ): Promise<string> {
    const { environment, originalTransactionId } = transaction;
    const signedTransactionInfo = await this.chain.signPayload(transaction);
    this.itemsByKey.set([environment, originalTransactionId].join(), {
      originalTransactionId,
      status,
      signedTransactionInfo,
      signedRenewalInfo: await this.chain.signPayload({ environment, gracePeriodExpiresDate }),
    });
    return signedTransactionInfo;
  }

  async buildNotification(
    notificationType: `${NotificationTypeV2}`,
    signedTransactionInfo?: string,
    environment = Environment.PRODUCTION,
  ): Promise<RequestInit> {
    const appAppleId = environment === Environment.PRODUCTION ? APP_ID : undefined;
    const data = { bundleId: BUNDLE_ID, appAppleId, environment, signedTransactionInfo };
    const signedPayload = await this.chain.signPayload({ notificationType, data });
    return { body: JSON.stringify({ signedPayload }) };
  }

  private createClients(environment: Environment): AppStoreClients {
    return {
      verifier: new SignedDataVerifier(
        [this.chain.root.raw],
        false,
        environment,
        BUNDLE_ID,
        APP_ID,
      ),
      api: {
        getAllSubscriptionStatuses: (transactionId) => {
          if (this.isApiFailing) return Promise.reject(new APIException(500));
          const item = this.itemsByKey.get([environment, transactionId].join());
          if (!item)
            return Promise.reject(new APIException(404, APIError.TRANSACTION_ID_NOT_FOUND));
          return Promise.resolve({ data: [{ lastTransactions: [item] }] });
        },
      },
    };
  }
}
