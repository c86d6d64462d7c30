import type { HiddenImport, Ride } from "../records/index.ts";
import { UNTITLED_RIDE_TITLE, type Activity, type ImportSource } from "./activity.ts";
import {
  reassignRide,
  restoreIgnoredImports,
  unpairReassignedImports,
  type BikeAssignment,
} from "./bike-assignment.ts";
import { hasRatingOrNotes } from "./imported-ride.ts";
import { isOverlapping } from "./matching.ts";
import type { RideLogDraft } from "./ride-log.ts";

/**
 * Removes the provider's data from `ride`. The ride continues as `copy`, another recording of it,
 * or as a manual ride when the user rated it or wrote notes. Otherwise it is deleted.
 */
export function detachRide(draft: RideLogDraft, ride: Ride, copy?: HiddenImport): void {
  if (!copy && !hasRatingOrNotes(ride)) {
    draft.rides.delete(ride.id);
    return;
  }
  if (copy) draft.hiddenImports.delete(copy.id);
  draft.setRide({
    ...ride,
    source: copy?.source ?? "manual",
    externalId: copy?.externalId ?? null,
    gearId: copy?.gearId ?? null,
    title: UNTITLED_RIDE_TITLE,
    distanceM: null,
    elevationM: null,
    ...draft.pickEditedFields(ride),
  });
}

export function mirrorDeletions(
  draft: RideLogDraft,
  source: ImportSource,
  deletedIds: ReadonlySet<string>,
): void {
  for (const { id, externalId } of draft.listHiddenImports(source)) {
    if (deletedIds.has(externalId)) draft.hiddenImports.delete(id);
  }
  for (const ride of draft.listImportedRides(source)) {
    if (!deletedIds.has(ride.externalId)) continue;
    const copy = findHiddenCopy(ride, [...draft.hiddenImports.values()]);
    // The deleted recording can be the faulty one, so the times of its copy replace its own.
    const { startAt, durationSec } = { ...ride, ...copy, ...draft.pickEditedFields(ride) };
    detachRide(draft, { ...ride, startAt, durationSec }, copy);
  }
}

export function findHiddenCopy(ride: Ride, hiddenImports: readonly HiddenImport[]) {
  return hiddenImports.find(
    (hidden) => hidden.reason === "duplicate" && isOverlapping(hidden, ride),
  );
}

function mirrorHiddenImportEdits(
  draft: RideLogDraft,
  activitiesById: ReadonlyMap<string, Activity>,
  assignment: BikeAssignment,
): void {
  const idsWithNewGear = new Set<string>();
  for (const hidden of draft.listHiddenImports("strava")) {
    const details = activitiesById.get(hidden.externalId)?.details;
    if (!details) continue;
    const { gearId, startAt, durationSec } = details;
    draft.hiddenImports.set(hidden.id, { ...hidden, gearId, startAt, durationSec });
    if (gearId !== hidden.gearId) idsWithNewGear.add(hidden.externalId);
  }
  unpairReassignedImports(draft, idsWithNewGear, assignment);
  restoreIgnoredImports(draft, new Set(activitiesById.keys()), assignment);
}

/** Applies Strava's current values to the activities that are stored, except to fields that the user edited. */
export function mirrorStravaEdits(
  draft: RideLogDraft,
  activitiesById: ReadonlyMap<string, Activity>,
  assignment: BikeAssignment,
): void {
  mirrorHiddenImportEdits(draft, activitiesById, assignment);
  for (const ride of draft.listImportedRides("strava")) {
    const details = activitiesById.get(ride.externalId)?.details;
    if (!details) continue;
    const updatedRide = { ...ride, ...details, ...draft.pickEditedFields(ride) };
    draft.setRide(updatedRide);
    if (details.gearId !== ride.gearId) reassignRide(draft, updatedRide, assignment);
  }
}
