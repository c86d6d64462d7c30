import type { ImportResult } from "../api/index.ts";
import type { Ride } from "../records/index.ts";
import type { Patch } from "../sync/index.ts";
import type { Activity, ImportSource } from "./activity.ts";
import {
  findImportBikeId,
  reassignRide,
  restoreIgnoredImports,
  unpairReassignedImports,
  type BikeAssignment,
} from "./bike-assignment.ts";
import { removeDuplicates } from "./duplicates.ts";
import { buildImportedRide } from "./imported-ride.ts";
import { mirrorDeletions, mirrorStravaEdits } from "./provider-changes.ts";
import { RideLogDraft, type RideLog } from "./ride-log.ts";

/** What one read of a provider returned. */
export interface ImportBatch {
  source: ImportSource;
  activities: readonly Activity[];
  /** Activities whose deletion is confirmed. Absence from `activities` deletes nothing. */
  deletedExternalIds: readonly string[];
}

export interface ImportPlan extends ImportResult {
  patches: Patch[];
}

function addActivity(
  draft: RideLogDraft,
  source: ImportSource,
  { externalId, details }: Activity,
  assignment: BikeAssignment,
): void {
  const defaultBikeId = findImportBikeId(assignment, null);
  // Without a bike nothing is stored, so a later import still finds the activity.
  if (defaultBikeId === null) return;

  const bikeId = findImportBikeId(assignment, details.gearId);
  // Two iPhones that import the same workout create the same record.
  const id = source === "health" ? externalId : draft.createId();
  const ride = {
    ...buildImportedRide({ id, source, externalId, ...details }, bikeId ?? defaultBikeId),
    ...details,
  };
  if (bikeId === null) draft.hideRide(ride, "ignored");
  else draft.setRide(ride);
}

/** Removes the duplicates that the changes in `draft` caused. Returns the patches of both steps. */
function finishDraft(draft: RideLogDraft): Patch[] {
  removeDuplicates(draft, new Set(draft.buildPatches().map(({ id }) => id)));
  return draft.buildPatches();
}

/**
 * The import of both sources: it filters the activities, mirrors the provider's changes, assigns
 * the bikes and removes duplicates. A ride's setup follows from its bikeId and startAt.
 */
export function planImport(
  { source, activities, deletedExternalIds }: ImportBatch,
  log: RideLog,
  assignment: BikeAssignment,
  createId: () => string,
): ImportPlan {
  const draft = new RideLogDraft(log, createId);
  const ridesById = new Map<string, Activity>();
  // An activity that was changed to another sport counts as deleted.
  const deletedIds = new Set(deletedExternalIds);
  for (const activity of activities) {
    if (activity.isOutdoorRide) ridesById.set(activity.externalId, activity);
    else deletedIds.add(activity.externalId);
  }

  mirrorDeletions(draft, source, deletedIds);
  // HealthKit workouts are immutable.
  if (source === "strava") mirrorStravaEdits(draft, ridesById, assignment);
  for (const activity of ridesById.values()) {
    if (!draft.isKnownActivity(activity)) addActivity(draft, source, activity, assignment);
  }
  const patches = finishDraft(draft);

  return {
    patches,
    importedCount: [...draft.rides.values()].filter((ride) => !draft.isStored(ride)).length,
    errorCode: findImportBikeId(assignment, null) === null ? "no_bike" : null,
  };
}

/** Applies the mapping of `gearId` in `assignment` to that gear's earlier rides. */
export function buildGearMappingPatches(
  gearId: string,
  log: RideLog,
  assignment: BikeAssignment,
  createId: () => string,
): Patch[] {
  const draft = new RideLogDraft(log, createId);
  for (const ride of draft.listImportedRides("strava")) {
    if (ride.gearId === gearId) reassignRide(draft, ride, assignment);
  }
  const gearImports = log.hiddenImports.filter((hidden) => hidden.gearId === gearId);
  const externalIds = new Set(gearImports.map(({ externalId }) => externalId));
  unpairReassignedImports(draft, externalIds, assignment);
  restoreIgnoredImports(draft, externalIds, assignment);
  return finishDraft(draft);
}

/** Removes the duplicates of `changedRides`, such as the import of a ride that was logged after it. */
export function buildDuplicateRemovalPatches(
  changedRides: readonly Ride[],
  log: RideLog,
  createId: () => string,
): Patch[] {
  const draft = new RideLogDraft(log, createId);
  removeDuplicates(draft, new Set(changedRides.map(({ id }) => id)));
  return draft.buildPatches();
}

export function listCreatedRides(patches: readonly Patch[]): Ride[] {
  return patches.flatMap((patch) =>
    patch.operation === "create" && patch.type === "ride" ? [patch.fields as Ride] : [],
  );
}
