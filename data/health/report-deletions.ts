import { deleteHealthWorkoutsEndpoint } from "@detent/domain/api";
import { findDeletedWorkouts, type Activity, type SeenWorkout } from "@detent/domain/imports";

import { ConnectionError } from "../api-client";
import { runBetweenSyncs } from "../run-between-syncs";
import type { Session } from "../session";
import { SEEN_WORKOUTS_KEY } from "./storage-keys";

/** Returns false when the server is unreachable. */
async function sendDeletions(session: Session, workouts: SeenWorkout[]): Promise<boolean> {
  const externalIds = workouts.map(({ externalId }) => externalId);
  try {
    await runBetweenSyncs(session, () =>
      session.api.callEndpoint(deleteHealthWorkoutsEndpoint, { externalIds }),
    );
    return true;
  } catch (error) {
    if (error instanceof ConnectionError) return false;
    throw error;
  }
}

/** Reports the workouts that were deleted since the previous query. Offline, the next import repeats the report. */
export async function reportDeletedWorkouts(
  session: Session,
  activities: Activity[],
  now: Date,
): Promise<void> {
  const previousWorkouts = (await session.storage.readValue(SEEN_WORKOUTS_KEY)) as
    SeenWorkout[] | null;
  const workouts = activities.map(({ externalId, details }) => ({
    externalId,
    startAt: details.startAt,
  }));
  const deletedWorkouts = findDeletedWorkouts(previousWorkouts ?? [], workouts, now);

  const isReported =
    deletedWorkouts.length === 0 || (await sendDeletions(session, deletedWorkouts));
  await session.storage.writeValue(
    SEEN_WORKOUTS_KEY,
    isReported ? workouts : [...workouts, ...deletedWorkouts],
  );
}
