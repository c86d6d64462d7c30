import { expect, it } from "vitest";

import { findNumberInputError } from "./input-schemas";

it.each([
  ["1,200", "Is that 1200 or 1.2? Type it that way"],
  ["18.437", "Is that 18437 or 18.44? Type it that way"],
])("offers two unambiguous readings of %s", (input, expectedError) => {
  expect(findNumberInputError(input, { range: { min: 0, max: 20_000 } })).toBe(expectedError);
});
