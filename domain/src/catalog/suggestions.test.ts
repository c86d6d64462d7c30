import { expect, it } from "vitest";

import { suggestBrands, suggestDampers, suggestModels, suggestTravelsMm } from "./suggestions.ts";

const FOX_36 = { kind: "fork", brand: "FOX", model: "36", year: 2023 } as const;

it.each([
  ["ohlins", ["Öhlins"]],
  ["rock shox", ["RockShox"]],
  [" FO", ["FOX", "Formula"]],
  ["push", []],
])("suggests fork brands for '%s'", (query, expectedBrands) => {
  expect(suggestBrands("fork", query)).toEqual(expectedBrands);
});

it.each([
  ["si", ["SID", "SID SL", "35 Silver", "Recon Silver"]],
  ["Lyrik Ultimate", ["Lyrik"]],
  ["deluxe", []],
])("suggests RockShox forks for '%s'", (model, expectedModels) => {
  expect(suggestModels({ kind: "fork", brand: "RockShox", model })).toEqual(expectedModels);
});

it.each([
  [2023, ["GRIP", "FIT4", "GRIP2"]],
  [2025, ["GRIP", "GRIP X", "GRIP X2"]],
])("narrows the dampers of a FOX 36 to year %i", (year, expectedDampers) => {
  expect(suggestDampers({ ...FOX_36, year })).toEqual(expectedDampers);
});

it("ignores spaces in a damper query", () => {
  expect(suggestDampers({ ...FOX_36, year: null, damper: "grip 2" })).toEqual(["GRIP2"]);
});

it("suggests the brand's dampers for an unknown model", () => {
  expect(suggestDampers({ kind: "fork", brand: "Manitou", model: "Mezzer Expert" })).toEqual([
    "MC2",
    "VTT",
  ]);
});

it.each([
  [2021, [150, 160, 170, 180]],
  [2023, [140, 150, 160]],
])("narrows the travels of a Lyrik to year %i", (year, expectedTravelsMm) => {
  expect(suggestTravelsMm({ kind: "fork", brand: "RockShox", model: "Lyrik", year })).toEqual(
    expectedTravelsMm,
  );
});
