import { isWithinInterval } from "date-fns/isWithinInterval";

import type { FakeWorkout } from "@/dev/fakes/health";
import type { HealthSource } from "@/platform/health";

/** A Health store that returns the workouts which a test assigns. */
class FakeImportSource implements HealthSource {
  workouts: FakeWorkout[] = [];
  /** With false, the authorization request and every query fail. */
  isAvailable = true;
  hasOpenedSettings = false;

  requestAuthorization = () => Promise.resolve(this.isAvailable);

  listWorkouts = (start: string, end: string) => {
    if (!this.isAvailable)
      return Promise.reject(new Error("Protected health data is inaccessible"));
    return Promise.resolve(
      this.workouts.filter((workout) => isWithinInterval(workout.start, { start, end })),
    );
  };

  openSettings = () => {
    this.hasOpenedSettings = true;
    return Promise.resolve();
  };
}

export function createFakeImportSource(): FakeImportSource {
  return new FakeImportSource();
}
