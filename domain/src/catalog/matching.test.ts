import { describe, expect, it } from "vitest";

import { findCatalogDamper, findCatalogModel } from "./matching.ts";

describe("findCatalogModel", () => {
  it.each([
    ["fork", "Fox", "Fox 36 Factory", "36"],
    ["fork", "fox racing shox", "36 float performance elite", "36"],
    ["fork", "FOX", "2023 36 Factory GRIP2 160mm 29er", "36"],
    ["fork", "FOX", "fox36 27,5", "36"],
    ["fork", "FOX", "36 Rhythm", "36 Rhythm"],
    ["fork", "FOX", "34 stepcast", "34 Step-Cast"],
    ["fork", "FOX", "32SC", "32 Step-Cast"],
    ["fork", "rock shox", "Lyrik Ultimate", "Lyrik"],
    ["fork", "", "RockShox Lyrik Ultimate Charger 3.1", "Lyrik"],
    ["fork", "ROCKSHOX", " zeb select+ ", "ZEB"],
    ["fork", "RockShox", "SID SL Ultimate", "SID SL"],
    ["fork", "ohlins", "rxf 36 m2", "RXF36 m.2 Air"],
    ["fork", "Marzocchi", "Z1 coil", "Bomber Z1 Coil"],
    ["shock", "RockShox", "Super Deluxe Ultimate Coil", "Super Deluxe Coil Ultimate"],
    ["shock", "RockShox", "superdeluxe select plus", "Super Deluxe Select+"],
    ["shock", "RockShox", "Deluxe Select", "Deluxe Select"],
    ["shock", "FOX", "FloatX Performance 210x55", "Float X"],
    ["shock", "FOX", "Float 190 x 45", "Float"],
    ["shock", "FOX", "X2 Factory", "Float X2"],
    ["shock", "FOX", "dhx 2", "DHX2"],
  ] as const)("matches %s '%s' '%s' to %s", (kind, brand, model, expectedName) => {
    expect(findCatalogModel({ kind, brand, model })?.name).toBe(expectedName);
  });

  it.each([
    ["fork", "Acme", "36"],
    ["fork", "FOX", "Lyrik"],
    ["fork", "FOX", "360"],
    ["fork", "FOX", "36 TALAS"],
    ["fork", "FOX", "Float X"],
    ["fork", "FOX", "Factory"],
    ["fork", "", ""],
    ["fork", "前叉", "36"],
    ["fork", "RockShox", "Pike DJ"],
    ["fork", "RockShox", "Spike"],
    ["fork", "Manitou", "Mezzer Expert"],
    ["shock", "RockShox", "Super Deluxe Select"],
    ["shock", "RockShox", "Super Deluxe Coil Select+"],
    ["shock", "FOX", "Float CTD"],
  ] as const)("does not match %s '%s' '%s'", (kind, brand, model) => {
    expect(findCatalogModel({ kind, brand, model })).toBeUndefined();
  });

  it("selects the coil model when springType is coil", () => {
    const model = findCatalogModel({
      kind: "fork",
      brand: "Cane Creek",
      model: "Helm",
      springType: "coil",
    });

    expect(model?.name).toBe("Helm Coil");
  });

  it.each([
    [2020, 2018],
    [2010, 2014],
    [null, 2025],
  ])("selects for year %s the generation that starts in %i", (year, expectedFirstYear) => {
    const model = findCatalogModel({ kind: "fork", brand: "RockShox", model: "Pike", year });

    expect(model?.years?.[0]).toBe(expectedFirstYear);
  });
});

describe("findCatalogDamper", () => {
  it.each([
    ["fork", "FOX", "36", 2023, "grip 2", "GRIP2 VVC"],
    ["fork", "FOX", "36", 2019, "FIT GRIP2", "GRIP2 (2019-2020)"],
    ["fork", "FOX", "36", 2025, "gripx2", "GRIP X2"],
    ["fork", "FOX", "36 Factory GRIP2", 2023, null, "GRIP2 VVC"],
    ["fork", "FOX", "36", 2023, "MRP Lift", "Lift"],
    ["fork", "FOX", "36", 2023, null, undefined],
    ["fork", "FOX", "36", 2023, "GRIP 3", undefined],
    ["fork", "Acme", "Trail", 2023, "RC2", undefined],
    ["fork", "RockShox", "Lyrik", 2023, "Charger 3.1", "Charger 3.1 RC2"],
    ["fork", "RockShox", "Lyrik", 2021, "Charger RC2", "Charger 2.1 RC2"],
    ["fork", "RockShox", "Yari", 2020, "Avalanche cartridge", undefined],
    ["fork", "Öhlins", "DH38", 2023, "TTX18", "TTX18 (DH38)"],
    ["shock", "FOX", "Float X2", 2022, null, "Float X2 (2021-2025)"],
    [
      "shock",
      "RockShox",
      "Super Deluxe Ultimate Coil",
      2023,
      "RC2T",
      "Super Deluxe Coil Ultimate RC2T",
    ],
    ["shock", "RockShox", "Vivid Ultimate", 2024, "RC2T", "Vivid Ultimate TouchDown RC2T"],
    ["shock", "RockShox", "Super Deluxe Select", 2022, "", "R"],
  ] as const)(
    "resolves %s %s '%s' %i with damper %j to %s",
    (kind, brand, model, year, damper, expectedId) => {
      expect(findCatalogDamper({ kind, brand, model, year, damper })?.id).toBe(expectedId);
    },
  );
});
