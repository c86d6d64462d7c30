import { expect, it } from "vitest";

import { FORK_ID, SHOCK_ID } from "@/test/builders/records";
import { buildBikeOnTrial, getSetup } from "@/test/builders/setup-history";
import { buildSetupValues } from "@/test/builders/suspension";

import type { Setup } from "../records/index.ts";
import { formatSetupTitle } from "./titles.ts";

it.each<[string, Partial<Setup>]>([
  ["Fork HSC 5 → 7", {}],
  ["Bike park", { name: "Bike park" }],
  ["Baseline", { source: "baseline" }],
  ["Starting setup", { source: "manual", parentSetupId: null }],
  ["New settings", { source: "manual", values: [] }],
  ["Fork HSC 5 → 7, LSR 6 → 5", { values: buildSetupValues(FORK_ID, { HSC: 7, LSR: 5 }) }],
  [
    "Fork HSC 5 → 7, Shock LSC 6 → 5",
    {
      values: [...buildSetupValues(FORK_ID, { HSC: 7 }), ...buildSetupValues(SHOCK_ID, { LSC: 5 })],
    },
  ],
  ["Fork HSC 5 → 7 and 2 more", { values: buildSetupValues(FORK_ID, { HSC: 7, LSR: 5, HSR: 4 }) }],
])("returns %j", (expectedTitle, overrides) => {
  const records = buildBikeOnTrial(overrides);

  expect(formatSetupTitle(records, getSetup(records, 1), "psi")).toBe(expectedTitle);
});
