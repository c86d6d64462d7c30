import { describe, expect, it } from "vitest";

import { FORK_ID } from "@/test/builders/records";
import {
  addTrial,
  buildAdjuster,
  buildBikeWithBaseline,
  buildFork,
  buildSetupValues,
} from "@/test/builders/suspension";

import type { Setup } from "../records/index.ts";
import { findBlockingChange, listBlockedChanges } from "./blocked-changes.ts";

/** The trial changes the fork's LSC from 10 to 12. */
function buildBikeWithTrial(trial: Partial<Setup>) {
  const values = buildSetupValues(FORK_ID, { LSC: 12 });
  return addTrial(buildBikeWithBaseline(), { values, ...trial });
}

describe("listBlockedChanges", () => {
  it("lists the change of a trial rated worse", () => {
    const records = buildBikeWithTrial({ outcome: "worse" });

    expect(listBlockedChanges(records)).toMatchObject([
      { adjuster: { name: "LSC" }, from: 10, to: 12 },
    ]);
  });

  it.each(["better", "same", null] as const)("omits a trial whose outcome is %s", (outcome) => {
    expect(listBlockedChanges(buildBikeWithTrial({ outcome }))).toEqual([]);
  });

  it("omits an unblocked change", () => {
    const unblockedChanges = [{ componentId: FORK_ID, adjuster: "LSC" }];

    expect(listBlockedChanges(buildBikeWithTrial({ outcome: "worse", unblockedChanges }))).toEqual(
      [],
    );
  });

  it("omits the changes of a removed component", () => {
    const { setups } = buildBikeWithTrial({ outcome: "worse" });
    const components = [buildFork({ removedAt: "2026-07-01T00:00:00.000Z" })];

    expect(listBlockedChanges({ setups, components })).toEqual([]);
  });
});

describe("findBlockingChange after 10 → 12 was rated worse", () => {
  const blockedChanges = listBlockedChanges(buildBikeWithTrial({ outcome: "worse" }));
  const lsc = { component: buildFork(), adjuster: buildAdjuster() };

  it.each([
    [10, 11],
    [10, 13],
    [9, 11],
  ])("blocks %d → %d", (from, to) => {
    expect(findBlockingChange(blockedChanges, { ...lsc, from, to })).toMatchObject({
      from: 10,
      to: 12,
    });
  });

  it.each([
    [5, 7],
    [8, 10],
    [10, 8],
    [14, 12],
  ])("permits %d → %d", (from, to) => {
    expect(findBlockingChange(blockedChanges, { ...lsc, from, to })).toBeUndefined();
  });
});
