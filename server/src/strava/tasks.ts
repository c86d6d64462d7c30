import { ApiError } from "@detent/domain/api";
import { hasActiveSubscription } from "@detent/domain/records";
import { addSeconds } from "date-fns";
import { and, eq } from "drizzle-orm";
import type { TaskList } from "graphile-worker";

import { integrations } from "../db/tables/imports.ts";
import { users } from "../db/tables/users.ts";
import type { AppDependencies } from "../dependencies.ts";
import { importStravaRides } from "./import-rides.ts";
import { enqueueJob, importJobSchema, revocationJobSchema, type ImportJob } from "./jobs.ts";
import { revokeToken } from "./oauth.ts";
import { getStravaConfig } from "./preconditions.ts";
import { StravaError } from "./request.ts";

/** With `fill`, a run that was missed while no worker ran is made up at the next start. */
export const STRAVA_CRONTAB = "30 0 * * * enqueueStravaImports ?fill=1d";

/** An import takes two reads, so this interval stays within the limit of 100 reads in 15 minutes. */
const MAX_IMPORT_INTERVAL_SEC = 30;
const DAILY_RUN_DURATION_SEC = 20 * 3600;

/** Catches the changes whose webhook event was missed. */
async function enqueueDailyImports({ database, getNow }: AppDependencies): Promise<void> {
  const now = getNow();
  const connectedUsers = await database
    .select({
      userId: users.id,
      isSubscriber: users.isSubscriber,
      subscriptionExpiresAt: users.subscriptionExpiresAt,
    })
    .from(integrations)
    .innerJoin(users, eq(users.id, integrations.userId))
    .where(and(eq(integrations.provider, "strava"), eq(integrations.connected, true)));
  const subscribers = connectedUsers.filter((user) => hasActiveSubscription(user, now));

  const intervalSec = Math.min(
    MAX_IMPORT_INTERVAL_SEC,
    DAILY_RUN_DURATION_SEC / subscribers.length,
  );
  for (const [index, { userId }] of subscribers.entries()) {
    await enqueueJob(
      database,
      "importStravaRides",
      { userId },
      addSeconds(now, index * intervalSec),
    );
  }
}

/** graphile-worker repeats a job that throws, with exponential backoff. */
async function runImportJob(dependencies: AppDependencies, job: ImportJob): Promise<void> {
  try {
    const { errorCode } = await importStravaRides(dependencies, job);
    if (errorCode === "provider_unavailable") throw new StravaError(errorCode, "the import failed");
  } catch (error) {
    // An ApiError means that the user unsubscribed, disconnected or was deleted, which no retry changes.
    if (!(error instanceof ApiError)) throw error;
  }
}

export function createStravaTasks(dependencies: AppDependencies): TaskList {
  return {
    enqueueStravaImports: () => enqueueDailyImports(dependencies),
    importStravaRides: (payload) =>
      runImportJob(dependencies, importJobSchema.validateSync(payload)),
    revokeStravaToken: async (payload) => {
      const { encryptedToken } = revocationJobSchema.validateSync(payload);
      await revokeToken(
        getStravaConfig(dependencies),
        await dependencies.keyring.decryptText(encryptedToken),
      );
    },
  };
}
