import { expect, it } from "vitest";

import { buildAdjuster } from "@/test/builders/suspension";

import type { Adjuster } from "../records/index.ts";
import { convertAdjusterValue } from "./index.ts";

function buildLever(positionLabels: string[]): Adjuster {
  const max = positionLabels.length - 1;
  return buildAdjuster({ unit: "positions", direction: "from open", max, positionLabels });
}

it.each([
  ["a longer dial", 10, buildAdjuster({ max: 22 })],
  ["a shorter dial", 8, buildAdjuster({ max: 8 })],
  ["clicks from open", 6, buildAdjuster({ direction: "from open" })],
  ["a longer dial from open", 12, buildAdjuster({ direction: "from open", max: 22 })],
  ["clicks from center", -3, buildAdjuster({ direction: "from center", min: -7, max: 7 })],
  ["turns", 2.5, buildAdjuster({ unit: "turns", step: 0.25, max: 4 })],
  ["a lever", 0, buildLever(["Open", "Lock"])],
])("converts 10 of 16 clicks from closed to %s as %d", (_description, expectedValue, corrected) => {
  expect(convertAdjusterValue(10, buildAdjuster({ max: 16 }), corrected)).toBe(expectedValue);
});

it("keeps a lever's label when a position is added after it", () => {
  const corrected = buildLever(["Open", "Firm", "Lock"]);

  expect(convertAdjusterValue(1, buildLever(["Open", "Firm"]), corrected)).toBe(1);
});
