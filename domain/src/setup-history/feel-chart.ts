import { compareTimestamps, type BikeRecords, type Ride } from "../records/index.ts";
import { findSetupIdAt, sortActivations } from "../setup/index.ts";

export const RIDES_PER_CHART_PAGE = 12;

export interface FeelPoint {
  ride: Ride & { feel: number };
  setupId: string | null;
  /** True when the rated ride before this one was on another setup. */
  isSetupChanged: boolean;
}

export interface FeelChartPage {
  /** Oldest first, at most RIDES_PER_CHART_PAGE. */
  points: FeelPoint[];
  /** The requested index, clamped to the pages that exist. Index 0 has the latest rides. */
  pageIndex: number;
  pageCount: number;
}

function hasFeel(ride: Ride): ride is FeelPoint["ride"] {
  return ride.feel !== null;
}

export function buildFeelChartPage(records: BikeRecords, requestedIndex: number): FeelChartPage {
  const ratedRides = records.rides
    .filter(hasFeel)
    .sort((left, right) => compareTimestamps(right.startAt, left.startAt));
  const pageCount = Math.ceil(ratedRides.length / RIDES_PER_CHART_PAGE);
  const pageIndex = Math.max(0, Math.min(requestedIndex, pageCount - 1));
  const firstIndex = pageIndex * RIDES_PER_CHART_PAGE;
  const sortedActivations = sortActivations(records.setupActivations);

  const points = ratedRides
    .slice(firstIndex, firstIndex + RIDES_PER_CHART_PAGE)
    .map((ride, index) => {
      const setupId = findSetupIdAt(sortedActivations, ride.startAt);
      const previousRide = ratedRides[firstIndex + index + 1] ?? ride;
      const previousSetupId = findSetupIdAt(sortedActivations, previousRide.startAt);
      return { ride, setupId, isSetupChanged: setupId !== previousSetupId };
    });
  return { points: points.reverse(), pageIndex, pageCount };
}

/** Returns the latest of the points that have the highest feel. */
export function findBestFeelPoint(points: readonly FeelPoint[]): FeelPoint | undefined {
  const bestFeel = Math.max(...points.map(({ ride }) => ride.feel));
  return points.findLast(({ ride }) => ride.feel === bestFeel);
}
