import { buildDisconnectedIntegration } from "@detent/domain/imports";
import { buildCreatePatch } from "@detent/domain/sync";
import { expect, it, onTestFinished } from "vitest";

import { buildHealthRide } from "@/test/builders/imports";
import { buildBikeWithBaseline } from "@/test/builders/suspension";
import { openTestSession } from "@/test/data/test-session";
import { createTestUser, startTestServer } from "@/test/server/test-server";
import { SUBSCRIBER_FIELDS } from "@/test/server/test-users";

import { logRide } from "./ride-actions";

it("replaces the import of a logged ride before any sync", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const importedRide = buildHealthRide();
  const records = buildBikeWithBaseline({ rides: [importedRide] });
  const user = await createTestUser(server, { user: SUBSCRIBER_FIELDS, bikes: [records] });
  const { store, syncRecords } = await openTestSession(server, user);
  await syncRecords();
  await store.savePatches([
    buildCreatePatch("integration", buildDisconnectedIntegration("health")),
  ]);

  const result = await logRide(store, records, { ...importedRide, title: "Quarry" });

  expect(result).toEqual({ hasReplacedImport: true });
  expect(store.records.getValue().bikes[0]?.rides).toMatchObject([
    { source: "manual", title: "Quarry" },
  ]);
});
