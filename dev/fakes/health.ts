import { addSeconds } from "date-fns/addSeconds";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { format } from "date-fns/format";
import { isWithinInterval } from "date-fns/isWithinInterval";
import { setHours } from "date-fns/setHours";

import type { HealthSource } from "@/platform/health";

const HEALTH_DATE_FORMAT = "yyyy-MM-dd'T'HH:mm:ss.SSSxx";

/** A workout in the format of react-native-health. */
export interface FakeWorkout {
  id: string;
  activityName: string;
  start: string;
  end: string;
  /** Miles. */
  distance: number;
  metadata: Record<string, unknown> | null;
}

/** The default id follows from `start`, so that the workout stays the same after a restart. */
export function buildHealthWorkout(
  start: Date,
  durationSec = 3600,
  overrides: Partial<FakeWorkout> = {},
): FakeWorkout {
  return {
    id: `ABCDEF00-0000-4000-8000-${format(start, "yyMMddHHmmss")}`,
    activityName: "Cycling",
    start: format(start, HEALTH_DATE_FORMAT),
    end: format(addSeconds(start, durationSec), HEALTH_DATE_FORMAT),
    distance: 10,
    metadata: null,
    ...overrides,
  };
}

/** A Health store with one ride each Sunday afternoon. */
export function createFakeHealthSource(): HealthSource {
  return {
    requestAuthorization: () => Promise.resolve(true),
    listWorkouts: (start, end) => {
      const starts = eachWeekOfInterval({ start, end }).map((sunday) => setHours(sunday, 14));
      const workouts = starts
        .filter((date) => isWithinInterval(date, { start, end }))
        .map((date) => buildHealthWorkout(date, 5400));
      return Promise.resolve(workouts);
    },
    openSettings: () => Promise.resolve(),
  };
}
