import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import {
  buildHealthRide,
  buildHiddenImport,
  buildSpan,
  buildStravaRide,
} from "@/test/builders/imports";
import { buildAccountRecords, buildRide, buildServiceItem } from "@/test/builders/records";
import { buildBikeWithBaseline } from "@/test/builders/suspension";

import type { ServiceItem } from "../records/index.ts";
import { calculateCarriedHours, previewStravaRemoval } from "./strava-removal.ts";

/** Two hours are deleted. Four remain, of which two are then manual. */
function previewRemoval(serviceItem: ServiceItem) {
  const rides = [
    buildStravaRide(buildSpan("06:00", 120)),
    buildStravaRide({ ...buildSpan("09:00", 60), feel: 4 }),
    buildStravaRide(buildSpan("12:00", 60)),
    buildHealthRide(buildSpan("15:00", 60)),
    buildRide(buildSpan("18:00", 60)),
  ];
  const account = buildAccountRecords({
    bikes: [buildBikeWithBaseline({ rides, serviceItems: [serviceItem] })],
    hiddenImports: [
      buildHiddenImport({ ...buildSpan("12:00", 60), source: "health", reason: "duplicate" }),
    ],
  });
  return previewStravaRemoval(account, { now: new Date("2026-07-01"), createId: randomUUID });
}

it("counts a rated ride and a ride with a Health copy as kept", () => {
  expect(previewRemoval(buildServiceItem())).toMatchObject({
    deletedRideCount: 1,
    keptRideCount: 2,
  });
});

it("lists an item with its hours before and after the removal", () => {
  const { affectedItems } = previewRemoval(buildServiceItem({ priorHours: 10 }));

  expect(affectedItems).toMatchObject([{ hoursSinceLast: 16, remainingRideHours: 4 }]);
});

it.each([
  { initialDoneAt: "2026-06-01T08:30:00.000Z" },
  { intervalHours: null, intervalDays: 365 },
])("omits an item with %j, whose progress does not change", (fields) => {
  expect(previewRemoval(buildServiceItem(fields)).affectedItems).toEqual([]);
});

it("carries the confirmed hours less those of manual rides", () => {
  const { affectedItems } = previewRemoval(buildServiceItem());

  expect(affectedItems.map((item) => calculateCarriedHours(item, 6).priorHours)).toEqual([4]);
});
