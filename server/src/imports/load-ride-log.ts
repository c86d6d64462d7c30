import {
  calculateRideLogRange,
  EMPTY_RIDE_LOG,
  getLatestUtcOffsetSec,
  type RideLog,
} from "@detent/domain/imports";
import { and, between, eq, type SQL } from "drizzle-orm";

import type { Queryable } from "../db/database.ts";
import { hiddenImports } from "../db/tables/imports.ts";
import { rides } from "../db/tables/rides.ts";
import { listRecords } from "../records/read-records.ts";
import { scopeToUser } from "../records/record-tables.ts";
import type { RecordWriter } from "../records/record-writer.ts";

export type RideLogTable = typeof rides | typeof hiddenImports;

/** Lists the user's rides and hidden imports that meet the same condition. */
export function listRideLogEntries(
  queryable: Queryable,
  userId: string,
  buildCondition: (table: RideLogTable) => SQL | undefined,
): Promise<{ externalId: string | null; startAt: string }[]> {
  const selectEntries = (table: RideLogTable) =>
    queryable
      .select({ externalId: table.externalId, startAt: table.startAt })
      .from(table)
      .where(and(eq(table.userId, userId), buildCondition(table)));
  return selectEntries(rides).unionAll(selectEntries(hiddenImports));
}

/** Loads only the days around `entries`, so that the cost does not grow with the user's history. */
export async function loadRideLog(
  { transaction, userId }: RecordWriter,
  entries: readonly { startAt: string }[],
): Promise<RideLog> {
  const range = calculateRideLogRange(entries.map(({ startAt }) => startAt));
  if (!range) return EMPTY_RIDE_LOG;
  const integrations = await listRecords(transaction, userId, "integration");
  // A user who never connected a provider has no imports.
  if (integrations.length === 0) return EMPTY_RIDE_LOG;

  const matchRange = (table: RideLogTable) => between(table.startAt, range.from, range.to);
  const rideRows = await transaction
    .select()
    .from(rides)
    .where(scopeToUser("ride", userId, matchRange(rides)));
  return {
    rides: rideRows.map(({ userId, revision, fieldEditTimes, setupId, ...ride }) => ride),
    hiddenImports: await listRecords(
      transaction,
      userId,
      "hiddenImport",
      matchRange(hiddenImports),
    ),
    editedFieldNames: new Map(rideRows.map((row) => [row.id, Object.keys(row.fieldEditTimes)])),
    utcOffsetSec: getLatestUtcOffsetSec(integrations),
  };
}
