import { randomUUID } from "node:crypto";

import type { SignInResponse } from "@detent/domain/api";

import { ApiClient } from "@/data/api-client";
import { startDevServer, type DevServer } from "@/dev/server/dev-server";
import { seedBike } from "@/dev/server/seed-bike";
import { signInByEmail } from "@/server/src/auth/sign-in";
import type { AppDependencies } from "@/server/src/dependencies";
import { writeRecords } from "@/server/src/records/record-writer";

import { createTestDatabase } from "./test-database";
import type { TestUserOptions } from "./test-users";

export interface TestServer extends DevServer {
  databaseUrl: string;
  /** A client without a session. */
  api: ApiClient;
}

export interface TestUser extends SignInResponse {
  api: ApiClient;
}

/** Starts the real app on a loopback port, with a database of its own that `close` drops. */
export async function startTestServer(
  overrides: Partial<AppDependencies> = {},
): Promise<TestServer> {
  const { databaseUrl, drop } = await createTestDatabase();
  const server = await startDevServer({ databaseUrl, port: 0, host: "localhost", overrides });
  return {
    ...server,
    databaseUrl,
    api: new ApiClient({ apiUrl: server.url, fetch }),
    close: async () => {
      await server.close();
      await drop();
    },
  };
}

export function createUserClient(apiUrl: string, token: string): ApiClient {
  return new ApiClient(
    { apiUrl, fetch },
    { token, signal: new AbortController().signal, onUnauthorized: () => undefined },
  );
}

/** Stores a user with records and a session. */
export async function seedTestUser(
  { database, getNow }: Pick<AppDependencies, "database" | "getNow">,
  { user: userFields = {}, bikes = [] }: TestUserOptions,
): Promise<SignInResponse> {
  const email = userFields.email ?? `${randomUUID()}@example.com`;
  const { token, user, isNewUser } = await signInByEmail(database, email, getNow());
  await writeRecords(database, user.id, async (writer) => {
    await writer.updateRecord("user", user.id, userFields);
    for (const bikeRecords of bikes) await seedBike(writer, bikeRecords);
  });
  return { token, user: { ...user, ...userFields }, isNewUser };
}

export async function createTestUser(
  server: DevServer,
  options: TestUserOptions = {},
): Promise<TestUser> {
  const signInResponse = await seedTestUser(server.dependencies, options);
  return { ...signInResponse, api: createUserClient(server.url, signInResponse.token) };
}
