import type { HiddenImport, Ride } from "../records/index.ts";
import { UNTITLED_RIDE_TITLE, type ImportSource } from "./activity.ts";

export type ImportedRide = Ride & { source: ImportSource; externalId: string };

export function isImportedRide(ride: Ride): ride is ImportedRide {
  return ride.source !== "manual" && ride.externalId !== null;
}

export function hasRatingOrNotes({ feel, outcome, notes }: Ride): boolean {
  return feel !== null || outcome !== null || notes !== "";
}

/** Builds a ride from the fields that a hidden import keeps. */
export function buildImportedRide(
  { id, source, externalId, gearId, startAt, durationSec }: Omit<HiddenImport, "reason">,
  bikeId: string,
): ImportedRide {
  return {
    id,
    bikeId,
    source,
    externalId,
    gearId,
    startAt,
    durationSec,
    distanceM: null,
    elevationM: null,
    title: UNTITLED_RIDE_TITLE,
    terrain: null,
    feel: null,
    outcome: null,
    notes: "",
  };
}
