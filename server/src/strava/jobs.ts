import { sql } from "drizzle-orm";
import { object, string, type InferType } from "yup";

import type { Queryable } from "../db/database.ts";

/** With graphile-worker's exponential backoff, the last attempt runs after about 16 hours. */
const MAX_ATTEMPT_COUNT = 12;

export const importJobSchema = object({
  userId: string().required(),
  /** Restricts the import to one activity. */
  activityId: string(),
  /** Replaces the start of the regular import window. */
  startedAfter: string(),
});
export type ImportJob = InferType<typeof importJobSchema>;

export const revocationJobSchema = object({ encryptedToken: string().required() });

interface JobPayloads {
  importStravaRides: ImportJob;
  revokeStravaToken: InferType<typeof revocationJobSchema>;
}

/** Replaces a pending job with the same task and payload. Without `runAt`, the job runs at once. */
export async function enqueueJob<TaskName extends keyof JobPayloads>(
  queryable: Queryable,
  taskName: TaskName,
  payload: JobPayloads[TaskName],
  runAt?: Date,
): Promise<void> {
  const jobKey = [taskName, ...Object.values(payload).sort()].join(":");
  await queryable.execute(sql`
    select graphile_worker.add_job(
      ${taskName},
      ${JSON.stringify(payload)}::json,
      run_at => ${runAt?.toISOString() ?? null},
      max_attempts => ${MAX_ATTEMPT_COUNT},
      job_key => ${jobKey}
    )`);
}
