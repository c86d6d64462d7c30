import { submitReceiptEndpoint } from "@detent/domain/api";
import { generateKeyPair } from "jose";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { NEXT_PERIOD_END, PERIOD_END } from "@/test/builders/billing";
import { buildLineItems, startFakePlayStore, type FakePlayStore } from "@/test/fakes/play-store";
import { postNotification, readStoredUser } from "@/test/server/billing-requests";
import {
  createTestUser,
  startTestServer,
  type TestServer,
  type TestUser,
} from "@/test/server/test-server";

import { createLogger } from "../logger.ts";

const TEST_NOTIFICATION = { testNotification: { version: "1.0" } };

let play: FakePlayStore;
let server: TestServer;
let account: TestUser;

beforeAll(async () => {
  play = await startFakePlayStore();
  const billingStores = [play.billingStore];
  server = await startTestServer({ billingStores, logger: createLogger("silent") });
});
beforeEach(async () => {
  play.failingMethods.clear();
  account = await createTestUser(server);
});
afterAll(() => Promise.all([server.close(), play.close()]));

function submitReceipt(receipt: string, { api } = account) {
  return api.callEndpoint(submitReceiptEndpoint, { store: "playStore", receipt });
}

async function sendNotification(purchaseToken: string, kind = "subscriptionNotification") {
  return postNotification(server, "playStore", await play.buildPush({ [kind]: { purchaseToken } }));
}

function buildAccountFields({ user } = account) {
  return { externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id } };
}

async function createSubscription(): Promise<string> {
  const token = play.savePurchase(buildAccountFields());
  await submitReceipt(token);
  return token;
}

describe("receipts", () => {
  it("stores the expiry and the store on the user", async () => {
    await submitReceipt(play.savePurchase({ lineItems: buildLineItems("2999-01-01T00:00:00Z") }));

    expect(await readStoredUser(server, account)).toMatchObject({
      isSubscriber: true,
      subscriptionExpiresAt: PERIOD_END,
      subscriptionStore: "playStore",
    });
  });

  it.each([
    ["ACTIVE", true],
    ["IN_GRACE_PERIOD", true],
    ["CANCELED", true],
    ["PENDING", false],
    ["ON_HOLD", false],
    ["PAUSED", false],
    ["EXPIRED", false],
  ])("grants and acknowledges a purchase in state %s: %s", async (state, isActive) => {
    const token = play.savePurchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    expect(await submitReceipt(token)).toEqual({ isActive });
    expect(play.isAcknowledged(token)).toBe(isActive);
  });

  it("rejects an unknown token", async () => {
    await expect(submitReceipt("unknown")).rejects.toMatchObject({ code: "invalid_receipt" });
  });

  it.each(["./TOKEN", "TOKEN?copy", "TOKEN#copy"])("rejects the alias %s", async (alias) => {
    const receipt = alias.replace("TOKEN", play.savePurchase({}));

    await expect(submitReceipt(receipt)).rejects.toMatchObject({ code: "invalid_receipt" });
  });

  it("rejects a subscription to another product", async () => {
    const token = play.savePurchase({
      lineItems: [{ productId: "other", expiryTime: PERIOD_END }],
    });

    await expect(submitReceipt(token)).rejects.toMatchObject({ code: "invalid_receipt" });
  });

  it("returns provider_unavailable and keeps the status while Google fails", async () => {
    const token = await createSubscription();
    play.failingMethods.add("GET");

    await expect(submitReceipt(token)).rejects.toMatchObject({ code: "provider_unavailable" });
    expect((await readStoredUser(server, account)).isSubscriber).toBe(true);
  });

  it("grants access when only the acknowledgement fails", async () => {
    play.failingMethods.add("POST");

    expect(await submitReceipt(play.savePurchase({}))).toEqual({ isActive: true });
  });

  it("ends the purchase that linkedPurchaseToken names", async () => {
    const linkedPurchaseToken = await createSubscription();
    const otherAccount = await createTestUser(server);
    const token = play.savePurchase({ ...buildAccountFields(otherAccount), linkedPurchaseToken });

    await submitReceipt(token, otherAccount);

    expect((await readStoredUser(server, account)).isSubscriber).toBe(false);
  });

  it("keeps the linked purchase while its replacement is pending", async () => {
    const linkedPurchaseToken = await createSubscription();

    await submitReceipt(
      play.savePurchase({ subscriptionState: "SUBSCRIPTION_STATE_PENDING", linkedPurchaseToken }),
    );

    expect((await readStoredUser(server, account)).isSubscriber).toBe(true);
  });
});

describe("notifications", () => {
  it("grants and acknowledges a purchase that the app never submitted", async () => {
    const token = play.savePurchase(buildAccountFields());

    await sendNotification(token);

    expect((await readStoredUser(server, account)).isSubscriber).toBe(true);
    expect(play.isAcknowledged(token)).toBe(true);
  });

  it("does not acknowledge a purchase without an owner", async () => {
    const token = play.savePurchase({});

    expect(await sendNotification(token)).toBe(200);
    expect(play.isAcknowledged(token)).toBe(false);
  });

  it("extends the expiry on a renewal", async () => {
    const token = await createSubscription();
    play.savePurchase({ lineItems: buildLineItems(NEXT_PERIOD_END) }, token);

    await sendNotification(token);

    expect((await readStoredUser(server, account)).subscriptionExpiresAt).toBe(NEXT_PERIOD_END);
  });

  it("assigns a replacement without an account id to the owner of the linked purchase", async () => {
    const linkedPurchaseToken = await createSubscription();
    const lineItems = buildLineItems(NEXT_PERIOD_END);

    await sendNotification(play.savePurchase({ linkedPurchaseToken, lineItems }));

    expect((await readStoredUser(server, account)).subscriptionExpiresAt).toBe(NEXT_PERIOD_END);
  });

  it.each(["subscriptionNotification", "voidedPurchaseNotification"])(
    "clears isSubscriber on a %s for an ended subscription",
    async (kind) => {
      const token = await createSubscription();
      play.savePurchase({ subscriptionState: "SUBSCRIPTION_STATE_EXPIRED" }, token);

      await sendNotification(token, kind);

      expect((await readStoredUser(server, account)).isSubscriber).toBe(false);
    },
  );

  it("returns 502 while Google fails, so that Pub/Sub retries", async () => {
    play.failingMethods.add("GET");

    expect(await sendNotification(play.savePurchase({}))).toBe(502);
  });

  it.each([
    [200, {}],
    [401, { email: "other@example.com" }],
    [401, { email_verified: false }],
    [401, { aud: "other" }],
    [401, { iss: "https://example.com" }],
    [401, { exp: 1 }],
  ])("returns %i for a push token with the overrides %o", async (status, claims) => {
    const request = await play.buildPush(TEST_NOTIFICATION, claims);

    expect(await postNotification(server, "playStore", request)).toBe(status);
  });

  it("returns 401 for a push token signed with another key", async () => {
    const { privateKey } = await generateKeyPair("RS256");

    const request = await play.buildPush(TEST_NOTIFICATION, {}, privateKey);

    expect(await postNotification(server, "playStore", request)).toBe(401);
  });

  it("returns 401 without a push token", async () => {
    const { body } = await play.buildPush(TEST_NOTIFICATION);

    expect(await postNotification(server, "playStore", { body })).toBe(401);
  });
});
