import { randomUUID } from "node:crypto";

import { BIKE_CHILD_TYPES } from "@detent/domain/records";
import {
  buildCreatePatch,
  buildDeletePatch,
  buildUpdatePatch,
  SYNC_LIMITS,
} from "@detent/domain/sync";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { listRecords } from "@/server/src/records/read-records";
import { BIKE_ID, buildRide, buildServiceItem, buildServiceLog } from "@/test/builders/records";
import { buildBikeWithBaseline } from "@/test/builders/suspension";
import { openTestSession } from "@/test/data/test-session";
import { FakeStorage } from "@/test/fakes/storage";
import {
  createTestUser,
  startTestServer,
  type TestServer,
  type TestUser,
} from "@/test/server/test-server";

import type { Session } from "./session";

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createUserWithRides(rideCount: number, notes = ""): Promise<TestUser> {
  const serviceItem = buildServiceItem();
  const bike = buildBikeWithBaseline({
    rides: Array.from({ length: rideCount }, () => buildRide({ notes })),
    serviceItems: [serviceItem],
    serviceLogs: [buildServiceLog(serviceItem)],
  });
  return createTestUser(server, { bikes: [bike] });
}

async function openSyncedSession(user: TestUser, storage = new FakeStorage()): Promise<Session> {
  const session = await openTestSession(server, user, { storage });
  await session.syncRecords();
  return session;
}

function listRides({ store }: Session) {
  return store.records.getValue().bikes.flatMap(({ rides }) => rides);
}

describe("saving", () => {
  it("keeps an unsynced ride across a restart", async () => {
    const user = await createUserWithRides(0);
    const storage = new FakeStorage();
    const { store } = await openSyncedSession(user, storage);
    const ride = buildRide();

    await store.savePatches([buildCreatePatch("ride", ride)]);

    expect(listRides(await openTestSession(server, user, { storage }))).toEqual([ride]);
  });

  it("changes no record when the storage write fails", async () => {
    const storage = new FakeStorage();
    const session = await openSyncedSession(await createUserWithRides(0), storage);
    storage.remainingWriteCount = 0;

    const saving = session.store.savePatches([buildCreatePatch("ride", buildRide())]);

    await expect(saving).rejects.toThrow("storage write failed");
    expect(listRides(session)).toEqual([]);
  });

  it("removes characters that PostgreSQL cannot store", async () => {
    const session = await openSyncedSession(await createUserWithRides(0));

    await session.store.savePatches([buildCreatePatch("ride", buildRide({ notes: "a\0b\ud83d" }))]);
    await session.syncRecords();

    expect(listRides(session)).toMatchObject([{ notes: "ab" }]);
  });
});

describe("syncing", () => {
  it("drains a queue longer than one batch", async () => {
    const user = await createUserWithRides(0);
    const session = await openSyncedSession(user);
    const rideCount = SYNC_LIMITS.patchesPerRequest + 10;
    for (let index = 0; index < rideCount; index += 1) {
      await session.store.savePatches([buildCreatePatch("ride", buildRide())]);
    }

    await session.syncRecords();

    expect(listRides(await openSyncedSession(user))).toHaveLength(rideCount);
  });

  it("sends an edit that is saved during a sync", async () => {
    const user = await createUserWithRides(0);
    const session = await openSyncedSession(user);
    const ride = buildRide();
    await session.store.savePatches([buildCreatePatch("ride", ride)]);

    await Promise.all([
      session.syncRecords(),
      session.store.savePatches([buildUpdatePatch("ride", ride.id, { feel: 5 })]),
    ]);

    expect(listRides(await openSyncedSession(user))).toMatchObject([{ feel: 5 }]);
  });

  it("completes a first sync that was interrupted on its second page", async () => {
    const user = await createUserWithRides(1200);
    const storage = new FakeStorage();
    storage.remainingWriteCount = 25;
    await expect(openSyncedSession(user, storage)).rejects.toThrow("storage write failed");
    storage.remainingWriteCount = Infinity;

    expect(listRides(await openSyncedSession(user, storage))).toHaveLength(1200);
  });

  it("moves a rejected mutation from the queue to rejectedMutations", async () => {
    const session = await openSyncedSession(await createUserWithRides(0));
    await session.store.savePatches([
      buildCreatePatch("ride", buildRide({ bikeId: randomUUID() })),
    ]);

    await session.syncRecords();

    expect(session.store.outbox.state.getValue()).toMatchObject({
      pendingMutations: [],
      rejectedMutations: [{ error: { code: "not_found" } }],
    });
  });

  it("keeps every stored value under half of Android's limit with the longest notes", async () => {
    const storage = new FakeStorage();

    await openSyncedSession(await createUserWithRides(300, "山".repeat(4000)), storage);

    const valueSizes = [...storage.entries.values()].map((value) => Buffer.byteLength(value));
    expect(Math.max(...valueSizes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES / 2);
  });
});

describe("deleting a bike", () => {
  async function deleteBike(user: TestUser): Promise<void> {
    const session = await openSyncedSession(user);
    await session.store.savePatches([buildDeletePatch("bike", BIKE_ID)]);
    await session.syncRecords();
  }

  it("removes its records from the database", async () => {
    const user = await createUserWithRides(3);

    await deleteBike(user);

    for (const type of ["bike", ...BIKE_CHILD_TYPES] as const) {
      expect(await listRecords(server.dependencies.database, user.user.id, type)).toEqual([]);
    }
  });

  it("removes its records from a second device's storage", async () => {
    const user = await createUserWithRides(3);
    const secondStorage = new FakeStorage();
    const secondSession = await openSyncedSession(user, secondStorage);

    await deleteBike(user);
    await secondSession.syncRecords();

    expect([...secondStorage.entries.values()].join()).not.toContain(BIKE_ID);
  });
});
