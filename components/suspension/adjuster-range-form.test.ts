import { expect, it } from "vitest";

import { buildAdjuster, buildAirAdjuster } from "@/test/builders/suspension";

import {
  buildRangeFormValues,
  createRangeFormSchema,
  readRangeFormValues,
  type RangeFormValues,
} from "./adjuster-range-form";

const DIAL_VALUES = buildRangeFormValues(buildAdjuster(), "psi");

it.each<[Partial<RangeFormValues>, string]>([
  [{ max: "999999" }, "Enter 1 to 60 clicks"],
  [{ max: "7,5" }, "Enter a whole number"],
  [{ unit: "psi", min: "100", max: "90" }, "Enter more than the lowest"],
  [{ unit: "positions", positionLabels: "Open" }, "Name 2 to 8 positions"],
])("rejects %o with %s", async (overrides, expectedMessage) => {
  const values = { ...DIAL_VALUES, ...overrides };

  await expect(createRangeFormSchema("psi").validate(values)).rejects.toThrow(expectedMessage);
});

it("leaves an estimated click count empty", () => {
  expect(buildRangeFormValues(buildAdjuster({ isEstimate: true }), "psi").max).toBe("");
});

it("splits positionLabels at commas and slashes, but not inside a fraction", () => {
  const values = {
    ...DIAL_VALUES,
    unit: "positions",
    positionLabels: " Open, 1/2 / Lock,",
  } as const;

  const adjuster = readRangeFormValues(buildAdjuster(), values, "psi");

  expect(adjuster).toMatchObject({ positionLabels: ["Open", "1/2", "Lock"], min: 0, max: 2 });
});

it("confirms untouched limits in bar without changing their psi", () => {
  const adjuster = buildAirAdjuster({ min: 40, max: 120, isEstimate: true });

  const confirmed = readRangeFormValues(adjuster, buildRangeFormValues(adjuster, "bar"), "bar");

  expect(confirmed).toMatchObject({ min: 40, max: 120, isEstimate: false });
});
