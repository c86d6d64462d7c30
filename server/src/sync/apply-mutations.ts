import { ApiError } from "@detent/domain/api";
import { validatePatch, type Mutation, type MutationRejection } from "@detent/domain/sync";

import { getSqlState, type Database } from "../db/database.ts";
import { removeSyncedDuplicates } from "../imports/store-imports.ts";
import { writeRecords, type RecordWriter } from "../records/record-writer.ts";
import { applyPatch } from "./apply-patch.ts";

const FOREIGN_KEY_VIOLATION = "23503";
const DATA_EXCEPTION_CLASS = "22";

/** Returns the ApiError for a fault in the mutation, or undefined for a fault that a retry can fix. */
function findRejectionCause(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const sqlState = getSqlState(error);
  if (sqlState === FOREIGN_KEY_VIOLATION)
    return new ApiError("not_found", "a patch references a record that does not exist");
  if (sqlState?.startsWith(DATA_EXCEPTION_CLASS))
    return new ApiError("invalid_request", `a value cannot be stored (SQLSTATE ${sqlState})`);
  return undefined;
}

async function applyMutation(
  writer: RecordWriter,
  { patches, editedAt }: Mutation,
  now: Date,
): Promise<void> {
  for (const patch of patches) validatePatch(patch, writer.user, now);
  await writer.runInSavepoint(async () => {
    for (const patch of patches) await applyPatch(writer, patch, editedAt);
  });
  if (editedAt > (writer.latestEditedAt ?? "")) writer.latestEditedAt = editedAt;
}

/** Applies each mutation whole or not at all, in order, and returns those that were rejected. */
export async function applyMutations(
  database: Database,
  userId: string,
  mutations: Mutation[],
  now: Date,
): Promise<MutationRejection[]> {
  if (mutations.length === 0) return [];
  return writeRecords(database, userId, async (writer) => {
    const rejections: MutationRejection[] = [];
    for (const mutation of mutations) {
      try {
        await applyMutation(writer, mutation, now);
      } catch (error) {
        const cause = findRejectionCause(error);
        if (!cause) throw error;
        rejections.push({ mutationId: mutation.id, error: cause.toJSON() });
      }
    }
    await removeSyncedDuplicates(writer);
    return rejections;
  });
}
