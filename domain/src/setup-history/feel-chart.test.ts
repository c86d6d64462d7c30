import { expect, it } from "vitest";

import { buildRide } from "@/test/builders/records";
import { buildBikeOnTrial, ON_BASELINE_AT } from "@/test/builders/setup-history";

import type { Ride } from "../records/index.ts";
import { buildFeelChartPage, findBestFeelPoint, RIDES_PER_CHART_PAGE } from "./feel-chart.ts";

const baselineRide = buildRide({ startAt: ON_BASELINE_AT, feel: 3 });

/** One ride a day on the trial, oldest first. */
function buildTrialRides(feels: (number | null)[]): Ride[] {
  return feels.map((feel, index) =>
    buildRide({ feel, startAt: new Date(Date.UTC(2026, 1, 1 + index)).toISOString() }),
  );
}

it("lists the rides that have a feel, oldest first", () => {
  const { points } = buildFeelChartPage(buildBikeOnTrial({}, buildTrialRides([2, null, 5])), 0);

  expect(points.map(({ ride }) => ride.feel)).toEqual([2, 5]);
});

it("marks the first ride after a setup change", () => {
  const records = buildBikeOnTrial({}, [baselineRide, ...buildTrialRides([4, 5])]);

  const { points } = buildFeelChartPage(records, 0);

  expect(points.map(({ isSetupChanged }) => isSetupChanged)).toEqual([false, true, false]);
});

it("marks a setup change on a page boundary", () => {
  const trialRides = buildTrialRides(Array<number>(RIDES_PER_CHART_PAGE).fill(4));

  const { points } = buildFeelChartPage(buildBikeOnTrial({}, [baselineRide, ...trialRides]), 0);

  expect(points[0]?.isSetupChanged).toBe(true);
});

it("limits page 0 of 1,000 rides to the latest ones", () => {
  const rides = buildTrialRides(Array<number>(1000).fill(4));

  const { points } = buildFeelChartPage(buildBikeOnTrial({}, rides), 0);

  expect(points.map(({ ride }) => ride)).toEqual(rides.slice(-RIDES_PER_CHART_PAGE));
});

it("clamps a page index beyond the last page", () => {
  expect(buildFeelChartPage(buildBikeOnTrial({}, [baselineRide]), 3)).toMatchObject({
    pageIndex: 0,
    points: [{ ride: baselineRide }],
  });
});

it("finds the latest point of the highest feel", () => {
  const { points } = buildFeelChartPage(buildBikeOnTrial({}, buildTrialRides([5, 5, 2])), 0);

  expect(findBestFeelPoint(points)).toBe(points[1]);
});
