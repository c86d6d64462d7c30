import { expect, it } from "vitest";

import { buildFork, buildShock } from "@/test/builders/suspension";

import { classifyMeasurement, findMeasurements, findSpringChange } from "./measurements.ts";
import { normalizeText } from "./normalize-text.ts";

function listFacts(text: string, component = buildFork({ travelMm: 160 })) {
  return findMeasurements(normalizeText(text)).flatMap(
    (measurement) => classifyMeasurement(measurement, component, "trail") ?? [],
  );
}

it.each([
  ["sag is 20", ["sagCorrect"]],
  ["30% sag", ["sagDeep"]],
  ["1,5 cm of sag", ["sagShallow"]],
  ["using 110mm", ["travelUnused"]],
  ["never use the last 40mm", ["travelUnused"]],
  ["20% sag and I use 100% of the travel", ["sagCorrect", "travelFull"]],
  ["sag should be 30%", []],
  ["using a 160mm fork", []],
  ["sag is 400mm", []],
])("reads %j on a 160 mm fork as %j", (text, expectedFacts) => {
  expect(listFacts(text)).toEqual(expectedFacts);
});

it("measures a shock's sag against strokeMm", () => {
  expect(listFacts("18mm sag", buildShock({ travelMm: 160, strokeMm: 65 }))).toEqual([
    "sagCorrect",
  ]);
});

it.each([
  ["went from 180 to 220", "springRaised"],
  ["was at 5.9 bar, now 4.8 bar", "springReduced"],
  ["went from 140 to 160mm", undefined],
])("reads the spring change in %j as %s", (text, expectedId) => {
  expect(findSpringChange(normalizeText(text))?.id).toBe(expectedId);
});
