import { ensureDatabase } from "@/dev/server/databases";
import { DEV_DATABASE_NAME } from "@/dev/settings";
import { connectDatabase } from "@/server/src/db/database";
import { createLogger } from "@/server/src/logger";

import { seedTestUser } from "../server/test-server";
import type { TestUserOptions } from "../server/test-users";

/** Stores a user in the preview's database and returns the user's email. */
export async function seedPreviewUser(options: TestUserOptions): Promise<string> {
  const database = connectDatabase(await ensureDatabase(DEV_DATABASE_NAME), createLogger("error"));
  const { user } = await seedTestUser({ database, getNow: () => new Date() }, options);
  await database.$client.end();
  return user.email;
}
