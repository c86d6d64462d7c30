import { findDefaultBike, type Bike, type Integration, type User } from "../records/index.ts";
import { buildImportedRide, hasRatingOrNotes, type ImportedRide } from "./imported-ride.ts";
import { pairSimilarRides } from "./matching.ts";
import type { RideLogDraft } from "./ride-log.ts";

export type GearMapping = Integration["gearMappings"][number];

export interface BikeAssignment {
  user: Pick<User, "defaultBikeId">;
  bikes: readonly Bike[];
  gearMappings: readonly GearMapping[];
}

/** Returns null for gear that is ignored, or mapped to a bike that is archived or deleted. */
export function findImportBikeId(
  { user, bikes, gearMappings }: BikeAssignment,
  gearId: string | null,
): string | null {
  const mapping = gearMappings.find((candidate) => candidate.gearId === gearId);
  if (mapping?.isIgnored) return null;
  const bike = mapping?.bikeId
    ? bikes.find(({ id, archived }) => id === mapping.bikeId && !archived)
    : findDefaultBike(user, bikes);
  return bike?.id ?? null;
}

/** Moves `ride` to the bike of its gear, or hides it when that gear is ignored. */
export function reassignRide(
  draft: RideLogDraft,
  ride: ImportedRide,
  assignment: BikeAssignment,
): void {
  const bikeId = findImportBikeId(assignment, ride.gearId);
  if (bikeId === ride.bikeId || draft.isMovedByUser(ride)) return;
  // An outcome describes a setup of the previous bike. That setup keeps its own.
  if (bikeId !== null) draft.setRide({ ...ride, bikeId, outcome: null });
  else if (!hasRatingOrNotes(ride)) draft.hideRide(ride, "ignored");
}

/**
 * A manual ride replaces an import with another start only on the same bike. This marks each import
 * of `externalIds` as ignored when its gear now goes elsewhere, for `restoreIgnoredImports`.
 */
export function unpairReassignedImports(
  draft: RideLogDraft,
  externalIds: ReadonlySet<string>,
  assignment: BikeAssignment,
): void {
  for (const { rides, hiddenImports } of draft.groupByDay()) {
    const pairs = pairSimilarRides(
      rides.filter(({ source }) => source === "manual"),
      hiddenImports.filter(({ reason }) => reason === "replaced"),
      draft.log.utcOffsetSec,
    );
    for (const [manualRide, hidden] of pairs) {
      const isSameBike = findImportBikeId(assignment, hidden.gearId) === manualRide.bikeId;
      if (externalIds.has(hidden.externalId) && !isSameBike)
        draft.hiddenImports.set(hidden.id, { ...hidden, reason: "ignored" });
    }
  }
}

/** Turns each ignored import of `externalIds` back into a ride once its gear has a bike. */
export function restoreIgnoredImports(
  draft: RideLogDraft,
  externalIds: ReadonlySet<string>,
  assignment: BikeAssignment,
): void {
  for (const hidden of draft.listHiddenImports("strava")) {
    if (hidden.reason !== "ignored" || !externalIds.has(hidden.externalId)) continue;
    const bikeId = findImportBikeId(assignment, hidden.gearId);
    if (bikeId === null) continue;
    draft.hiddenImports.delete(hidden.id);
    draft.setRide(buildImportedRide({ ...hidden, id: draft.createId() }, bikeId));
  }
}
