import { describe, expect, it } from "vitest";

import { buildHealthWorkout } from "@/dev/fakes/health";
import { buildStravaActivity } from "@/dev/server/fake-strava/activities";

import { parseHealthWorkout, parseStravaActivity } from "./provider-formats.ts";

const START = new Date("2026-06-01T09:00:00Z");

describe("parseStravaActivity", () => {
  const parseFields = (fields: object) =>
    parseStravaActivity({ ...buildStravaActivity(START), ...fields });

  it("reads start_date and moving_time, not the local or elapsed time", () => {
    const activity = parseFields({
      start_date: "2026-06-01T09:00:00Z",
      start_date_local: "2026-06-01T11:00:00Z",
      moving_time: 4000,
      elapsed_time: 9000,
    });

    expect(activity?.details).toMatchObject({
      startAt: "2026-06-01T09:00:00.000Z",
      durationSec: 4000,
    });
  });

  it.each(["Ride", "MountainBikeRide", "EMountainBikeRide", "GravelRide", "EBikeRide"])(
    "keeps sport_type %s",
    (sportType) => {
      expect(parseFields({ sport_type: sportType })?.isOutdoorRide).toBe(true);
    },
  );

  it.each([
    { sport_type: "Run" },
    { sport_type: "VirtualRide" },
    { sport_type: "Handcycle" },
    { trainer: true },
    { moving_time: 59 },
  ])("skips an activity with %j", (fields) => {
    expect(parseFields(fields)?.isOutdoorRide).toBe(false);
  });

  it("prefers id_str to an id above 2^53", () => {
    const activity = parseFields({ id: 2 ** 53, id_str: "9007199254740993" });

    expect(activity?.externalId).toBe("9007199254740993");
  });

  it.each([
    [{ distance: 0 }, { distanceM: null }],
    [{ total_elevation_gain: 1e9 }, { elevationM: null }],
    [{ moving_time: 200_000 }, { durationSec: 86_400 }],
    [{ name: "  " }, { title: "Ride" }],
    [{ name: "Lap\0s" }, { title: "Laps" }],
    [{ name: `${"a".repeat(99)}🚵` }, { title: "a".repeat(99) }],
  ])("fits %j into the limits of a ride", (fields, expectedDetails) => {
    expect(parseFields(fields)?.details).toMatchObject(expectedDetails);
  });

  it.each([{ id: null }, { start_date: "yesterday" }, { moving_time: null }, { gear_id: "../b1" }])(
    "returns undefined for %j",
    (fields) => {
      expect(parseFields(fields)).toBeUndefined();
    },
  );

  it.each([null, "ride", 7])("returns undefined for the non-object %j", (input) => {
    expect(parseStravaActivity(input)).toBeUndefined();
  });
});

describe("parseHealthWorkout", () => {
  const parseFields = (fields: object) =>
    parseHealthWorkout({ ...buildHealthWorkout(START), ...fields });

  it("converts miles to metres", () => {
    expect(parseFields({ distance: 10 })?.details.distanceM).toBe(16_093);
  });

  it("reads UTC offsets without a colon, across a daylight saving change", () => {
    const activity = parseFields({
      start: "2026-10-25T02:30:00.000+0200",
      end: "2026-10-25T02:30:00.400+0100",
    });

    expect(activity?.details).toMatchObject({
      startAt: "2026-10-25T00:30:00.000Z",
      durationSec: 3600,
    });
  });

  it("lowercases the UUID, so that it is a valid record id", () => {
    const activity = parseFields({ id: "ABCDEF00-0000-4000-8000-00000000000A" });

    expect(activity?.externalId).toBe("abcdef00-0000-4000-8000-00000000000a");
  });

  it.each([null, {}, { HKIndoorWorkout: 0 }])("keeps cycling with the metadata %j", (metadata) => {
    expect(parseFields({ metadata })?.isOutdoorRide).toBe(true);
  });

  it.each([
    { activityName: "Running" },
    { activityName: "HandCycling" },
    { metadata: { HKIndoorWorkout: 1 } },
    { metadata: { HKIndoorWorkout: true } },
  ])("skips a workout with %j", (fields) => {
    expect(parseFields(fields)?.isOutdoorRide).toBe(false);
  });

  it.each([{ id: "1" }, { end: null }])("returns undefined for %j", (fields) => {
    expect(parseFields(fields)).toBeUndefined();
  });
});
