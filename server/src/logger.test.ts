import { requestCodeEndpoint } from "@detent/domain/api";
import { buildCreatePatch } from "@detent/domain/sync";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";

import { buildBike } from "@/test/builders/records";
import { sendPatches } from "@/test/server/sync-requests";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { createLogger } from "./logger.ts";

let server: TestServer;
let logText = "";

beforeAll(async () => {
  server = await startTestServer({
    logger: createLogger("info", { write: (line) => (logText += line) }),
    mailer: { sendMail: ({ to, subject }) => Promise.reject(new Error(`550 ${to}: ${subject}`)) },
  });
});
beforeEach(() => {
  logText = "";
});
afterAll(() => server.close());

it("logs a request's route without its token", async () => {
  const { api, token } = await createTestUser(server);

  await sendPatches(api, []);

  expect(JSON.parse(logText)).toMatchObject({ route: "/sync", status: 200 });
  expect(logText).not.toContain(token);
});

it("logs a mail failure without the address or the code", async () => {
  const request = server.api.callEndpoint(requestCodeEndpoint, { email: "private@example.com" });

  await expect(request).rejects.toMatchObject({ code: "provider_unavailable" });
  expect(logText).toContain("sending the sign-in code failed");
  expect(logText).not.toMatch(/private@example|your Detent code/);
});

it("logs a failed query without its parameters", async () => {
  await server.dependencies.database.execute(sql`alter table bikes add check (name = '')`);
  const { api } = await createTestUser(server);

  const request = sendPatches(api, [
    buildCreatePatch("bike", buildBike({ name: "Private\ntext" })),
  ]);

  await expect(request).rejects.toMatchObject({ code: "internal_error" });
  expect(logText).toContain("request failed");
  expect(logText).not.toContain("Private");
});
