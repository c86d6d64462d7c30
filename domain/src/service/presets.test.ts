import { expect, it } from "vitest";

import { PATCH_CONTEXT } from "@/test/builders/setup-history";
import { buildFork, buildShock } from "@/test/builders/suspension";

import { COMPONENT_KINDS } from "../records/index.ts";
import { buildInitialServiceItems } from "./items.ts";
import { listServicePresets } from "./presets.ts";

it.each(COMPONENT_KINDS)("offers two tasks for a %s of an unknown brand", (kind) => {
  expect(listServicePresets({ kind, brand: "Acme", model: "" })).toHaveLength(2);
});

it("marks only the presets without a source as typical", () => {
  expect(listServicePresets(buildFork({ brand: "FOX" }))).toMatchObject([
    { task: "Lower leg service", intervalHours: 50, intervalDays: null, isTypical: true },
    { task: "Full service", intervalHours: 125, intervalDays: 365, isTypical: false },
  ]);
});

it("ignores case and spaces in the brand", () => {
  const presets = listServicePresets({ kind: "fork", brand: " rock shox", model: "Pike" });

  expect(presets.map(({ intervalHours }) => intervalHours)).toEqual([50, 200]);
});

it.each([
  { year: 2024, intervalHours: 100 },
  { year: 2016, intervalHours: 50 },
  { year: null, intervalHours: 50 },
])(
  "gives a Vivid of year $year an air can interval of $intervalHours h",
  ({ year, intervalHours }) => {
    const [airCan] = listServicePresets({ kind: "shock", brand: "RockShox", model: "Vivid", year });

    expect(airCan).toMatchObject({ task: "Air can service", intervalHours });
  },
);

it("offers no air can service for a coil shock", () => {
  const presets = listServicePresets(buildShock({ springType: "coil" }));

  expect(presets.map(({ task }) => task)).toEqual(["Full service"]);
});

it("builds an item with the entered usage for each selected preset", () => {
  const input = {
    excludedTasks: ["Full service"],
    lastServiceDate: new Date("2026-03-02T18:30"),
    priorHours: 12,
  };

  expect(buildInitialServiceItems(buildFork(), input, PATCH_CONTEXT)).toMatchObject([
    {
      task: "Lower leg service",
      isTypical: true,
      initialDoneAt: new Date("2026-03-02T12:00").toISOString(),
      priorHours: 12,
    },
  ]);
});
