import type { EmptyBody, Endpoint } from "../api/index.ts";

export const MAX_DELETED_WORKOUT_COUNT = 500;

/** Mirrors deletions in Apple Health. A delete patch would also hide the workout's other recordings. */
export const deleteHealthWorkoutsEndpoint: Endpoint<{ externalIds: string[] }, EmptyBody> = {
  method: "POST",
  path: "/imports/health/deletions",
};
