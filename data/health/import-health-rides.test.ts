import { addDuplicateRemovalPatches, getIntegration } from "@detent/domain/imports";
import { buildCreatePatch, buildDeletePatch, buildUpdatePatch } from "@detent/domain/sync";
import { addHours, addSeconds, startOfToday, subDays } from "date-fns";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { buildHealthWorkout, type FakeWorkout } from "@/dev/fakes/health";
import { buildStravaActivity } from "@/dev/server/fake-strava/activities";
import { buildRide } from "@/test/builders/records";
import { openTestSession } from "@/test/data/test-session";
import { createFakeImportSource } from "@/test/fakes/import-source";
import { FakeNetwork } from "@/test/fakes/network";
import {
  createConnectedUser,
  createStravaUser,
  requestImport,
} from "@/test/server/strava-requests";
import {
  createTestUser,
  startTestServer,
  type TestServer,
  type TestUser,
} from "@/test/server/test-server";

import { startHealthImport, stopHealthImport } from "../actions/import-actions";
import { importHealthRides } from "./import-health-rides";

/** 00:30 local time, which is the previous day in UTC. */
const START = addHours(subDays(startOfToday(), 2), 0.5);
const WORKOUT = buildHealthWorkout(START, 3600, { distance: 10 });
const RIDE_ID = WORKOUT.id.toLowerCase();
const EARLIER_RUN = buildHealthWorkout(subDays(START, 1), 1800, { activityName: "Running" });

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Opens a synced iPhone of `existingUser`, or of a new subscriber. */
async function openDevice(workouts: FakeWorkout[], existingUser?: TestUser) {
  const user = existingUser ?? (await createStravaUser(server));
  const network = new FakeNetwork(fetch);
  const session = await openTestSession(server, user, { fetch: network.fetch });
  await session.syncRecords();
  const health = createFakeImportSource();
  health.workouts = workouts;
  const adapters = { health, getNow: () => new Date() };
  return {
    ...session,
    user,
    network,
    health,
    startImport: () => startHealthImport(session, adapters),
    runImport: () => importHealthRides(session, adapters),
    runBackgroundImport: () => importHealthRides(session, adapters, "background"),
    listRides: () => session.store.records.getValue().bikes.flatMap(({ rides }) => rides),
    getIntegration: () => getIntegration(session.store.records.getValue(), "health"),
  };
}

describe("one device", () => {
  it("imports a ride offline, in metres, and skips a run", async () => {
    const device = await openDevice([EARLIER_RUN, WORKOUT]);
    device.network.setOnline(false);

    expect(await device.startImport()).toEqual({ importedCount: 1, errorCode: null });
    expect(device.listRides()).toMatchObject([{ source: "health", distanceM: 16_093 }]);
  });

  it("imports each workout once when two imports start together", async () => {
    const device = await openDevice([]);
    await device.startImport();
    device.health.workouts = [WORKOUT];

    const results = await Promise.all([device.runImport(), device.runImport()]);

    expect(results).toMatchObject([{ importedCount: 1 }, { importedCount: 0 }]);
  });

  it("saves more workouts than one mutation holds", async () => {
    const starts = Array.from({ length: 501 }, (_, index) => addHours(START, -3 * index));
    const device = await openDevice(starts.map((start) => buildHealthWorkout(start)));

    await device.startImport();

    expect(device.listRides()).toHaveLength(501);
  });

  it("leaves import off when the authorization fails", async () => {
    const device = await openDevice([WORKOUT]);
    device.health.isAvailable = false;

    expect(await device.startImport()).toMatchObject({ errorCode: "health_unreadable" });
    expect(device.getIntegration().connected).toBe(false);
  });

  it("covers 90 days once a permission that hid every workout is granted", async () => {
    const device = await openDevice([]);
    await device.startImport();
    expect(device.getIntegration().lastErrorCode).toBe("health_empty");

    device.health.workouts = [buildHealthWorkout(subDays(START, 80))];

    expect(await device.runImport()).toEqual({ importedCount: 1, errorCode: null });
  });

  it("stores the error and keeps lastSyncAt when a query fails", async () => {
    const device = await openDevice([WORKOUT]);
    await device.startImport();
    const integration = device.getIntegration();
    device.health.isAvailable = false;

    await device.runImport();

    expect(device.getIntegration()).toEqual({ ...integration, lastErrorCode: "health_unreadable" });
  });

  it("stores no error when a query fails in the background", async () => {
    const device = await openDevice([WORKOUT]);
    await device.startImport();
    device.health.isAvailable = false;

    await device.runBackgroundImport();

    expect(device.getIntegration().lastErrorCode).toBeNull();
  });

  it("stops after disconnecting, and keeps the rides", async () => {
    const device = await openDevice([WORKOUT]);
    await device.startImport();

    await stopHealthImport(device.store);

    expect(await device.runImport()).toBeNull();
    expect(device.listRides()).toHaveLength(1);
  });

  it("stops when the subscription lapses", async () => {
    const device = await openDevice([WORKOUT]);
    await device.startImport();
    await device.syncRecords();

    await createTestUser(server, { user: { email: device.user.user.email, isSubscriber: false } });
    await device.syncRecords();

    expect(await device.runImport()).toBeNull();
  });

  it("does not restore a deleted ride, before or after the deletion syncs", async () => {
    const device = await openDevice([WORKOUT]);
    await device.startImport();
    await device.store.savePatches([buildDeletePatch("ride", RIDE_ID)]);

    expect(await device.runImport()).toMatchObject({ importedCount: 0 });
    await device.syncRecords();
    await device.runImport();

    expect(device.listRides()).toEqual([]);
  });

  it("replaces a rated import with a ride that is logged later, before any sync", async () => {
    const { store, ...device } = await openDevice([WORKOUT]);
    await device.startImport();
    await store.savePatches([buildUpdatePatch("ride", RIDE_ID, { feel: 4 })]);
    const manualRide = buildRide({ startAt: addHours(START, 8).toISOString() });
    const patches = [buildCreatePatch("ride", manualRide)];

    await store.savePatches(
      addDuplicateRemovalPatches(store.records.getValue(), patches, store.createPatchContext()),
    );

    expect(device.listRides()).toEqual([{ ...manualRide, feel: 4 }]);
    await device.syncRecords();
    expect(device.listRides()).toEqual([{ ...manualRide, feel: 4 }]);
  });

  it("mirrors a deletion that it noticed offline once it is online", async () => {
    const device = await openDevice([EARLIER_RUN, WORKOUT]);
    await device.startImport();
    device.health.workouts = [EARLIER_RUN];
    device.network.setOnline(false);
    await device.runImport();

    device.network.setOnline(true);
    await device.runImport();

    expect(device.listRides()).toEqual([]);
  });

  it("merges a ride rated offline with the copy that Strava delivered meanwhile", async () => {
    const activities = [buildStravaActivity(addSeconds(START, 40))];
    const device = await openDevice([WORKOUT], await createConnectedUser(server, { activities }));
    await device.startImport();
    await device.store.savePatches([buildUpdatePatch("ride", RIDE_ID, { feel: 4 })]);
    await requestImport(device.user.api);

    await device.syncRecords();

    expect(device.listRides()).toMatchObject([{ id: RIDE_ID, source: "strava", feel: 4 }]);
  });
});

describe("two devices", () => {
  it.each([
    { name: "the same workout", workout: WORKOUT },
    { name: "two recordings of one ride", workout: buildHealthWorkout(addSeconds(START, 40)) },
  ])("store one ride after importing $name before syncing", async ({ workout }) => {
    const firstDevice = await openDevice([WORKOUT]);
    const secondDevice = await openDevice([workout], firstDevice.user);
    await firstDevice.startImport();
    await secondDevice.startImport();

    await firstDevice.syncRecords();
    await secondDevice.syncRecords();

    expect(secondDevice.listRides()).toHaveLength(1);
    expect(secondDevice.store.outbox.state.getValue().rejectedMutations).toEqual([]);
  });

  it("store one ride when one imports it and the other logs it on the same local day", async () => {
    const firstDevice = await openDevice([WORKOUT]);
    const secondDevice = await openDevice([], firstDevice.user);
    const manualRide = buildRide({ startAt: addHours(START, 8).toISOString() });
    await firstDevice.startImport();
    await secondDevice.store.savePatches([buildCreatePatch("ride", manualRide)]);

    await firstDevice.syncRecords();
    await secondDevice.syncRecords();

    expect(secondDevice.listRides()).toEqual([manualRide]);
  });

  it("keep a ride whose workout only one of them has", async () => {
    const firstDevice = await openDevice([WORKOUT]);
    await firstDevice.startImport();
    await firstDevice.syncRecords();
    const secondDevice = await openDevice([EARLIER_RUN], firstDevice.user);

    await secondDevice.startImport();
    await secondDevice.syncRecords();

    expect(secondDevice.listRides()).toHaveLength(1);
  });

  it("import nothing from the second until the user starts the import on it", async () => {
    const firstDevice = await openDevice([]);
    await firstDevice.startImport();
    await firstDevice.syncRecords();
    const secondDevice = await openDevice([WORKOUT], firstDevice.user);

    await secondDevice.runImport();

    expect(secondDevice.listRides()).toEqual([]);
    expect(secondDevice.getIntegration().lastErrorCode).toBe("health_unauthorized");
  });
});
