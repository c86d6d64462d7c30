import { signOutEndpoint } from "@detent/domain/api";
import { syncEndpoint } from "@detent/domain/sync";
import { addDays } from "date-fns";
import { afterAll, afterEach, beforeAll, expect, it, vi } from "vitest";

import type { ApiClient } from "@/data/api-client";
import { listTablesContaining } from "@/test/server/database-dump";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

const NOW = new Date("2026-06-01T12:00:00.000Z");
const getNow = vi.fn(() => NOW);
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ getNow });
});
afterEach(() => getNow.mockReset());
afterAll(() => server.close());

function requestSync(api: ApiClient) {
  return api.callEndpoint(syncEndpoint, { cursor: 0, mutations: [] });
}

it("stores no bearer token in plain text", async () => {
  const { token } = await createTestUser(server);

  expect(await listTablesContaining(server.dependencies.database, [token])).toEqual([]);
});

it("rejects a request without a token", async () => {
  await expect(requestSync(server.api)).rejects.toMatchObject({ code: "unauthorized" });
});

it("revokes only the session that signs out", async () => {
  const { api, user } = await createTestUser(server);
  const { api: otherDeviceApi } = await createTestUser(server, { user: { email: user.email } });

  await api.callEndpoint(signOutEndpoint, {});

  await expect(requestSync(api)).rejects.toMatchObject({ code: "unauthorized" });
  await expect(requestSync(otherDeviceApi)).resolves.toHaveProperty("cursor");
});

it("rejects a token that was unused for 365 days", async () => {
  const { api } = await createTestUser(server);
  getNow.mockReturnValue(addDays(NOW, 365));

  await expect(requestSync(api)).rejects.toMatchObject({ code: "unauthorized" });
});

it("extends a session when its token is used", async () => {
  const { api } = await createTestUser(server);
  getNow.mockReturnValue(addDays(NOW, 300));
  await requestSync(api);

  getNow.mockReturnValue(addDays(NOW, 600));

  await expect(requestSync(api)).resolves.toHaveProperty("cursor");
});
