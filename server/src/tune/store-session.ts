import { ApiError } from "@detent/domain/api";
import type { TuneSession, User } from "@detent/domain/records";
import {
  acceptsUserMessage,
  FREE_TUNES_PER_MONTH,
  hasRemainingTunes,
  incrementTuneCount,
} from "@detent/domain/tune";

import { getSqlState } from "../db/database.ts";
import type { AppDependencies } from "../dependencies.ts";
import { getRecord } from "../records/read-records.ts";
import { writeRecords, type RecordWriter } from "../records/record-writer.ts";

const FOREIGN_KEY_VIOLATION = "23503";

export function assertRemainingTunes(user: User, now: Date): void {
  if (hasRemainingTunes(user, now)) return;
  const message = `tunesUsedThisMonth has reached the free limit of ${FREE_TUNES_PER_MONTH}`;
  throw new ApiError("tune_limit_reached", message);
}

/** Throwing rolls the session's write back. */
async function consumeTune(writer: RecordWriter, now: Date): Promise<void> {
  assertRemainingTunes(writer.user, now);
  await writer.updateRecord("user", writer.userId, incrementTuneCount(writer.user, now));
}

/**
 * Stores the reply to the user's message for `questionNumber`, and counts a proposal with changes
 * under the same lock. Returns the stored session, which is a concurrent request's if that was first.
 */
export async function storeSession(
  { database, getNow }: Pick<AppDependencies, "database" | "getNow">,
  userId: string,
  session: TuneSession,
  questionNumber: number,
): Promise<TuneSession> {
  try {
    return await writeRecords(database, userId, async (writer) => {
      const createdCount = await writer.createRecords("tuneSession", [session]);
      if (createdCount === 0) {
        const stored = await getRecord(writer.transaction, userId, "tuneSession", session.id);
        if (!acceptsUserMessage(stored, questionNumber)) return stored;
        await writer.updateRecord("tuneSession", session.id, session);
      }
      if (session.conclusion?.kind === "changes") await consumeTune(writer, getNow());
      return session;
    });
  } catch (error) {
    if (getSqlState(error) !== FOREIGN_KEY_VIOLATION) throw error;
    throw new ApiError("not_found", `bike ${session.bikeId} was deleted during the request`);
  }
}
