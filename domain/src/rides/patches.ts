import type { BikeRecords, Ride } from "../records/index.ts";
import { findSetupAt } from "../setup/index.ts";
import {
  buildChangedFieldPatches,
  buildCreatePatch,
  type Patch,
  type PatchContext,
} from "../sync/index.ts";
import { buildSetupOutcomePatch, findOpenTrialAt } from "../trials/index.ts";

/** The fields that the user enters when logging or editing a ride. */
export type RideDetails = Pick<
  Ride,
  "title" | "startAt" | "durationSec" | "distanceM" | "elevationM" | "terrain" | "feel" | "notes"
>;
export type NewRide = RideDetails & Pick<Ride, "outcome">;

/** The outcome counts only for a ride on the open trial, and then also rates that setup. */
export function buildLogRidePatches(
  records: BikeRecords,
  newRide: NewRide,
  { now, createId }: PatchContext,
): Patch[] {
  const trial = findOpenTrialAt(records, newRide.startAt);
  const ridePatch = buildCreatePatch("ride", {
    ...newRide,
    id: createId(),
    bikeId: records.bike.id,
    source: "manual",
    externalId: null,
    gearId: null,
    outcome: trial ? newRide.outcome : null,
  });
  if (!trial || newRide.outcome === null) return [ridePatch];
  return [ridePatch, buildSetupOutcomePatch(trial, newRide.outcome, now)];
}

/** A ride's outcome describes one setup, so a start on another setup clears it. The setup keeps its own. */
export function buildEditRidePatches(
  records: BikeRecords,
  originalRide: Ride,
  details: RideDetails,
): Patch[] {
  const isSameSetup =
    findSetupAt(records, details.startAt) === findSetupAt(records, originalRide.startAt);
  const outcome = isSameSetup ? originalRide.outcome : null;
  return buildChangedFieldPatches("ride", originalRide, { ...details, outcome });
}

/** Clears the ride's outcome, which describes a setup of the previous bike. That setup keeps its own. */
export function buildMoveRidePatches(ride: Ride, bikeId: string): Patch[] {
  return buildChangedFieldPatches("ride", ride, { bikeId, outcome: null });
}
