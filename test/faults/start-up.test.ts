import { spawnSync } from "node:child_process";

import { expect, it, onTestFinished } from "vitest";

import { PRODUCTION_ENTRY_PATH, startProductionServer } from "../server/production-server";
import { createTestDatabase } from "../server/test-database";

it("names the missing environment variables", () => {
  const { stderr } = spawnSync(process.execPath, ["--import", "tsx", PRODUCTION_ENTRY_PATH], {
    env: { NODE_ENV: "production" },
    encoding: "utf8",
  });

  expect(stderr).toMatch(/DATABASE_URL.*SERVER_SECRET.*LLM_API_KEY/);
});

it("migrates an empty database when two processes start together", async () => {
  const { databaseUrl, drop } = await createTestDatabase();
  onTestFinished(drop);

  const servers = await Promise.all([
    startProductionServer(databaseUrl),
    startProductionServer(databaseUrl),
  ]);
  for (const server of servers) onTestFinished(() => server.stop());

  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});
