import { describe, expect, it } from "vitest";

import {
  buildAdjuster,
  buildAirAdjuster,
  buildFork,
  buildSpacerAdjuster,
} from "@/test/builders/suspension";

import type { Adjuster } from "../records/index.ts";
import {
  clampToRange,
  formatAdjusterSetting,
  formatAdjustmentSummary,
  formatInstruction,
  getSafetyWarning,
  offsetValue,
  type Adjustment,
} from "./index.ts";

const CENTER_ZERO_DIAL = buildAdjuster({ direction: "from center", min: -7, max: 7 });
const TURN_KNOB = buildAdjuster({ role: "lsr", unit: "turns", step: 0.25, max: 4 });
const LEVER = buildAdjuster({
  unit: "positions",
  direction: "from open",
  max: 2,
  positionLabels: ["Open", "Medium", "Firm"],
});
const COIL = buildAirAdjuster({ role: "springRate", unit: "lbs/in", step: 25, min: 250, max: 700 });

function buildAdjustment(adjuster: Adjuster, from: number, to: number): Adjustment {
  return { component: buildFork(), adjuster, from, to };
}

describe("offsetValue", () => {
  it.each([
    ["from closed", 3],
    ["from open", 7],
    ["from center", 7],
  ] as const)("adds 2 clicks of damping to 5 %s", (direction, expectedValue) => {
    expect(offsetValue(buildAdjuster({ direction }), 5, "increase", 2)).toBe(expectedValue);
  });
});

describe("clampToRange", () => {
  it("rounds a spring rate to a multiple of step", () => {
    expect(clampToRange(COIL, 463)).toBe(475);
  });

  it("clamps a pressure to max", () => {
    expect(clampToRange(buildAirAdjuster({ max: 120 }), 850)).toBe(120);
  });

  it("never returns negative zero", () => {
    expect(clampToRange(CENTER_ZERO_DIAL, -0.2)).toBe(0);
  });
});

describe("formatInstruction", () => {
  it.each([
    ["2 clicks anticlockwise, softer", buildAdjuster(), 5, 7],
    ["1 click clockwise, firmer", CENTER_ZERO_DIAL, -1, 0],
    ["2 clicks clockwise, firmer", buildAdjuster({ direction: "from open" }), 5, 7],
    ["1 click anticlockwise, faster", buildAdjuster({ role: "lsr", direction: "from open" }), 5, 4],
    ["0.5 turns clockwise, slower", TURN_KNOB, 2, 1.5],
    ["Move it to Medium, firmer", LEVER, 0, 1],
    ["Fit a 475 lb/in spring, firmer", COIL, 450, 475],
    ["Let air out to 5.65 bar, softer", buildAirAdjuster(), 86, 82],
  ])("formats %s", (expectedText, adjuster, from, to) => {
    expect(formatInstruction(buildAdjustment(adjuster, from, to), "bar")).toBe(expectedText);
  });
});

describe("formatAdjusterSetting", () => {
  it.each([
    ["7 from closed", buildAdjuster(), 7],
    ["+2 from centre", CENTER_ZERO_DIAL, 2],
    ["Firm", LEVER, 2],
  ])("formats %s", (expectedText, adjuster, value) => {
    expect(formatAdjusterSetting(adjuster, value, "psi")).toBe(expectedText);
  });
});

describe("formatAdjustmentSummary", () => {
  it.each([
    ["Fork LSC 5 → 7", buildAdjuster(), 5, 7],
    ["Fork 93 → 88 psi", buildAirAdjuster(), 93, 88],
  ])("formats %s", (expectedText, adjuster, from, to) => {
    expect(formatAdjustmentSummary(buildAdjustment(adjuster, from, to), "psi")).toBe(expectedText);
  });
});

describe("getSafetyWarning", () => {
  it("says to release the air before a spacer change", () => {
    const adjustment = buildAdjustment(buildSpacerAdjuster(), 2, 1);

    expect(getSafetyWarning(adjustment)).toMatch(/Release all the air/);
  });

  it("says to check the limit before adding a spacer to an estimated range", () => {
    const adjustment = buildAdjustment(buildSpacerAdjuster({ isEstimate: true }), 1, 2);

    expect(getSafetyWarning(adjustment)).toMatch(/spacer limit/);
  });
});
