import type { RecordsByType, RecordType } from "@detent/domain/records";
import { sql, type SQL } from "drizzle-orm";

import { getRecordColumns, getRecordTable } from "../records/record-tables.ts";

/**
 * Builds a subquery whose one value is the list of matching records, so that a statement can read
 * several tables. `clauses` follows FROM and must restrict the rows to one user.
 */
export function buildRecordListSubquery<Type extends RecordType>(
  type: Type,
  clauses: SQL,
): SQL<RecordsByType[Type][]> {
  const columns = Object.entries(getRecordColumns(type));
  const fields = sql.join(
    columns.map(([name, column]) => sql`${column} as ${sql.identifier(name)}`),
    sql`, `,
  );

  function decodeRecord(row: Record<string, unknown>): object {
    return Object.fromEntries(
      columns.map(([name, column]) => [
        name,
        row[name] === null ? null : column.mapFromDriverValue(row[name]),
      ]),
    );
  }

  return sql`(
    select coalesce(json_agg(record), '[]')
    from (select ${fields} from ${getRecordTable(type)} ${clauses}) as record
  )`.mapWith((rows: Record<string, unknown>[]) => rows.map(decodeRecord) as RecordsByType[Type][]);
}
