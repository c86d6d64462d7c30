import { RECORD_SCHEMAS, type RecordsByType, type RecordType } from "@detent/domain/records";
import { and, eq, getTableColumns, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import { bikes, components } from "../db/tables/bikes.ts";
import { hiddenImports, integrations } from "../db/tables/imports.ts";
import { rides } from "../db/tables/rides.ts";
import { serviceItems, serviceLogs } from "../db/tables/service.ts";
import { sagMeasurements, setupActivations, setups, tuneSessions } from "../db/tables/setups.ts";
import { users } from "../db/tables/users.ts";

/** The `satisfies` clause fails to compile when a table lacks a field of its record. */
export const RECORD_TABLES = {
  user: users,
  bike: bikes,
  component: components,
  setup: setups,
  setupActivation: setupActivations,
  sagMeasurement: sagMeasurements,
  tuneSession: tuneSessions,
  ride: rides,
  serviceItem: serviceItems,
  serviceLog: serviceLogs,
  integration: integrations,
  hiddenImport: hiddenImports,
} satisfies { [Type in RecordType]: { $inferSelect: RecordsByType[Type] } };

type RecordTable = PgTable & Record<"id" | "revision" | "fieldEditTimes", PgColumn>;

/** Returns the table of `type`, typed with only the columns that every record table has. */
export function getRecordTable(type: RecordType): RecordTable {
  return RECORD_TABLES[type];
}

/** Returns the columns that make up the record, without those that never leave the server. */
export function getRecordColumns(type: RecordType): Record<string, PgColumn> {
  const columns = Object.entries(getTableColumns(getRecordTable(type)));
  return Object.fromEntries(columns.filter(([name]) => name in RECORD_SCHEMAS[type].fields));
}

/** Restricts `condition` to the rows of `type` that belong to `userId`. */
export function scopeToUser(type: RecordType, userId: string, condition?: SQL): SQL | undefined {
  const ownerColumn = type === "user" ? users.id : RECORD_TABLES[type].userId;
  return and(eq(ownerColumn, userId), condition);
}
