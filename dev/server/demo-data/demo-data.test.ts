import { RECORD_SCHEMAS, type AccountRecords } from "@detent/domain/records";
import { countServiceStatuses, listAccountServiceProgress } from "@detent/domain/service";
import { calculateSetupStatus, sortActivations } from "@detent/domain/setup";
import { syncEndpoint } from "@detent/domain/sync";
import { findUnratedTrialRide } from "@detent/domain/trials";
import { countRemainingTunes } from "@detent/domain/tune";
import { afterAll, beforeAll, expect, it } from "vitest";

import { openTestSession } from "@/test/data/test-session";
import {
  createTestUser,
  startTestServer,
  type TestServer,
  type TestUser,
} from "@/test/server/test-server";

import { seedDemoUser } from ".";
import { DEMO_EMAIL } from "../../endpoints";

const NOW = new Date("2027-06-12T10:00:00.000Z");

let server: TestServer;
let demoUser: TestUser;

beforeAll(async () => {
  server = await startTestServer({ getNow: () => NOW });
  await seedDemoUser(server.dependencies);
  demoUser = await createTestUser(server, { user: { email: DEMO_EMAIL } });
});

afterAll(() => server.close());

async function fetchDemoRecords(): Promise<AccountRecords> {
  const session = await openTestSession(server, demoUser);
  await session.syncRecords();
  return session.store.records.getValue();
}

it("stores only records that pass their schemas", async () => {
  const { changes } = await demoUser.api.callEndpoint(syncEndpoint, { cursor: 0, mutations: [] });

  const invalidChanges = changes.filter(
    ({ type, record }) => !RECORD_SCHEMAS[type].isValidSync(record, { strict: true }),
  );

  expect(changes.length).toBeGreaterThan(50);
  expect(invalidChanges).toEqual([]);
});

it("adds no bike when it runs again", async () => {
  await seedDemoUser(server.dependencies);

  const { bikes } = await fetchDemoRecords();

  expect(bikes.map(({ bike }) => bike.name)).toEqual(["Big bike", "Hardtail"]);
});

it("has kept tunes, a reverted tune and an open trial", async () => {
  const { bikes } = await fetchDemoRecords();

  const statuses = bikes.map(({ setups, setupActivations }) =>
    setups
      .filter(({ source }) => source === "tune")
      .map((setup) => calculateSetupStatus(setup, sortActivations(setupActivations))),
  );

  expect(statuses).toEqual([["kept", "reverted", "kept", "trial"], ["kept"]]);
});

it("leaves the open trial's ride unrated", async () => {
  const { bikes } = await fetchDemoRecords();

  expect(bikes.flatMap((records) => findUnratedTrialRide(records) ?? [])).toHaveLength(1);
});

it("has one service item due soon and one overdue", async () => {
  const { bikes } = await fetchDemoRecords();

  const counts = countServiceStatuses(listAccountServiceProgress(bikes, NOW));

  expect(counts).toMatchObject({ dueSoon: 1, overdue: 1 });
});

it("counts the current month's tune against the free limit", async () => {
  const { user } = await fetchDemoRecords();

  expect(countRemainingTunes(user, NOW)).toBe(2);
});
