import { expect, it } from "vitest";

import {
  applyPatches,
  buildBikeOnTrial,
  ON_TRIAL_AT,
  PATCH_CONTEXT,
} from "@/test/builders/setup-history";
import { buildFork, buildShock } from "@/test/builders/suspension";

import { calculateSetupStatus } from "../setup/index.ts";
import { buildRevertPatches, findRevertOffer } from "./revert.ts";

const worseRecords = buildBikeOnTrial({ outcome: "worse" });
const revertedRecords = applyPatches(worseRecords, buildRevertPatches(worseRecords, PATCH_CONTEXT));

it("offers the adjustments back to the parent while the trial is rated worse", () => {
  expect(findRevertOffer(worseRecords)?.adjustments).toMatchObject([
    { adjuster: { name: "HSC" }, from: 7, to: 5 },
  ]);
});

it.each(["better", "same", null] as const)("offers no revert for the outcome %s", (outcome) => {
  expect(findRevertOffer(buildBikeOnTrial({ outcome }))).toBeUndefined();
});

it("offers no revert when the changed component was removed", () => {
  const components = [buildFork({ removedAt: ON_TRIAL_AT }), buildShock()];

  expect(findRevertOffer({ ...worseRecords, components })).toBeUndefined();
});

it("makes the parent active and the trial reverted", () => {
  const { setups, setupActivations } = revertedRecords;

  expect(setups.map((setup) => calculateSetupStatus(setup, setupActivations))).toEqual([
    "active",
    "reverted",
  ]);
});

it("builds no patch for a second revert", () => {
  expect(buildRevertPatches(revertedRecords, PATCH_CONTEXT)).toEqual([]);
});
