import { randomInt } from "node:crypto";

import { format } from "date-fns/format";
import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";

const SAMPLE_DAY_COUNT = 42;

export const GEAR_NAMES: Partial<Record<string, string>> = { b1: "Enduro bike", b2: "Road bike" };

/** The fields of Strava's SummaryActivity that the server reads. */
export interface FakeActivity {
  id: number;
  name: string;
  sport_type: string;
  trainer: boolean;
  start_date: string;
  utc_offset: number;
  /** Null makes the activity malformed. */
  moving_time: number | null;
  distance: number;
  total_elevation_gain: number;
  gear_id: string | null;
}

export function buildStravaActivity(
  start: Date,
  overrides: Partial<FakeActivity> = {},
): FakeActivity {
  return {
    id: randomInt(1, 2 ** 47),
    name: "Forest loop",
    sport_type: "MountainBikeRide",
    trainer: false,
    start_date: start.toISOString().replace(/\.\d+/, ""),
    utc_offset: -start.getTimezoneOffset() * 60,
    moving_time: 3600,
    distance: 14_200.4,
    total_elevation_gain: 520,
    gear_id: null,
    ...overrides,
  };
}

/** By day of the week, with Sunday as 0. */
const WEEKLY_ACTIVITIES: Partial<Record<number, Partial<FakeActivity>>> = {
  2: { name: "Road loop", sport_type: "Ride", gear_id: "b2", distance: 31_000 },
  4: { name: "Morning run", sport_type: "Run", moving_time: 1800, distance: 5200 },
  6: { name: "Saturday laps", gear_id: "b1", moving_time: 8100, distance: 24_600 },
};

/** The id of each activity is its date, so that it stays the same after a restart. */
export function buildSampleActivities(now: Date): FakeActivity[] {
  const morning = set(now, { hours: 9, minutes: 0, seconds: 0 });
  return Array.from({ length: SAMPLE_DAY_COUNT }, (_, index) =>
    subDays(morning, index + 1),
  ).flatMap((start) => {
    const fields = WEEKLY_ACTIVITIES[start.getDay()];
    return fields
      ? buildStravaActivity(start, { ...fields, id: Number(format(start, "yyyyMMdd")) })
      : [];
  });
}
