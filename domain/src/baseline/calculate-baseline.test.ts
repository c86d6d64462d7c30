import { describe, expect, it } from "vitest";

import { buildBaselineContext, getBaselineValues } from "@/test/builders/baseline";
import { FORK_ID } from "@/test/builders/records";
import {
  buildAdjuster,
  buildAirAdjuster,
  buildFork,
  buildSetupValues,
  buildShock,
} from "@/test/builders/suspension";

import { clampToRange } from "../adjusters/index.ts";
import { buildAdjusters, CATALOG_BRANDS } from "../catalog/index.ts";
import { RIDING_STYLES, TERRAINS } from "../records/index.ts";
import { calculateBaseline, validateBaseline, type BaselineContext } from "./index.ts";

describe("calculateBaseline", () => {
  it("returns the chart values for 80 kg on a 2023 FOX 36 GRIP2 160 mm", () => {
    const baselines = calculateBaseline(buildBaselineContext(buildFork()));

    expect(getBaselineValues(baselines)).toEqual({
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

    expect(
      getBaselineValues(calculateBaseline(buildBaselineContext(fork, { components: [fork] }))).LSR,
    ).toBe(14);
  });

  it.each([
    [160, 69],
    [170, 61],
    [190, 53],
  ])("interpolates the 2025 ZEB chart for %i mm to %i psi", (travelMm, expectedPsi) => {
    const fork = buildFork({ brand: "RockShox", model: "ZEB", year: 2025, travelMm });

    expect(getBaselineValues(calculateBaseline(buildBaselineContext(fork)))["Air pressure"]).toBe(
      expectedPsi,
    );
  });

  it("keeps every style and terrain within 5% of the chart's 86 psi", () => {
    const pressuresPsi = RIDING_STYLES.flatMap((style) =>
      TERRAINS.map((terrain) => buildBaselineContext(buildFork(), { style, terrain })),
    ).flatMap((context) => getBaselineValues(calculateBaseline(context))["Air pressure"] ?? []);

    expect([Math.min(...pressuresPsi), Math.max(...pressuresPsi)]).toEqual([82, 90]);
  });

  it.each([
    { style: "xc", terrain: "steep" },
    { style: "downhill", terrain: "roots" },
  ] as const)("keeps $style on $terrain within 5% of a rounded interpolated pressure", (ride) => {
    const fork = buildFork({ brand: "RockShox", model: "ZEB", year: 2025, travelMm: 170 });
    const calculatePressurePsi = (overrides: Partial<BaselineContext>) =>
      getBaselineValues(calculateBaseline(buildBaselineContext(fork, overrides)))["Air pressure"] ??
      NaN;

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
    expect(calculateBaseline(buildBaselineContext(buildFork(overrides)))).toMatchObject([
      { isEstimate: true, basis },
    ]);
  });

  it.each([
    [45, 58, "extrapolatedChart"],
    [115, 118, "extrapolatedChart"],
    [140, 120, "rangeLimit"],
  ])("estimates %i kg, beyond the chart, as %i psi", (riderWeightKg, expectedPsi, kind) => {
    const baselines = calculateBaseline(buildBaselineContext(buildFork(), { riderWeightKg }));

    expect(getBaselineValues(baselines)["Air pressure"]).toBe(expectedPsi);
    expect(baselines).toMatchObject([{ isEstimate: true, basis: { kind } }]);
  });

  it("applies a corrected maximum pressure", () => {
    const fork = buildFork({ adjusters: [buildAirAdjuster({ max: 70 })] });

    const baselines = calculateBaseline(buildBaselineContext(fork, { components: [fork] }));

    expect(baselines).toMatchObject([{ values: [{ value: 70 }], isEstimate: true }]);
  });

  it("reads the second chamber from the chart", () => {
    const fork = buildFork({ brand: "EXT", model: "Era V2", damper: null });

    expect(getBaselineValues(calculateBaseline(buildBaselineContext(fork)))).toMatchObject({
      "Air pressure": 65,
      "++ chamber": 100,
    });
  });

  it("estimates an air shock, with sag from its stroke and rebound from its pressure", () => {
    const baselines = calculateBaseline(
      buildBaselineContext(buildShock({ travelMm: 150, strokeMm: 60 })),
    );

    expect(getBaselineValues(baselines)).toMatchObject({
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
      getBaselineValues(calculateBaseline(buildBaselineContext(shock, { style: "enduro" })))[
        "Spring rate"
      ],
    ).toBe(425);
  });

  it.each([20, 80, 200])(
    "gives every adjuster of every model a valid value at %i kg",
    (riderWeightKg) => {
      for (const { name: brand, models } of CATALOG_BRANDS) {
        for (const { kind, name } of models) {
          const component = buildFork({ kind, brand, model: name, damper: null, springType: null });
          const context = buildBaselineContext(component, { riderWeightKg, style: "park" });

          const baselines = calculateBaseline(context);

          const values = getBaselineValues(baselines);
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
