import { describe, expect, it } from "vitest";

import { buildAdjuster, buildAirAdjuster, buildSpacerAdjuster } from "@/test/builders/suspension";

import { calculateStep, limitChange } from "./steps.ts";

const SPRING_RATE = buildAdjuster({ unit: "lbs/in", min: 200, max: 700, step: 25 });

describe("calculateStep", () => {
  it.each([
    { clickCount: 4, expectedStep: 1 },
    { clickCount: 18, expectedStep: 2 },
  ])("is $expectedStep on a dial of $clickCount clicks", ({ clickCount, expectedStep }) => {
    expect(calculateStep(buildAdjuster({ max: clickCount }), 2, "default")).toBe(expectedStep);
  });

  it("is a quarter turn on a dial of 2 turns", () => {
    const adjuster = buildAdjuster({ unit: "turns", max: 2, step: 0.25 });

    expect(calculateStep(adjuster, 1, "default")).toBe(0.25);
  });
});

describe("limitChange", () => {
  it.each([
    { limit: "3 clicks", adjuster: buildAdjuster(), from: 5, to: 16, expected: 8 },
    { limit: "1 of 4 clicks", adjuster: buildAdjuster({ max: 4 }), from: 1, to: 4, expected: 2 },
    { limit: "10% of the pressure", adjuster: buildAirAdjuster(), from: 80, to: 850, expected: 88 },
    { limit: "1 spacer", adjuster: buildSpacerAdjuster(), from: 3, to: 0, expected: 2 },
    { limit: "50 lb/in", adjuster: SPRING_RATE, from: 400, to: 600, expected: 450 },
  ])("limits a step to $limit", ({ adjuster, from, to, expected }) => {
    expect(limitChange(adjuster, from, to)).toBe(expected);
  });

  it("rounds a spring rate to a multiple of 25 lb/in", () => {
    expect(limitChange(SPRING_RATE, 400, 431)).toBe(425);
  });

  it("clamps to the adjuster's max", () => {
    expect(limitChange(buildAirAdjuster({ max: 120 }), 118, 125)).toBe(120);
  });

  it("returns from when clamping would reverse the direction", () => {
    expect(limitChange(buildAirAdjuster({ max: 120 }), 125, 130)).toBe(125);
  });
});
