import { ApiError } from "@detent/domain/api";
import { getTableName, inArray } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { rateLimits } from "../db/tables/rate-limits.ts";
import type { AppDependencies } from "../dependencies.ts";

const WINDOW_SEC = 3600;

export const HOURLY_RATE_LIMITS = {
  signInCodePerEmail: 10,
  // Mobile carriers put many phones behind one address.
  signInPerClient: 300,
  advicePerUser: 300,
  // An import takes two or more reads, and Strava allows all users together 100 in 15 minutes.
  providerCallPerUser: 20,
  receiptPerUser: 120,
} as const;

type RateLimitDependencies = Pick<AppDependencies, "database" | "keyring">;

/** Counts one request of `subject`, which is stored only as a hash. Throws `rate_limited` over the limit. */
export async function consumeRateLimit(
  { database, keyring }: RateLimitDependencies,
  limitName: keyof typeof HOURLY_RATE_LIMITS,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: HOURLY_RATE_LIMITS[limitName],
    duration: WINDOW_SEC,
  });
  try {
    await limiter.consume(keyring.hashText(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      "rate_limited",
      `${limitName} exceeded, retry in ${Math.ceil(error.msBeforeNext / 1000)} s`,
    );
  }
}

export async function deleteRateLimits(
  { database, keyring }: RateLimitDependencies,
  subject: string,
): Promise<void> {
  const keys = Object.keys(HOURLY_RATE_LIMITS).map(
    (limitName) => `${limitName}:${keyring.hashText(subject)}`,
  );
  await database.delete(rateLimits).where(inArray(rateLimits.key, keys));
}
