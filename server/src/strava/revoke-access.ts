import { eq } from "drizzle-orm";

import { stravaConnections } from "../db/tables/strava.ts";
import type { AppDependencies } from "../dependencies.ts";
import { enqueueJob } from "./jobs.ts";
import { revokeToken } from "./oauth.ts";

/**
 * Deletes the user's Strava tokens, if any, and revokes them. When Strava fails, a job repeats the
 * revocation, so an outage blocks neither disconnecting nor account deletion.
 */
export async function revokeStravaAccess(
  { database, keyring, logger, strava }: AppDependencies,
  userId: string,
): Promise<void> {
  const [connection] = await database
    .delete(stravaConnections)
    .where(eq(stravaConnections.userId, userId))
    .returning();
  if (!connection || !strava) return;

  const encryptedToken = connection.encryptedRefreshToken;
  try {
    await revokeToken(strava, await keyring.decryptText(encryptedToken));
  } catch (error) {
    logger.warn({ error }, "revoking the Strava token failed");
    await enqueueJob(database, "revokeStravaToken", { encryptedToken });
  }
}
