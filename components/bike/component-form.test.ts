import { expect, it } from "vitest";

import { buildFork, buildShock } from "@/test/builders/suspension";

import {
  buildComponentValues,
  buildEmptyComponentValues,
  hasUnknownDamper,
  readComponentFields,
} from "./component-form";

const FORK_VALUES = { ...buildEmptyComponentValues("fork"), brand: " fox", model: "36" };

it.each([
  ["", 2023],
  ["2020", 2020],
])("reads the year %j on a 2023 bike as %d", (year, expectedYear) => {
  expect(readComponentFields({ ...FORK_VALUES, year }, 2023).year).toBe(expectedYear);
});

it.each([
  [false, "grip 2"],
  [true, ""],
  [true, "Avalanche"],
])("hasUnknownDamper is %s for the damper %j", (expected, damper) => {
  expect(hasUnknownDamper(readComponentFields({ ...FORK_VALUES, damper }, 2023))).toBe(expected);
});

it.each([buildFork(), buildShock()])("reads an untouched $kind back unchanged", (component) => {
  const fields = readComponentFields(buildComponentValues(component), 2020);

  expect(component).toMatchObject(fields);
});

it("derives an implied damper and springType again from a corrected model", () => {
  const values = { ...buildComponentValues(buildShock()), model: "DHX2" };

  expect(readComponentFields(values, 2023)).toMatchObject({ damper: "DHX2", springType: "coil" });
});
