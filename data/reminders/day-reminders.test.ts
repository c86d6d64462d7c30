import { buildCreatePatch, buildDeletePatch, buildUpdatePatch } from "@detent/domain/sync";
import { afterAll, beforeAll, expect, it, vi } from "vitest";

import { BIKE_ID, buildServiceItem, buildServiceLog, FORK_ID } from "@/test/builders/records";
import { buildTrackedBike } from "@/test/builders/service";
import { startReminderDevice } from "@/test/data/reminder-device";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { updatePreferences } from "../preferences";

const NOW = "2026-08-10T12:00:00.000Z";
/** 09:00 local time on day 90, after the end of daylight saving. */
const TRIGGER_AT = "2026-10-30T08:00:00.000Z";
const REMINDER = "Lower leg service: 10 days left";
const serviceItem = buildServiceItem({
  intervalHours: null,
  intervalDays: 100,
  initialDoneAt: "2026-08-01T12:00:00.000Z",
});

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createUser() {
  return createTestUser(server, { bikes: [buildTrackedBike([serviceItem])] });
}

async function startDevice() {
  return startReminderDevice(server, await createUser(), NOW);
}

it("schedules a day reminder once across restarts", async () => {
  const device = await startDevice();
  const scheduleNotification = vi.spyOn(device.notifications, "scheduleNotification");

  await device.restartApp();

  expect(await device.notifications.listScheduled()).toMatchObject([{ triggerAt: TRIGGER_AT }]);
  expect(scheduleNotification).not.toHaveBeenCalled();
});

it("does not repeat a reminder that was delivered with the app closed", async () => {
  const device = await startDevice();
  device.setTime(TRIGGER_AT);
  device.notifications.tapLatestNotification();

  await device.restartApp();

  expect(device.listDeliveredBodies()).toEqual([REMINDER]);
});

it("does not schedule a sent reminder again after the clock is set back", async () => {
  const device = await startDevice();
  device.setTime(TRIGGER_AT);
  await device.restartApp();

  device.setTime(NOW);
  await device.restartApp();

  expect(await device.notifications.listScheduled()).toEqual([]);
});

it("keeps a reminder that an inexact alarm has not delivered at its trigger time", async () => {
  const device = await startDevice();
  vi.spyOn(device.notifications, "deliverScheduled").mockReturnValueOnce();
  device.setTime(TRIGGER_AT);
  await device.restartApp();

  device.setTime("2026-10-30T08:30:00.000Z");

  expect(device.listDeliveredBodies()).toEqual([REMINDER]);
});

it("schedules a reminder again after the system dropped it", async () => {
  const device = await startDevice();
  device.notifications.scheduled.clear();

  await device.restartApp();

  expect(await device.notifications.listScheduled()).toMatchObject([{ triggerAt: TRIGGER_AT }]);
});

it("moves the reminder after a service that another device logged", async () => {
  const user = await createUser();
  const firstDevice = await startReminderDevice(server, user, NOW);
  const secondDevice = await startReminderDevice(server, user, NOW);
  await firstDevice.savePatch(
    buildCreatePatch("serviceLog", buildServiceLog(serviceItem, { doneAt: NOW })),
  );
  await firstDevice.syncRecords();

  await secondDevice.syncRecords();

  expect(await secondDevice.notifications.listScheduled()).toMatchObject([
    { triggerAt: "2026-11-08T08:00:00.000Z" },
  ]);
});

it.each([
  ["the bike is archived", buildUpdatePatch("bike", BIKE_ID, { archived: true })],
  ["the bike is deleted", buildDeletePatch("bike", BIKE_ID)],
  ["the component is replaced", buildUpdatePatch("component", FORK_ID, { removedAt: NOW })],
  ["the task is removed", buildUpdatePatch("serviceItem", serviceItem.id, { removedAt: NOW })],
])("cancels the reminder when %s", async (_description, patch) => {
  const device = await startDevice();

  await device.savePatch(patch);

  expect(await device.notifications.listScheduled()).toEqual([]);
});

it("cancels the reminder when the session ends", async () => {
  const device = await startDevice();

  await device.session.close();

  expect(await device.notifications.listScheduled()).toEqual([]);
});

it("delays a reminder until reminders are enabled again", async () => {
  const device = await startDevice();
  await updatePreferences(device.storage, { areRemindersEnabled: false });
  await device.refreshReminders();
  device.setTime("2026-11-04T12:00:00.000Z");

  await updatePreferences(device.storage, { areRemindersEnabled: true });
  await device.refreshReminders();

  expect(device.listDeliveredBodies()).toEqual(["Lower leg service: 5 days left"]);
});
