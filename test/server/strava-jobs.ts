import { vi } from "vitest";

import { startWorker } from "@/server/src/worker";

import type { TestServer } from "./test-server";

const ALL_JOB_IDS = "array(select id from graphile_worker.jobs)";
const JOB_TIMEOUT_MS = 20_000;

export async function listJobs({ dependencies }: TestServer): Promise<{ runAt: Date }[]> {
  const { rows } = await dependencies.database.$client.query<{ runAt: Date }>(
    `select run_at as "runAt" from graphile_worker.jobs`,
  );
  return rows;
}

export async function deleteJobs({ dependencies }: TestServer): Promise<void> {
  await dependencies.database.$client.query(`select graphile_worker.complete_jobs(${ALL_JOB_IDS})`);
}

/** Makes every queued job due, and runs the worker until no job is. */
export async function runJobs({ dependencies }: TestServer): Promise<void> {
  const pool = dependencies.database.$client;
  async function isQueueIdle(): Promise<boolean> {
    const { rowCount } = await pool.query(
      "select id from graphile_worker.jobs where run_at <= now()",
    );
    return rowCount === 0;
  }

  await pool.query(`select graphile_worker.reschedule_jobs(${ALL_JOB_IDS}, run_at => now())`);
  const worker = await startWorker(dependencies);
  await vi.waitUntil(isQueueIdle, JOB_TIMEOUT_MS).finally(() => worker.stop());
}
