import { ApiError } from "@detent/domain/api";
import type { RecordsByType, RecordType } from "@detent/domain/records";
import { eq, type SQL } from "drizzle-orm";

import type { Queryable } from "../db/database.ts";
import { getRecordColumns, getRecordTable, scopeToUser } from "./record-tables.ts";

export async function listRecords<Type extends RecordType>(
  queryable: Queryable,
  userId: string,
  type: Type,
  condition?: SQL,
): Promise<RecordsByType[Type][]> {
  const rows: object[] = await queryable
    .select(getRecordColumns(type))
    .from(getRecordTable(type))
    .where(scopeToUser(type, userId, condition));
  // RECORD_TABLES checks at compile time that these columns have the record's field types.
  return rows as RecordsByType[Type][];
}

export async function findRecord<Type extends RecordType>(
  queryable: Queryable,
  userId: string,
  type: Type,
  id: string,
): Promise<RecordsByType[Type] | undefined> {
  const [record] = await listRecords(queryable, userId, type, eq(getRecordTable(type).id, id));
  return record;
}

/** Throws `not_found` when the user has no such record. */
export async function getRecord<Type extends RecordType>(
  queryable: Queryable,
  userId: string,
  type: Type,
  id: string,
): Promise<RecordsByType[Type]> {
  const record = await findRecord(queryable, userId, type, id);
  if (!record) throw new ApiError("not_found", `${type} ${id} does not exist`);
  return record;
}
