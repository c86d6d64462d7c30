import { ApiError } from "@detent/domain/api";
import { RECORD_TYPES, type RecordType } from "@detent/domain/records";
import { SYNC_LIMITS, type RecordChange, type SyncResponse } from "@detent/domain/sync";
import { and, between, eq, sql } from "drizzle-orm";

import { runTransaction, type Database, type Queryable } from "../db/database.ts";
import { tombstones } from "../db/tables/tombstones.ts";
import { users } from "../db/tables/users.ts";
import { listRecords } from "../records/read-records.ts";
import { getRecordTable, scopeToUser } from "../records/record-tables.ts";

type ChangePage = Omit<SyncResponse, "rejections">;

/** Inclusive at both ends. */
interface RevisionRange {
  first: number;
  last: number;
}

async function readSyncPosition(queryable: Queryable, userId: string) {
  const [position] = await queryable
    .select({ latestRevision: users.latestRevision, latestEditedAt: users.latestEditedAt })
    .from(users)
    .where(eq(users.id, userId));
  if (!position) throw new ApiError("unauthorized", `user ${userId} does not exist`);
  return position;
}

function matchRevisions(type: RecordType, range: RevisionRange) {
  return between(getRecordTable(type).revision, range.first, range.last);
}

/** One query that saves reading the tables without a change, which are most of them. */
async function listChangedTypes(
  queryable: Queryable,
  userId: string,
  range: RevisionRange,
): Promise<RecordType[]> {
  const typeQueries = RECORD_TYPES.map((type) => {
    const condition = scopeToUser(type, userId, matchRevisions(type, range));
    return sql`(select ${type}::text as type from ${getRecordTable(type)} where ${condition} limit 1)`;
  });
  const { rows } = await queryable.execute<{ type: RecordType }>(
    sql.join(typeQueries, sql` union all `),
  );
  return rows.map(({ type }) => type);
}

async function listChanges(
  queryable: Queryable,
  userId: string,
  range: RevisionRange,
): Promise<RecordChange[]> {
  const deletions = await queryable
    .select({ type: tombstones.type, id: tombstones.id })
    .from(tombstones)
    .where(
      and(eq(tombstones.userId, userId), between(tombstones.revision, range.first, range.last)),
    );
  const changes: RecordChange[] = deletions.map((deletion) => ({ ...deletion, record: null }));

  for (const type of await listChangedTypes(queryable, userId, range)) {
    for (const record of await listRecords(queryable, userId, type, matchRevisions(type, range))) {
      changes.push({ type, id: record.id, record });
    }
  }
  return changes;
}

/** Reads the records changed after `cursor`. Each has its own revision, so a revision range bounds the page. */
export async function readChangePage(
  database: Database,
  userId: string,
  cursor: number,
): Promise<ChangePage> {
  const position = await readSyncPosition(database, userId);
  if (position.latestRevision === cursor) {
    return { changes: [], cursor, hasMore: false, latestEditedAt: position.latestEditedAt };
  }

  return runTransaction(
    database,
    async (transaction) => {
      const { latestRevision, latestEditedAt } = await readSyncPosition(transaction, userId);
      // A cursor is ahead of the server after a restore from a backup. That device reads everything again.
      const first = cursor > latestRevision ? 1 : cursor + 1;
      const last = Math.min(first + SYNC_LIMITS.recordsPerPage - 1, latestRevision);
      const changes = await listChanges(transaction, userId, { first, last });
      return { changes, cursor: last, hasMore: last < latestRevision, latestEditedAt };
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}
