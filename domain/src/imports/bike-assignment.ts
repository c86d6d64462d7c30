import {
  findDefaultBike,
  type Bike,
  type HiddenImport,
  type Integration,
  type User,
} from "../records/index.ts";
import { buildImportedRide, hasRatingOrNotes, type ImportedRide } from "./imported-ride.ts";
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

/** Turns an ignored import back into a ride once its gear has a bike. Returns that ride. */
export function restoreIgnoredImport(
  draft: RideLogDraft,
  hiddenImport: HiddenImport,
  assignment: BikeAssignment,
): ImportedRide | undefined {
  const bikeId = findImportBikeId(assignment, hiddenImport.gearId);
  if (hiddenImport.reason !== "ignored" || bikeId === null) return undefined;
  const ride = buildImportedRide({ ...hiddenImport, id: draft.createId() }, bikeId);
  draft.hiddenImports.delete(hiddenImport.id);
  draft.setRide(ride);
  return ride;
}
