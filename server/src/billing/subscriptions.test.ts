import { randomUUID } from "node:crypto";

import {
  deleteAccountEndpoint,
  startTuneEndpoint,
  submitReceiptEndpoint,
  type StoreName,
} from "@detent/domain/api";
import { addDays } from "date-fns";
import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";

import { NEXT_PERIOD_END, PAST_PERIOD_END, PERIOD_END } from "@/test/builders/billing";
import { buildBikeWithBaseline } from "@/test/builders/suspension";
import { buildStartRequest, buildTuneCount } from "@/test/builders/tune";
import { readStoredUser } from "@/test/server/billing-requests";
import {
  createTestUser,
  startTestServer,
  type TestServer,
  type TestUser,
} from "@/test/server/test-server";

import type { StoreSubscription } from "./store.ts";
import { saveSubscription } from "./subscriptions.ts";

let server: TestServer;
let now: Date;
let purchaseId: string;
let account: TestUser;
let otherAccount: TestUser;

beforeAll(async () => {
  server = await startTestServer({ getNow: () => now });
});
beforeEach(async () => {
  now = new Date("2027-01-10T12:00:00Z");
  purchaseId = randomUUID();
  account = await createTestUser(server);
  otherAccount = await createTestUser(server);
});
afterAll(() => server.close());

/** The development store reads the subscription from the receipt. */
function submitReceipt(
  { api }: TestUser,
  fields: Partial<StoreSubscription> = {},
  store: StoreName = "appStore",
) {
  const receipt = JSON.stringify({ purchaseId, expiresAt: PERIOD_END, ...fields });
  return api.callEndpoint(submitReceiptEndpoint, { store, receipt });
}

async function listSubscriberIds(accounts = [account, otherAccount]): Promise<string[]> {
  const users = await Promise.all(accounts.map((testUser) => readStoredUser(server, testUser)));
  return users.filter(({ isSubscriber }) => isSubscriber).map(({ id }) => id);
}

it("grants a purchase to the user in its accountId, whoever submits it", async () => {
  await expect(submitReceipt(otherAccount, { accountId: account.user.id })).rejects.toMatchObject({
    code: "purchase_owned_by_other_account",
  });

  expect(await listSubscriberIds()).toEqual([account.user.id]);
});

it("binds a purchase without an accountId to the first user who submits it", async () => {
  await submitReceipt(account);

  await expect(submitReceipt(otherAccount)).rejects.toMatchObject({
    code: "purchase_owned_by_other_account",
  });
});

it("grants one of ten concurrent claims of a purchase", async () => {
  const accounts = await Promise.all(Array.from({ length: 10 }, () => createTestUser(server)));

  await Promise.allSettled(accounts.map((claimant) => submitReceipt(claimant)));

  expect(await listSubscriberIds(accounts)).toHaveLength(1);
});

it("moves a subscription to the user who paid for its latest period", async () => {
  await submitReceipt(account, { accountId: account.user.id });

  await submitReceipt(otherAccount, { accountId: otherAccount.user.id });

  expect(await listSubscriberIds()).toEqual([otherAccount.user.id]);
});

it("restores a deleted user's subscription to a new account", async () => {
  const fields = { accountId: account.user.id };
  await submitReceipt(account, fields);
  await account.api.callEndpoint(deleteAccountEndpoint, {});

  expect(await submitReceipt(otherAccount, fields)).toEqual({ isActive: true });
});

it("ignores an accountId that is not a UUID", async () => {
  expect(await submitReceipt(account, { accountId: "other" })).toEqual({ isActive: true });
});

it("grants nothing for an expired subscription", async () => {
  await submitReceipt(account, { expiresAt: PAST_PERIOD_END });

  expect(await listSubscriberIds()).toEqual([]);
});

it("uses the later expiry of subscriptions in both stores", async () => {
  await submitReceipt(account, { expiresAt: NEXT_PERIOD_END }, "playStore");

  await submitReceipt(account, { expiresAt: PERIOD_END }, "appStore");

  expect(await readStoredUser(server, account)).toMatchObject({
    subscriptionExpiresAt: NEXT_PERIOD_END,
    subscriptionStore: "playStore",
  });
});

it("ignores a store response that was requested before the stored one", async () => {
  await submitReceipt(account);
  const checkedAt = new Date(now.getTime() - 1).toISOString();

  await saveSubscription(server.dependencies, {
    store: "appStore",
    purchaseId,
    expiresAt: null,
    checkedAt,
  });

  expect(await listSubscriberIds()).toEqual([account.user.id]);
});

it("applies the tune limit again at the expiry, without a notification", async () => {
  const subscriber = await createTestUser(server, {
    user: buildTuneCount(3, now),
    bikes: [buildBikeWithBaseline()],
  });
  const startTune = () => subscriber.api.callEndpoint(startTuneEndpoint, buildStartRequest());
  const expiry = addDays(now, 1);
  await submitReceipt(subscriber, { expiresAt: expiry.toISOString() });
  await startTune();

  now = expiry;

  await expect(startTune()).rejects.toMatchObject({ code: "tune_limit_reached" });
});

it("rejects a receipt of more than 20,000 characters", async () => {
  await expect(submitReceipt(account, { purchaseId: "x".repeat(20_000) })).rejects.toMatchObject({
    code: "invalid_request",
    field: "receipt",
  });
});
