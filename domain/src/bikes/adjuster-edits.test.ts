import { describe, expect, it } from "vitest";

import { buildFork } from "@/test/builders/suspension";

import { ADJUSTER_TEMPLATES, buildAdjusters } from "../catalog/index.ts";
import type { Adjuster, AdjusterRole, Component } from "../records/index.ts";
import { listAdjusterOptions, listDiscardedRanges, rebuildAdjusters } from "./index.ts";

function buildDefaultFork(overrides: Partial<Component> = {}): Component {
  const fork = buildFork(overrides);
  return { ...fork, adjusters: buildAdjusters(fork) };
}

function confirmMax(fork: Component, role: AdjusterRole, max: number): Component {
  const adjusters = fork.adjusters.map((adjuster) =>
    adjuster.role === role ? { ...adjuster, max, isEstimate: false } : adjuster,
  );
  return { ...fork, adjusters };
}

function listRoles(adjusters: readonly Adjuster[]): AdjusterRole[] {
  return adjusters.map(({ role }) => role);
}

const GRIP2_FORK = buildDefaultFork();
const CHARGER_3_FORK = buildDefaultFork({
  brand: "RockShox",
  model: "Lyrik",
  damper: "Charger 3 RC2",
});
const UNKNOWN_FORK = buildDefaultFork({ brand: "Intend", model: "Edge", damper: null });

describe("rebuildAdjusters", () => {
  it.each([GRIP2_FORK, UNKNOWN_FORK, buildDefaultFork({ springType: "coil" })])(
    "returns the same adjusters for an unchanged $brand $model with $springType",
    (fork) => {
      expect(rebuildAdjusters(fork, fork)).toEqual(fork.adjusters);
    },
  );

  it("keeps an adjuster removed when only the travel changes", () => {
    const adjusters = GRIP2_FORK.adjusters.filter(({ role }) => role !== "hsr");

    const rebuilt = rebuildAdjusters(
      { ...GRIP2_FORK, adjusters },
      { ...GRIP2_FORK, travelMm: 150 },
    );

    expect(listRoles(rebuilt)).toEqual(listRoles(adjusters));
  });

  it("takes the roles of a corrected damper", () => {
    const rebuilt = rebuildAdjusters(GRIP2_FORK, CHARGER_3_FORK);

    expect(listRoles(rebuilt)).toEqual(listRoles(CHARGER_3_FORK.adjusters));
  });

  it("keeps the name and confirmed range of an adjuster whose scale is unchanged", () => {
    const rebuilt = rebuildAdjusters(confirmMax(GRIP2_FORK, "lsr", 23), CHARGER_3_FORK);

    expect(rebuilt.find(({ role }) => role === "lsr")).toMatchObject({ name: "LSR", max: 23 });
  });

  it("keeps the name of a lever that the corrected damper has as a dial", () => {
    const rebuilt = rebuildAdjusters(buildDefaultFork({ damper: "GRIP" }), GRIP2_FORK);

    expect(rebuilt.find(({ role }) => role === "lsc")).toMatchObject({
      name: "Compression",
      unit: "clicks",
    });
  });

  it("drops both air chambers and the spacers when springType becomes coil", () => {
    const secondChambers = ADJUSTER_TEMPLATES.filter(({ role }) => role === "secondaryPressure");
    const fork = { ...UNKNOWN_FORK, adjusters: [...UNKNOWN_FORK.adjusters, ...secondChambers] };

    const rebuilt = rebuildAdjusters(fork, { ...fork, springType: "coil" });

    expect(listRoles(rebuilt)).toEqual(["springRate", "preload", "lsr"]);
  });
});

describe("listDiscardedRanges", () => {
  it("lists a confirmed range whose scale the corrected damper changes", () => {
    const fork = confirmMax(GRIP2_FORK, "lsc", 23);

    expect(listRoles(listDiscardedRanges(fork, CHARGER_3_FORK))).toEqual(["lsc"]);
  });

  it("omits the catalogue's own ranges", () => {
    expect(listDiscardedRanges(GRIP2_FORK, CHARGER_3_FORK)).toEqual([]);
  });
});

describe("listAdjusterOptions", () => {
  it("offers each role once for an unknown damper, with rebound selected", () => {
    const options = listAdjusterOptions(UNKNOWN_FORK);

    expect(options.map(({ adjuster, isSelected }) => [adjuster.role, isSelected])).toEqual([
      ["airPressure", true],
      ["spacers", true],
      ["lsr", true],
      ["lsc", false],
      ["hsc", false],
      ["hsr", false],
      ["climbSwitch", false],
      ["hbo", false],
      ["secondaryPressure", false],
    ]);
  });

  it("offers no air chamber for a coil", () => {
    const options = listAdjusterOptions(buildDefaultFork({ springType: "coil" }));

    expect(options.map(({ adjuster }) => adjuster.unit)).not.toContain("psi");
  });
});
