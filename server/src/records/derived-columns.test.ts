import type { RecordType } from "@detent/domain/records";
import {
  buildCreatePatch,
  buildDeletePatch,
  buildUpdatePatch,
  type Patch,
} from "@detent/domain/sync";
import { afterAll, beforeAll, expect, it } from "vitest";

import {
  buildActivation,
  buildRide,
  buildServiceItem,
  buildServiceLog,
  buildSetup,
} from "@/test/builders/records";
import { buildBikeWithBaseline } from "@/test/builders/suspension";
import { sendPatches } from "@/test/server/sync-requests";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { getRecordTable, scopeToUser } from "./record-tables.ts";

const ride = buildRide({ startAt: "2026-06-01T09:00:00.000Z" });
const serviceItem = buildServiceItem();
const earlierLog = buildServiceLog(serviceItem, { doneAt: "2026-03-01T12:00:00.000Z" });
const laterLog = buildServiceLog(serviceItem, { doneAt: "2026-07-01T12:00:00.000Z" });
const logPatches = [laterLog, earlierLog].map((log) => buildCreatePatch("serviceLog", log));
const trial = buildSetup({ source: "tune", createdAt: "2026-05-01T00:00:00.000Z" });
const trialPatches = [
  buildCreatePatch("setup", trial),
  buildCreatePatch("setupActivation", buildActivation(trial)),
];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Sends each list of patches as one request of a new user, and returns that user's rows of `type`. */
async function listRowsAfter(type: RecordType, ...requests: Patch[][]) {
  const bike = buildBikeWithBaseline({ rides: [ride], serviceItems: [serviceItem] });
  const { api, user } = await createTestUser(server, { bikes: [bike] });
  for (const patches of requests) await sendPatches(api, patches);
  const table = getRecordTable(type);
  return server.dependencies.database
    .select()
    .from(table)
    .where(scopeToUser(type, user.id))
    .orderBy(table.revision);
}

it("sets currentSetupId from the latest activation", async () => {
  expect(await listRowsAfter("bike", trialPatches)).toMatchObject([{ currentSetupId: trial.id }]);
});

it("sets the status of the previous setup and of the current one", async () => {
  expect(await listRowsAfter("setup", trialPatches)).toMatchObject([
    { status: "superseded" },
    { status: "trial" },
  ]);
});

it("relinks a ride to an earlier activation that arrives after it", async () => {
  expect(await listRowsAfter("ride", trialPatches)).toMatchObject([{ setupId: trial.id }]);
});

it("clears setupId when startAt moves before the first activation", async () => {
  const patch = buildUpdatePatch("ride", ride.id, { startAt: "2025-06-01T09:00:00.000Z" });

  expect(await listRowsAfter("ride", [patch])).toMatchObject([{ setupId: null }]);
});

it("sets lastDoneAt from the latest log", async () => {
  expect(await listRowsAfter("serviceItem", logPatches)).toMatchObject([
    { lastDoneAt: laterLog.doneAt },
  ]);
});

it("restores the previous lastDoneAt when the latest log is deleted", async () => {
  const patch = buildDeletePatch("serviceLog", laterLog.id);

  expect(await listRowsAfter("serviceItem", logPatches, [patch])).toMatchObject([
    { lastDoneAt: earlierLog.doneAt },
  ]);
});
