import {
  calculateRideLogRanges,
  type ImportSource,
  type RideLog,
  type TimeRange,
} from "@detent/domain/imports";
import { and, between, eq, gt, inArray, or, type SQL } from "drizzle-orm";

import type { Queryable } from "../db/database.ts";
import { hiddenImports } from "../db/tables/imports.ts";
import { rides } from "../db/tables/rides.ts";
import { stravaConnections } from "../db/tables/strava.ts";
import { listRecords } from "../records/read-records.ts";
import { scopeToUser } from "../records/record-tables.ts";
import type { RecordWriter } from "../records/record-writer.ts";

type ImportTable = typeof rides | typeof hiddenImports;

/** Builds the same condition for rides and for hidden imports. */
type ImportFilter = (table: ImportTable) => SQL | undefined;

function matchRanges(table: ImportTable, ranges: TimeRange[]): SQL | undefined {
  return or(...ranges.map(({ from, to }) => between(table.startAt, from, to)));
}

/** True for every ride of the user. It lets a condition on startAt use rides_start_index. */
async function matchUserBikes(queryable: Queryable, userId: string): Promise<SQL> {
  const bikes = await listRecords(queryable, userId, "bike");
  return inArray(
    rides.bikeId,
    bikes.map(({ id }) => id),
  );
}

/** Lists the externalId of each ride and hidden import of `source` that starts after `since`. */
export async function listExternalIdsSince(
  queryable: Queryable,
  userId: string,
  source: ImportSource,
  since: string,
): Promise<string[]> {
  const matchesRides = and(await matchUserBikes(queryable, userId), gt(rides.startAt, since));
  const records = [
    ...(await listRecords(queryable, userId, "ride", matchesRides)),
    ...(await listRecords(queryable, userId, "hiddenImport", gt(hiddenImports.startAt, since))),
  ];
  return records
    .filter((record) => record.source === source)
    .flatMap(({ externalId }) => externalId ?? []);
}

export async function listStartTimes(
  { transaction, userId }: RecordWriter,
  buildCondition: ImportFilter,
): Promise<string[]> {
  const selectStartTimes = (table: ImportTable) =>
    transaction
      .select({ startAt: table.startAt })
      .from(table)
      .where(and(eq(table.userId, userId), buildCondition(table)));
  const rows = await selectStartTimes(rides).unionAll(selectStartTimes(hiddenImports));
  return rows.map(({ startAt }) => startAt);
}

/** Loads only the days around `startTimes`, so that the cost does not grow with the user's history. */
export async function loadRideLog(
  { transaction, userId }: RecordWriter,
  startTimes: readonly string[],
): Promise<RideLog> {
  if (startTimes.length === 0) {
    return { rides: [], hiddenImports: [], editedFieldNames: new Map(), utcOffsetSec: null };
  }
  const ranges = calculateRideLogRanges(startTimes);
  const matchesBikes = await matchUserBikes(transaction, userId);
  const rideRows = await transaction
    .select()
    .from(rides)
    .where(scopeToUser("ride", userId, and(matchesBikes, matchRanges(rides, ranges.rides))));
  const [connection] = await transaction
    .select({ utcOffsetSec: stravaConnections.utcOffsetSec })
    .from(stravaConnections)
    .where(eq(stravaConnections.userId, userId));

  return {
    rides: rideRows.map(({ userId, revision, fieldEditTimes, setupId, ...ride }) => ride),
    hiddenImports: await listRecords(
      transaction,
      userId,
      "hiddenImport",
      matchRanges(hiddenImports, ranges.hiddenImports),
    ),
    editedFieldNames: new Map(rideRows.map((row) => [row.id, Object.keys(row.fieldEditTimes)])),
    utcOffsetSec: connection?.utcOffsetSec ?? null,
  };
}
