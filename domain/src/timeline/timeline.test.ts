import { expect, it } from "vitest";

import {
  buildActivation,
  buildBikeRecords,
  buildRide,
  buildServiceItem,
  buildServiceLog,
  buildSetup,
} from "@/test/builders/records";
import { buildFork } from "@/test/builders/suspension";

import { buildTimeline } from "./timeline.ts";

function buildMixedRecords(timestamps: { ride: string; setup: string; service: string }) {
  const setup = buildSetup({ createdAt: timestamps.setup });
  const serviceItems = [buildServiceItem(), buildServiceItem({ task: "Full service" })];
  return buildBikeRecords({
    components: [buildFork()],
    rides: [buildRide({ startAt: timestamps.ride })],
    setups: [setup],
    setupActivations: [buildActivation(setup)],
    serviceItems,
    serviceLogs: serviceItems.map((item) =>
      buildServiceLog(item, { visitId: "visit", doneAt: timestamps.service }),
    ),
  });
}

it("returns no rows for a bike without history", () => {
  expect(buildTimeline(buildBikeRecords())).toEqual([]);
});

it("merges rides, activations and service visits, newest first", () => {
  const records = buildMixedRecords({
    ride: "2026-06-10T09:00:00.000Z",
    setup: "2026-06-05T09:00:00.000Z",
    service: "2026-06-20T09:00:00.000Z",
  });

  const kinds = buildTimeline(records).map(({ kind }) => kind);

  expect(kinds).toEqual(["month", "service", "ride", "setup"]);
});

it("sorts a ride as newer than an activation and a visit at its startAt", () => {
  const timestamp = "2026-06-10T09:00:00.000Z";
  const records = buildMixedRecords({ ride: timestamp, setup: timestamp, service: timestamp });

  expect(buildTimeline(records)[1]?.kind).toBe("ride");
});

it("lists a setup change once when two devices made it", () => {
  const setup = buildSetup();
  const setupActivations = ["2026-06-10T09:00:00.000Z", "2026-06-10T10:00:00.000Z"].map(
    (activatedAt) => buildActivation(setup, { activatedAt, reason: "revert" }),
  );

  expect(buildTimeline(buildBikeRecords({ setups: [setup], setupActivations }))).toMatchObject([
    { kind: "month" },
    { activation: setupActivations[0] },
  ]);
});

it("groups rides by local month, with each month's totals", () => {
  // 22:00 UTC is midnight in Europe/Berlin.
  const rides = [
    buildRide({ startAt: "2026-06-30T21:59:00.000Z", durationSec: 600 }),
    buildRide({ startAt: "2026-07-15T09:00:00.000Z", durationSec: 900 }),
    buildRide({ startAt: "2026-06-30T22:00:00.000Z", durationSec: 1200 }),
  ];

  expect(buildTimeline(buildBikeRecords({ rides }))).toMatchObject([
    { kind: "month", timestamp: "2026-06-30T22:00:00.000Z", rideCount: 2, durationSec: 2100 },
    { ride: rides[1] },
    { ride: rides[2] },
    { kind: "month", timestamp: "2026-05-31T22:00:00.000Z", rideCount: 1, durationSec: 600 },
    { ride: rides[0] },
  ]);
});

it("separates the same month of two years", () => {
  const rides = ["2025-06-10T09:00:00.000Z", "2026-06-10T09:00:00.000Z"].map((startAt) =>
    buildRide({ startAt }),
  );

  const kinds = buildTimeline(buildBikeRecords({ rides })).map(({ kind }) => kind);

  expect(kinds).toEqual(["month", "ride", "month", "ride"]);
});
