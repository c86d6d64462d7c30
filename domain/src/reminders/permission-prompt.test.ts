import { expect, it } from "vitest";

import { BIKE_ID, buildRide, buildServiceItem, buildServiceLog } from "@/test/builders/records";
import { buildTrackedBike } from "@/test/builders/service";

import { buildCreatePatch, buildUpdatePatch } from "../sync/index.ts";
import { shouldRequestPermission } from "./permission-prompt.ts";

const serviceItem = buildServiceItem();

it.each([
  [true, "a new task", buildCreatePatch("serviceItem", serviceItem)],
  [true, "a service log", buildCreatePatch("serviceLog", buildServiceLog(serviceItem))],
  [true, "a manual ride", buildCreatePatch("ride", buildRide())],
  [false, "an imported ride", buildCreatePatch("ride", buildRide({ source: "health" }))],
  [false, "a renamed bike", buildUpdatePatch("bike", BIKE_ID, { name: "Enduro" })],
])("returns %s for %s", (expected, _description, patch) => {
  expect(shouldRequestPermission([patch], [buildTrackedBike([serviceItem])])).toBe(expected);
});

it("returns false for a manual ride while no task is tracked", () => {
  const patches = [buildCreatePatch("ride", buildRide())];

  expect(shouldRequestPermission(patches, [buildTrackedBike([])])).toBe(false);
});
