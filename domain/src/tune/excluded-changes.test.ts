import { expect, it } from "vitest";

import { FORK_ID } from "@/test/builders/records";
import {
  addTrial,
  buildAdjuster,
  buildAirAdjuster,
  buildBikeWithBaseline,
  buildFork,
  buildSetupValues,
  buildSpacerAdjuster,
} from "@/test/builders/suspension";
import { buildConclusion } from "@/test/builders/tune";

import { listBlockedChanges } from "../setup/index.ts";
import {
  buildUnblockPatches,
  formatChangeDirection,
  resolveExcludedChanges,
} from "./excluded-changes.ts";

const TRIAL_ID = "00000000-0000-4000-8000-0000000000d1";
const RATED_AT = "2026-05-03T12:00:00.000Z";
const LSR_REFERENCE = { componentId: FORK_ID, adjuster: "LSR" };

/** More air and slower rebound were rated worse, and the rebound change was unblocked. */
const RECORDS = addTrial(buildBikeWithBaseline(), {
  id: TRIAL_ID,
  values: buildSetupValues(FORK_ID, { "Air pressure": 91, LSR: 5 }),
  outcome: "worse",
  ratedAt: RATED_AT,
  unblockedChanges: [LSR_REFERENCE],
});

it.each([
  ["less air pressure", buildAirAdjuster(), 78, 72],
  ["fewer volume spacers", buildSpacerAdjuster(), 2, 1],
  ["less low-speed compression", buildAdjuster(), 8, 10],
  ["more low-speed compression", buildAdjuster({ direction: "from center" }), 0, 2],
  ["slower rebound", buildAdjuster({ name: "Rebound", role: "lsr" }), 8, 6],
  ["a firmer spring", buildAdjuster({ role: "springRate", direction: "from open" }), 450, 475],
])("describes a change as %s", (expectedText, adjuster, from, to) => {
  const text = formatChangeDirection({ component: buildFork(), adjuster, from, to });

  expect(text).toBe(`${expectedText} in the fork`);
});

it("resolves an excluded change that was unblocked afterwards", () => {
  const conclusion = buildConclusion({
    excludedChanges: [{ ...LSR_REFERENCE, setupId: TRIAL_ID }],
  });

  const excludedChanges = resolveExcludedChanges(RECORDS, conclusion);

  expect(excludedChanges).toMatchObject([{ from: 6, to: 5, ratedAt: RATED_AT }]);
});

it("keeps earlier unblockedChanges when it adds one", () => {
  const patches = buildUnblockPatches(RECORDS, listBlockedChanges(RECORDS));

  const unblockedChanges = [LSR_REFERENCE, { componentId: FORK_ID, adjuster: "Air pressure" }];
  expect(patches).toMatchObject([{ id: TRIAL_ID, fields: { unblockedChanges } }]);
});
