import { act, screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, signInWithEmail } from "../app/interactions";
import { renderApp } from "../app/render-app";
import { createSignedInDevice } from "../app/test-device";
import { buildServiceItem } from "../builders/records";
import { buildTrackedBike } from "../builders/service";

async function openSettings() {
  const serviceItem = buildServiceItem({ intervalDays: 100, createdAt: new Date().toISOString() });
  const device = await createSignedInDevice({ bikes: [buildTrackedBike([serviceItem], 1)] });
  const sessionManager = await renderApp(device, "/settings");
  return { device, sessionManager };
}

async function confirmDeletion(): Promise<void> {
  await pressButton("Delete account");
  await fillField("Type DELETE to confirm", "DELETE");
  await pressButton("Delete my account");
}

it("finds no data when the deleted account signs in again", async () => {
  const { device, sessionManager } = await openSettings();

  await confirmDeletion();
  await signInWithEmail(device.email);

  expect(await screen.findByLabelText("Make")).toBeOnTheScreen();
  expect(sessionManager.session?.store.records.getValue().bikes).toEqual([]);
});

it("removes the records, the token, the exports and the reminders from the device", async () => {
  const { device } = await openSettings();
  await waitFor(() => expect(device.notifications.scheduled.size).toBe(1));

  await confirmDeletion();
  await screen.findByText("Your account has been deleted");

  expect(await device.storage.getAllKeys()).toEqual([]);
  expect(await device.secureStorage.getAllKeys()).toEqual([]);
  expect(device.sharing.removeSharedFiles).toHaveBeenCalled();
  expect(device.notifications.scheduled.size).toBe(0);
});

it("disables the button until the confirmation is DELETE", async () => {
  await openSettings();
  await pressButton("Delete account");

  await fillField("Type DELETE to confirm", "DELET");

  expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
});

it("keeps the account's records when the server is unreachable", async () => {
  const { device, sessionManager } = await openSettings();
  act(() => device.network.setOnline(false));

  await confirmDeletion();

  expect(await screen.findByText(/Needs a connection/)).toBeOnTheScreen();
  expect(sessionManager.session?.store.records.getValue().bikes).toHaveLength(1);
});
