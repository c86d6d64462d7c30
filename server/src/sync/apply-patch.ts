import { ApiError } from "@detent/domain/api";
import type { HiddenImport, RecordType } from "@detent/domain/records";
import type { Patch } from "@detent/domain/sync";
import { and, eq, isNotNull } from "drizzle-orm";

import { rides } from "../db/tables/rides.ts";
import { tombstones } from "../db/tables/tombstones.ts";
import { findRecord, listRecords } from "../records/read-records.ts";
import { RECORD_TABLES, scopeToUser } from "../records/record-tables.ts";
import type { RecordWriter } from "../records/record-writer.ts";

type PatchOf<Operation> = Extract<Patch, { operation: Operation }>;

async function isDeleted(writer: RecordWriter, type: RecordType, id: string): Promise<boolean> {
  const condition = and(
    eq(tombstones.userId, writer.userId),
    eq(tombstones.type, type),
    eq(tombstones.id, id),
  );
  return (await writer.transaction.$count(tombstones, condition)) > 0;
}

async function referencesDeletedBike(
  writer: RecordWriter,
  { fields }: PatchOf<"create" | "update">,
): Promise<boolean> {
  const bikeId = "bikeId" in fields ? fields.bikeId : undefined;
  return bikeId !== undefined && (await isDeleted(writer, "bike", bikeId));
}

async function applyCreatePatch(writer: RecordWriter, patch: PatchOf<"create">): Promise<void> {
  if (await findRecord(writer.transaction, writer.userId, patch.type, patch.id)) return;
  if (await referencesDeletedBike(writer, patch)) {
    // The tombstone makes queued updates of this record no-ops rather than errors.
    await writer.deleteRecord(patch.type, patch.id);
    return;
  }
  await writer.createRecords(patch.type, [patch.fields]);
}

/** Writes the fields for which `editedAt` is later than their last edit. */
async function applyUpdatePatch(
  writer: RecordWriter,
  patch: PatchOf<"update">,
  editedAt: string,
): Promise<void> {
  const table = RECORD_TABLES[patch.type];
  const [row] = await writer.transaction
    .select({ fieldEditTimes: table.fieldEditTimes })
    .from(table)
    .where(scopeToUser(patch.type, writer.userId, eq(table.id, patch.id)));
  if (!row) throw new ApiError("not_found", `${patch.type} ${patch.id} does not exist`, "id");

  const isMoveToDeletedBike = await referencesDeletedBike(writer, patch);
  const fieldEditTimes = { ...row.fieldEditTimes };
  const newerFields: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(patch.fields)) {
    if (name === "bikeId" && isMoveToDeletedBike) continue;
    if (editedAt <= (fieldEditTimes[name] ?? "")) continue;
    newerFields[name] = value;
    fieldEditTimes[name] = editedAt;
  }
  if (Object.keys(newerFields).length === 0) return;
  await writer.updateRecord(patch.type, patch.id, { ...newerFields, fieldEditTimes });
}

/** Records the imported rides that `patch` deletes, so that the next import does not restore them. */
async function hideImportedRides(writer: RecordWriter, patch: PatchOf<"delete">): Promise<void> {
  const idColumn = patch.type === "bike" ? rides.bikeId : rides.id;
  const condition = and(eq(idColumn, patch.id), isNotNull(rides.externalId));
  const hiddenImports: HiddenImport[] = [];
  for (const ride of await listRecords(writer.transaction, writer.userId, "ride", condition)) {
    const { id, source, externalId, gearId, startAt, durationSec } = ride;
    if (source === "manual" || externalId === null) continue;
    hiddenImports.push({ id, source, externalId, gearId, startAt, durationSec, reason: "deleted" });
  }
  await writer.createRecords("hiddenImport", hiddenImports);
}

async function applyDeletePatch(writer: RecordWriter, patch: PatchOf<"delete">): Promise<void> {
  if (patch.type === "bike" || patch.type === "ride") await hideImportedRides(writer, patch);
  await writer.deleteRecord(patch.type, patch.id);
}

/** Applies a validated patch. Applying it again changes nothing, and a deletion wins over any edit. */
export async function applyPatch(
  writer: RecordWriter,
  patch: Patch,
  editedAt: string,
): Promise<void> {
  if (await isDeleted(writer, patch.type, patch.id)) return;
  switch (patch.operation) {
    case "create":
      return applyCreatePatch(writer, patch);
    case "update":
      return applyUpdatePatch(writer, patch, editedAt);
    case "delete":
      return applyDeletePatch(writer, patch);
  }
}
