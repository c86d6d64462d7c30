import { submitReceiptEndpoint } from "@detent/domain/api";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";

import { createFakeStoreBilling } from "@/dev/fakes/store-billing";
import { PAST_PERIOD_END, PERIOD_END } from "@/test/builders/billing";
import { openTestSession } from "@/test/data/test-session";
import { FakeNetwork } from "@/test/fakes/network";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";
import type { TestUserOptions } from "@/test/server/test-users";

import { ConnectionError } from "../api-client";
import { Billing } from "./billing";
import { StoreError } from "./store-error";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createDevice(
  options: TestUserOptions = {},
  storeBilling = createFakeStoreBilling(),
) {
  const account = await createTestUser(server, options);
  const network = new FakeNetwork(fetch);
  const session = await openTestSession(server, account, { fetch: network.fetch });
  const billing = new Billing(session, { storeBilling, getNow: () => new Date() });
  return { billing, storeBilling, network, session, user: account.user };
}

/** Buys a plan on a device whose connection drops while the payment sheet is open. */
async function createUnconfirmedPurchase() {
  const device = await createDevice();
  const { billing, storeBilling, network, user } = device;
  vi.spyOn(storeBilling, "requestPurchase").mockImplementationOnce(() => {
    network.setOnline(false);
    const purchase = storeBilling.deliverPurchase(user.id, new Date(PERIOD_END));
    return Promise.resolve({ status: "purchased", purchase });
  });
  const result = await billing.purchase("monthly");
  network.setOnline(true);
  return { ...device, result };
}

describe("purchase", () => {
  it("activates the subscription and finishes the purchase", async () => {
    const { billing, storeBilling } = await createDevice();

    expect(await billing.purchase("yearly")).toBe("active");
    expect(billing.getStatus()).toBe("active");
    expect(await storeBilling.listPurchases()).toMatchObject([{ isFinished: true }]);
  });

  it.each(["pending", "cancelled"] as const)("keeps the status when it is %s", async (status) => {
    const { billing, storeBilling } = await createDevice();
    vi.spyOn(storeBilling, "requestPurchase").mockResolvedValue({ status });

    expect(await billing.purchase("monthly")).toBe(status);
    expect(billing.getStatus()).toBe("inactive");
  });

  it("rejects with a StoreError and keeps the status when the store refuses", async () => {
    const { billing, storeBilling } = await createDevice();
    vi.spyOn(storeBilling, "requestPurchase").mockRejectedValue(new Error("BILLING_UNAVAILABLE"));

    await expect(billing.purchase("monthly")).rejects.toThrow(StoreError);
    expect(billing.getStatus()).toBe("inactive");
  });

  it("charges nothing while the server is unreachable", async () => {
    const { billing, storeBilling, network } = await createDevice();
    network.setOnline(false);

    await expect(billing.purchase("monthly")).rejects.toThrow(ConnectionError);
    expect(await storeBilling.listPurchases()).toEqual([]);
  });

  it("charges nothing after another device of the user subscribed", async () => {
    const { billing, storeBilling, user } = await createDevice();
    const otherDevice = await createDevice({ user: { email: user.email } });
    await otherDevice.billing.purchase("monthly");

    expect(await billing.purchase("monthly")).toBe("active");
    expect(await storeBilling.listPurchases()).toEqual([]);
  });

  it("leaves the purchase unfinished when the connection drops after the payment", async () => {
    const { result, storeBilling } = await createUnconfirmedPurchase();

    expect(result).toBe("unconfirmed");
    expect(await storeBilling.listPurchases()).toMatchObject([{ isFinished: false }]);
  });

  it("does not charge again after an unconfirmed purchase", async () => {
    const { billing, storeBilling } = await createUnconfirmedPurchase();

    expect(await billing.purchase("yearly")).toBe("active");
    expect(await storeBilling.listPurchases()).toHaveLength(1);
  });

  it("succeeds while an expired transaction is unfinished", async () => {
    const { billing, storeBilling, user } = await createDevice();
    storeBilling.deliverPurchase(user.id, new Date(PAST_PERIOD_END));

    expect(await billing.purchase("monthly")).toBe("active");
  });

  it("restores a subscription that the store account already owns", async () => {
    const { billing, storeBilling, user } = await createDevice();
    storeBilling.deliverPurchase(user.id, new Date(PERIOD_END)).isFinished = true;
    vi.spyOn(storeBilling, "requestPurchase").mockResolvedValue({ status: "alreadyOwned" });

    expect(await billing.purchase("monthly")).toBe("active");
  });
});

describe("restore", () => {
  it("returns inactive without purchases", async () => {
    const { billing } = await createDevice();

    expect(await billing.restore()).toBe("inactive");
  });

  it("returns cancelled when the user closes the store's sign-in", async () => {
    const { billing, storeBilling } = await createDevice();
    vi.spyOn(storeBilling, "refreshPurchases").mockResolvedValue(false);

    expect(await billing.restore()).toBe("cancelled");
  });

  it("returns otherAccount for a subscription that another user bought", async () => {
    const { billing: ownerBilling, storeBilling } = await createDevice();
    await ownerBilling.purchase("monthly");
    const { billing } = await createDevice({}, storeBilling);

    expect(await billing.restore()).toBe("otherAccount");
    expect(billing.getStatus()).toBe("inactive");
  });

  it("leaves a rejected receipt unfinished and continues with the next", async () => {
    const { billing, storeBilling, user } = await createDevice();
    const rejectedPurchase = storeBilling.deliverPurchase(user.id, new Date(PAST_PERIOD_END));
    rejectedPurchase.receipt = "unreadable";
    storeBilling.deliverPurchase(user.id, new Date(PERIOD_END));

    expect(await billing.restore()).toBe("active");
    expect(rejectedPurchase.isFinished).toBe(false);
  });
});

describe("submitOutstandingPurchases", () => {
  it("finishes an expired transaction and grants nothing", async () => {
    const { billing, storeBilling, user } = await createDevice();
    const purchase = storeBilling.deliverPurchase(user.id, new Date(PAST_PERIOD_END));

    await billing.submitOutstandingPurchases();

    expect(purchase.isFinished).toBe(true);
    expect(billing.getStatus()).toBe("inactive");
  });

  it("recovers a renewal whose notification the server missed", async () => {
    const { billing, storeBilling, user } = await createDevice({
      user: { isSubscriber: true, subscriptionExpiresAt: PAST_PERIOD_END },
    });
    storeBilling.deliverPurchase(user.id, new Date(PERIOD_END)).isFinished = true;

    await billing.submitOutstandingPurchases();

    expect(billing.getStatus()).toBe("active");
  });

  it("does not submit a finished purchase of an active subscription", async () => {
    const { billing, session } = await createDevice();
    await billing.purchase("monthly");
    const callEndpoint = vi.spyOn(session.api, "callEndpoint");

    await billing.submitOutstandingPurchases();

    expect(callEndpoint).not.toHaveBeenCalledWith(submitReceiptEndpoint, expect.anything());
  });
});
