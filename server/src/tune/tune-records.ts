import { RECENT_RIDE_COUNT, RECENT_SETUP_COUNT } from "@detent/domain/advice";
import { ApiError } from "@detent/domain/api";
import type { BikeRecords, User } from "@detent/domain/records";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { Database } from "../db/database.ts";
import { bikes, components } from "../db/tables/bikes.ts";
import { rides } from "../db/tables/rides.ts";
import { sagMeasurements, setupActivations, setups, tuneSessions } from "../db/tables/setups.ts";
import { users } from "../db/tables/users.ts";
import { buildRecordListSubquery } from "./record-list-subquery.ts";

/** More than the context takes, because it skips rides without feedback. */
const RIDE_LIMIT = 4 * RECENT_RIDE_COUNT;
const SAG_MEASUREMENT_LIMIT = 20;

export interface TuneRecords {
  user: User;
  /** What `buildAdviceContext` needs, and the requested session if it is stored. */
  records: BikeRecords;
}

export type TuneRecordsReader = (
  ids: Record<"userId" | "bikeId" | "sessionId", string>,
) => Promise<TuneRecords>;

const userId = sql.placeholder("userId");
const bikeId = sql.placeholder("bikeId");
const sessionId = sql.placeholder("sessionId");

function matchBike(table: Record<"userId" | "bikeId", PgColumn>): SQL {
  return sql`where ${table.userId} = ${userId} and ${table.bikeId} = ${bikeId}`;
}

function matchLatest(
  table: Record<"userId" | "bikeId" | "id", PgColumn>,
  timestampColumn: PgColumn,
  rowCount: number,
): SQL {
  // A literal limit lets PostgreSQL reuse one plan for every execution.
  const limit = sql.raw(String(rowCount));
  return sql`${matchBike(table)} order by ${timestampColumn} desc, ${table.id} desc limit ${limit}`;
}

const latestActivation = matchLatest(setupActivations, setupActivations.activatedAt, 1);
const recentSetups = matchLatest(setups, setups.createdAt, RECENT_SETUP_COUNT);
const recentSag = matchLatest(sagMeasurements, sagMeasurements.measuredAt, SAG_MEASUREMENT_LIMIT);
const setupAndParentIds = sql`unnest(array[${setups.id}, ${setups.parentSetupId}])`;

const contextSetups = sql`where ${setups.userId} = ${userId} and ${setups.id} = any(array(
  (select ${setupActivations.setupId} from ${setupActivations} ${latestActivation})
  union all (select ${sagMeasurements.setupId} from ${sagMeasurements} ${recentSag})
  union all (select ${setupAndParentIds} from (select * from ${setups} ${recentSetups}) as ${setups})
  union all (select ${setupAndParentIds} from ${setups} ${matchBike(setups)} and ${setups.outcome} = 'worse')
))`;

const contextSessions = sql`where ${tuneSessions.userId} = ${userId} and ${tuneSessions.id} = any(
  array(select ${setups.tuneSessionId} from ${setups} ${recentSetups}) || ${sessionId}::uuid
)`;

/** Prepares one statement, so that a read takes one round trip and sees one snapshot. */
export function createTuneRecordsReader(database: Database): TuneRecordsReader {
  const statement = database
    .select({
      user: users,
      bike: bikes,
      components: buildRecordListSubquery(
        "component",
        sql`${matchBike(components)} and ${components.removedAt} is null`,
      ),
      setups: buildRecordListSubquery("setup", contextSetups),
      setupActivations: buildRecordListSubquery("setupActivation", latestActivation),
      sagMeasurements: buildRecordListSubquery("sagMeasurement", recentSag),
      tuneSessions: buildRecordListSubquery("tuneSession", contextSessions),
      rides: buildRecordListSubquery("ride", matchLatest(rides, rides.startAt, RIDE_LIMIT)),
    })
    .from(bikes)
    .innerJoin(users, eq(users.id, bikes.userId))
    .where(and(eq(bikes.userId, userId), eq(bikes.id, bikeId)))
    .prepare("read_tune_records");

  return async (ids) => {
    const [row] = await statement.execute(ids);
    if (!row) throw new ApiError("not_found", `bike ${ids.bikeId} does not exist`, "bikeId");
    const { user, ...records } = row;
    return { user, records: { ...records, serviceItems: [], serviceLogs: [] } };
  };
}
