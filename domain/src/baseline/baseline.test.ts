import { describe, expect, it } from "vitest";

import { FORK_ID, SHOCK_ID } from "@/test/builders/records";
import {
  buildAdjuster,
  buildAirAdjuster,
  buildFork,
  buildSetupValues,
  buildShock,
} from "@/test/builders/suspension";

import { clampToRange } from "../adjusters/index.ts";
import { buildAdjusters, CATALOG_BRANDS } from "../catalog/index.ts";
import { RIDING_STYLES, TERRAINS, type Component } from "../records/index.ts";
import {
  calculateBaseline,
  validateBaseline,
  type BaselineContext,
  type ComponentBaseline,
} from "./index.ts";

/** An 80 kg trail rider on mixed terrain, with the catalogue's adjusters on `component`. */
function buildContext(
  component: Component,
  overrides: Partial<BaselineContext> = {},
): BaselineContext {
  const components = [{ ...component, adjusters: buildAdjusters(component) }];
  return { riderWeightKg: 80, style: "trail", terrain: "mixed", components, ...overrides };
}

function getValues(baselines: ComponentBaseline[]): Record<string, number> {
  return Object.fromEntries(
    baselines.flatMap(({ values }) => values.map(({ adjuster, value }) => [adjuster, value])),
  );
}

describe("calculateBaseline", () => {
  it("returns the chart values for 80 kg on a 2023 FOX 36 GRIP2 160 mm", () => {
    const baselines = calculateBaseline(buildContext(buildFork()));

    expect(getValues(baselines)).toEqual({
      "Air pressure": 86,
      "Volume spacers": 1,
      LSC: 10,
      HSC: 5,
      LSR: 6,
      HSR: 5,
    });
    expect(baselines).toMatchObject([
      {
        sagPercent: 20,
        sagMm: 32,
        isEstimate: false,
        basis: { kind: "chart", brand: "FOX" },
        needsSpacerCount: false,
      },
    ]);
  });

  it("converts the chart's 6 from closed for a 20-click dial that counts from open", () => {
    const rebound = buildAdjuster({ name: "LSR", role: "lsr", max: 20, direction: "from open" });
    const fork = buildFork({ adjusters: [buildAirAdjuster(), rebound] });

    expect(getValues(calculateBaseline(buildContext(fork, { components: [fork] }))).LSR).toBe(14);
  });

  it.each([
    [160, 69],
    [170, 61],
    [190, 53],
  ])("interpolates the 2025 ZEB chart for %i mm to %i psi", (travelMm, expectedPsi) => {
    const fork = buildFork({ brand: "RockShox", model: "ZEB", year: 2025, travelMm });

    expect(getValues(calculateBaseline(buildContext(fork)))["Air pressure"]).toBe(expectedPsi);
  });

  it("keeps every style and terrain within 5% of the chart's 86 psi", () => {
    const pressuresPsi = RIDING_STYLES.flatMap((style) =>
      TERRAINS.map((terrain) => buildContext(buildFork(), { style, terrain })),
    ).flatMap((context) => getValues(calculateBaseline(context))["Air pressure"] ?? []);

    expect([Math.min(...pressuresPsi), Math.max(...pressuresPsi)]).toEqual([82, 90]);
  });

  it.each([
    { style: "xc", terrain: "steep" },
    { style: "downhill", terrain: "roots" },
  ] as const)("keeps $style on $terrain within 5% of a rounded interpolated pressure", (ride) => {
    const fork = buildFork({ brand: "RockShox", model: "ZEB", year: 2025, travelMm: 170 });
    const calculatePressurePsi = (overrides: Partial<BaselineContext>) =>
      getValues(calculateBaseline(buildContext(fork, overrides)))["Air pressure"] ?? NaN;

    for (let riderWeightKg = 55; riderWeightKg <= 90; riderWeightKg += 0.5) {
      const chartPsi = calculatePressurePsi({ riderWeightKg });
      const offsetPsi = calculatePressurePsi({ riderWeightKg, ...ride }) - chartPsi;

      expect(Math.abs(offsetPsi) / chartPsi, `${riderWeightKg} kg`).toBeLessThanOrEqual(0.05);
    }
  });

  it.each([
    [{ year: 2027 }, { kind: "otherYearChart", brand: "FOX", year: 2026 }],
    [{ year: null }, { kind: "otherYearChart", brand: "FOX", year: 2026 }],
    [{ travelMm: 180 }, { kind: "otherTravelChart", brand: "FOX" }],
    [{ year: 2019 }, { kind: "unverifiedChart" }],
    [{ brand: "Acme" }, { kind: "similarForks" }],
  ])("labels a fork with %j an estimate", (overrides, basis) => {
    expect(calculateBaseline(buildContext(buildFork(overrides)))).toMatchObject([
      { isEstimate: true, basis },
    ]);
  });

  it.each([
    [45, 58, "extrapolatedChart"],
    [115, 118, "extrapolatedChart"],
    [140, 120, "rangeLimit"],
  ])("estimates %i kg, beyond the chart, as %i psi", (riderWeightKg, expectedPsi, kind) => {
    const baselines = calculateBaseline(buildContext(buildFork(), { riderWeightKg }));

    expect(getValues(baselines)["Air pressure"]).toBe(expectedPsi);
    expect(baselines).toMatchObject([{ isEstimate: true, basis: { kind } }]);
  });

  it("applies a corrected maximum pressure", () => {
    const fork = buildFork({ adjusters: [buildAirAdjuster({ max: 70 })] });

    const baselines = calculateBaseline(buildContext(fork, { components: [fork] }));

    expect(baselines).toMatchObject([{ values: [{ value: 70 }], isEstimate: true }]);
  });

  it("reads the second chamber from the chart", () => {
    const fork = buildFork({ brand: "EXT", model: "Era V2", damper: null });

    expect(getValues(calculateBaseline(buildContext(fork)))).toMatchObject({
      "Air pressure": 65,
      "++ chamber": 100,
    });
  });

  it("estimates an air shock, with sag from its stroke and rebound from its pressure", () => {
    const baselines = calculateBaseline(buildContext(buildShock({ travelMm: 150, strokeMm: 60 })));

    expect(getValues(baselines)).toMatchObject({
      "Air pressure": 176,
      Rebound: 7,
      "Climb switch": 0,
    });
    expect(baselines).toMatchObject([
      {
        sagPercent: 28,
        sagMm: 16.8,
        isEstimate: true,
        basis: { kind: "frame" },
        needsSpacerCount: true,
      },
    ]);
  });

  it("rounds a coil shock's 431 lb/in to 425", () => {
    const shock = buildShock({
      model: "DHX2",
      damper: null,
      springType: "coil",
      travelMm: 160,
      strokeMm: 60,
    });

    expect(
      getValues(calculateBaseline(buildContext(shock, { style: "enduro" })))["Spring rate"],
    ).toBe(425);
  });

  it.each([20, 80, 200])(
    "gives every adjuster of every model a valid value at %i kg",
    (riderWeightKg) => {
      for (const { name: brand, models } of CATALOG_BRANDS) {
        for (const { kind, name } of models) {
          const component = buildFork({ kind, brand, model: name, damper: null, springType: null });
          const context = buildContext(component, { riderWeightKg, style: "park" });

          const baselines = calculateBaseline(context);

          const values = getValues(baselines);
          const invalidAdjusters = buildAdjusters(component).filter(
            (adjuster) =>
              clampToRange(adjuster, values[adjuster.name] ?? NaN) !== values[adjuster.name],
          );
          expect(invalidAdjusters, name).toEqual([]);
          expect(validateBaseline(context, buildSetupValues(FORK_ID, values)), name).toEqual(
            baselines,
          );
        }
      }
    },
  );
});

describe("validateBaseline", () => {
  it("drops unknown adjusters and fills missing and non-finite values", () => {
    const context = buildContext(buildFork());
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
        buildContext(buildFork(), { style }),
        buildSetupValues(FORK_ID, { "Air pressure": modelPsi }),
      );

      expect(getValues(baselines)["Air pressure"]).toBe(expectedPsi);
    },
  );

  it("limits an estimated 176 psi to 15% more, and matches rebound to it", () => {
    const context = buildContext(buildShock({ travelMm: 150, strokeMm: 60 }));

    const baselines = validateBaseline(
      context,
      buildSetupValues(SHOCK_ID, { "Air pressure": 340 }),
    );

    expect(getValues(baselines)).toMatchObject({ "Air pressure": 202, Rebound: 5 });
  });

  it("rounds dials and keeps them near the calculated values", () => {
    const modelValues = buildSetupValues(FORK_ID, { LSC: 8.6, LSR: 99 });

    const baselines = validateBaseline(buildContext(buildFork()), modelValues);

    expect(getValues(baselines)).toMatchObject({ LSC: 9, LSR: 10 });
  });

  it("keeps the factory spacer count", () => {
    const modelValues = buildSetupValues(FORK_ID, { "Volume spacers": 2 });

    const baselines = validateBaseline(buildContext(buildFork()), modelValues);

    expect(getValues(baselines)["Volume spacers"]).toBe(1);
  });

  it.each([
    ["GRIP SL", "Compression", 1],
    ["FIT4", "Compression lever", 0],
  ])("does not lock a %s lever", (damper, adjusterName, expectedIndex) => {
    const baselines = validateBaseline(
      buildContext(buildFork({ damper })),
      buildSetupValues(FORK_ID, { [adjusterName]: 2 }),
    );

    expect(getValues(baselines)[adjusterName]).toBe(expectedIndex);
  });
});
