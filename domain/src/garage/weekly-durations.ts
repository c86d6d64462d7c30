import { addWeeks } from "date-fns/addWeeks";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import type { BikeRecords } from "../records/index.ts";

const WEEK_COUNT = 8;

/** Sums durationSec for each of the last 8 weeks, oldest first. A week starts on Monday, in local time. */
export function calculateWeeklyDurations(bikes: readonly BikeRecords[], now: Date): number[] {
  const currentWeekStart = startOfISOWeek(now);
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) => ({
    startAt: addWeeks(currentWeekStart, index + 1 - WEEK_COUNT).toISOString(),
    durationSec: 0,
  }));
  const periodStartAt = addWeeks(currentWeekStart, 1 - WEEK_COUNT).toISOString();
  const periodEndAt = addWeeks(currentWeekStart, 1).toISOString();

  for (const { rides } of bikes) {
    for (const ride of rides) {
      if (ride.startAt < periodStartAt || ride.startAt >= periodEndAt) continue;
      const week = weeks.findLast(({ startAt }) => startAt <= ride.startAt);
      if (week) week.durationSec += ride.durationSec;
    }
  }
  return weeks.map(({ durationSec }) => durationSec);
}
