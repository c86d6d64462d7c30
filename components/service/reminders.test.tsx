import { buildCreatePatch } from "@detent/domain/sync";
import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { runBackgroundRefresh } from "@/data/background-refresh";
import { SessionManager } from "@/data/session-manager";
import { fillField, pressButton } from "@/test/app/interactions";
import { saveOnOtherDevice } from "@/test/app/other-device";
import { renderApp } from "@/test/app/render-app";
import { createSignedInDevice } from "@/test/app/test-device";
import { BIKE_ID, buildRide, buildServiceItem } from "@/test/builders/records";
import { buildTrackedBike } from "@/test/builders/service";

function createDevice(riddenHours: number) {
  const serviceItem = buildServiceItem({ intervalHours: 50 });
  return createSignedInDevice({ bikes: [buildTrackedBike([serviceItem], riddenHours)] });
}

it("requests permission after a ride is logged, and not at launch", async () => {
  const device = await createDevice(44);
  device.notifications.permission = "undetermined";
  await renderApp(device, `/bikes/${BIKE_ID}/log-ride`);
  await fillField("Duration", "1 h");
  expect(device.notifications.permission).toBe("undetermined");

  await pressButton("Save ride");

  await waitFor(() => expect(device.notifications.delivered).toHaveLength(1));
});

it("says that reminders are off until permission is granted", async () => {
  const device = await createDevice(45);
  device.notifications.permission = "undetermined";
  await renderApp(device, "/service");
  expect(await screen.findByText("Reminders are off")).toBeOnTheScreen();

  await pressButton("Allow notifications");

  await waitFor(() => expect(device.notifications.delivered).toHaveLength(1));
  expect(screen.queryByText("Reminders are off")).not.toBeOnTheScreen();
});

it("links to the system settings after permission is denied", async () => {
  const device = await createDevice(45);
  device.notifications.permission = "undetermined";
  device.notifications.promptResult = "denied";
  await renderApp(device, "/service");

  await pressButton("Allow notifications");
  await pressButton("Open system settings");

  expect(device.notifications.openSettingsCount).toBe(1);
});

it("reminds on return from the system settings with permission granted", async () => {
  const { mock } = jest.spyOn(AppState, "addEventListener").mockClear();
  const device = await createDevice(45);
  device.notifications.permission = "denied";
  await renderApp(device, "/service");
  await pressButton("Open system settings");

  device.notifications.permission = "granted";
  act(() => {
    for (const [, listener] of mock.calls) listener("active");
  });

  await waitFor(() => expect(screen.queryByText("Reminders are off")).not.toBeOnTheScreen());
  expect(device.notifications.delivered).toHaveLength(1);
});

it("reminds from the background task for a ride that another device logged", async () => {
  const device = await createDevice(44);
  await saveOnOtherDevice(device.email, [
    buildCreatePatch("ride", buildRide({ durationSec: 3600 })),
  ]);

  await runBackgroundRefresh(new SessionManager(device), device);

  expect(device.notifications.delivered).toMatchObject([{ body: "Lower leg service: 5 h left" }]);
});

it("opens the component above the Garage when a tap launches the app", async () => {
  const device = await createDevice(45);
  await runBackgroundRefresh(new SessionManager(device), device);

  device.notifications.tapLatestNotification();
  await renderApp(device);
  expect(await screen.findByRole("heading", { name: "FOX 36" })).toBeOnTheScreen();

  await pressButton("Back");
  expect(await screen.findByRole("heading", { name: "Your garage" })).toBeOnTheScreen();
});
