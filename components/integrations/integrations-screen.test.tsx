import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { subHours } from "date-fns/subHours";

import { runBackgroundRefresh } from "@/data/background-refresh";
import { SessionManager } from "@/data/session-manager";
import { buildHealthWorkout } from "@/dev/fakes/health";
import { createImportDevice } from "@/test/app/import-device";
import { fillField, pressButton, selectOption } from "@/test/app/interactions";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice } from "@/test/app/test-device";
import { SECOND_BIKE } from "@/test/builders/imports";
import { BIKE_ID, buildBikeRecords, buildServiceItem, FORK_ID } from "@/test/builders/records";
import { buildTrackedBike } from "@/test/builders/service";
import { addTrial, buildSetupValues } from "@/test/builders/suspension";
import { buildRecentActivity } from "@/test/fakes/strava-athlete";

/** The fork has 44 of 50 h, 4 of them from a logged ride. */
const FIRST_BIKE = buildTrackedBike([buildServiceItem({ priorHours: 40 })], 4);
const BIKES = [FIRST_BIKE, buildBikeRecords({ bike: SECOND_BIKE })];
const WORKOUT = buildHealthWorkout(subHours(new Date(), 2), 3600);

async function openIntegrations(bikes = BIKES) {
  const device = await createImportDevice([buildRecentActivity(1, { gear_id: "b1" })], bikes);
  await renderApp(device, "/integrations");
  return device;
}

async function connectStrava(): Promise<void> {
  await pressButton("Connect with Strava");
  await screen.findByText("1 ride imported");
}

it.each(["Connect with Strava", "Connect Apple Health"])(
  "opens the paywall when a free user presses %s",
  async (label) => {
    await renderApp(await createSignedInDevice({ bikes: BIKES }), "/integrations");

    await pressButton(label);

    expect(await screen.findByRole("button", { name: /^Subscribe for/ })).toBeOnTheScreen();
  },
);

describe("Strava", () => {
  it("explains a missing activity scope", async () => {
    const { authBrowser, athlete } = await openIntegrations();
    authBrowser.openUrl = (url) => athlete.submitConsent(url, { activityScope: "" });

    await pressButton("Connect with Strava");

    expect(await screen.findByRole("alert")).toHaveTextContent(/can’t see your rides/);
  });

  it("disables connecting while offline", async () => {
    const { network } = await openIntegrations();

    act(() => network.setOnline(false));

    expect(await screen.findByText("Needs a connection")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Connect with Strava" })).toBeDisabled();
  });

  it("shows the last success, the error and Sync now after a week of failures", async () => {
    const device = await openIntegrations();
    await connectStrava();
    const lastSyncLabel = new RegExp(`^Last sync ${format(new Date(), "d MMMM")}`);
    await device.athlete.updateFields({ failure: { urlPart: "/activities", status: 500 } });
    await pressButton("Sync now with Strava");
    await screen.findByText(/No rides are lost/);

    await renderApp({ ...device, getNow: () => addDays(new Date(), 7) }, "/integrations");

    expect(screen.getByLabelText(lastSyncLabel)).toBeOnTheScreen();
    expect(screen.getByText("Strava isn’t answering")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sync now with Strava" })).toBeEnabled();
  });

  it("imports to the selected default bike", async () => {
    const device = await openIntegrations();

    await selectOption("Hardtail");
    await connectStrava();

    await renderApp(device, `/bikes/${SECOND_BIKE.id}`);
    expect(await screen.findByRole("button", { name: /Forest loop/ })).toBeOnTheScreen();
  });

  it("removes the rides of a Strava bike that is set to Don’t import", async () => {
    await openIntegrations();
    await connectStrava();

    await pressButton(/Enduro bike/);
    await selectOption("Don’t import");
    await pressButton("Save");

    expect(await screen.findByLabelText("Imported 0 rides")).toBeOnTheScreen();
    expect(screen.getByText("Not imported")).toBeOnTheScreen();
  });

  it("shows an imported ride's source and saves its feel and outcome", async () => {
    const trial = { values: buildSetupValues(FORK_ID, { LSC: 12 }) };
    const device = await openIntegrations([addTrial(FIRST_BIKE, trial)]);
    await connectStrava();
    await renderApp(device, `/bikes/${BIKE_ID}`);

    await pressButton(/Forest loop/);
    await selectOption("4");
    await selectOption("Better");

    expect(await screen.findByRole("radio", { name: "Better", checked: true })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "4" })).toBeChecked();
    expect(screen.getByRole("link", { name: "View on Strava" })).toBeOnTheScreen();
  });

  it("confirms the ride count and the service hours before disconnecting", async () => {
    const device = await openIntegrations();
    await connectStrava();

    await pressButton("Disconnect Strava");
    expect(await screen.findByText(/^This removes 1 ride /)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Lower leg service/)).toHaveDisplayValue("45");
    await fillField(/^Lower leg service/, "47,5");
    await pressButton("Confirm and disconnect");
    await screen.findByText(/^Strava is disconnected/);

    await renderApp(device, "/service");
    expect(await screen.findByText(/^47\.5 of 50 h/)).toBeOnTheScreen();
  });
});

describe("Apple Health", () => {
  it("has no card on a phone without Health", async () => {
    await renderApp({ ...(await createImportDevice()), health: null }, "/integrations");

    expect(screen.getByRole("heading", { name: "Strava" })).toBeOnTheScreen();
    expect(screen.queryByText("Apple Health")).toBeNull();
  });

  it.each([
    { cause: "a failed authorization", isAvailable: false, label: "Connect Apple Health" },
    { cause: "an empty result", isAvailable: true, label: "Sync now with Apple Health" },
  ])("shows how to allow access after $cause", async ({ isAvailable, label }) => {
    const { health } = await openIntegrations();
    health.isAvailable = isAvailable;

    await pressButton("Connect Apple Health");
    await pressButton("Open Settings");

    expect(health.hasOpenedSettings).toBe(true);
    expect(screen.getByText(/Privacy & Security › Health › Detent/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: label })).toBeOnTheScreen();
  });

  it("imports when the app returns to the foreground", async () => {
    const { health } = await openIntegrations();
    await pressButton("Connect Apple Health");
    await screen.findByText(/may not be allowed/);
    act(() => focusManager.setFocused(false));
    health.workouts = [WORKOUT];

    act(() => focusManager.setFocused(true));

    expect(await screen.findByLabelText("Imported 1 ride")).toBeOnTheScreen();
  });

  it("imports in the background task and sends the reminder that the ride triggers", async () => {
    const device = await openIntegrations();
    await pressButton("Connect Apple Health");
    await screen.findByText(/may not be allowed/);
    screen.unmount();
    device.health.workouts = [WORKOUT];

    await runBackgroundRefresh(new SessionManager(device), device);

    expect(device.notifications.delivered).toHaveLength(1);
  });
});
