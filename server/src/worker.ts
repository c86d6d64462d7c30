import { lt, sql } from "drizzle-orm";
import { Logger as WorkerLogger, run, type Runner } from "graphile-worker";

import { sessions, signInCodes } from "./db/tables/auth.ts";
import { oauthRequests } from "./db/tables/oauth.ts";
import { rateLimits } from "./db/tables/rate-limits.ts";
import type { AppDependencies } from "./dependencies.ts";
import { createStravaTasks, STRAVA_CRONTAB } from "./strava/tasks.ts";

const JOB_CONCURRENCY = 2;

async function deleteExpiredRows({ database, getNow }: AppDependencies): Promise<void> {
  const now = getNow();
  await database.delete(sessions).where(lt(sessions.expiresAt, now.toISOString()));
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now.toISOString()));
  await database.delete(oauthRequests).where(lt(oauthRequests.expiresAt, now.toISOString()));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  // graphile-worker keeps a job after its last attempt, and a payload can hold a deleted user's token.
  await database.execute(sql`
    select graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where attempts >= max_attempts)
    )`);
}

/** Runs queued and scheduled jobs. Any number of processes can run it on one database. */
export async function startWorker(dependencies: AppDependencies): Promise<Runner> {
  const runner = await run({
    pgPool: dependencies.database.$client,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // The library's log lines quote error messages, which can contain query parameters.
    logger: new WorkerLogger(() => () => undefined),
    taskList: {
      deleteExpiredRows: () => deleteExpiredRows(dependencies),
      ...createStravaTasks(dependencies),
    },
    crontab: ["17 * * * * deleteExpiredRows", STRAVA_CRONTAB].join("\n"),
  });
  runner.events.on("job:error", ({ job, error }) => {
    dependencies.logger.warn(
      { task: job.task_identifier, attemptCount: job.attempts, error },
      "job failed",
    );
  });
  return runner;
}
