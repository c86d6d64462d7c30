import type { Database } from "@/server/src/db/database";

/** Returns the rows of every table in every schema as sorted JSON lines, by qualified table name. */
export async function dumpTables({ $client }: Database): Promise<Map<string, string>> {
  const { rows: tables } = await $client.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const dump = new Map<string, string>();
  for (const { name } of tables) {
    const { rows } = await $client.query(`select * from ${name}`);
    dump.set(
      name,
      rows
        .map((row) => JSON.stringify(row))
        .sort()
        .join("\n"),
    );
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
