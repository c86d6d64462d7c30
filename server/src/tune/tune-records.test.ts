import { randomUUID } from "node:crypto";

import { buildAdviceContext } from "@detent/domain/advice";
import type { BikeRecords } from "@detent/domain/records";
import { afterAll, beforeAll, expect, it } from "vitest";

import { BIKE_ID, buildActivation, buildRide, buildUser, FORK_ID } from "@/test/builders/records";
import { addTrial, buildBikeWithBaseline, buildSetupValues } from "@/test/builders/suspension";
import { addProposal } from "@/test/builders/tune";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { createTuneRecordsReader } from "./tune-records.ts";

const NOW = new Date("2026-07-01T00:00:00.000Z");

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** 40 trials and 200 rides. The worse-rated, current and measured setups are not among the last 10. */
function buildLongHistory(): BikeRecords {
  let records = buildBikeWithBaseline();
  for (let index = 0; index < 40; index++) {
    const proposal = addProposal(records, { symptom: `Symptom ${index}`, state: "applied" });
    records = addTrial(proposal.records, {
      tuneSessionId: proposal.session.id,
      values: buildSetupValues(FORK_ID, { LSC: index % 9 }),
      outcome: index === 2 ? "worse" : "same",
    });
  }
  const measuredAt = "2026-06-20T00:00:00.000Z";
  const restores = records.setups
    .slice(10, 11)
    .map((setup) => buildActivation(setup, { reason: "restore", activatedAt: measuredAt }));
  return {
    ...records,
    setupActivations: [...records.setupActivations, ...restores],
    sagMeasurements: records.setups.slice(20, 21).map(({ id: setupId }) => ({
      id: randomUUID(),
      bikeId: BIKE_ID,
      componentId: FORK_ID,
      setupId,
      measuredAt,
      sagMm: 32,
    })),
    rides: Array.from({ length: 200 }, (_, index) =>
      buildRide({
        startAt: new Date(NOW.getTime() - index * 3_600_000).toISOString(),
        notes: index % 2 === 0 ? `Ride ${index}` : "",
      }),
    ),
  };
}

async function storeAndRead(records: BikeRecords): Promise<BikeRecords> {
  const { user } = await createTestUser(server, { bikes: [records] });
  const readTuneRecords = createTuneRecordsReader(server.dependencies.database);
  const ids = { userId: user.id, bikeId: BIKE_ID, sessionId: randomUUID() };
  return (await readTuneRecords(ids)).records;
}

function buildContext(records: BikeRecords) {
  return buildAdviceContext({ user: buildUser(), records, end: "fork", messages: [], now: NOW });
}

it("gives the same advice context as the whole history", async () => {
  const records = buildLongHistory();

  const context = buildContext(await storeAndRead(records));

  expect(context).toEqual(buildContext(records));
  expect(context).toMatchObject({
    blockedChanges: [{ from: 1, to: 2 }],
    measuredSag: [{ sagPercent: 20 }],
  });
});

it("leaves out the records that the context does not use", async () => {
  const records = await storeAndRead(buildLongHistory());

  // 10 recent setups and a parent, the worse-rated one and its parent, the current and the measured.
  expect(records.setups).toHaveLength(15);
  expect(records.tuneSessions).toHaveLength(10);
  expect(records.rides).toHaveLength(20);
});

it("reads nothing of another user's bike with the same id", async () => {
  await createTestUser(server, { bikes: [buildLongHistory()] });
  const records = buildBikeWithBaseline();

  expect(await storeAndRead(records)).toMatchObject(records);
});
