import {
  buildCreatePatch,
  buildDeletePatch,
  buildUpdatePatch,
  type Patch,
} from "@detent/domain/sync";
import { expect, it } from "vitest";

import { buildActivation, buildBike, buildRide, buildSetup } from "@/test/builders/records";
import { buildFork } from "@/test/builders/suspension";

import { describeMutation } from "./describe-mutation";

const storedRide = buildRide({ title: "Evening laps" });
const setup = buildSetup();

it.each<[string, Patch[]]>([
  [
    "Ride added: Quarry",
    [
      buildUpdatePatch("setup", setup.id, { outcome: "better" }),
      buildCreatePatch("ride", buildRide({ title: "Quarry" })),
    ],
  ],
  ["Ride edited: Evening laps", [buildUpdatePatch("ride", storedRide.id, { feel: 4 })]],
  ["2 rides added", [buildCreatePatch("ride", buildRide()), buildCreatePatch("ride", buildRide())]],
  [
    "Bike added: Trail bike",
    [buildCreatePatch("bike", buildBike()), buildCreatePatch("component", buildFork())],
  ],
  ["Bike deleted", [buildDeletePatch("bike", buildBike().id)]],
  ["Part added: FOX 36", [buildCreatePatch("component", buildFork())]],
  [
    "Setup change added",
    [buildCreatePatch("setup", setup), buildCreatePatch("setupActivation", buildActivation(setup))],
  ],
])("returns %j", (expectedText, patches) => {
  const text = describeMutation({ patches }, ({ id }) =>
    id === storedRide.id ? storedRide : undefined,
  );

  expect(text).toBe(expectedText);
});
