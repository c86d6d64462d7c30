import { describe, expect, it } from "vitest";

import { buildRide, buildServiceItem } from "@/test/builders/records";
import { buildRidesTotaling, buildTrackedBike, getFirstProgress } from "@/test/builders/service";

import type { Ride, ServiceItem } from "../records/index.ts";
import { formatForecast, formatIntervals, formatRemaining, formatUsage } from "./formatting.ts";

const NOW = new Date("2026-07-01T12:00:00.000Z");

it.each([
  { unit: "seconds", used: 45 * 3600, total: 50 * 3600, expected: "5 h left" },
  { unit: "seconds", used: 45 * 3600 - 1, total: 50 * 3600, expected: "5.1 h left" },
  { unit: "seconds", used: 49.5 * 3600, total: 50 * 3600, expected: "30 min left" },
  { unit: "seconds", used: 50 * 3600, total: 50 * 3600, expected: "Due now" },
  { unit: "seconds", used: 60.75 * 3600, total: 50 * 3600, expected: "10.7 h overdue" },
  { unit: "days", used: 364, total: 365, expected: "1 day left" },
  { unit: "days", used: 365, total: 365, expected: "Due today" },
  { unit: "days", used: 377, total: 365, expected: "12 days overdue" },
] as const)("formats $used of $total $unit as $expected", ({ expected, ...interval }) => {
  expect(formatRemaining(interval)).toBe(expected);
});

it("labels unsourced intervals as typical", () => {
  const text = formatIntervals({ intervalHours: 125, intervalDays: 365, isTypical: true });

  expect(text).toBe("Every 125 h or 365 days (typical)");
});

it.each([
  { initialDoneAt: null, expected: "45 of 50 h · No service logged" },
  { initialDoneAt: "2026-03-02T12:00:00.000Z", expected: "45 of 50 h · Last done 2 March" },
  { initialDoneAt: "2025-09-20T12:00:00.000Z", expected: "45 of 50 h · Last done 20 Sep 2025" },
])("formats the usage as $expected", ({ initialDoneAt, expected }) => {
  const records = buildTrackedBike([buildServiceItem({ initialDoneAt })], 45);

  expect(formatUsage(getFirstProgress(records, NOW), NOW)).toBe(expected);
});

describe("formatForecast", () => {
  /** 40 h in all, of which 28 h are in the last 8 weeks: 0.5 h a day. */
  const regularRides = [
    ...buildRidesTotaling(12, { startAt: "2026-02-01T09:00:00.000Z" }),
    ...buildRidesTotaling(28, { startAt: "2026-06-01T09:00:00.000Z" }),
  ];

  function formatItemForecast(fields: Partial<ServiceItem>, rides: Ride[]): string | null {
    const records = buildTrackedBike([buildServiceItem(fields)], 0, { rides });
    return formatForecast(getFirstProgress(records, NOW), NOW);
  }

  it("extrapolates the last 8 weeks", () => {
    expect(formatItemForecast({ intervalHours: 50 }, regularRides)).toBe(
      "Due around 21 July at your pace",
    );
  });

  it("gives only the month of a distant estimate", () => {
    expect(formatItemForecast({ intervalHours: 100 }, regularRides)).toBe(
      "Due around October 2026 at your pace",
    );
  });

  it("gives the end of intervalDays when that comes first", () => {
    expect(formatItemForecast({ intervalHours: 100, intervalDays: 200 }, regularRides)).toBe(
      "Due by 20 July",
    );
  });

  it("spreads a new bike's first rides over 14 days", () => {
    const rides = buildRidesTotaling(14, { startAt: "2026-06-30T09:00:00.000Z" });

    expect(formatItemForecast({ intervalHours: 24 }, rides)).toBe(
      "Due around 11 July at your pace",
    );
  });

  it("returns null with one recent ride", () => {
    expect(formatItemForecast({ intervalHours: 50 }, [buildRide()])).toBeNull();
  });

  it("returns null for an overdue item", () => {
    expect(formatItemForecast({ intervalHours: 30, intervalDays: 365 }, regularRides)).toBeNull();
  });
});
