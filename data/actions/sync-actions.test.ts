import { buildCreatePatch } from "@detent/domain/sync";
import { afterAll, assert, beforeAll, expect, it, vi } from "vitest";

import { buildBike, buildRide } from "@/test/builders/records";
import { openTestSession } from "@/test/data/test-session";
import { FakeStorage } from "@/test/fakes/storage";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { retryRejectedMutation } from "./sync-actions";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

/** The server rejects the ride because its bike does not exist. */
async function createRejectedRide() {
  const storage = new FakeStorage();
  const session = await openTestSession(server, await createTestUser(server), { storage });
  const ride = buildRide();
  await session.store.savePatches([buildCreatePatch("ride", ride)]);
  await session.syncRecords();
  const [rejection] = session.store.outbox.state.getValue().rejectedMutations;
  assert(rejection);
  return { ...session, storage, ride, rejection };
}

it("stores a rejected ride on retry once its bike exists", async () => {
  const { store, syncRecords, ride, rejection } = await createRejectedRide();
  await store.savePatches([buildCreatePatch("bike", buildBike())]);

  await retryRejectedMutation(store, rejection.mutation);
  await syncRecords();

  expect(store.findRecord("ride", ride.id)).toEqual(ride);
  expect(store.outbox.state.getValue()).toEqual({ pendingMutations: [], rejectedMutations: [] });
});

it("keeps the rejection when the retry cannot be written to storage", async () => {
  const { store, storage, rejection } = await createRejectedRide();
  vi.spyOn(storage, "setItem").mockRejectedValue(new Error("storage is full"));

  await expect(retryRejectedMutation(store, rejection.mutation)).rejects.toThrow("storage is full");

  expect(store.outbox.state.getValue().rejectedMutations).toEqual([rejection]);
});
