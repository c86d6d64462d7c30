import { randomUUID } from "node:crypto";

import { signOutEndpoint } from "@detent/domain/api";
import { buildCreatePatch } from "@detent/domain/sync";
import { afterAll, beforeAll, expect, it, vi } from "vitest";

import { buildBike } from "@/test/builders/records";
import { FakeNetwork } from "@/test/fakes/network";
import { FakeStorage } from "@/test/fakes/storage";
import { fetchRecords } from "@/test/server/sync-requests";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { SEEN_WORKOUTS_KEY } from "./health/storage-keys";
import type { Session } from "./session";
import { SessionManager } from "./session-manager";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function signInWithPendingBike() {
  const network = new FakeNetwork(fetch);
  const adapters = {
    apiUrl: server.url,
    fetch: network.fetch,
    storage: new FakeStorage(),
    secureStorage: new FakeStorage(),
    sharing: { removeSharedFiles: vi.fn() },
    createId: randomUUID,
    getNow: () => new Date(),
  };
  const sessionManager = new SessionManager(adapters);
  const credentials = await createTestUser(server);
  const session = await sessionManager.startSession(credentials);
  await session.store.savePatches([buildCreatePatch("bike", buildBike())]);
  return { network, adapters, sessionManager, session, email: credentials.user.email };
}

async function syncWithRevokedToken(session: Session): Promise<void> {
  await session.api.callEndpoint(signOutEndpoint, {});
  await expect(session.syncRecords()).rejects.toMatchObject({ code: "unauthorized" });
}

it("restores a session with its records while offline", async () => {
  const { network, adapters } = await signInWithPendingBike();
  network.setOnline(false);

  const restoredSession = await new SessionManager(adapters).restoreSession();

  expect(restoredSession?.store.records.getValue().bikes).toHaveLength(1);
});

it("signs out when the server refuses the token", async () => {
  const { sessionManager, session } = await signInWithPendingBike();

  await syncWithRevokedToken(session);

  await vi.waitFor(() => expect(sessionManager.state.getValue().status).toBe("signedOut"));
});

it("sends the pending mutations when the same user signs in after a refused token", async () => {
  const { sessionManager, session, email } = await signInWithPendingBike();
  await syncWithRevokedToken(session);

  const { api } = await sessionManager.startSession(
    await createTestUser(server, { user: { email } }),
  );

  expect(await fetchRecords(api, "bike")).toHaveLength(1);
});

it("sends no pending mutation to another user's account", async () => {
  const { sessionManager, session } = await signInWithPendingBike();
  await syncWithRevokedToken(session);

  const { api } = await sessionManager.startSession(await createTestUser(server));

  expect(await fetchRecords(api, "bike")).toEqual([]);
});

it("removes the records, the Health state and the exports after a refused token", async () => {
  const { session, adapters } = await signInWithPendingBike();
  await session.storage.writeValue(SEEN_WORKOUTS_KEY, []);

  await syncWithRevokedToken(session);

  await vi.waitFor(() => expect(adapters.sharing.removeSharedFiles).toHaveBeenCalled());
  expect(await adapters.storage.getAllKeys()).toEqual([expect.stringContaining("/outbox/")]);
});

it("removes every stored value of the user on clearSession", async () => {
  const { sessionManager, adapters } = await signInWithPendingBike();

  await sessionManager.clearSession();

  expect([...adapters.storage.entries, ...adapters.secureStorage.entries]).toEqual([]);
});
