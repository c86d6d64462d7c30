import pg from "pg";

import { DATABASE_URL } from "../settings";

const CONNECTION_TIMEOUT_MS = 5000;

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl("postgres"),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates a database on the server at DATABASE_URL unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const { rowCount } = await runAdminQuery("select from pg_database where datname = $1", [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
}
