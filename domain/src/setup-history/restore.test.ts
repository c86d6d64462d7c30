import { describe, expect, it } from "vitest";

import { FORK_ID, SHOCK_ID } from "@/test/builders/records";
import {
  applyPatches,
  buildBikeOnTrial,
  getSetup,
  NEW_FORK_ID,
  PATCH_CONTEXT,
  replaceFork,
} from "@/test/builders/setup-history";
import { buildAdjuster, buildFork, buildSetupValues } from "@/test/builders/suspension";

import type { BikeRecords } from "../records/index.ts";
import { findCurrentSetup, findLatestActivation } from "../setup/index.ts";
import { buildRestorePatches, planRestore } from "./restore.ts";

function restoreBaseline(records: BikeRecords): BikeRecords {
  return applyPatches(records, buildRestorePatches(records, getSetup(records, 0), PATCH_CONTEXT));
}

it("lists the adjustments from the current setup", () => {
  const records = buildBikeOnTrial();

  expect(planRestore(records, getSetup(records, 0)).adjustments).toMatchObject([
    { adjuster: { name: "HSC" }, from: 7, to: 5 },
  ]);
});

it("activates the same setup and creates no copy", () => {
  const records = buildBikeOnTrial();
  const baseline = getSetup(records, 0);

  expect(buildRestorePatches(records, baseline, PATCH_CONTEXT)).toMatchObject([
    { type: "setupActivation", fields: { setupId: baseline.id, reason: "restore" } },
  ]);
});

it("records a revert when the setup is the parent of a trial rated worse", () => {
  const records = restoreBaseline(buildBikeOnTrial({ outcome: "worse" }));

  expect(findLatestActivation(records.setupActivations)?.reason).toBe("revert");
});

it("builds no patch for the current setup", () => {
  const records = buildBikeOnTrial();

  expect(buildRestorePatches(records, getSetup(records, 1), PATCH_CONTEXT)).toEqual([]);
});

it("limits a value to a range that was corrected since", () => {
  const records = {
    ...buildBikeOnTrial({ values: buildSetupValues(FORK_ID, { LSC: 4 }) }),
    components: [buildFork({ adjusters: [buildAdjuster({ name: "LSC", max: 8 })] })],
  };

  expect(findCurrentSetup(restoreBaseline(records))?.values).toEqual(
    buildSetupValues(FORK_ID, { LSC: 8 }),
  );
});

describe("after the fork was replaced", () => {
  const records = replaceFork(
    buildBikeOnTrial({ values: buildSetupValues(SHOCK_ID, { Rebound: 6 }) }),
  );
  const baseline = getSetup(records, 0);

  it("plans only the shock's adjustments and reports the retired fork", () => {
    expect(planRestore(records, baseline)).toMatchObject({
      adjustments: [{ component: { id: SHOCK_ID }, from: 6, to: 8 }],
      retiredComponents: [{ id: FORK_ID }],
    });
  });

  it("creates a manual setup with the restored shock and the unchanged new fork", () => {
    expect(findCurrentSetup(restoreBaseline(records))).toMatchObject({
      source: "manual",
      values: [
        ...buildSetupValues(NEW_FORK_ID, { "Air pressure": 70 }),
        ...baseline.values.filter(({ componentId }) => componentId === SHOCK_ID),
      ],
    });
  });

  it("builds no patch when the shock already has the setup's values", () => {
    expect(buildRestorePatches(restoreBaseline(records), baseline, PATCH_CONTEXT)).toEqual([]);
  });
});
