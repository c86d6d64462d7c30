import { buildCreatePatch } from "@detent/domain/sync";
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from "vitest";

import type { Session } from "@/data/session";

import { buildRide } from "../builders/records";
import { buildBikeWithBaseline } from "../builders/suspension";
import { openTestSession } from "../data/test-session";
import { startProductionServer } from "../server/production-server";
import { fetchRecords } from "../server/sync-requests";
import { createTestUser, startTestServer, type TestServer } from "../server/test-server";

const APPLICATION_NAME = "server-under-test";
const RECOVERY_TIMEOUT_MS = 10_000;

/** Owns the database, and reads it independently of the process under test. */
let referenceServer: TestServer;
beforeAll(async () => {
  referenceServer = await startTestServer();
});
afterAll(() => referenceServer.close());

async function startServerUnderTest(port?: number) {
  const databaseUrl = new URL(referenceServer.databaseUrl);
  databaseUrl.searchParams.set("application_name", APPLICATION_NAME);
  const server = await startProductionServer(databaseUrl.href, port);
  onTestFinished(() => server.stop());
  return server;
}

function saveRide({ store }: Session): Promise<void> {
  return store.savePatches([buildCreatePatch("ride", buildRide())]);
}

/** Syncs one ride, then starts the sync of a second one and holds it inside its transaction. */
async function startBlockedSync() {
  const pool = referenceServer.dependencies.database.$client;
  const server = await startServerUnderTest();
  const user = await createTestUser(referenceServer, { bikes: [buildBikeWithBaseline()] });
  const session = await openTestSession(server, user);
  await saveRide(session);
  await session.syncRecords();

  const lockClient = await pool.connect();
  await lockClient.query("begin; lock table rides in share mode");
  await saveRide(session);
  const syncResults = Promise.allSettled([session.syncRecords()]);
  await vi.waitUntil(async () => {
    const { rowCount } = await pool.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  }, RECOVERY_TIMEOUT_MS);

  return { server, user, session, syncResults, releaseLock: () => lockClient.release(true) };
}

it("loses no ride when the server is killed during a sync", async () => {
  const { server, user, session, releaseLock } = await startBlockedSync();

  await server.stop("SIGKILL");
  releaseLock();
  await startServerUnderTest(server.port);
  await session.syncRecords();

  expect(await fetchRecords(user.api, "ride")).toHaveLength(2);
});

it("loses no ride when PostgreSQL ends every connection during a sync", async () => {
  const { user, session, releaseLock } = await startBlockedSync();

  await referenceServer.dependencies.database.$client.query(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1",
    [APPLICATION_NAME],
  );
  releaseLock();
  await vi.waitFor(session.syncRecords, RECOVERY_TIMEOUT_MS);

  expect(await fetchRecords(user.api, "ride")).toHaveLength(2);
});

it("finishes an open request after SIGTERM and exits with code 0", async () => {
  const { server, syncResults, releaseLock } = await startBlockedSync();

  const stopping = server.stop("SIGTERM");
  await vi.waitFor(
    () => expect(fetch(`${server.url}/health`)).rejects.toThrow(),
    RECOVERY_TIMEOUT_MS,
  );
  releaseLock();
  await stopping;

  expect(await syncResults).toMatchObject([{ status: "fulfilled" }]);
  expect(server.childProcess.exitCode).toBe(0);
});
