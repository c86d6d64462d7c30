import { randomUUID } from "node:crypto";

import { deleteAccountEndpoint, requestCodeEndpoint } from "@detent/domain/api";
import { buildCreatePatch, syncEndpoint } from "@detent/domain/sync";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";

import { buildBike } from "@/test/builders/records";
import {
  signInWithProvider,
  startOAuthProviders,
  type RunningOAuthProviders,
} from "@/test/fakes/oauth-providers";
import { openTestSession } from "@/test/data/test-session";
import { FakeStorage } from "@/test/fakes/storage";
import { dumpTables, listTablesContaining } from "@/test/server/database-dump";
import { seedAllUserTables } from "@/test/server/seed-all-user-tables";
import {
  createTestUser,
  createUserClient,
  startTestServer,
  type TestServer,
  type TestUser,
} from "@/test/server/test-server";

import { deleteRateLimits } from "../http/rate-limits.ts";
import { createLogger } from "../logger.ts";

/** Any other table must get rows from createPopulatedUser, so a new table cannot escape these tests. */
const TABLES_WITHOUT_USER_DATA = [
  "drizzle.__drizzle_migrations",
  "graphile_worker._private_job_queues",
  "graphile_worker._private_known_crontabs",
  "graphile_worker._private_tasks",
  "graphile_worker.migrations",
  "public.oauth_requests",
];

let providers: RunningOAuthProviders;
let server: TestServer;

async function createPopulatedUser(): Promise<TestUser> {
  const response = await signInWithProvider(server, "apple", `${randomUUID()}@example.com`);
  await server.api.callEndpoint(requestCodeEndpoint, { email: response.user.email });
  await seedAllUserTables(server.dependencies, response.user.id);
  // The counter of the client's address belongs to no user.
  await deleteRateLimits(server.dependencies, "127.0.0.1");
  return { ...response, api: createUserClient(server.url, response.token) };
}

beforeAll(async () => {
  providers = await startOAuthProviders();
  server = await startTestServer({ oauthProviders: providers.oauthProviders });
  await createPopulatedUser();
});
afterAll(() => Promise.all([server.close(), providers.close()]));

it("populates every table that can hold user data", async () => {
  const initialDump = await dumpTables(server.dependencies.database);

  await createPopulatedUser();

  const dump = await dumpTables(server.dependencies.database);
  const unchangedTables = [...dump.keys()].filter(
    (name) => dump.get(name) === initialDump.get(name),
  );
  expect(unchangedTables.sort()).toEqual(TABLES_WITHOUT_USER_DATA);
});

it("leaves every table as it was before the user existed, another user's rows included", async () => {
  const initialDump = await dumpTables(server.dependencies.database);
  const { api } = await createPopulatedUser();

  await api.callEndpoint(deleteAccountEndpoint, {});

  expect(await dumpTables(server.dependencies.database)).toEqual(initialDump);
});

it("revokes the Apple refresh token", async () => {
  const { api, user } = await createPopulatedUser();
  expect([...providers.apple.emailsByRefreshToken.values()]).toContain(user.email);

  await api.callEndpoint(deleteAccountEndpoint, {});

  expect([...providers.apple.emailsByRefreshToken.values()]).not.toContain(user.email);
});

it("deletes the account when Apple is unreachable", async () => {
  const { oauthProviders, close } = await startOAuthProviders();
  const isolatedServer = await startTestServer({ oauthProviders, logger: createLogger("silent") });
  onTestFinished(isolatedServer.close);
  const { token, user } = await signInWithProvider(isolatedServer, "apple", "rider@example.com");
  await close();

  await createUserClient(isolatedServer.url, token).callEndpoint(deleteAccountEndpoint, {});

  const { database } = isolatedServer.dependencies;
  expect(await listTablesContaining(database, [user.id, user.email])).toEqual([]);
});

it("revokes the session of another device", async () => {
  const { api, user } = await createTestUser(server);
  const otherDevice = await createTestUser(server, { user: { email: user.email } });

  await api.callEndpoint(deleteAccountEndpoint, {});

  await expect(
    otherDevice.api.callEndpoint(syncEndpoint, { cursor: 0, mutations: [] }),
  ).rejects.toMatchObject({ code: "unauthorized" });
});

it("keeps another device's outbox out of a new account with the same email", async () => {
  const storage = new FakeStorage();
  const oldAccount = await createTestUser(server);
  const oldSession = await openTestSession(server, oldAccount, { storage });
  await oldSession.store.savePatches([buildCreatePatch("bike", buildBike())]);
  await oldAccount.api.callEndpoint(deleteAccountEndpoint, {});

  const newAccount = await createTestUser(server, { user: { email: oldAccount.user.email } });
  const newSession = await openTestSession(server, newAccount, { storage });
  await newSession.syncRecords();

  expect(newSession.store.records.getValue().bikes).toEqual([]);
});

it("returns unauthorized without a token", async () => {
  await expect(server.api.callEndpoint(deleteAccountEndpoint, {})).rejects.toMatchObject({
    code: "unauthorized",
  });
});
