import { eq, sql } from "drizzle-orm";

import { runTransaction } from "../db/database.ts";
import { signInCodes } from "../db/tables/auth.ts";
import { users } from "../db/tables/users.ts";
import type { AppDependencies } from "../dependencies.ts";
import { deleteRateLimits } from "../http/rate-limits.ts";
import { revokeProviderTokens } from "../oauth/identities.ts";
import { revokeStravaAccess } from "../strava/revoke-access.ts";

/** Logs failures instead of throwing, so that an unreachable provider cannot block a deletion. */
async function revokeAllProviderTokens(
  dependencies: AppDependencies,
  userId: string,
): Promise<void> {
  const { oauthProviders, logger } = dependencies;
  const revocations = [
    revokeStravaAccess(dependencies, userId),
    ...oauthProviders.map((provider) => revokeProviderTokens(dependencies, provider, userId)),
  ];
  const logFailure = (error: unknown) => logger.warn({ error }, "revoking a provider token failed");
  await Promise.all(revocations.map((revocation) => revocation.catch(logFailure)));
}

/** Foreign keys cascade from `users` to everything except sign-in codes, queued jobs and rate limits. */
export async function deleteAccount(dependencies: AppDependencies, userId: string): Promise<void> {
  const { database, keyring } = dependencies;
  await revokeAllProviderTokens(dependencies, userId);

  const deletedUser = await runTransaction(database, async (transaction) => {
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (!user) return undefined;
    await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.emailHash, keyring.hashText(user.email)));
    // graphile-worker's public `jobs` view has no payload column.
    await transaction.execute(
      sql`delete from graphile_worker._private_jobs where payload ->> 'userId' = ${userId}`,
    );
    return user;
  });
  if (!deletedUser) return;

  await deleteRateLimits(dependencies, deletedUser.id);
  await deleteRateLimits(dependencies, deletedUser.email);
}
