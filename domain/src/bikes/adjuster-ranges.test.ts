import { describe, expect, it } from "vitest";

import { FORK_ID } from "@/test/builders/records";
import {
  buildAdjuster,
  buildAirAdjuster,
  buildFork,
  buildSetupValues,
  buildSpacerAdjuster,
} from "@/test/builders/suspension";

import {
  applyFittedSpacerCount,
  applyPositionLabels,
  applyRotaryCount,
  formatAdjusterRange,
  getFittedSpacerRange,
  isCountableAdjuster,
  listBaselineSettings,
} from "./index.ts";

const LEVER = applyPositionLabels(buildAdjuster(), ["Open", "Lock"]);
const CENTER_ZERO_DIAL = buildAdjuster({ direction: "from center", min: -7, max: 7 });

describe("applyRotaryCount", () => {
  it.each([
    ["clicks", "from closed", 22, { min: 0, max: 22, step: 1 }],
    ["clicks", "from center", 14, { min: -7, max: 7, step: 1 }],
    ["clicks", "from center", 5, { min: -2, max: 3, step: 1 }],
    ["turns", "from open", 3.6, { min: 0, max: 3.5, step: 0.25 }],
  ] as const)(
    "confirms %s %s with a count of %d as %o",
    (unit, direction, count, expectedRange) => {
      const adjuster = applyRotaryCount(
        buildAdjuster({ isEstimate: true }),
        { unit, direction },
        count,
      );

      expect(adjuster).toMatchObject({ ...expectedRange, unit, direction, isEstimate: false });
    },
  );

  it("keeps a min that excludes the locked position", () => {
    const scale = { unit: "clicks", direction: "from closed" } as const;

    expect(applyRotaryCount(buildAdjuster({ min: 1 }), scale, 6).min).toBe(1);
  });
});

it("does not have preload counted to its stop", () => {
  expect(isCountableAdjuster(buildAdjuster({ role: "preload", unit: "turns" }))).toBe(false);
});

it.each([
  ["16 clicks", buildAdjuster()],
  ["−7 to +7", CENTER_ZERO_DIAL],
  ["2.5 turns", buildAdjuster({ unit: "turns", max: 2.5 })],
  ["2 positions", LEVER],
  ["Up to 6 spacers", buildSpacerAdjuster()],
  ["2.76 to 8.27 bar", buildAirAdjuster()],
])("formats the range %s", (expectedText, adjuster) => {
  expect(formatAdjusterRange(adjuster, "bar")).toBe(expectedText);
});

describe("fitted spacers", () => {
  it.each([
    [3, false],
    [12, true],
  ])("accepts up to %d when max is 3 and isEstimate is %s", (expectedMax, isEstimate) => {
    expect(getFittedSpacerRange(buildSpacerAdjuster({ max: 3, isEstimate })).max).toBe(expectedMax);
  });

  it.each([
    [3, true],
    [1, false],
  ])(
    "lists %d with 3 fitted and a baseline of 1 when needsSpacerCount is %s",
    (expectedCount, needsSpacerCount) => {
      const baseline = {
        values: buildSetupValues(FORK_ID, { "Volume spacers": 1 }),
        needsSpacerCount,
      };
      const currentValues = buildSetupValues(FORK_ID, { "Volume spacers": 3 });

      const settings = listBaselineSettings(buildFork(), baseline, currentValues);

      expect(settings).toMatchObject([{ value: expectedCount }]);
    },
  );

  it("raises max to the fitted count", () => {
    const adjuster = buildSpacerAdjuster({ max: 3, isEstimate: true });

    const setting = applyFittedSpacerCount({ componentId: FORK_ID, adjuster, value: 1 }, 5);

    expect(setting).toMatchObject({ value: 5, adjuster: { max: 5, isEstimate: true } });
  });
});
