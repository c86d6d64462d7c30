import type { Database } from "@/server/src/db/database";

/** Returns the rows of every table in every schema as JSON text, by qualified table name. */
export async function dumpTables({ $client }: Database): Promise<Map<string, string>> {
  const { rows: tables } = await $client.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  const dump = new Map<string, string>();
  for (const { name } of tables) {
    dump.set(name, JSON.stringify((await $client.query(`select * from ${name}`)).rows));
  }
  return dump;
}

export async function listTablesContaining(
  database: Database,
  searchTexts: string[],
): Promise<string[]> {
  return [...(await dumpTables(database))]
    .filter(([, rowsJson]) => searchTexts.some((searchText) => rowsJson.includes(searchText)))
    .map(([tableName]) => tableName);
}
