import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase, PgTransactionConfig } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";

export type Database = NodePgDatabase & { $client: pg.Pool };
/** A database or a transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;
const CONNECTION_TIMEOUT_MS = 10_000;

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners, a PostgreSQL restart raises an unhandled "error" event.
  const logConnectionError = (error: Error) => logger.warn({ error }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** A Drizzle instance caches its column names, so each connection keeps one. */
const drizzleByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

/** Replaces `database.transaction`, which never releases its connection when BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Queryable) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  const connection = drizzleByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  drizzleByClient.set(client, connection);
  try {
    return await connection.transaction(callback, config);
  } finally {
    client.release();
  }
}

/** Returns the SQLSTATE of a failed query, or undefined for any other error. */
export function getSqlState(error: unknown): string | undefined {
  return error instanceof Error && error.cause instanceof pg.DatabaseError
    ? error.cause.code
    : undefined;
}
