import type { Ride } from "../records/index.ts";
import { mergeUserInput } from "./duplicates.ts";
import { isOverlapping, pairSimilarRides } from "./matching.ts";
import { detachRide } from "./provider-changes.ts";
import type { RideLogDraft } from "./ride-log.ts";

/** Returns the ride that was kept in place of `deletedRide`. Only a hidden import can have another start. */
function findKeptRide(draft: RideLogDraft, deletedRide: Ride, isHidden: boolean): Ride | undefined {
  const rides = [...draft.rides.values()];
  const overlappingRide = rides.find((ride) => isOverlapping(ride, deletedRide));
  if (overlappingRide || !isHidden) return overlappingRide;

  const manualRides = rides.filter(({ source }) => source === "manual");
  const [similarRide] = pairSimilarRides(manualRides, [deletedRide], draft.log.utcOffsetSec).keys();
  return similarRide;
}

/**
 * Keeps the rating and notes of an import that the server deleted before it received them. They go
 * to the ride that was kept in its place, or to a new manual ride. The user's own deletion is final.
 */
export function recoverRating(draft: RideLogDraft, deletedRide: Ride): void {
  const hidden = draft.log.hiddenImports.find(
    ({ externalId }) => externalId === deletedRide.externalId,
  );
  if (hidden?.reason === "deleted") return;

  const keptRide = findKeptRide(draft, deletedRide, hidden !== undefined);
  if (keptRide) draft.setRide({ ...keptRide, ...mergeUserInput(keptRide, deletedRide) });
  else detachRide(draft, { ...deletedRide, id: draft.createId() });
}
