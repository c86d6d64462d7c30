import { isValidEmail, normalizeEmail, type OAuthSignInResponse } from "@detent/domain/api";
import { and, eq } from "drizzle-orm";

import { signInByEmail } from "../auth/sign-in.ts";
import { runTransaction, type Queryable } from "../db/database.ts";
import { oauthIdentities } from "../db/tables/oauth.ts";
import { users } from "../db/tables/users.ts";
import type { AppDependencies } from "../dependencies.ts";
import { revokeRefreshToken, type VerifiedTokens } from "./provider-client.ts";
import type { OAuthProvider } from "./provider.ts";

type IdentityDependencies = Pick<AppDependencies, "database" | "keyring">;

/** The lock keeps the user from being deleted until the transaction ends. */
async function findLinkedEmail(
  transaction: Queryable,
  provider: OAuthProvider,
  subject: string,
): Promise<string | undefined> {
  const [user] = await transaction
    .select({ email: users.email })
    .from(users)
    .innerJoin(oauthIdentities, eq(oauthIdentities.userId, users.id))
    .where(and(eq(oauthIdentities.provider, provider.name), eq(oauthIdentities.subject, subject)))
    .for("key share", { of: users });
  return user?.email;
}

/**
 * A known subject signs in to its account, and a new one is linked by its email. An unproven email
 * does not even create an account: its real owner would later sign in to that account by code.
 */
export function signInByIdentity(
  { database, keyring }: IdentityDependencies,
  provider: OAuthProvider,
  { claims, refreshToken }: VerifiedTokens,
  now: Date,
): Promise<OAuthSignInResponse> {
  const email = normalizeEmail(claims.email ?? "");
  const isEmailProven = isValidEmail(email) && provider.isEmailProven(claims);

  return runTransaction(database, async (transaction) => {
    const linkedEmail = await findLinkedEmail(transaction, provider, claims.sub);
    if (linkedEmail === undefined && !isEmailProven) return { unverifiedEmail: email };

    const response = await signInByEmail(transaction, linkedEmail ?? email, now);
    const fields = {
      userId: response.user.id,
      encryptedRefreshToken: refreshToken && (await keyring.encryptText(refreshToken)),
    };
    await transaction
      .insert(oauthIdentities)
      .values({ provider: provider.name, subject: claims.sub, ...fields })
      .onConflictDoUpdate({
        target: [oauthIdentities.provider, oauthIdentities.subject],
        set: fields,
      });
    return response;
  });
}

export async function revokeProviderTokens(
  { database, keyring }: IdentityDependencies,
  provider: OAuthProvider,
  userId: string,
): Promise<void> {
  const identities = await database
    .select()
    .from(oauthIdentities)
    .where(and(eq(oauthIdentities.userId, userId), eq(oauthIdentities.provider, provider.name)));
  for (const { encryptedRefreshToken } of identities) {
    if (!encryptedRefreshToken) continue;
    await revokeRefreshToken(provider, await keyring.decryptText(encryptedRefreshToken));
  }
}
