import { expect, it } from "vitest";

import { completeDetails } from "./index.ts";

it("applies the catalogue's spelling to brand, model and damper", () => {
  expect(
    completeDetails({ kind: "fork", brand: " rock shox", model: "zeb ", damper: "charger 3 rc2" }),
  ).toMatchObject({ brand: "RockShox", model: "ZEB", damper: "Charger 3 RC2" });
});

it.each(["Float X Performance", "Float X 210x55"])("keeps the model %s as typed", (model) => {
  expect(completeDetails({ kind: "shock", brand: "fox", model })).toMatchObject({ model });
});

it("fills the damper and springType that the model implies", () => {
  expect(completeDetails({ kind: "shock", brand: "ohlins", model: "ttx22m" })).toMatchObject({
    brand: "Öhlins",
    damper: "TTX22M",
    springType: "coil",
  });
});

it.each([
  ["FOX", "Float X", "air"],
  ["FOX", "DHX2", "coil"],
  ["Intend", "Hover", "air"],
  ["rockshox", "vivid coil", "coil"],
])("infers the springType of %s %s as %s", (brand, model, springType) => {
  expect(completeDetails({ kind: "shock", brand, model })).toMatchObject({ springType });
});

it("leaves damper null when the model has several", () => {
  expect(completeDetails({ kind: "fork", brand: "FOX", model: "36", year: 2023 })).toMatchObject({
    damper: null,
  });
});

it("keeps a springType that the model is not sold with", () => {
  expect(
    completeDetails({ kind: "fork", brand: "FOX", model: "36", springType: "coil" }),
  ).toMatchObject({ springType: "coil" });
});
