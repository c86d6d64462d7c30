import { requestCodeEndpoint } from "@detent/domain/api";
import { addYears } from "date-fns";
import { afterAll, beforeAll, expect, it } from "vitest";

import { listJobs, runJobs } from "@/test/server/strava-jobs";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { sessions, signInCodes } from "./db/tables/auth.ts";
import { rateLimits } from "./db/tables/rate-limits.ts";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function runCleanupJob(now: Date): Promise<void> {
  const { dependencies } = server;
  await dependencies.database.$client.query("select graphile_worker.add_job('deleteExpiredRows')");
  await runJobs({ ...server, dependencies: { ...dependencies, getNow: () => now } });
}

async function createExpiringRows(): Promise<void> {
  const { user } = await createTestUser(server);
  await server.api.callEndpoint(requestCodeEndpoint, { email: user.email });
}

function countExpiringRows(): Promise<number[]> {
  const { database } = server.dependencies;
  return Promise.all([sessions, signInCodes, rateLimits].map((table) => database.$count(table)));
}

it("keeps unexpired sessions, sign-in codes and rate limits", async () => {
  await createExpiringRows();

  await runCleanupJob(new Date());

  expect(await countExpiringRows()).not.toContain(0);
});

it("deletes expired sessions, sign-in codes and rate limits", async () => {
  await createExpiringRows();

  await runCleanupJob(addYears(new Date(), 2));

  expect(await countExpiringRows()).toEqual([0, 0, 0]);
});

it("deletes a job that has failed its last attempt", async () => {
  await server.dependencies.database.$client.query(
    "select graphile_worker.permanently_fail_jobs(array[id]) from graphile_worker.add_job('revokeStravaToken')",
  );

  await runCleanupJob(new Date());

  expect(await listJobs(server)).toEqual([]);
});
