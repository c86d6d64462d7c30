import { ApiError } from "@detent/domain/api";
import {
  BIKE_CHILD_TYPES,
  type RecordsByType,
  type RecordType,
  type User,
} from "@detent/domain/records";
import { eq, inArray, sql } from "drizzle-orm";

import type { FieldEditTimes } from "../db/columns.ts";
import { runTransaction, type Database, type Queryable } from "../db/database.ts";
import { tombstones } from "../db/tables/tombstones.ts";
import { users } from "../db/tables/users.ts";
import { refreshDerivedColumns, type WrittenRecords } from "./derived-columns.ts";
import { getRecordColumns, getRecordTable, RECORD_TABLES, scopeToUser } from "./record-tables.ts";

/** Keeps the widest table's insert under PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_INSERT = 1000;

function* splitIntoBatches<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    yield rows.slice(index, index + ROWS_PER_INSERT);
  }
}

/** Writes one user's records and gives each change the next revision. See `writeRecords`. */
class RecordWriter {
  written: WrittenRecords = {};
  readonly userId: string;

  constructor(
    readonly transaction: Queryable,
    /** The user's row as it was when the lock was taken. */
    readonly user: User,
    public latestRevision: number,
    public latestEditedAt: string | null,
  ) {
    this.userId = user.id;
  }

  /** Skips a record whose id or other unique key exists. Returns the number created. */
  async createRecords<Type extends RecordType>(
    type: Type,
    records: readonly RecordsByType[Type][],
  ): Promise<number> {
    let createdCount = 0;
    for (const batch of splitIntoBatches(records)) {
      const createdRows = await this.transaction
        .insert(getRecordTable(type))
        .values(
          batch.map((record) => ({
            ...record,
            userId: this.userId,
            revision: ++this.latestRevision,
          })),
        )
        .onConflictDoNothing()
        .returning(getRecordColumns(type));
      this.trackRows(type, createdRows);
      createdCount += createdRows.length;
    }
    return createdCount;
  }

  updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    fields: Partial<RecordsByType[Type]> & { fieldEditTimes?: FieldEditTimes },
  ): Promise<void> {
    return this.updateRecords(type, [id], fields);
  }

  /** Writes the same `fields` to every record of `ids`. Each record gets a revision of its own. */
  async updateRecords<Type extends RecordType>(
    type: Type,
    ids: string[],
    fields: Partial<RecordsByType[Type]>,
  ): Promise<void> {
    const table = getRecordTable(type);
    for (const batch of splitIntoBatches(ids)) {
      const revision = sql`${this.latestRevision}::bigint + array_position(${sql.param(batch)}::uuid[], ${table.id})`;
      this.latestRevision += batch.length;
      const updatedRows = await this.transaction
        .update(table)
        .set({ ...fields, revision })
        .where(scopeToUser(type, this.userId, inArray(table.id, batch)))
        .returning(getRecordColumns(type));
      this.trackRows(type, updatedRows);
    }
  }

  /** Replaces the record, and for a bike each record that belongs to it, with a tombstone. */
  async deleteRecord(type: RecordType, id: string): Promise<void> {
    if (type === "bike") await this.createChildTombstones(id);
    await this.deleteRecords(type, [id]);
  }

  /** Replaces each record with a tombstone. A bike needs `deleteRecord`, for its children. */
  async deleteRecords(type: RecordType, ids: string[]): Promise<void> {
    const table = getRecordTable(type);
    for (const batch of splitIntoBatches(ids)) {
      const deletedRows = await this.transaction
        .delete(table)
        .where(scopeToUser(type, this.userId, inArray(table.id, batch)))
        .returning(getRecordColumns(type));
      this.trackRows(type, deletedRows);
    }
    await this.createTombstones(type, ids);
  }

  /** Rolls back what `callback` wrote when it throws, and leaves the transaction usable. */
  async runInSavepoint(callback: () => Promise<void>): Promise<void> {
    const { written, latestRevision } = this;
    try {
      await this.transaction.transaction(callback);
    } catch (error) {
      this.written = written;
      this.latestRevision = latestRevision;
      throw error;
    }
  }

  /** The foreign keys delete the rows themselves. */
  private async createChildTombstones(bikeId: string): Promise<void> {
    for (const type of BIKE_CHILD_TYPES) {
      const table = RECORD_TABLES[type];
      const childRows = await this.transaction
        .select({ id: table.id })
        .from(table)
        .where(scopeToUser(type, this.userId, eq(table.bikeId, bikeId)));
      await this.createTombstones(
        type,
        childRows.map(({ id }) => id),
      );
    }
  }

  private async createTombstones(type: RecordType, ids: string[]): Promise<void> {
    for (const batch of splitIntoBatches(ids)) {
      await this.transaction
        .insert(tombstones)
        .values(
          batch.map((id) => ({ userId: this.userId, type, id, revision: ++this.latestRevision })),
        )
        .onConflictDoNothing();
    }
  }

  private trackRows(type: RecordType, rows: object[]): void {
    this.written = { ...this.written, [type]: [...(this.written[type] ?? []), ...rows] };
  }
}

export type { RecordWriter };

/**
 * The one path for writing synced records. It runs `callback` in a transaction that holds the
 * user's row lock, so revisions commit in order and a sync cursor never skips one.
 */
export function writeRecords<Result>(
  database: Database,
  userId: string,
  callback: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const [userRow] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, userId))
      .for("no key update");
    if (!userRow) throw new ApiError("unauthorized", `user ${userId} does not exist`);

    const writer = new RecordWriter(
      transaction,
      userRow,
      userRow.latestRevision,
      userRow.latestEditedAt,
    );
    const result = await callback(writer);

    const { latestRevision, latestEditedAt } = writer;
    if (latestRevision !== userRow.latestRevision) {
      await refreshDerivedColumns(writer, writer.written);
      await transaction
        .update(users)
        .set({ latestRevision, latestEditedAt })
        .where(eq(users.id, userId));
    }
    return result;
  });
}
