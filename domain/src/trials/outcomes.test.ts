import { describe, expect, it } from "vitest";

import { buildRide, FORK_ID } from "@/test/builders/records";
import {
  applyPatches,
  buildBikeOnTrial,
  getSetup,
  LATER_ON_TRIAL_AT,
  ON_BASELINE_AT,
  ON_TRIAL_AT,
  PATCH_CONTEXT,
} from "@/test/builders/setup-history";
import { addTrial, buildBikeWithBaseline, buildSetupValues } from "@/test/builders/suspension";

import type { BikeRecords, Outcome, Ride } from "../records/index.ts";
import { findCurrentSetup, listBlockedChanges } from "../setup/index.ts";
import { buildDeletePatch } from "../sync/index.ts";
import {
  buildRideOutcomePatches,
  buildTrialOutcomePatches,
  canRateOutcome,
  findUnratedTrialRide,
} from "./outcomes.ts";

const unratedRide = buildRide({ startAt: ON_TRIAL_AT });
const ratedRide = buildRide({ startAt: ON_TRIAL_AT, outcome: "same" });

function addSecondTrial(records: BikeRecords): BikeRecords {
  return addTrial(records, { values: buildSetupValues(FORK_ID, { LSR: 8 }) });
}

function rateRide(records: BikeRecords, ride: Ride, outcome: Outcome): BikeRecords {
  return applyPatches(records, buildRideOutcomePatches(records, ride, outcome, PATCH_CONTEXT.now));
}

function rateTrial(records: BikeRecords, outcome: Outcome): BikeRecords {
  return applyPatches(records, buildTrialOutcomePatches(records, outcome, PATCH_CONTEXT.now));
}

describe("canRateOutcome", () => {
  it("is true for an imported ride on the open trial", () => {
    expect(canRateOutcome(buildBikeOnTrial(), { ...unratedRide, source: "strava" })).toBe(true);
  });

  it("is false for a ride before the trial", () => {
    expect(canRateOutcome(buildBikeOnTrial(), buildRide({ startAt: ON_BASELINE_AT }))).toBe(false);
  });

  it("is false for an unrated ride on a kept setup", () => {
    expect(canRateOutcome(buildBikeOnTrial({ outcome: "better" }), unratedRide)).toBe(false);
  });

  it("is false for an unrated ride on a superseded trial", () => {
    expect(canRateOutcome(addSecondTrial(buildBikeOnTrial()), unratedRide)).toBe(false);
  });
});

describe("findUnratedTrialRide", () => {
  it("ignores rides before the trial", () => {
    const records = buildBikeOnTrial({}, [buildRide({ startAt: ON_BASELINE_AT })]);

    expect(findUnratedTrialRide(records)).toBeUndefined();
  });

  it("ignores rides on a setup that is not a trial", () => {
    expect(findUnratedTrialRide(buildBikeWithBaseline({ rides: [unratedRide] }))).toBeUndefined();
  });

  it("returns the next ride after one rated same", () => {
    const laterRide = buildRide({ startAt: LATER_ON_TRIAL_AT });
    const records = buildBikeOnTrial({ outcome: "same" }, [laterRide, ratedRide]);

    expect(findUnratedTrialRide(records)).toBe(laterRide);
  });

  it("returns an unrated ride with the startAt of a rated one", () => {
    expect(findUnratedTrialRide(buildBikeOnTrial({}, [unratedRide, ratedRide]))).toBe(unratedRide);
  });

  it("ignores an unrated ride once a later ride is rated", () => {
    const laterRide = buildRide({ startAt: LATER_ON_TRIAL_AT, outcome: "same" });

    expect(findUnratedTrialRide(buildBikeOnTrial({}, [unratedRide, laterRide]))).toBeUndefined();
  });
});

describe("buildTrialOutcomePatches", () => {
  it("rates a trial that has no ride", () => {
    expect(getSetup(rateTrial(buildBikeOnTrial(), "better"), 1)).toMatchObject({
      outcome: "better",
      ratedAt: PATCH_CONTEXT.now.toISOString(),
    });
  });

  it("rates the latest unrated ride", () => {
    const records = rateTrial(buildBikeOnTrial({}, [unratedRide]), "same");

    expect(records.rides).toMatchObject([{ outcome: "same" }]);
  });

  it("builds no patch without an open trial", () => {
    expect(buildTrialOutcomePatches(buildBikeWithBaseline(), "worse", PATCH_CONTEXT.now)).toEqual(
      [],
    );
  });

  it("blocks an unblocked change that is rated worse again", () => {
    const unblockedChanges = [{ componentId: FORK_ID, adjuster: "HSC" }];

    const records = rateTrial(buildBikeOnTrial({ outcome: "worse", unblockedChanges }), "worse");

    expect(listBlockedChanges(records)).toMatchObject([{ from: 5, to: 7 }]);
  });

  it("keeps the change blocked after the rated ride is deleted", () => {
    const ratedRecords = rateTrial(buildBikeOnTrial({}, [unratedRide]), "worse");

    const records = applyPatches(ratedRecords, [buildDeletePatch("ride", unratedRide.id)]);

    expect(listBlockedChanges(records)).toMatchObject([{ from: 5, to: 7 }]);
  });
});

describe("buildRideOutcomePatches", () => {
  const supersededRecords = addSecondTrial(buildBikeOnTrial({ outcome: "same" }, [ratedRide]));

  it("blocks an older trial's change when its outcome is corrected to worse", () => {
    const records = rateRide(supersededRecords, ratedRide, "worse");

    expect(listBlockedChanges(records)).toMatchObject([{ from: 5, to: 7 }]);
  });

  it("leaves the current setup unchanged when an older outcome is corrected", () => {
    const records = rateRide(supersededRecords, ratedRide, "worse");

    expect(findCurrentSetup(records)).toEqual(findCurrentSetup(supersededRecords));
  });

  it("keeps the outcome that a later ride gave the setup", () => {
    const laterRide = buildRide({ startAt: LATER_ON_TRIAL_AT, outcome: "better" });
    const keptRecords = buildBikeOnTrial({ outcome: "better" }, [ratedRide, laterRide]);

    expect(getSetup(rateRide(keptRecords, ratedRide, "worse"), 1).outcome).toBe("better");
  });

  it("never rates a baseline through a ride whose startAt a provider changed", () => {
    const ride = buildRide({ startAt: ON_BASELINE_AT, outcome: "same" });

    expect(getSetup(rateRide(buildBikeOnTrial({}, [ride]), ride, "worse"), 0).outcome).toBeNull();
  });
});
