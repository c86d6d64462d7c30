import { expect, it } from "vitest";

import { buildSetup, FORK_ID, SHOCK_ID } from "@/test/builders/records";
import { buildBikeWithBaseline, buildSetupValues } from "@/test/builders/suspension";

import { formatSetupShareText } from "./share-text.ts";

it("lists each component's values in pressureUnit", () => {
  const setup = buildSetup({
    name: "Bike park",
    values: [
      ...buildSetupValues(SHOCK_ID, { Rebound: 8 }),
      ...buildSetupValues(FORK_ID, { "Air pressure": 86, HSC: 5 }),
    ],
  });

  expect(formatSetupShareText(buildBikeWithBaseline(), setup, "bar").split("\n")).toEqual([
    "Bike park · 2023 Santa Cruz Hightower",
    "",
    "Fork: FOX 36 · GRIP2",
    "Air pressure: 5.93 bar",
    "High-speed compression: 5 from closed",
    "",
    "Shock: FOX Float X",
    "Rebound: 8 from closed",
  ]);
});
