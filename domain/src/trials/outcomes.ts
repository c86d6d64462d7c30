import type { BikeRecords, Outcome, Ride, Setup } from "../records/index.ts";
import {
  findLatestActivation,
  findOpenTrial,
  findSetupAt,
  findSetupIdAt,
  sortActivations,
  type SetupHistory,
} from "../setup/index.ts";
import { buildUpdatePatch, type Patch } from "../sync/index.ts";

/** Returns the open trial when a ride that starts at `startAt` is linked to it. */
export function findOpenTrialAt(history: SetupHistory, startAt: string): Setup | undefined {
  const trial = findOpenTrial(history);
  return findSetupAt(history, startAt) === trial ? trial : undefined;
}

/** A ride takes an outcome while it is on the open trial. An outcome that it has stays editable. */
export function canRateOutcome(history: SetupHistory, ride: Ride): boolean {
  return ride.outcome !== null || findOpenTrialAt(history, ride.startAt) !== undefined;
}

/** Returns the latest ride on the open trial while it has no outcome. */
export function findUnratedTrialRide(records: BikeRecords): Ride | undefined {
  const activation = findLatestActivation(records.setupActivations);
  if (!activation || !findOpenTrial(records)) return undefined;

  let latestStartAt = activation.activatedAt;
  let unratedRide: Ride | undefined;
  for (const ride of records.rides) {
    if (ride.startAt < latestStartAt) continue;
    // Rides logged as "after" one setup change share a startAt; any unrated one of them counts.
    if (ride.outcome === null) unratedRide = ride;
    else if (ride.startAt > latestStartAt) unratedRide = undefined;
    latestStartAt = ride.startAt;
  }
  return unratedRide;
}

/** A new rating also blocks again the changes that were unblocked after an earlier one. */
export function buildSetupOutcomePatch(setup: Setup, outcome: Outcome, now: Date): Patch {
  return buildUpdatePatch("setup", setup.id, {
    outcome,
    ratedAt: now.toISOString(),
    unblockedChanges: [],
  });
}

/** Rates the open trial, and its latest ride when that has no outcome. */
export function buildTrialOutcomePatches(
  records: BikeRecords,
  outcome: Outcome,
  now: Date,
): Patch[] {
  const trial = findOpenTrial(records);
  if (!trial) return [];
  const ride = findUnratedTrialRide(records);
  if (ride) return buildRideOutcomePatches(records, ride, outcome, now);
  return [buildSetupOutcomePatch(trial, outcome, now)];
}

function hasOutcomeFromLaterRide(records: BikeRecords, setup: Setup, ride: Ride): boolean {
  const sortedActivations = sortActivations(records.setupActivations);
  return records.rides.some(
    ({ startAt, outcome }) =>
      outcome !== null &&
      outcome === setup.outcome &&
      startAt > ride.startAt &&
      findSetupIdAt(sortedActivations, startAt) === setup.id,
  );
}

/**
 * Stores `outcome` on the ride and on its setup, and never activates a setup. Correcting an
 * outcome leaves the setup alone when a later ride has rated it since.
 */
export function buildRideOutcomePatches(
  records: BikeRecords,
  ride: Ride,
  outcome: Outcome,
  now: Date,
): Patch[] {
  if (outcome === ride.outcome || !canRateOutcome(records, ride)) return [];
  const ridePatch = buildUpdatePatch("ride", ride.id, { outcome });
  const setup = findSetupAt(records, ride.startAt);
  if (setup?.source !== "tune") return [ridePatch];

  const isCorrection = ride.outcome !== null;
  if (isCorrection && hasOutcomeFromLaterRide(records, setup, ride)) return [ridePatch];
  return [ridePatch, buildSetupOutcomePatch(setup, outcome, now)];
}
