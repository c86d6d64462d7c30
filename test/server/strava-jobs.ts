import { Logger, runOnce } from "graphile-worker";

import { createStravaTasks } from "@/server/src/strava/tasks";

import type { TestServer } from "./test-server";

const ALL_JOB_IDS = "array(select id from graphile_worker.jobs)";

export async function listJobs({ dependencies }: TestServer) {
  const { rows } = await dependencies.database.$client.query<{ runAt: Date; attempts: number }>(
    `select run_at as "runAt", attempts from graphile_worker.jobs order by run_at`,
  );
  return rows;
}

export async function deleteJobs({ dependencies }: TestServer): Promise<void> {
  await dependencies.database.$client.query(`select graphile_worker.complete_jobs(${ALL_JOB_IDS})`);
}

/** Runs every queued job once, whatever its run_at. */
export async function runJobs({ dependencies }: TestServer): Promise<void> {
  const pgPool = dependencies.database.$client;
  await pgPool.query(`select graphile_worker.reschedule_jobs(${ALL_JOB_IDS}, run_at => now())`);
  await runOnce({
    pgPool,
    taskList: createStravaTasks(dependencies),
    noHandleSignals: true,
    logger: new Logger(() => () => undefined),
  });
}
