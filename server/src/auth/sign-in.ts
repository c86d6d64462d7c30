import type { SignInResponse } from "@detent/domain/api";
import { eq } from "drizzle-orm";

import type { Queryable } from "../db/database.ts";
import { users } from "../db/tables/users.ts";
import { getRecord } from "../records/read-records.ts";
import { createSession } from "./sessions.ts";

/** Starts a session for a normalized address whose ownership is proven. A new address gets an account. */
export async function signInByEmail(
  queryable: Queryable,
  email: string,
  now: Date,
): Promise<SignInResponse> {
  const createdRows = await queryable
    .insert(users)
    .values({ email, revision: 1, latestRevision: 1, createdAt: now.toISOString() })
    .onConflictDoNothing()
    .returning({ id: users.id });
  const [userRow] = await queryable
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  if (!userRow) throw new Error("the user was deleted during sign-in");

  return {
    token: await createSession(queryable, userRow.id, now),
    user: await getRecord(queryable, userRow.id, "user", userRow.id),
    isNewUser: createdRows.length > 0,
  };
}
