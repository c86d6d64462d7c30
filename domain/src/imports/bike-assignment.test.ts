import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import {
  applyRideLogPatches,
  buildActivity,
  buildBikeAssignment,
  buildGearMapping,
  buildHiddenImport,
  buildRideLog,
  buildSpan,
  buildStravaRide,
  importBatch,
  SECOND_BIKE,
} from "@/test/builders/imports";
import { BIKE_ID, buildBike, buildRide } from "@/test/builders/records";

import { buildGearMappingPatches, planImport, type GearMapping, type RideLog } from "./index.ts";

describe("a new activity", () => {
  const activities = [buildActivity("strava-1", { gearId: "b1" })];

  it("goes to the default bike when its gear is not mapped", () => {
    const log = importBatch({}, { activities }, { user: { defaultBikeId: SECOND_BIKE.id } });

    expect(log.rides).toMatchObject([{ bikeId: SECOND_BIKE.id, source: "strava" }]);
  });

  it("goes to the bike that its gear is mapped to", () => {
    const gearMappings = [buildGearMapping({ bikeId: SECOND_BIKE.id })];

    const log = importBatch({}, { activities }, { gearMappings });

    expect(log.rides).toMatchObject([{ bikeId: SECOND_BIKE.id }]);
  });

  it("is hidden with only its source, id, gear, start and duration when its gear is ignored", () => {
    const gearMappings = [buildGearMapping({ isIgnored: true })];

    const log = importBatch({}, { activities }, { gearMappings });

    expect(log.rides).toEqual([]);
    expect(log.hiddenImports).toEqual([
      buildHiddenImport({ id: log.hiddenImports[0]?.id, gearId: "b1", reason: "ignored" }),
    ]);
  });

  it("goes to no bike when its gear is mapped to an archived one", () => {
    const bikes = [buildBike(), { ...SECOND_BIKE, archived: true }];
    const gearMappings = [buildGearMapping({ bikeId: SECOND_BIKE.id })];

    expect(importBatch({}, { activities }, { bikes, gearMappings }).rides).toEqual([]);
  });

  it("is left for a later import when the user has no bike", () => {
    const batch = { source: "strava" as const, activities, deletedExternalIds: [] };

    const plan = planImport(batch, buildRideLog(), buildBikeAssignment({ bikes: [] }), randomUUID);

    expect(plan).toEqual({ patches: [], importedCount: 0, errorCode: "no_bike" });
  });
});

describe("buildGearMappingPatches", () => {
  const ride = buildStravaRide({ gearId: "b1" });

  function mapGear(storedRecords: Partial<RideLog>, mapping: Partial<GearMapping>): RideLog {
    const log = buildRideLog(storedRecords);
    const assignment = buildBikeAssignment({ gearMappings: [buildGearMapping(mapping)] });
    return applyRideLogPatches(log, buildGearMappingPatches("b1", log, assignment, randomUUID));
  }

  it("moves the gear's earlier rides and clears their outcome", () => {
    const rides = [{ ...ride, feel: 4, outcome: "better" as const }];

    const log = mapGear({ rides }, { bikeId: SECOND_BIKE.id });

    expect(log.rides).toEqual([{ ...ride, bikeId: SECOND_BIKE.id, feel: 4 }]);
  });

  it("leaves a ride of other gear", () => {
    const rides = [{ ...ride, gearId: "b2" }];

    expect(mapGear({ rides }, { bikeId: SECOND_BIKE.id }).rides).toEqual(rides);
  });

  it("leaves a ride that the user moved", () => {
    const editedFieldNames = new Map([[ride.id, ["bikeId"]]]);

    const log = mapGear({ rides: [ride], editedFieldNames }, { bikeId: SECOND_BIKE.id });

    expect(log.rides).toEqual([ride]);
  });

  it("hides the earlier rides of ignored gear", () => {
    const log = mapGear({ rides: [ride] }, { isIgnored: true });

    expect(log).toMatchObject({ rides: [], hiddenImports: [{ reason: "ignored" }] });
  });

  it("keeps a rated ride of ignored gear", () => {
    const rides = [{ ...ride, feel: 4 }];

    expect(mapGear({ rides }, { isIgnored: true }).rides).toEqual(rides);
  });

  it("restores an ignored ride once, although it has a hidden copy", () => {
    const hiddenImports = [
      buildHiddenImport({ gearId: "b1", reason: "ignored" }),
      buildHiddenImport({ source: "health", reason: "duplicate" }),
    ];

    const log = mapGear({ hiddenImports }, { bikeId: BIKE_ID });

    expect(log.rides).toMatchObject([{ bikeId: BIKE_ID, externalId: "strava-1" }]);
  });

  it.each([
    { bike: "another", bikeId: SECOND_BIKE.id, expectedCount: 2 },
    { bike: "the same", bikeId: BIKE_ID, expectedCount: 1 },
  ])("counts a manual ride and its similar import on $bike bike as $expectedCount", (testCase) => {
    const rides = [buildRide(buildSpan("18:00", 60))];
    const hiddenImports = [
      buildHiddenImport({ ...buildSpan("09:00", 60), gearId: "b1", reason: "replaced" }),
    ];

    const log = mapGear({ rides, hiddenImports }, { bikeId: testCase.bikeId });

    expect(log.rides).toHaveLength(testCase.expectedCount);
  });

  it("does not restore a deleted ride", () => {
    const hiddenImports = [buildHiddenImport({ gearId: "b1", reason: "deleted" })];

    expect(mapGear({ hiddenImports }, { bikeId: BIKE_ID }).rides).toEqual([]);
  });
});
