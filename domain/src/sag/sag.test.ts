import { describe, expect, it } from "vitest";

import { BIKE_ID, buildSetup, FORK_ID, SHOCK_ID } from "@/test/builders/records";
import { buildFork, buildSetupValues, buildShock } from "@/test/builders/suspension";

import { buildAdjusters } from "../catalog/index.ts";
import type { SagMeasurement } from "../records/index.ts";
import {
  calculateSagCorrection,
  calculateSagMm,
  calculateSagPercent,
  classifySag,
  getTargetSagPercent,
  listMeasuredSag,
} from "./index.ts";

describe("targets", () => {
  it.each([
    ["xc", 17, 25],
    ["trail", 20, 28],
    ["enduro", 20, 30],
    ["downhill", 22, 33],
    ["park", 18, 30],
  ] as const)("targets for %s fork sag %i and shock sag %i", (style, forkPercent, shockPercent) => {
    expect(getTargetSagPercent("fork", style)).toBe(forkPercent);
    expect(getTargetSagPercent("shock", style)).toBe(shockPercent);
  });

  it("measures a fork against travelMm and a shock against strokeMm", () => {
    expect(calculateSagPercent(buildFork({ travelMm: 160 }), 32)).toBe(20);
    expect(calculateSagMm(buildShock({ travelMm: 170, strokeMm: 65 }), 30)).toBe(19.5);
  });

  it.each([
    [null, 15],
    [55, 56],
    [55, -1],
  ])("returns no percentage for strokeMm %s and sagMm %i", (strokeMm, sagMm) => {
    expect(calculateSagPercent(buildShock({ strokeMm }), sagMm)).toBeNull();
  });

  it.each([
    [17.9, "tooLittle"],
    [18, "onTarget"],
    [22, "onTarget"],
    [22.1, "tooMuch"],
  ])("classifies %d against a target of 20 as %s", (sagPercent, expectedVerdict) => {
    expect(classifySag(sagPercent, 20)).toBe(expectedVerdict);
  });
});

describe("calculateSagCorrection", () => {
  it.each([
    { from: 180, sagPercent: 33, to: 198, isPartial: false, isAtLimit: false },
    { from: 180, sagPercent: 45, to: 207, isPartial: true, isAtLimit: false },
    { from: 180, sagPercent: 0, to: 153, isPartial: true, isAtLimit: false },
    { from: 340, sagPercent: 33, to: 350, isPartial: true, isAtLimit: true },
  ])(
    "corrects $from psi at sag $sagPercent to $to psi for a target of 30",
    ({ from, sagPercent, to, ...flags }) => {
      const values = buildSetupValues(SHOCK_ID, { "Air pressure": from });

      expect(calculateSagCorrection(buildShock(), values, sagPercent, 30)).toMatchObject({
        adjustment: { from, to },
        ...flags,
      });
    },
  );

  it.each([
    ["shock", 450, 500],
    ["fork", 1, 2],
  ] as const)("changes a %s coil from %i to %i", (kind, from, to) => {
    const adjusters = buildAdjusters({ kind, brand: "Acme", model: "Trail", springType: "coil" });
    const values = buildSetupValues(FORK_ID, { "Spring rate": from });

    expect(calculateSagCorrection(buildFork({ kind, adjusters }), values, 34, 30)).toMatchObject({
      adjustment: { to },
    });
  });

  it.each([
    ["onTarget", { "Air pressure": 86 }, 21],
    ["atLimit", { "Air pressure": 120 }, 30],
    ["missingValue", {}, 30],
  ])("returns %s for %j at sag %i", (kind, values, sagPercent) => {
    expect(
      calculateSagCorrection(buildFork(), buildSetupValues(FORK_ID, values), sagPercent, 20).kind,
    ).toBe(kind);
  });
});

describe("listMeasuredSag", () => {
  const NOW = new Date("2026-06-30T12:00:00.000Z");
  const setup = buildSetup({ values: buildSetupValues(FORK_ID, { "Air pressure": 86, LSC: 10 }) });

  function buildRecords(...measurements: Partial<SagMeasurement>[]) {
    const sagMeasurements = measurements.map((overrides) => ({
      id: crypto.randomUUID(),
      bikeId: BIKE_ID,
      componentId: FORK_ID,
      setupId: setup.id,
      measuredAt: "2026-06-01T12:00:00.000Z",
      sagMm: 32,
      ...overrides,
    }));
    return { components: [buildFork({ travelMm: 160 })], setups: [setup], sagMeasurements };
  }

  it("returns the latest measurement after a damping change", () => {
    const records = buildRecords({}, { measuredAt: "2026-06-20T12:00:00.000Z", sagMm: 40 }, {});
    const currentValues = buildSetupValues(FORK_ID, { "Air pressure": 86, LSC: 8 });

    expect(listMeasuredSag(records, currentValues, NOW)).toEqual([
      { componentId: FORK_ID, sagPercent: 25 },
    ]);
  });

  it("ignores a measurement at another pressure", () => {
    const currentValues = buildSetupValues(FORK_ID, { "Air pressure": 90, LSC: 10 });

    expect(listMeasuredSag(buildRecords({}), currentValues, NOW)).toEqual([]);
  });

  it("ignores a measurement older than 60 days", () => {
    const records = buildRecords({ measuredAt: "2026-04-30T12:00:00.000Z" });

    expect(listMeasuredSag(records, setup.values, NOW)).toEqual([]);
  });

  it("ignores a removed component", () => {
    const records = {
      ...buildRecords({}),
      components: [buildFork({ removedAt: NOW.toISOString() })],
    };

    expect(listMeasuredSag(records, setup.values, NOW)).toEqual([]);
  });
});
