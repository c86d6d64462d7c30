import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import { expect, it, onTestFinished } from "vitest";

import { dropDatabase, ensureDatabase } from "@/dev/server/databases";

import { PRODUCTION_ENTRY_PATH, startProductionServer } from "../server/production-server";

it("names the missing environment variables", () => {
  const { stderr } = spawnSync(process.execPath, ["--import", "tsx", PRODUCTION_ENTRY_PATH], {
    env: { NODE_ENV: "production" },
    encoding: "utf8",
  });

  expect(stderr).toMatch(/DATABASE_URL.*SERVER_SECRET.*LLM_API_KEY/);
});

it("migrates an empty database when two processes start together", async () => {
  const databaseName = `detent_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await ensureDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));

  const servers = await Promise.all([
    startProductionServer(databaseUrl),
    startProductionServer(databaseUrl),
  ]);
  for (const server of servers) onTestFinished(() => server.stop());

  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});
