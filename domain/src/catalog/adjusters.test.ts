import { describe, expect, it } from "vitest";

import { ADJUSTER_TEMPLATES, buildAdjusters } from "./adjusters.ts";
import type { ComponentDetails } from "./types.ts";

const FOX_36: ComponentDetails = {
  kind: "fork",
  brand: "FOX",
  model: "36",
  year: 2023,
  damper: "GRIP2",
  travelMm: 160,
};

function findAdjuster(name: string, overrides: Partial<ComponentDetails> = {}) {
  return buildAdjusters({ ...FOX_36, ...overrides }).find((adjuster) => adjuster.name === name);
}

describe("spring adjusters", () => {
  it("uses the sourced maximum pressure and spacer count", () => {
    expect(findAdjuster("Air pressure")).toMatchObject({ max: 120, isEstimate: false });
    expect(findAdjuster("Volume spacers")).toMatchObject({ max: 6, isEstimate: false });
  });

  it.each([
    ["an unknown brand", { brand: "Acme" }, 120],
    ["a recalled limit", { model: "32" }, 140],
    ["a year after the last generation", { model: "38", year: 2027 }, 120],
    ["a limit published for another year", { brand: "RockShox", model: "Pike", year: 2026 }, 163],
    ["a generation without a limit", { brand: "RockShox", model: "BoXXer", year: 2020 }, 148],
  ])("flags the maximum pressure as an estimate for %s", (_, overrides, expectedMax) => {
    expect(findAdjuster("Air pressure", overrides)).toMatchObject({
      max: expectedMax,
      isEstimate: true,
    });
  });

  it("estimates the spacer limit for a travel without figures", () => {
    expect(findAdjuster("Volume spacers", { travelMm: 140 })).toMatchObject({
      max: 3,
      isEstimate: true,
    });
  });

  it("gives a coil shock a rate in 25 lb/in steps and no pressure or spacers", () => {
    const adjusters = buildAdjusters({ kind: "shock", brand: "Marzocchi", model: "Bomber CR" });

    expect(adjusters.map(({ name }) => name)).toEqual(["Spring rate", "Preload", "LSC", "Rebound"]);
    expect(adjusters[0]).toMatchObject({ unit: "lbs/in", step: 25 });
  });

  it("gives a coil fork spring grades", () => {
    expect(findAdjuster("Spring rate", { springType: "coil" })?.positionLabels).toEqual([
      "Extra soft",
      "Soft",
      "Medium",
      "Firm",
      "Extra firm",
    ]);
  });

  it("replaces spacers with the second chamber", () => {
    const adjusters = buildAdjusters({ kind: "fork", brand: "Manitou", model: "Mezzer Pro" });

    expect(adjusters.map(({ role }) => role)).toEqual([
      "airPressure",
      "secondaryPressure",
      "lsc",
      "hsc",
      "lsr",
    ]);
  });
});

describe("damper adjusters", () => {
  it("uses the smaller of two disputed click counts, as an estimate", () => {
    expect(findAdjuster("HSC", { year: 2019 })).toMatchObject({ max: 16, isEstimate: true });
  });

  it("numbers Charger 3 HSC from a center zero", () => {
    const adjuster = findAdjuster("HSC", {
      brand: "RockShox",
      model: "Lyrik",
      damper: "Charger 3",
    });

    expect(adjuster).toMatchObject({ min: -2, max: 2, direction: "from center" });
  });

  it("excludes the click that locks the fork", () => {
    expect(findAdjuster("HSC", { damper: "GRIP X" })).toMatchObject({
      min: 1,
      direction: "from closed",
    });
  });

  it("gives a lever the role lsc only when it is the sole compression control", () => {
    expect(findAdjuster("Compression", { damper: "GRIP" })).toMatchObject({
      role: "lsc",
      unit: "positions",
    });
    expect(findAdjuster("Compression lever", { damper: "FIT4" })?.role).toBe("climbSwitch");
  });

  it.each([
    ["Float X Performance", ["Rebound", "Climb switch"]],
    ["Float X Performance Elite", ["LSC", "Rebound", "Climb switch"]],
    ["Float X2 Performance Elite", ["LSC", "LSR", "Climb switch"]],
  ])("omits the adjusters that a %s lacks", (model, expectedNames) => {
    const adjusters = buildAdjusters({ kind: "shock", brand: "FOX", model, year: 2023 });

    expect(adjusters.slice(2).map(({ name }) => name)).toEqual(expectedNames);
  });

  it("gives an unknown damper an estimated rebound dial by default", () => {
    const adjusters = buildAdjusters({ kind: "fork", brand: "Acme", model: "Trail" });

    expect(adjusters.map(({ name }) => name)).toEqual([
      "Air pressure",
      "Volume spacers",
      "Rebound",
    ]);
    expect(adjusters.every(({ isEstimate }) => isEstimate)).toBe(true);
  });

  it("appends selectedAdjusters for an unknown damper", () => {
    const adjusters = buildAdjusters({ ...FOX_36, damper: "Custom" }, ADJUSTER_TEMPLATES);

    expect(adjusters.slice(2)).toEqual(ADJUSTER_TEMPLATES);
  });

  it("drops a selected air chamber from a coil", () => {
    const adjusters = buildAdjusters(
      { ...FOX_36, damper: "Custom", springType: "coil" },
      ADJUSTER_TEMPLATES,
    );

    expect(adjusters.filter(({ unit }) => unit === "psi")).toEqual([]);
  });
});

it("gives a second air chamber the location of its valve", () => {
  const adjusters = buildAdjusters({ kind: "fork", brand: "Manitou", model: "Mezzer Pro" });

  expect(adjusters.find(({ name }) => name === "IRT")?.location).toMatch(/^Valve at the top/);
});
