import { describe, expect, it } from "vitest";

import {
  buildActivity,
  buildGearMapping,
  buildHiddenImport,
  buildSpan,
  buildStravaRide,
  importBatch,
  SECOND_BIKE,
} from "@/test/builders/imports";
import { buildRide } from "@/test/builders/records";

const RIDE = buildStravaRide({ title: "Forest loop", distanceM: 14_000, elevationM: 500 });

describe("an edit on Strava", () => {
  const activities = [buildActivity("strava-1", { title: "Renamed", durationSec: 3000 })];

  it("updates the ride", () => {
    const log = importBatch({ rides: [RIDE] }, { activities });

    expect(log.rides).toMatchObject([{ id: RIDE.id, title: "Renamed", durationSec: 3000 }]);
  });

  it("keeps a field that the user edited", () => {
    const editedFieldNames = new Map([[RIDE.id, ["title"]]]);

    const log = importBatch({ rides: [RIDE], editedFieldNames }, { activities });

    expect(log.rides).toMatchObject([{ title: "Forest loop", durationSec: 3000 }]);
  });

  it("moves the ride when its gear changes", () => {
    const log = importBatch(
      { rides: [RIDE] },
      { activities: [buildActivity("strava-1", { gearId: "b1" })] },
      { gearMappings: [buildGearMapping({ bikeId: SECOND_BIKE.id })] },
    );

    expect(log.rides).toMatchObject([{ bikeId: SECOND_BIKE.id }]);
  });

  it.each(["ignored", "replaced"] as const)(
    "restores a hidden import with reason %s when its gear changes to another bike's",
    (reason) => {
      const manualRide = buildRide(buildSpan("18:00", 60));

      const log = importBatch(
        { rides: [manualRide], hiddenImports: [buildHiddenImport({ gearId: "b2", reason })] },
        { activities: [buildActivity("strava-1", { gearId: "b1", title: "Restored" })] },
        { gearMappings: [buildGearMapping({ bikeId: SECOND_BIKE.id })] },
      );

      expect(log.rides).toMatchObject([manualRide, { bikeId: SECOND_BIKE.id, title: "Restored" }]);
    },
  );

  it("does not move the ride to a new default bike", () => {
    const user = { defaultBikeId: SECOND_BIKE.id };

    const log = importBatch({ rides: [RIDE] }, { activities }, { user });

    expect(log.rides).toMatchObject([{ bikeId: RIDE.bikeId }]);
  });

  it("deletes the ride when its sport changes", () => {
    const run = { ...buildActivity("strava-1"), isOutdoorRide: false };

    expect(importBatch({ rides: [RIDE] }, { activities: [run] }).rides).toEqual([]);
  });
});

describe("a deletion at the provider", () => {
  const deletedExternalIds = ["strava-1"];

  it("deletes the ride and keeps nothing of it", () => {
    const log = importBatch({ rides: [RIDE] }, { deletedExternalIds });

    expect(log).toMatchObject({ rides: [], hiddenImports: [] });
  });

  it("deletes a hidden import", () => {
    const log = importBatch({ hiddenImports: [buildHiddenImport()] }, { deletedExternalIds });

    expect(log.hiddenImports).toEqual([]);
  });

  it("is not inferred from an activity's absence", () => {
    expect(importBatch({ rides: [RIDE] }, { activities: [] }).rides).toEqual([RIDE]);
  });

  it.each([{ feel: 4 }, { outcome: "worse" as const }, { notes: "Wet roots" }])(
    "keeps a ride with %j as a manual ride without the provider's details",
    (userInput) => {
      const log = importBatch({ rides: [{ ...RIDE, ...userInput }] }, { deletedExternalIds });

      expect(log.rides).toEqual([
        {
          ...RIDE,
          ...userInput,
          source: "manual",
          externalId: null,
          title: "Ride",
          distanceM: null,
          elevationM: null,
        },
      ]);
    },
  );

  it("continues the ride as its hidden copy", () => {
    const span = buildSpan("09:05", 70);
    const hiddenImports = [buildHiddenImport({ source: "health", reason: "duplicate", ...span })];

    const log = importBatch({ rides: [RIDE], hiddenImports }, { deletedExternalIds });

    expect(log).toMatchObject({
      rides: [{ id: RIDE.id, source: "health", externalId: "health-1", ...span }],
      hiddenImports: [],
    });
  });
});
