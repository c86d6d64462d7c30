import { assert, property, shuffledSubarray } from "fast-check";
import { describe, expect, it } from "vitest";

import {
  buildActivity,
  buildGearMapping,
  buildHealthRide,
  buildHiddenImport,
  buildRideLog,
  buildSpan,
  buildStravaRide,
  importBatch,
  SECOND_BIKE,
} from "@/test/builders/imports";
import { buildRide } from "@/test/builders/records";

import type { Activity, ImportBatch } from "./index.ts";

/** The source is the start of `externalId`. */
function buildBatch(externalId: string, details: Partial<Activity["details"]> = {}) {
  const source = externalId.startsWith("health") ? "health" : "strava";
  return {
    source,
    activities: [buildActivity(externalId, details)],
  } satisfies Partial<ImportBatch>;
}

describe("two imports", () => {
  it("keeps Strava's ride when Health's copy starts 40 s later", () => {
    const rides = [buildStravaRide(buildSpan("09:00", 60))];

    const log = importBatch({ rides }, buildBatch("health-1", buildSpan("09:00:40", 60)));

    expect(log.rides).toEqual(rides);
  });

  it("gives a rated Health ride the details of Strava's later copy", () => {
    const ride = buildHealthRide({ ...buildSpan("09:00:40", 75), feel: 4, outcome: "better" });

    const log = importBatch({ rides: [ride] }, buildBatch("strava-1", buildSpan("09:00", 60)));

    expect(log.rides).toEqual([
      { ...ride, ...buildSpan("09:00", 60), source: "strava", externalId: "strava-1" },
    ]);
  });

  it("keeps a Health ride on the bike that the user moved it to", () => {
    const ride = buildHealthRide({ bikeId: SECOND_BIKE.id });
    const editedFieldNames = new Map([[ride.id, ["bikeId"]]]);

    const log = importBatch({ rides: [ride], editedFieldNames }, buildBatch("strava-1"));

    expect(log.rides).toMatchObject([{ source: "strava", bikeId: SECOND_BIKE.id }]);
  });

  it.each([
    ["09:29:59", 1],
    ["09:30:00", 2],
  ])("counts 09:00 to 10:00 and two hours from %s as %i", (utcTime, expectedCount) => {
    const rides = [buildStravaRide(buildSpan("09:00", 60))];

    const log = importBatch({ rides }, buildBatch("health-1", buildSpan(utcTime, 120)));

    expect(log.rides).toHaveLength(expectedCount);
  });

  it("merges recordings that start on either side of midnight", () => {
    const rides = [buildStravaRide({ startAt: "2026-05-31T23:59:00.000Z" })];

    const log = importBatch({ rides }, buildBatch("health-1", buildSpan("00:01", 60)));

    expect(log.rides).toEqual(rides);
  });

  it("prefers the longer of two Strava recordings", () => {
    const rides = [buildStravaRide(buildSpan("09:00", 20))];

    const log = importBatch({ rides }, buildBatch("strava-2", buildSpan("09:00", 180)));

    expect(log.rides).toMatchObject([{ externalId: "strava-2", durationSec: 10_800 }]);
  });

  it("stores an activity once that one batch lists twice", () => {
    const activities = [buildActivity("strava-1"), buildActivity("strava-1")];

    expect(importBatch({}, { activities })).toMatchObject({ rides: [{}], hiddenImports: [] });
  });
});

describe("a hidden import", () => {
  it.each(["strava-1", "health-1"])("keeps %s from restoring a deleted ride", (externalId) => {
    const hiddenImports = [buildHiddenImport({ externalId: "strava-1", reason: "deleted" })];

    expect(importBatch({ hiddenImports }, buildBatch(externalId)).rides).toEqual([]);
  });

  it.each([
    { feel: null, expectedCount: 0 },
    { feel: 4, expectedCount: 1 },
  ])("of ignored gear leaves $expectedCount Health copies with feel $feel", (testCase) => {
    const log = importBatch(
      { rides: [buildHealthRide({ feel: testCase.feel })] },
      buildBatch("strava-1", { gearId: "b1" }),
      { gearMappings: [buildGearMapping({ isIgnored: true })] },
    );

    expect(log.rides).toHaveLength(testCase.expectedCount);
  });
});

describe("an import and a manual ride", () => {
  const rides = [buildRide(buildSpan("18:00", 120))];

  it("keeps only the manual ride when they overlap, whatever the bike", () => {
    const batch = buildBatch("strava-1", { ...buildSpan("18:30", 45), distanceM: 9000 });

    const log = importBatch({ rides }, batch, { user: { defaultBikeId: SECOND_BIKE.id } });

    expect(log.rides).toEqual(rides);
  });

  it.each([
    [90, 1],
    [89, 2],
  ])(
    "counts 120 typed minutes and %i imported earlier that day as %i",
    (minutes, expectedCount) => {
      const log = importBatch({ rides }, buildBatch("strava-1", buildSpan("09:00", minutes)));

      expect(log.rides).toHaveLength(expectedCount);
    },
  );

  it("keeps both on different bikes", () => {
    const batch = buildBatch("strava-1", buildSpan("09:00", 120));

    const log = importBatch({ rides }, batch, { user: { defaultBikeId: SECOND_BIKE.id } });

    expect(log.rides).toHaveLength(2);
  });

  it("keeps both on different local days of one UTC day", () => {
    const batch = buildBatch("strava-1", buildSpan("01:00", 120));

    expect(importBatch({ rides, utcOffsetSec: -7 * 3600 }, batch).rides).toHaveLength(2);
  });

  it("does not match stored rides again after the time zone changes", () => {
    const batch = buildBatch("strava-1", buildSpan("01:00", 120));
    const log = importBatch({ rides, utcOffsetSec: -7 * 3600 }, batch);

    expect(importBatch({ ...log, utcOffsetSec: 0 }, batch).rides).toHaveLength(2);
  });

  it("matches only the nearer of two similar imports", () => {
    const activities = [
      buildActivity("strava-1", buildSpan("08:00", 120)),
      buildActivity("strava-2", buildSpan("14:00", 120)),
    ];

    const log = importBatch({ rides }, { activities });

    expect(log.rides.map(({ externalId }) => externalId)).toEqual([null, "strava-1"]);
  });

  it("never merges two manual rides", () => {
    const equalRides = [buildRide(), buildRide()];

    expect(importBatch({ rides: equalRides }, buildBatch("strava-1")).rides).toEqual(equalRides);
  });
});

describe("in any order of arrival", () => {
  it.each([
    {
      name: "a ride that Strava recorded in two parts and Health in one",
      rides: [],
      batches: [
        buildBatch("strava-1", buildSpan("09:00", 80)),
        buildBatch("strava-2", buildSpan("10:40", 80)),
        buildBatch("health-1", buildSpan("09:00", 180)),
      ],
      expectedCount: 2,
    },
    {
      name: "three similar rides from both providers, two of them also logged",
      rides: [buildRide(buildSpan("12:10", 60)), buildRide(buildSpan("22:00", 60))],
      batches: ["08:00", "12:00", "15:00"].flatMap((utcTime) => [
        buildBatch(`strava-${utcTime}`, buildSpan(utcTime, 60)),
        buildBatch(`health-${utcTime}`, buildSpan(utcTime, 100)),
      ]),
      expectedCount: 3,
    },
  ])("counts $name as $expectedCount", ({ rides, batches, expectedCount }) => {
    // Each batch arrives twice, because imports read earlier days again.
    const orders = shuffledSubarray([...batches, ...batches], { minLength: batches.length * 2 });

    assert(
      property(orders, (orderedBatches) => {
        let log = buildRideLog({ rides });
        for (const batch of orderedBatches) log = importBatch(log, batch);

        expect(log.rides).toHaveLength(expectedCount);
      }),
    );
  });
});
