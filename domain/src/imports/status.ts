import type { ImportErrorCode } from "../api/index.ts";
import {
  compareTimestamps,
  INTEGRATION_IDS,
  type AccountRecords,
  type Integration,
} from "../records/index.ts";
import type { ImportSource } from "./activity.ts";

export function buildDisconnectedIntegration(provider: ImportSource): Integration {
  return {
    id: INTEGRATION_IDS[provider],
    provider,
    connected: false,
    lastSyncAt: null,
    lastErrorCode: null,
    utcOffsetSec: null,
    gearMappings: [],
  };
}

export function getIntegration(
  { integrations }: AccountRecords,
  provider: ImportSource,
): Integration {
  return (
    integrations.find((integration) => integration.provider === provider) ??
    buildDisconnectedIntegration(provider)
  );
}

/** Returns the offset of the provider that imported last. It is 0 only before any ride is imported. */
export function getLatestUtcOffsetSec(integrations: readonly Integration[]): number {
  const latestIntegration = integrations
    .filter(({ utcOffsetSec }) => utcOffsetSec !== null)
    .sort((left, right) => compareTimestamps(left.lastSyncAt ?? "", right.lastSyncAt ?? ""))
    .at(-1);
  return latestIntegration?.utcOffsetSec ?? 0;
}

/** A failed import keeps lastSyncAt, so the next one covers the same days. */
export function buildImportStatus(
  errorCode: ImportErrorCode | null,
  now: Date,
): Partial<Integration> {
  if (errorCode === null) return { lastSyncAt: now.toISOString(), lastErrorCode: null };
  if (errorCode === "access_revoked") return { connected: false, lastErrorCode: errorCode };
  return { lastErrorCode: errorCode };
}
