/** A workout that a query on this device returned. */
export interface SeenWorkout {
  externalId: string;
  startAt: string;
}

/**
 * Returns the workouts of the previous query that were deleted since. Denied or limited access also
 * hides workouts, so an absent one counts only when an older workout is still readable. A clock
 * that was set back hides those that start after `now`.
 */
export function findDeletedWorkouts(
  previousWorkouts: readonly SeenWorkout[],
  currentWorkouts: readonly SeenWorkout[],
  now: Date,
): SeenWorkout[] {
  const currentIds = new Set(currentWorkouts.map(({ externalId }) => externalId));
  const [oldestStartAt] = currentWorkouts.map(({ startAt }) => startAt).sort();
  if (oldestStartAt === undefined) return [];
  return previousWorkouts.filter(
    ({ externalId, startAt }) =>
      startAt >= oldestStartAt && startAt < now.toISOString() && !currentIds.has(externalId),
  );
}
