import { readFile } from "node:fs/promises";

import pg from "pg";
import { expect, it, onTestFinished } from "vitest";

import { startDevServer } from "@/dev/server/dev-server";

import { sendMutations } from "../server/sync-requests";
import { createTestDatabase } from "../server/test-database";
import { createTestUser } from "../server/test-server";
import expectedChanges from "./v1/records.json";

async function loadSqlFiles(databaseUrl: string, filePaths: string[]): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  for (const filePath of filePaths) await client.query(await readFile(filePath, "utf8"));
  await client.end();
}

it("serves a version 1 record of every type after migrating", async () => {
  const { databaseUrl, drop } = await createTestDatabase();
  onTestFinished(drop);
  await loadSqlFiles(databaseUrl, [
    "server/drizzle/0000_initial.sql",
    "test/formats/v1/database.sql",
  ]);
  const server = await startDevServer({ databaseUrl, port: 0, host: "localhost" });
  onTestFinished(server.close);
  const { api } = await createTestUser(server, { user: { email: "rider@example.com" } });

  const { changes } = await sendMutations(api, []);

  expect(changes.filter(({ record }) => record !== null)).toMatchObject(expectedChanges);
});
