import { expect, it } from "vitest";

import { buildBikeRecords, buildUser, FORK_ID } from "@/test/builders/records";
import { buildAirAdjuster, buildBikeWithBaseline, buildFork } from "@/test/builders/suspension";

import {
  buildSetupFormValues,
  createSetupFormSchema,
  listEditedSettings,
  type SetupFormValues,
} from "./setup-form";

function buildPressureValues(pressureInput: string): SetupFormValues {
  const setting = { componentId: FORK_ID, adjuster: buildAirAdjuster({ max: 120 }), value: 86 };
  return { settings: [{ ...setting, storedValue: 86, pressureInput, isRangeEdited: false }] };
}

it.each(["psi", "bar"] as const)("lists no edit for an untouched form in %s", (unitsPressure) => {
  const values = buildSetupFormValues(buildBikeWithBaseline(), buildUser({ unitsPressure }));

  expect(listEditedSettings(values, unitsPressure)).toEqual([]);
});

it("stores 5,6 bar as 81 psi", () => {
  expect(listEditedSettings(buildPressureValues(" 5,6 "), "bar")).toMatchObject([{ value: 81 }]);
});

it.each([
  ["8.27", true],
  ["8.3", false],
])("validates %s bar against a max of 120 psi as %s", (pressureInput, expected) => {
  expect(createSetupFormSchema("bar").isValidSync(buildPressureValues(pressureInput))).toBe(
    expected,
  );
});

it("requires a pressure when the bike has no setup", () => {
  const values = buildSetupFormValues(buildBikeRecords({ components: [buildFork()] }), buildUser());

  expect(() => createSetupFormSchema("psi").validateSync(values)).toThrow(
    "Enter what your shock pump shows",
  );
});
