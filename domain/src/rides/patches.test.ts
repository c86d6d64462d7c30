import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { buildRide } from "@/test/builders/records";
import {
  applyPatches,
  buildBikeOnTrial,
  getSetup,
  LATER_ON_TRIAL_AT,
  ON_BASELINE_AT,
  ON_TRIAL_AT,
  PATCH_CONTEXT,
} from "@/test/builders/setup-history";

import type { BikeRecords, Ride } from "../records/index.ts";
import { calculateSetupStatus } from "../setup/index.ts";
import { buildUpdatePatch } from "../sync/index.ts";
import { buildEditRidePatches, buildLogRidePatches, buildMoveRidePatches } from "./patches.ts";

function logRide(records: BikeRecords, ride: Partial<Ride>): BikeRecords {
  return applyPatches(records, buildLogRidePatches(records, buildRide(ride), PATCH_CONTEXT));
}

describe("buildLogRidePatches", () => {
  it.each([
    ["better", "kept"],
    ["same", "trial"],
    ["worse", "trial"],
  ] as const)("gives a trial rated %s the status %s", (outcome, expectedStatus) => {
    const records = logRide(buildBikeOnTrial(), { startAt: ON_TRIAL_AT, outcome });

    expect(calculateSetupStatus(getSetup(records, 1), records.setupActivations)).toBe(
      expectedStatus,
    );
  });

  it("stores the outcome on the ride and on the trial", () => {
    const records = logRide(buildBikeOnTrial(), { startAt: ON_TRIAL_AT, outcome: "worse" });

    expect(records.rides).toMatchObject([{ outcome: "worse" }]);
    expect(getSetup(records, 1).outcome).toBe("worse");
  });

  it("drops the outcome of a ride that started before the trial", () => {
    const records = logRide(buildBikeOnTrial(), { startAt: ON_BASELINE_AT, outcome: "worse" });

    expect(records.rides).toMatchObject([{ outcome: null }]);
    expect(records.setups).toMatchObject([{ outcome: null }, { outcome: null }]);
  });

  it("keeps the trial's outcome when the ride has none", () => {
    const records = logRide(buildBikeOnTrial({ outcome: "worse" }), { startAt: ON_TRIAL_AT });

    expect(getSetup(records, 1).outcome).toBe("worse");
  });
});

describe("a ride that rated the trial worse", () => {
  const ride = buildRide({ startAt: ON_TRIAL_AT, outcome: "worse" });
  const records = buildBikeOnTrial({ outcome: "worse" }, [ride]);

  it("gets no patch from an unchanged form", () => {
    expect(buildEditRidePatches(records, ride, ride)).toEqual([]);
  });

  it("keeps its outcome when startAt stays on the trial", () => {
    expect(buildEditRidePatches(records, ride, { ...ride, startAt: LATER_ON_TRIAL_AT })).toEqual([
      buildUpdatePatch("ride", ride.id, { startAt: LATER_ON_TRIAL_AT }),
    ]);
  });

  it("loses only its own outcome when startAt moves to another setup", () => {
    expect(buildEditRidePatches(records, ride, { ...ride, startAt: ON_BASELINE_AT })).toEqual([
      buildUpdatePatch("ride", ride.id, { startAt: ON_BASELINE_AT, outcome: null }),
    ]);
  });

  it("loses only its own outcome when it moves to another bike", () => {
    const bikeId = randomUUID();

    expect(buildMoveRidePatches(ride, bikeId)).toEqual([
      buildUpdatePatch("ride", ride.id, { bikeId, outcome: null }),
    ]);
  });
});
