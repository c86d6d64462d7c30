import { describe, expect, it } from "vitest";

import { buildUser, FORK_ID } from "@/test/builders/records";
import {
  applyPatches,
  buildBikeOnTrial,
  getSetup,
  PATCH_CONTEXT,
} from "@/test/builders/setup-history";
import { buildAdjuster, buildBikeWithBaseline } from "@/test/builders/suspension";
import { addProposal, buildChange } from "@/test/builders/tune";

import type { Adjuster, BikeRecords } from "../records/index.ts";
import { formatSetupShareText, planRestore } from "../setup-history/index.ts";
import { diffSetupFromParent, listBlockedChanges } from "../setup/index.ts";
import { validatePatch, type Patch } from "../sync/index.ts";
import {
  buildApplyProposalPatches,
  canApplyProposal,
  listProposedAdjustments,
} from "../tune/index.ts";
import { buildApplySettingsPatches, listEditableSettings } from "./index.ts";

const HSC_FROM_CLOSED = buildAdjuster({ name: "HSC", role: "hsc", max: 8 });
const HSC_FROM_OPEN: Adjuster = { ...HSC_FROM_CLOSED, direction: "from open" };

function buildHscPatches(records: BikeRecords, adjuster: Adjuster, value: number): Patch[] {
  const settings = [{ componentId: FORK_ID, adjuster, value }];
  return buildApplySettingsPatches(records, "manual", settings, PATCH_CONTEXT);
}

function setHsc(records: BikeRecords, adjuster: Adjuster, value: number): BikeRecords {
  return applyPatches(records, buildHscPatches(records, adjuster, value));
}

describe("after an 8-click HSC is corrected to count from open", () => {
  it("reads an older setup's 5 from closed as 3 from open", () => {
    const records = setHsc(buildBikeOnTrial(), HSC_FROM_OPEN, 1);

    expect(formatSetupShareText(records, getSetup(records, 0), "psi")).toContain(
      "High-speed compression: 3 from open",
    );
  });

  it("reads each setup on its own scale after a second correction", () => {
    const records = setHsc(setHsc(buildBikeWithBaseline(), HSC_FROM_OPEN, 2), HSC_FROM_CLOSED, 6);

    expect(diffSetupFromParent(records, getSetup(records, 1))).toMatchObject([{ from: 5, to: 6 }]);
  });

  it("restores the older setup's position and not its number", () => {
    const records = setHsc(buildBikeOnTrial(), HSC_FROM_OPEN, 1);

    const { adjustments } = planRestore(records, getSetup(records, 0));

    expect(adjustments).toMatchObject([{ from: 1, to: 3 }]);
  });

  it("keeps less damping blocked", () => {
    const records = setHsc(buildBikeOnTrial({ outcome: "worse" }), HSC_FROM_OPEN, 1);

    expect(listBlockedChanges(records)).toMatchObject([{ from: 3, to: 1 }]);
  });

  it("converts an earlier proposal", () => {
    const { records, session } = addProposal(buildBikeWithBaseline());

    const adjustments = listProposedAdjustments(setHsc(records, HSC_FROM_OPEN, 3), session);

    expect(adjustments).toMatchObject([{ from: 3, to: 1 }]);
  });

  it("refuses an earlier proposal although the current number is unchanged", () => {
    const { records, session } = addProposal(buildBikeWithBaseline());

    expect(canApplyProposal(setHsc(records, HSC_FROM_OPEN, 5), session)).toBe(false);
  });

  it("applies a later proposal without converting it", () => {
    const { records, session } = addProposal(setHsc(buildBikeWithBaseline(), HSC_FROM_OPEN, 3), {
      result: [buildChange({ from: 3, to: 2 })],
    });

    const tuned = applyPatches(records, buildApplyProposalPatches(records, session, PATCH_CONTEXT));

    expect(diffSetupFromParent(tuned, getSetup(tuned, 2))).toMatchObject([{ from: 3, to: 2 }]);
  });

  it("reads a new baseline without converting it", () => {
    const { components } = setHsc(buildBikeWithBaseline(), HSC_FROM_OPEN, 1);

    const settings = components.flatMap((component) =>
      listEditableSettings(component, [], buildUser()),
    );

    expect(settings.find(({ adjuster }) => adjuster.name === "HSC")?.value).toBe(3);
  });

  it("builds patches that a device may write", () => {
    const patches = buildHscPatches(buildBikeWithBaseline(), HSC_FROM_OPEN, 3);

    for (const patch of patches)
      expect(() => validatePatch(patch, buildUser(), PATCH_CONTEXT.now)).not.toThrow();
  });
});
