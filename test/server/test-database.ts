import { randomUUID } from "node:crypto";

import { dropDatabase, ensureDatabase } from "@/dev/server/databases";

/** Creates an empty database with a unique name on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const databaseName = `detent_test_${randomUUID().slice(0, 8)}`;
  return {
    databaseUrl: await ensureDatabase(databaseName),
    drop: () => dropDatabase(databaseName),
  };
}
