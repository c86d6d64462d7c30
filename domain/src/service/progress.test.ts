import { describe, expect, it } from "vitest";

import { buildRide, buildServiceItem, buildServiceLog, SHOCK_ID } from "@/test/builders/records";
import { buildRidesTotaling, buildTrackedBike, getFirstProgress } from "@/test/builders/service";
import { NEW_FORK_ID } from "@/test/builders/setup-history";
import { buildFork } from "@/test/builders/suspension";

import { formatTaskStatus } from "./formatting.ts";
import { listServiceProgress } from "./progress.ts";
import { SECONDS_PER_HOUR, sumRideSeconds } from "./usage.ts";

const NOW = new Date("2026-07-03T12:00:00.000Z");

describe("intervalHours", () => {
  it("counts every ride for an item that was never serviced", () => {
    const records = buildTrackedBike([buildServiceItem({ createdAt: NOW.toISOString() })], 40);

    expect(formatTaskStatus(getFirstProgress(records, NOW))).toBe("Lower leg service: 10 h left");
  });

  it.each([
    { riddenSec: 45 * 3600 - 1, status: "ok" },
    { riddenSec: 45 * 3600, status: "dueSoon" },
    { riddenSec: 50 * 3600, status: "dueSoon" },
    { riddenSec: 50 * 3600 + 1, status: "overdue" },
  ])("is $status at $riddenSec s of 50 h", ({ riddenSec, status }) => {
    const records = buildTrackedBike([buildServiceItem({ intervalHours: 50 })], riddenSec / 3600);

    expect(getFirstProgress(records, NOW).status).toBe(status);
  });

  it("counts the rides that start at or after lastDoneAt", () => {
    const serviceItem = buildServiceItem({ initialDoneAt: "2026-06-01T12:00:00.000Z" });
    const rides = [
      buildRide({ startAt: "2026-06-01T11:59:59.999Z", durationSec: 3600 }),
      buildRide({ startAt: "2026-06-01T12:00:00.000Z", durationSec: 7200 }),
    ];

    const progress = getFirstProgress(buildTrackedBike([serviceItem], 0, { rides }), NOW);

    expect(progress.hoursSinceLast).toBe(2);
  });

  it("counts from the latest log, in any order of entry", () => {
    const serviceItem = buildServiceItem();
    const serviceLogs = [
      buildServiceLog(serviceItem, { doneAt: "2026-06-15T12:00:00.000Z" }),
      buildServiceLog(serviceItem, { doneAt: "2026-02-01T12:00:00.000Z" }),
    ];

    const progress = getFirstProgress(buildTrackedBike([serviceItem], 40, { serviceLogs }), NOW);

    expect(progress).toMatchObject({ lastDoneAt: "2026-06-15T12:00:00.000Z", hoursSinceLast: 0 });
  });
});

describe("priorHours", () => {
  const serviceItem = buildServiceItem({
    priorHours: 30,
    priorHoursAt: "2026-06-10T12:00:00.000Z",
  });

  it("adds to manual rides", () => {
    expect(getFirstProgress(buildTrackedBike([serviceItem], 5), NOW).hoursSinceLast).toBe(35);
  });

  it.each([
    { importedHours: 20, startAt: "2026-06-01T09:00:00.000Z", expectedHours: 30 },
    { importedHours: 40, startAt: "2026-06-01T09:00:00.000Z", expectedHours: 40 },
    { importedHours: 20, startAt: "2026-06-11T09:00:00.000Z", expectedHours: 50 },
  ])(
    "totals $expectedHours h with $importedHours h of imports that start at $startAt",
    ({ importedHours, startAt, expectedHours }) => {
      const rides = buildRidesTotaling(importedHours, { source: "strava", startAt });

      const progress = getFirstProgress(buildTrackedBike([serviceItem], 0, { rides }), NOW);

      expect(progress.hoursSinceLast).toBe(expectedHours);
    },
  );

  it.each([
    { doneAt: "2026-03-01T12:00:00.000Z", expectedHours: 30 },
    { doneAt: "2026-06-11T12:00:00.000Z", expectedHours: 0 },
  ])("leaves $expectedHours h after a service at $doneAt", ({ doneAt, expectedHours }) => {
    const serviceLogs = [buildServiceLog(serviceItem, { doneAt })];

    const progress = getFirstProgress(buildTrackedBike([serviceItem], 0, { serviceLogs }), NOW);

    expect(progress.hoursSinceLast).toBe(expectedHours);
  });
});

describe("intervalDays", () => {
  it.each([
    { intervalDays: 100, now: "2026-03-31T23:59", status: "ok" },
    { intervalDays: 100, now: "2026-04-01T00:00", status: "dueSoon" },
    { intervalDays: 100, now: "2026-04-12T00:00", status: "overdue" },
    { intervalDays: 7, now: "2026-01-07T12:00", status: "dueSoon" },
    { intervalDays: 1, now: "2026-01-01T23:00", status: "ok" },
  ])(
    "is $status at local $now with $intervalDays days from 1 January",
    ({ intervalDays, now, status }) => {
      const records = buildTrackedBike([buildServiceItem({ intervalHours: null, intervalDays })]);

      expect(getFirstProgress(records, new Date(now)).status).toBe(status);
    },
  );

  it.each([
    { riddenHours: 20, unit: "days" },
    { riddenHours: 30, unit: "seconds" },
  ])("puts $unit first at $riddenHours of 50 h and half a year", ({ riddenHours, unit }) => {
    const serviceItem = buildServiceItem({ intervalHours: 50, intervalDays: 365 });

    const { intervals } = getFirstProgress(buildTrackedBike([serviceItem], riddenHours), NOW);

    expect(intervals[0]?.unit).toBe(unit);
  });
});

describe("a fork replaced on 1 July, with a 2 h ride on 2 July", () => {
  const replacedAt = "2026-07-01T12:00:00.000Z";
  const oldFork = buildFork({ removedAt: replacedAt });
  const records = buildTrackedBike(
    [buildServiceItem(), buildServiceItem({ componentId: NEW_FORK_ID })],
    0,
    {
      components: [oldFork, buildFork({ id: NEW_FORK_ID, installedAt: replacedAt })],
      rides: [
        ...buildRidesTotaling(40),
        buildRide({ startAt: "2026-07-02T09:00:00.000Z", durationSec: 7200 }),
      ],
    },
  );

  it("leaves the old fork's hours unchanged", () => {
    expect(sumRideSeconds(records.rides, oldFork, null)).toBe(40 * SECONDS_PER_HOUR);
  });

  it("tracks only the new fork, from its installation", () => {
    expect(listServiceProgress(records, NOW)).toMatchObject([
      { component: { id: NEW_FORK_ID }, hoursSinceLast: 2 },
    ]);
  });
});

it("lists the items most urgent first, without removed ones", () => {
  const serviceItems = [
    buildServiceItem({ task: "Ok", intervalHours: 125 }),
    buildServiceItem({ task: "Removed", intervalHours: 10, removedAt: NOW.toISOString() }),
    buildServiceItem({ task: "Due soon", intervalHours: 50 }),
    buildServiceItem({ task: "Overdue", intervalHours: 40, componentId: SHOCK_ID }),
  ];

  const progressList = listServiceProgress(buildTrackedBike(serviceItems, 45), NOW);

  expect(progressList.map(({ serviceItem }) => serviceItem.task)).toEqual([
    "Overdue",
    "Due soon",
    "Ok",
  ]);
});
