import type { BikeRecords } from "@detent/domain/records";
import {
  buildCreatePatch,
  buildDeletePatch,
  buildUpdatePatch,
  SYNC_LIMITS,
  syncEndpoint,
} from "@detent/domain/sync";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { buildRide, buildServiceItem, buildServiceLog } from "@/test/builders/records";
import { buildRidesTotaling, buildTrackedBike } from "@/test/builders/service";
import { startReminderDevice } from "@/test/data/reminder-device";
import { openTestSession } from "@/test/data/test-session";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

const NOW = "2026-07-01T12:00:00.000Z";
const REMINDER = "Lower leg service: 5 h left";

const serviceItem = buildServiceItem({ intervalHours: 50 });
const serviceLog = buildServiceLog(serviceItem, { doneAt: NOW });
const ride = buildRide({ startAt: "2026-07-01T10:00:00.000Z", durationSec: 3600 });
const ridePatch = buildCreatePatch("ride", ride);

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function startDevice(records: BikeRecords) {
  return startReminderDevice(server, await createTestUser(server, { bikes: [records] }), NOW);
}

describe("at 44 of 50 h", () => {
  const records = buildTrackedBike([serviceItem], 44);

  it("reminds for a backdated ride", async () => {
    const device = await startDevice(records);

    await device.savePatch(
      buildCreatePatch("ride", { ...ride, startAt: "2025-12-01T10:00:00.000Z" }),
    );

    expect(device.listDeliveredBodies()).toEqual([REMINDER]);
  });

  it("does not remind for a ride backdated to before the last service", async () => {
    const serviceLogs = [buildServiceLog(serviceItem, { doneAt: "2026-03-01T12:00:00.000Z" })];
    const device = await startDevice({ ...records, serviceLogs });

    await device.savePatch(
      buildCreatePatch("ride", { ...ride, startAt: "2026-02-01T10:00:00.000Z" }),
    );

    expect(device.listDeliveredBodies()).toEqual([]);
  });

  it("reminds when an edit lengthens a ride", async () => {
    const device = await startDevice(records);
    await device.savePatch(buildCreatePatch("ride", { ...ride, durationSec: 1800 }));

    await device.savePatch(buildUpdatePatch("ride", ride.id, { durationSec: 3600 }));

    expect(device.listDeliveredBodies()).toEqual([REMINDER]);
  });

  it("reminds when the interval is shortened", async () => {
    const device = await startDevice(records);

    await device.savePatch(buildUpdatePatch("serviceItem", serviceItem.id, { intervalHours: 40 }));

    expect(device.listDeliveredBodies()).toEqual(["Lower leg service: 4 h overdue"]);
  });

  it("reminds after a restart between the save and the refresh", async () => {
    const device = await startDevice(records);
    await device.session.store.savePatches([ridePatch]);

    await device.restartApp();

    expect(device.listDeliveredBodies()).toEqual([REMINDER]);
  });

  it("reminds once across a restart between the notification and its record", async () => {
    const device = await startDevice(records);
    device.storage.remainingWriteCount = 1;
    await expect(device.savePatch(ridePatch)).rejects.toThrow("storage write failed");
    device.storage.remainingWriteCount = Infinity;

    await device.restartApp();

    expect(device.listDeliveredBodies()).toEqual([REMINDER]);
  });

  it("reminds once permission is granted after the ride", async () => {
    const device = await startDevice(records);
    device.notifications.permission = "undetermined";
    await device.savePatch(ridePatch);

    await device.notifications.requestPermission();
    await device.refreshReminders();

    expect(device.listDeliveredBodies()).toEqual([REMINDER]);
  });

  it("reminds once on each device that has synced the ride", async () => {
    const user = await createTestUser(server, { bikes: [records] });
    const firstDevice = await startReminderDevice(server, user, NOW);
    const secondDevice = await startReminderDevice(server, user, NOW);
    await firstDevice.savePatch(ridePatch);

    for (const device of [firstDevice, secondDevice, firstDevice, secondDevice])
      await device.syncRecords();

    expect(firstDevice.listDeliveredBodies()).toEqual([REMINDER]);
    expect(secondDevice.listDeliveredBodies()).toEqual([REMINDER]);
  });

  it("does not remind from an interrupted sync that has the rides without their service", async () => {
    const user = await createTestUser(server, { bikes: [records] });
    const device = await startReminderDevice(server, user, NOW);
    const otherSession = await openTestSession(server, user);
    await otherSession.store.savePatches(
      Array.from({ length: SYNC_LIMITS.recordsPerPage }, () =>
        buildCreatePatch("ride", buildRide()),
      ),
    );
    await otherSession.store.savePatches([buildCreatePatch("serviceLog", serviceLog)]);
    await otherSession.syncRecords();
    const { store, api } = device.session;
    await store.storePage(
      await api.callEndpoint(syncEndpoint, { cursor: store.cursor, mutations: [] }),
    );

    await device.restartApp();

    expect(device.listDeliveredBodies()).toEqual([]);
  });
});

describe("after the reminder at 45 of 50 h", () => {
  const records = buildTrackedBike([serviceItem], 0, { rides: [...buildRidesTotaling(44), ride] });
  const oldReceipt = buildServiceLog(serviceItem, { doneAt: "2026-03-01T12:00:00.000Z" });

  it.each([
    ["another ride", buildCreatePatch("ride", buildRide())],
    ["an edited ride", buildUpdatePatch("ride", ride.id, { durationSec: 7200 })],
    ["an old receipt", buildCreatePatch("serviceLog", oldReceipt)],
    ["a renamed task", buildUpdatePatch("serviceItem", serviceItem.id, { task: "Lowers" })],
  ])("does not repeat it after %s and a restart", async (_description, patch) => {
    const device = await startDevice(records);
    device.notifications.tapLatestNotification();

    await device.savePatch(patch);
    await device.restartApp();

    expect(device.listDeliveredBodies()).toEqual([REMINDER]);
  });

  it("does not repeat it when a deleted ride is logged again", async () => {
    const device = await startDevice(records);
    await device.savePatch(buildDeletePatch("ride", ride.id));

    await device.savePatch(buildCreatePatch("ride", buildRide()));

    expect(device.listDeliveredBodies()).toEqual([REMINDER]);
  });

  it("does not repeat it when a service is logged and then deleted", async () => {
    const device = await startDevice(records);
    await device.savePatch(buildCreatePatch("serviceLog", serviceLog));

    await device.savePatch(buildDeletePatch("serviceLog", serviceLog.id));

    expect(device.listDeliveredBodies()).toEqual([REMINDER]);
  });

  it("removes it from the notification centre after a service", async () => {
    const device = await startDevice(records);

    await device.savePatch(buildCreatePatch("serviceLog", serviceLog));

    expect(await device.notifications.listPresentedIds()).toEqual([]);
  });

  it.each([NOW, "2026-07-01T11:00:00.000Z"])(
    "reminds again 45 h after a service at %s",
    async (doneAt) => {
      const device = await startDevice(records);
      await device.savePatch(buildCreatePatch("serviceLog", { ...serviceLog, doneAt }));
      device.setTime("2026-08-02T12:00:00.000Z");

      for (const laterRide of buildRidesTotaling(45, { startAt: "2026-08-01T10:00:00.000Z" }))
        await device.savePatch(buildCreatePatch("ride", laterRide));

      expect(device.listDeliveredBodies()).toEqual([REMINDER, REMINDER]);
    },
  );

  it("reminds again at 90% of a lengthened interval", async () => {
    const device = await startDevice(records);
    await device.savePatch(buildUpdatePatch("serviceItem", serviceItem.id, { intervalHours: 60 }));

    await device.savePatch(buildCreatePatch("ride", buildRide({ durationSec: 9 * 3600 })));

    expect(device.listDeliveredBodies()).toEqual([REMINDER, "Lower leg service: 6 h left"]);
  });
});
