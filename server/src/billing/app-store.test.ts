import { Environment, Status } from "@apple/app-store-server-library";
import { submitReceiptEndpoint } from "@detent/domain/api";
import { UnsecuredJWT } from "jose";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { NEXT_PERIOD_END, PAST_PERIOD_END, PERIOD_END } from "@/test/builders/billing";
import { buildTransaction, FakeAppStore } from "@/test/fakes/app-store";
import { postNotification, readStoredUser } from "@/test/server/billing-requests";
import {
  createTestUser,
  startTestServer,
  type TestServer,
  type TestUser,
} from "@/test/server/test-server";

import { createLogger } from "../logger.ts";

const appStore = new FakeAppStore();
const untrustedStore = new FakeAppStore();
let server: TestServer;
let account: TestUser;

beforeAll(async () => {
  const billingStores = [appStore.billingStore];
  server = await startTestServer({ billingStores, logger: createLogger("silent") });
});
beforeEach(async () => {
  appStore.isApiFailing = false;
  account = await createTestUser(server);
});
afterAll(() => server.close());

function submitReceipt(receipt: string) {
  return account.api.callEndpoint(submitReceiptEndpoint, { store: "appStore", receipt });
}

async function sendNotification(...parameters: Parameters<FakeAppStore["buildNotification"]>) {
  return postNotification(server, "appStore", await appStore.buildNotification(...parameters));
}

async function createSubscription() {
  const transaction = buildTransaction({ appAccountToken: account.user.id });
  const receipt = await appStore.saveTransaction(transaction);
  await submitReceipt(receipt);
  return { transaction, receipt };
}

describe("receipts", () => {
  it.each([Environment.PRODUCTION, Environment.SANDBOX])(
    "sets isSubscriber for a %s transaction",
    async (environment) => {
      const receipt = await appStore.saveTransaction(buildTransaction({ environment }));

      expect(await submitReceipt(receipt)).toEqual({ isActive: true });
      expect(await readStoredUser(server, account)).toMatchObject({
        isSubscriber: true,
        subscriptionExpiresAt: PERIOD_END,
        subscriptionStore: "appStore",
      });
    },
  );

  it.each([
    { bundleId: "com.example.other" },
    { productId: "other_product" },
    { environment: Environment.XCODE },
  ])("rejects a transaction with %o", async (overrides) => {
    const receipt = await appStore.saveTransaction(buildTransaction(overrides));

    await expect(submitReceipt(receipt)).rejects.toMatchObject({ code: "invalid_receipt" });
  });

  it("rejects a transaction signed under another root certificate", async () => {
    const transaction = buildTransaction();
    await appStore.saveTransaction(transaction);

    const receipt = await untrustedStore.saveTransaction(transaction);

    await expect(submitReceipt(receipt)).rejects.toMatchObject({ code: "invalid_receipt" });
  });

  it("rejects a transaction with another transaction's signature", async () => {
    const receipt = await appStore.saveTransaction(buildTransaction());
    const otherReceipt = await appStore.saveTransaction(buildTransaction());

    const alteredReceipt = [...receipt.split(".", 2), otherReceipt.split(".")[2]].join(".");

    await expect(submitReceipt(alteredReceipt)).rejects.toMatchObject({ code: "invalid_receipt" });
  });

  it.each([
    ["plain text", "receipt"],
    ["an unsigned token", new UnsecuredJWT({ ...buildTransaction() }).encode()],
  ])("rejects %s", async (_description, receipt) => {
    await expect(submitReceipt(receipt)).rejects.toMatchObject({ code: "invalid_receipt" });
  });

  it("grants nothing for a receipt that was signed before its refund", async () => {
    const transaction = buildTransaction();
    const receipt = await appStore.saveTransaction(transaction);
    await appStore.saveTransaction(transaction, Status.REVOKED);

    expect(await submitReceipt(receipt)).toEqual({ isActive: false });
  });

  it("keeps the current period when an expired transaction of the subscription arrives", async () => {
    const { transaction } = await createSubscription();
    const expiresDate = Date.parse(PAST_PERIOD_END);

    await submitReceipt(await appStore.chain.signPayload({ ...transaction, expiresDate }));

    expect((await readStoredUser(server, account)).subscriptionExpiresAt).toBe(PERIOD_END);
  });

  it("grants nothing for a genuine transaction that the status API does not know", async () => {
    const receipt = await appStore.chain.signPayload(buildTransaction());

    expect(await submitReceipt(receipt)).toEqual({ isActive: false });
  });

  it("returns provider_unavailable when the status API fails", async () => {
    const receipt = await appStore.saveTransaction(buildTransaction());
    appStore.isApiFailing = true;

    await expect(submitReceipt(receipt)).rejects.toMatchObject({ code: "provider_unavailable" });
  });
});

describe("notifications", () => {
  it.each([Environment.PRODUCTION, Environment.SANDBOX])(
    "grants a %s purchase that the app never submitted",
    async (environment) => {
      const transaction = buildTransaction({ environment, appAccountToken: account.user.id });
      const receipt = await appStore.saveTransaction(transaction);

      await sendNotification("SUBSCRIBED", receipt, environment);

      expect((await readStoredUser(server, account)).isSubscriber).toBe(true);
    },
  );

  it("extends the expiry on a renewal", async () => {
    const { transaction } = await createSubscription();
    const renewal = { ...transaction, expiresDate: Date.parse(NEXT_PERIOD_END) };

    await sendNotification("DID_RENEW", await appStore.saveTransaction(renewal));

    expect((await readStoredUser(server, account)).subscriptionExpiresAt).toBe(NEXT_PERIOD_END);
  });

  it("grants access until gracePeriodExpiresDate", async () => {
    const { transaction } = await createSubscription();
    const receipt = await appStore.saveTransaction(
      { ...transaction, expiresDate: Date.parse(PAST_PERIOD_END) },
      Status.BILLING_GRACE_PERIOD,
      Date.parse(NEXT_PERIOD_END),
    );

    await sendNotification("DID_FAIL_TO_RENEW", receipt);

    expect((await readStoredUser(server, account)).subscriptionExpiresAt).toBe(NEXT_PERIOD_END);
  });

  it.each([
    ["EXPIRED", Status.EXPIRED],
    ["GRACE_PERIOD_EXPIRED", Status.BILLING_RETRY],
    ["REFUND", Status.REVOKED],
  ] as const)("clears isSubscriber on %s", async (type, status) => {
    const { transaction } = await createSubscription();

    await sendNotification(type, await appStore.saveTransaction(transaction, status));

    expect((await readStoredUser(server, account)).isSubscriber).toBe(false);
  });

  it("keeps a refund when an earlier notification arrives after it", async () => {
    const { transaction, receipt } = await createSubscription();
    await sendNotification("REFUND", await appStore.saveTransaction(transaction, Status.REVOKED));

    await sendNotification("SUBSCRIBED", receipt);

    expect((await readStoredUser(server, account)).isSubscriber).toBe(false);
  });

  it("returns 200 for a test notification", async () => {
    expect(await sendNotification("TEST")).toBe(200);
  });

  it("returns 400 for a notification signed under another root certificate", async () => {
    const { receipt } = await createSubscription();

    const request = await untrustedStore.buildNotification("REFUND", receipt);

    expect(await postNotification(server, "appStore", request)).toBe(400);
  });
});
