import type { HiddenImport, Ride } from "../records/index.ts";
import {
  buildChangedFieldPatches,
  buildCreatePatch,
  buildDeletePatch,
  type Patch,
} from "../sync/index.ts";
import type { ImportSource } from "./activity.ts";
import { isImportedRide, type ImportedRide } from "./imported-ride.ts";
import { groupByLocalDay } from "./matching.ts";

/** The stored records that an import can affect. */
export interface RideLog {
  rides: readonly Ride[];
  hiddenImports: readonly HiddenImport[];
  /** For each ride id, the fields that the user edited. Only the server knows them. */
  editedFieldNames: ReadonlyMap<string, readonly string[]>;
  /** Decides which rides share a local day. */
  utcOffsetSec: number;
}

export const EMPTY_RIDE_LOG: RideLog = {
  rides: [],
  hiddenImports: [],
  editedFieldNames: new Map(),
  utcOffsetSec: 0,
};

function indexById<Entry extends { id: string }>(entries: readonly Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** A mutable copy of a RideLog. The import rules edit it, and `buildPatches` returns the difference. */
export class RideLogDraft {
  readonly rides: Map<string, Ride>;
  readonly hiddenImports: Map<string, HiddenImport>;
  private readonly storedRides: Map<string, Ride>;
  /** Strava's ids are numbers and Health's are UUIDs, so they cannot collide. */
  private readonly storedExternalIds: Set<string | null>;

  constructor(
    readonly log: RideLog,
    readonly createId: () => string,
  ) {
    this.storedRides = indexById(log.rides);
    this.storedExternalIds = new Set(
      [...log.rides, ...log.hiddenImports].map(({ externalId }) => externalId),
    );
    this.rides = indexById(log.rides);
    this.hiddenImports = indexById(log.hiddenImports);
  }

  listImportedRides(source: ImportSource): ImportedRide[] {
    return [...this.rides.values()].filter(isImportedRide).filter((ride) => ride.source === source);
  }

  listHiddenImports(source: ImportSource): HiddenImport[] {
    return [...this.hiddenImports.values()].filter((hidden) => hidden.source === source);
  }

  groupByDay(): { rides: Ride[]; hiddenImports: HiddenImport[] }[] {
    const entries = [...this.rides.values(), ...this.hiddenImports.values()];
    return groupByLocalDay(entries, this.log.utcOffsetSec).map((group) => ({
      rides: group.filter((entry) => "bikeId" in entry),
      hiddenImports: group.filter((entry) => "reason" in entry),
    }));
  }

  isStored(ride: Ride): boolean {
    return this.storedRides.has(ride.id);
  }

  /** True when an earlier import stored the activity, as a ride or as a hidden import. */
  isKnownActivity({ externalId }: { externalId: string }): boolean {
    return this.storedExternalIds.has(externalId);
  }

  /** Returns the fields of `ride` that the user edited. */
  pickEditedFields(ride: Ride): Partial<Omit<Ride, "source" | "externalId">> {
    const editedNames = this.log.editedFieldNames.get(ride.id) ?? [];
    return Object.fromEntries(Object.entries(ride).filter(([name]) => editedNames.includes(name)));
  }

  isMovedByUser(ride: Ride): boolean {
    return "bikeId" in this.pickEditedFields(ride);
  }

  setRide(ride: Ride): void {
    this.rides.set(ride.id, ride);
  }

  hideRide(ride: ImportedRide, reason: HiddenImport["reason"]): void {
    const { source, externalId, gearId, startAt, durationSec } = ride;
    const id = this.createId();
    this.hiddenImports.set(id, { id, source, externalId, gearId, startAt, durationSec, reason });
    this.rides.delete(ride.id);
  }

  /**
   * A device can save only the first patches, so a new ride precedes its hidden duplicate. A hidden
   * import precedes its ride's deletion, which the server would otherwise record as "deleted".
   */
  buildPatches(): Patch[] {
    const rides = diffRecords("ride", this.storedRides, this.rides);
    const hidden = diffRecords(
      "hiddenImport",
      indexById(this.log.hiddenImports),
      this.hiddenImports,
    );
    return [
      ...rides.creations,
      ...hidden.deletions,
      ...hidden.creations,
      ...hidden.updates,
      ...rides.deletions,
      ...rides.updates,
    ];
  }
}

function diffRecords(
  type: "ride" | "hiddenImport",
  storedRecords: ReadonlyMap<string, Ride | HiddenImport>,
  draftRecords: ReadonlyMap<string, Ride | HiddenImport>,
): Record<"creations" | "updates" | "deletions", Patch[]> {
  const creations: Patch[] = [];
  const updates: Patch[] = [];
  for (const record of draftRecords.values()) {
    const storedRecord = storedRecords.get(record.id);
    if (!storedRecord) creations.push(buildCreatePatch(type, record));
    else if (storedRecord !== record)
      updates.push(...buildChangedFieldPatches(type, storedRecord, record));
  }
  const deletedIds = [...storedRecords.keys()].filter((id) => !draftRecords.has(id));
  return { creations, updates, deletions: deletedIds.map((id) => buildDeletePatch(type, id)) };
}
