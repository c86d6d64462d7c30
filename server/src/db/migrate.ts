import { fileURLToPath } from "node:url";

import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";

import type { Database } from "./database.ts";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../drizzle", import.meta.url));
const MIGRATION_LOCK_ID = 1;

/** Migrates the tables and the job queue. An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const lockClient = await database.$client.connect();
  try {
    await lockClient.query("select pg_advisory_lock($1)", [MIGRATION_LOCK_ID]);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client });
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
}
