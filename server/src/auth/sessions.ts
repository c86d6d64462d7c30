import { createHash } from "node:crypto";

import { addDays, differenceInDays } from "date-fns";
import { and, eq, gt } from "drizzle-orm";

import type { Queryable } from "../db/database.ts";
import { sessions } from "../db/tables/auth.ts";
import { generateToken } from "../keyring.ts";

/** Long enough to span an off-season. Use extends it. */
const SESSION_TTL_DAYS = 365;
const RENEWAL_INTERVAL_DAYS = 30;

function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

function calculateExpiry(now: Date): string {
  return addDays(now, SESSION_TTL_DAYS).toISOString();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  queryable: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await queryable
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, expiresAt: calculateExpiry(now) });
  return token;
}

export async function findSessionUserId(
  queryable: Queryable,
  token: string,
  now: Date,
): Promise<string | undefined> {
  const matchesToken = eq(sessions.tokenHash, hashToken(token));
  const [session] = await queryable
    .select()
    .from(sessions)
    .where(and(matchesToken, gt(sessions.expiresAt, now.toISOString())));
  if (!session) return undefined;

  const expiresAt = calculateExpiry(now);
  if (differenceInDays(expiresAt, session.expiresAt) >= RENEWAL_INTERVAL_DAYS) {
    await queryable.update(sessions).set({ expiresAt }).where(matchesToken);
  }
  return session.userId;
}

export async function revokeSession(queryable: Queryable, token: string): Promise<void> {
  await queryable.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
