import { randomUUID } from "node:crypto";

import {
  EMPTY_RIDE_LOG,
  planImport,
  type Activity,
  type BikeAssignment,
  type GearMapping,
  type ImportBatch,
  type RideLog,
} from "@detent/domain/imports";
import type { HiddenImport, RecordType, Ride } from "@detent/domain/records";
import type { Patch } from "@detent/domain/sync";

import { buildBike, buildRide } from "./records";

export const SECOND_BIKE = buildBike({
  id: "00000000-0000-4000-8000-0000000000b2",
  name: "Hardtail",
  createdAt: "2026-02-01T00:00:00.000Z",
});

/** A span on 1 June 2026 that starts at `utcTime`, in the format 09:00. */
export function buildSpan(utcTime: string, minutes: number): Pick<Ride, "startAt" | "durationSec"> {
  return { startAt: new Date(`2026-06-01T${utcTime}Z`).toISOString(), durationSec: minutes * 60 };
}

export function buildActivity(
  externalId: string,
  details: Partial<Activity["details"]> = {},
): Activity {
  const { gearId, startAt, durationSec, distanceM, elevationM, title } = buildRide(details);
  return {
    externalId,
    isOutdoorRide: true,
    details: { gearId, startAt, durationSec, distanceM, elevationM, title },
  };
}

export function buildStravaRide(overrides: Partial<Ride> = {}): Ride {
  return buildRide({ source: "strava", externalId: "strava-1", ...overrides });
}

export function buildHealthRide(overrides: Partial<Ride> = {}): Ride {
  return buildRide({ source: "health", externalId: "health-1", ...overrides });
}

export function buildHiddenImport(overrides: Partial<HiddenImport> = {}): HiddenImport {
  const source = overrides.source ?? "strava";
  const { id, gearId, startAt, durationSec } = buildRide();
  const externalId = `${source}-1`;
  return { id, source, externalId, gearId, startAt, durationSec, reason: "deleted", ...overrides };
}

export function buildGearMapping(overrides: Partial<GearMapping> = {}): GearMapping {
  return { gearId: "b1", name: "Enduro bike", bikeId: null, isIgnored: false, ...overrides };
}

/** The default bike has BIKE_ID. */
export function buildBikeAssignment(overrides: Partial<BikeAssignment> = {}): BikeAssignment {
  const bikes = [buildBike(), SECOND_BIKE];
  return { user: { defaultBikeId: null }, bikes, gearMappings: [], ...overrides };
}

export function buildRideLog(overrides: Partial<RideLog> = {}): RideLog {
  return { ...EMPTY_RIDE_LOG, ...overrides };
}

function applyPatchesOfType<Entry extends Ride | HiddenImport>(
  type: RecordType,
  entries: readonly Entry[],
  patches: readonly Patch[],
): Entry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const patch of patches.filter((candidate) => candidate.type === type)) {
    if (patch.operation === "delete") entriesById.delete(patch.id);
    else entriesById.set(patch.id, { ...entriesById.get(patch.id), ...patch.fields } as Entry);
  }
  return [...entriesById.values()];
}

export function applyRideLogPatches(log: RideLog, patches: readonly Patch[]): RideLog {
  return {
    ...log,
    rides: applyPatchesOfType("ride", log.rides, patches),
    hiddenImports: applyPatchesOfType("hiddenImport", log.hiddenImports, patches),
  };
}

/** Returns the log after the import of `batch`, whose source defaults to Strava. */
export function importBatch(
  storedRecords: Partial<RideLog>,
  batch: Partial<ImportBatch>,
  assignment: Partial<BikeAssignment> = {},
): RideLog {
  const log = buildRideLog(storedRecords);
  const { patches } = planImport(
    { source: "strava", activities: [], deletedExternalIds: [], ...batch },
    log,
    buildBikeAssignment(assignment),
    randomUUID,
  );
  return applyRideLogPatches(log, patches);
}
