import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { SessionManager } from "@/data/session-manager";
import { fillField, openTab, pressButton, selectOption } from "@/test/app/interactions";
import { renderApp } from "@/test/app/render-app";
import { overrideServerConfig } from "@/test/app/server-config";
import { createSignedInDevice } from "@/test/app/test-device";
import { buildRide } from "@/test/builders/records";
import { buildBikeWithBaseline } from "@/test/builders/suspension";
import { buildTuneCount } from "@/test/builders/tune";
import { SUBSCRIBER_FIELDS, type TestUserOptions } from "@/test/server/test-users";

async function openSettings(options?: TestUserOptions) {
  const device = await createSignedInDevice(options);
  await renderApp(device, "/settings");
  return device;
}

it("shows the Garage's pressures in the selected unit", async () => {
  await openSettings({ bikes: [buildBikeWithBaseline()] });

  await selectOption("bar");
  await openTab("Garage");

  expect(await screen.findByText("5.93")).toBeOnTheScreen();
});

it("converts a weight typed in lb with a decimal comma", async () => {
  await openSettings({ user: { unitsWeight: "lb" } });
  await pressButton("Weight, not set");
  await fillField(/^Weight with gear/, "176,4");
  await pressButton("Save");

  await selectOption("kg");

  expect(await screen.findByRole("button", { name: "Weight, 80 kg" })).toBeOnTheScreen();
});

it("keeps the theme after a restart", async () => {
  const device = await openSettings();
  await selectOption("Light");
  await screen.findByRole("radio", { name: "Light", checked: true });

  await renderApp(device, "/settings");

  expect(screen.getByRole("radio", { name: "Light" })).toBeChecked();
});

it("withdraws the AI consent while offline", async () => {
  const device = await createSignedInDevice({ user: { aiConsent: "granted" } });
  device.network.setOnline(false);
  await renderApp(device, "/settings");

  await fireEventAsync.press(screen.getByRole("switch", { name: "Use AI advice" }));

  expect(await screen.findByText("Nothing goes to the AI model")).toBeOnTheScreen();
});

it("shows a free user's remaining tunes and their reset date", async () => {
  await openSettings({ user: buildTuneCount(1) });

  expect(screen.getByText("2 of 3 tunes left")).toBeOnTheScreen();
  expect(screen.getByText(/^Resets on 1 /)).toBeOnTheScreen();
});

it("opens the subscriptions page of the store that sold the subscription", async () => {
  const openUrl = jest.spyOn(Linking, "openURL");
  await openSettings({ user: { ...SUBSCRIBER_FIELDS, subscriptionStore: "playStore" } });

  await pressButton(/^Manage subscription/);

  expect(openUrl).toHaveBeenCalledWith("https://play.google.com/store/account/subscriptions");
});

it("hides Detent Pro and Integrations when no store and no import source is available", async () => {
  const device = { ...(await createSignedInDevice()), health: null };

  await renderApp(
    overrideServerConfig(device, { billingStores: [], hasStrava: false }),
    "/settings",
  );
  await screen.findByRole("link", { name: "Terms of use" });

  expect(screen.queryByText(/Get Detent Pro|Integrations/)).not.toBeOnTheScreen();
});

it("shares the rides as a CSV file", async () => {
  const rides = [buildRide({ title: "Evening laps" })];
  const { sharing } = await openSettings({ bikes: [buildBikeWithBaseline({ rides })] });

  await pressButton(/^Rides/);

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  expect(sharing.shareFile.mock.lastCall?.[0].content).toContain(",Trail bike,Evening laps,");
});

it("revokes the session on sign-out", async () => {
  const device = await openSettings();
  const sessionCopy = await new SessionManager(device).restoreSession();

  await pressButton("Sign out");
  await pressButton("Sign out of this phone");
  await screen.findByRole("button", { name: "Continue with email" });

  await expect(sessionCopy?.syncRecords()).rejects.toMatchObject({ code: "unauthorized" });
});

it("warns about unsynced changes before signing out", async () => {
  const device = await createSignedInDevice();
  device.network.setOnline(false);
  await renderApp(device, "/settings");
  await selectOption("bar");

  await pressButton("Sign out");

  expect(await screen.findByText("1 change not synced")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sign out anyway" })).toBeEnabled();
});
