import { describe, expect, it } from "vitest";

import { buildBaselineContext, getBaselineValues } from "@/test/builders/baseline";
import { FORK_ID, SHOCK_ID } from "@/test/builders/records";
import { buildFork, buildSetupValues, buildShock } from "@/test/builders/suspension";

import { calculateBaseline, validateBaseline } from "./index.ts";

describe("validateBaseline", () => {
  it("drops unknown adjusters and fills missing and non-finite values", () => {
    const context = buildBaselineContext(buildFork());
    const modelValues = [
      ...buildSetupValues(FORK_ID, { Turbo: 3, LSC: NaN }),
      ...buildSetupValues(SHOCK_ID, { HSC: 4 }),
    ];

    expect(validateBaseline(context, modelValues)).toEqual(calculateBaseline(context));
  });

  it.each([
    ["trail", 90, 86],
    ["enduro", 88.4, 88],
    ["enduro", 850, 90],
    ["enduro", -5, 82],
  ] as const)(
    "limits a chart pressure for %s from %d to %i psi",
    (style, modelPsi, expectedPsi) => {
      const baselines = validateBaseline(
        buildBaselineContext(buildFork(), { style }),
        buildSetupValues(FORK_ID, { "Air pressure": modelPsi }),
      );

      expect(getBaselineValues(baselines)["Air pressure"]).toBe(expectedPsi);
    },
  );

  it("limits an estimated 176 psi to 15% more, and matches rebound to it", () => {
    const context = buildBaselineContext(buildShock({ travelMm: 150, strokeMm: 60 }));

    const baselines = validateBaseline(
      context,
      buildSetupValues(SHOCK_ID, { "Air pressure": 340 }),
    );

    expect(getBaselineValues(baselines)).toMatchObject({ "Air pressure": 202, Rebound: 5 });
  });

  it("rounds dials and keeps them near the calculated values", () => {
    const modelValues = buildSetupValues(FORK_ID, { LSC: 8.6, LSR: 99 });

    const baselines = validateBaseline(buildBaselineContext(buildFork()), modelValues);

    expect(getBaselineValues(baselines)).toMatchObject({ LSC: 9, LSR: 10 });
  });

  it("keeps the factory spacer count", () => {
    const modelValues = buildSetupValues(FORK_ID, { "Volume spacers": 2 });

    const baselines = validateBaseline(buildBaselineContext(buildFork()), modelValues);

    expect(getBaselineValues(baselines)["Volume spacers"]).toBe(1);
  });

  it.each([
    ["GRIP SL", "Compression", 1],
    ["FIT4", "Compression lever", 0],
  ])("does not lock a %s lever", (damper, adjusterName, expectedIndex) => {
    const baselines = validateBaseline(
      buildBaselineContext(buildFork({ damper })),
      buildSetupValues(FORK_ID, { [adjusterName]: 2 }),
    );

    expect(getBaselineValues(baselines)[adjusterName]).toBe(expectedIndex);
  });
});
