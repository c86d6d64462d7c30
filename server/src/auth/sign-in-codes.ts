import { randomInt } from "node:crypto";

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from "@detent/domain/api";
import { addMinutes } from "date-fns";
import { and, eq, gt, lt, sql } from "drizzle-orm";

import { signInCodes } from "../db/tables/auth.ts";
import type { AppDependencies } from "../dependencies.ts";

const MAX_ATTEMPT_COUNT = 5;

type CodeDependencies = Pick<AppDependencies, "database" | "keyring" | "getNow">;

/** Returns a new code for `email`. It replaces any earlier code. */
export async function createSignInCode(
  { database, keyring, getNow }: CodeDependencies,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const row = {
    emailHash: keyring.hashText(email),
    codeHash: keyring.hashText(`${email}:${code}`),
    attemptCount: 0,
    expiresAt: addMinutes(getNow(), SIGN_IN_CODE_TTL_MINUTES).toISOString(),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
  return code;
}

/** Returns true once for the correct code. The attempt is counted first, so concurrent guesses share the limit. */
export async function consumeSignInCode(
  { database, keyring, getNow }: CodeDependencies,
  email: string,
  code: string,
): Promise<boolean> {
  const matchesEmail = eq(signInCodes.emailHash, keyring.hashText(email));
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        matchesEmail,
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, getNow().toISOString()),
      ),
    );
  if (attempt.rowCount === 0) return false;

  const deletion = await database
    .delete(signInCodes)
    .where(and(matchesEmail, eq(signInCodes.codeHash, keyring.hashText(`${email}:${code}`))));
  return deletion.rowCount === 1;
}
