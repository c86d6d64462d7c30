import { PLAN_PRODUCT_IDS } from "@detent/domain/api";
import { act, screen } from "@testing-library/react-native";

import { fillField, pressButton, selectOption } from "@/test/app/interactions";
import { renderApp } from "@/test/app/render-app";
import { overrideServerConfig } from "@/test/app/server-config";
import { createSignedInDevice, type TestDevice } from "@/test/app/test-device";
import { PERIOD_END } from "@/test/builders/billing";
import { buildBikeWithBaseline } from "@/test/builders/suspension";
import { buildTuneCount } from "@/test/builders/tune";

/** Opens the Paywall from Settings and returns the user's id. */
async function openPaywall(device: TestDevice): Promise<string> {
  const { session } = await renderApp(device, "/settings");
  await pressButton("Get Detent Pro");
  return String(session?.store.userId);
}

it("buys the selected plan for the signed-in user", async () => {
  const device = await createSignedInDevice();
  const requestPurchase = jest.spyOn(device.storeBilling, "requestPurchase");
  const userId = await openPaywall(device);

  await selectOption("Monthly, €4.99 a month");
  await pressButton("Subscribe for €4.99 a month");

  expect(await screen.findByText("Manage subscription")).toBeOnTheScreen();
  expect(requestPurchase).toHaveBeenCalledWith(PLAN_PRODUCT_IDS.monthly, userId);
});

it("returns to the typed symptom after a purchase", async () => {
  const bikes = [buildBikeWithBaseline()];
  await renderApp(await createSignedInDevice({ user: buildTuneCount(3), bikes }), "/tune");
  await fillField(/own words/, "Harsh on roots");
  await pressButton("Get advice");

  await pressButton(/^Subscribe for/);

  expect(await screen.findByLabelText(/own words/)).toHaveDisplayValue("Harsh on roots");
  expect(screen.queryByText("No tunes left")).not.toBeOnTheScreen();
});

it("closes when a pending purchase is approved", async () => {
  const device = await createSignedInDevice();
  device.storeBilling.requestPurchase = () => Promise.resolve({ status: "pending" });
  const userId = await openPaywall(device);
  await pressButton(/^Subscribe for/);
  await screen.findByText("Waiting for approval");

  act(() => void device.storeBilling.deliverPurchase(userId, new Date(PERIOD_END)));

  expect(await screen.findByText("Manage subscription")).toBeOnTheScreen();
});

it("shows an error when the store refuses the purchase", async () => {
  const device = await createSignedInDevice();
  device.storeBilling.requestPurchase = () => Promise.reject(new Error("BILLING_UNAVAILABLE"));
  await openPaywall(device);

  await pressButton(/^Subscribe for/);

  expect(await screen.findByRole("alert")).toHaveTextContent(/Check your store account/);
});

it("loads the prices on a retry after the store was unreachable", async () => {
  const device = await createSignedInDevice();
  jest.spyOn(device.storeBilling, "listProducts").mockRejectedValueOnce(new Error("NETWORK_ERROR"));
  await openPaywall(device);

  await pressButton("Try again");

  expect(
    await screen.findByRole("radio", { name: "Yearly, €34.99 a year, Save 41%" }),
  ).toBeChecked();
});

it("disables Subscribe while offline", async () => {
  const device = await createSignedInDevice();
  device.network.setOnline(false);

  await openPaywall(device);

  expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled();
});

it("reports a restore that finds no subscription", async () => {
  await openPaywall(await createSignedInDevice());

  await pressButton("Restore purchases");

  expect(await screen.findByText("No active subscription found")).toBeOnTheScreen();
});

it("offers no purchase and no restore when the server has no store", async () => {
  const device = overrideServerConfig(await createSignedInDevice(), { billingStores: [] });

  await renderApp(device, "/paywall");

  expect(await screen.findByText("Not on sale yet")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^(Subscribe|Restore)/ })).not.toBeOnTheScreen();
});
