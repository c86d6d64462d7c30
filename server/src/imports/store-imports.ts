import { randomUUID } from "node:crypto";

import type { ImportResult } from "@detent/domain/api";
import {
  buildDuplicateRemovalPatches,
  planImport,
  type BikeAssignment,
  type GearMapping,
  type ImportBatch,
} from "@detent/domain/imports";
import type { RecordType } from "@detent/domain/records";
import type { Patch } from "@detent/domain/sync";
import { and, eq, inArray } from "drizzle-orm";

import { listRecords } from "../records/read-records.ts";
import type { RecordWriter } from "../records/record-writer.ts";
import { listRideLogEntries, loadRideLog } from "./load-ride-log.ts";

const IMPORT_RECORD_TYPES: RecordType[] = ["ride", "hiddenImport"];

export async function loadBikeAssignment(
  { transaction, user }: RecordWriter,
  gearMappings: readonly GearMapping[],
): Promise<BikeAssignment> {
  return { user, bikes: await listRecords(transaction, user.id, "bike"), gearMappings };
}

/** A gear mapping or a disconnection makes the same change to many rides, which one statement can write. */
function groupByFields<Fields>(updates: readonly { id: string; fields: Fields }[]) {
  const groups = new Map<string, { ids: string[]; fields: Fields }>();
  for (const { id, fields } of updates) {
    const key = JSON.stringify(fields);
    const group = groups.get(key) ?? { ids: [], fields };
    group.ids.push(id);
    groups.set(key, group);
  }
  return groups.values();
}

/** Writes patches of rides and hidden imports. Unlike a device's patches, they mark no field as edited. */
export async function writeImportPatches(
  writer: RecordWriter,
  patches: readonly Patch[],
): Promise<void> {
  for (const type of IMPORT_RECORD_TYPES) {
    const typePatches = patches.filter((patch) => patch.type === type);
    const deletions = typePatches.filter((patch) => patch.operation === "delete");
    const updates = typePatches.filter((patch) => patch.operation === "update");
    const creations = typePatches.filter((patch) => patch.operation === "create");

    // A deletion can free an externalId that an update or a creation takes.
    await writer.deleteRecords(
      type,
      deletions.map(({ id }) => id),
    );
    for (const { ids, fields } of groupByFields(updates))
      await writer.updateRecords(type, ids, fields);
    await writer.createRecords(
      type,
      creations.map(({ fields }) => fields),
    );
  }
}

export async function storeImportBatch(
  writer: RecordWriter,
  batch: ImportBatch,
  gearMappings: readonly GearMapping[],
): Promise<ImportResult> {
  const { source, activities, deletedExternalIds } = batch;
  const externalIds = [...activities.map(({ externalId }) => externalId), ...deletedExternalIds];
  const storedEntries = await listRideLogEntries(writer.transaction, writer.userId, (table) =>
    and(eq(table.source, source), inArray(table.externalId, externalIds)),
  );

  const assignment = await loadBikeAssignment(writer, gearMappings);
  const log = await loadRideLog(writer, [
    ...storedEntries,
    ...activities.map(({ details }) => details),
  ]);
  const { patches, ...result } = planImport(batch, log, assignment, randomUUID);
  await writeImportPatches(writer, patches);
  return result;
}

/**
 * Removes the duplicates around the rides that `writer` has written. A device cannot see a ride
 * that Strava or another device stored while it was offline.
 */
export async function removeSyncedDuplicates(writer: RecordWriter): Promise<void> {
  const writtenRides = writer.written.ride ?? [];
  const log = await loadRideLog(writer, writtenRides);
  await writeImportPatches(writer, buildDuplicateRemovalPatches(writtenRides, log, randomUUID));
}
