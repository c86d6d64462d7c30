import { describe, expect, it } from "vitest";

import { buildRide } from "@/test/builders/records";
import {
  applyPatches,
  buildBikeOnTrial,
  LATER_ON_TRIAL_AT,
  ON_BASELINE_AT,
  ON_TRIAL_AT,
  PATCH_CONTEXT,
} from "@/test/builders/setup-history";

import { buildRevertPatches } from "../trials/index.ts";
import { listSetupSummaries, selectSetupSummaries } from "./summaries.ts";

describe("listSetupSummaries after a revert", () => {
  const afterRevertAt = "2026-08-01T09:00:00.000Z";
  const trialRecords = buildBikeOnTrial({ outcome: "worse" }, [
    buildRide({ startAt: ON_BASELINE_AT, feel: 4 }),
    buildRide({ startAt: ON_TRIAL_AT, feel: 2 }),
    buildRide({ startAt: LATER_ON_TRIAL_AT, feel: null }),
    buildRide({ startAt: afterRevertAt, feel: 5 }),
  ]);
  const summaries = listSetupSummaries(
    applyPatches(trialRecords, buildRevertPatches(trialRecords, PATCH_CONTEXT)),
  );

  it("lists the current setup first", () => {
    expect(summaries).toMatchObject([
      { setup: { source: "baseline" }, status: "active", isCurrent: true },
      { setup: { source: "tune" }, status: "reverted", isCurrent: false },
    ]);
  });

  it("links the rides of both activations to the baseline, newest first", () => {
    expect(summaries[0]?.rides.map(({ startAt }) => startAt)).toEqual([
      afterRevertAt,
      ON_BASELINE_AT,
    ]);
  });

  it("averages only the rides that have a feel", () => {
    expect(summaries.map(({ averageFeel }) => averageFeel)).toEqual([4.5, 2]);
  });
});

describe("selectSetupSummaries", () => {
  it("sorts by averageFeel for bestFeel", () => {
    const records = buildBikeOnTrial({}, [
      buildRide({ startAt: ON_BASELINE_AT, feel: 5 }),
      buildRide({ startAt: ON_TRIAL_AT, feel: 3 }),
    ]);

    const summaries = selectSetupSummaries(listSetupSummaries(records), "bestFeel");

    expect(summaries.map(({ averageFeel }) => averageFeel)).toEqual([5, 3]);
  });

  it("omits setups without a feel for bestFeel", () => {
    expect(selectSetupSummaries(listSetupSummaries(buildBikeOnTrial()), "bestFeel")).toEqual([]);
  });

  it("omits setups without a name for named", () => {
    const summaries = listSetupSummaries(buildBikeOnTrial({ name: "Bike park" }));

    expect(selectSetupSummaries(summaries, "named")).toMatchObject([
      { setup: { name: "Bike park" } },
    ]);
  });
});
