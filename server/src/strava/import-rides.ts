import type { ImportResult } from "@detent/domain/api";
import { buildImportStatus, type StravaActivity } from "@detent/domain/imports";
import { compareTimestamps, type Integration } from "@detent/domain/records";

import type { AppDependencies } from "../dependencies.ts";
import { storeImportBatch } from "../imports/store-imports.ts";
import { writeRecords, type RecordWriter } from "../records/record-writer.ts";
import { fetchStravaBatch, type StravaBatch } from "./fetch-batch.ts";
import { enqueueJob, type ImportJob } from "./jobs.ts";
import { assertSubscription, getConnectedIntegration } from "./preconditions.ts";
import { StravaError, StravaRateLimitError } from "./request.ts";

function findLatestUtcOffsetSec(activities: StravaActivity[]): number | null {
  const latestRide = activities
    // A virtual ride has the time zone of its virtual course.
    .filter(({ isOutdoorRide }) => isOutdoorRide)
    .sort((left, right) => compareTimestamps(left.details.startAt, right.details.startAt))
    .at(-1);
  return latestRide?.utcOffsetSec ?? null;
}

/** The integration is read again under the user's lock, because another request can have changed it. */
async function storeStravaBatch(writer: RecordWriter, batch: StravaBatch): Promise<ImportResult> {
  const integration = await getConnectedIntegration(writer.transaction, writer.userId);
  const knownGearIds = integration.gearMappings.map(({ gearId }) => gearId);
  const newMappings = batch.newGearMappings.filter(({ gearId }) => !knownGearIds.includes(gearId));
  const gearMappings = [...integration.gearMappings, ...newMappings];
  const utcOffsetSec = findLatestUtcOffsetSec(batch.activities) ?? integration.utcOffsetSec;

  await writer.updateRecord("integration", integration.id, { gearMappings, utcOffsetSec });
  return storeImportBatch(writer, batch, gearMappings);
}

async function updateStatus(writer: RecordWriter, status: Partial<Integration>): Promise<void> {
  const { id } = await getConnectedIntegration(writer.transaction, writer.userId);
  await writer.updateRecord("integration", id, status);
}

/**
 * Reads from Strava without a lock, then stores the whole batch in one transaction, so a failed
 * read stores nothing and concurrent imports store each ride once.
 */
export async function importStravaRides(
  dependencies: AppDependencies,
  job: ImportJob,
): Promise<ImportResult> {
  const { database, logger, getNow } = dependencies;
  const { userId } = job;
  await assertSubscription(dependencies, userId);
  const integration = await getConnectedIntegration(database, userId);
  const now = getNow();
  // lastSyncAt sets the next window, so the status describes only imports of the regular window.
  const isRegularWindow = job.activityId === undefined && job.startedAfter === undefined;

  try {
    const batch = await fetchStravaBatch(dependencies, job, integration);
    return await writeRecords(database, userId, async (writer) => {
      const result = await storeStravaBatch(writer, batch);
      if (isRegularWindow) await updateStatus(writer, buildImportStatus(result.errorCode, now));
      return result;
    });
  } catch (error) {
    if (!(error instanceof StravaError)) throw error;
    logger.warn({ error }, "the Strava import failed");
    if (isRegularWindow || error.code === "access_revoked") {
      const status = buildImportStatus(error.code, now);
      await writeRecords(database, userId, (writer) => updateStatus(writer, status));
    }
    if (error instanceof StravaRateLimitError) {
      await enqueueJob(database, "importStravaRides", job, error.calculateResetTime(getNow()));
    }
    return { importedCount: 0, errorCode: error.code };
  }
}
