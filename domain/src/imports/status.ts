import type { ImportErrorCode } from "../api/index.ts";
import { INTEGRATION_IDS, type AccountRecords, type Integration } from "../records/index.ts";
import type { ImportSource } from "./activity.ts";

export function buildDisconnectedIntegration(provider: ImportSource): Integration {
  return {
    id: INTEGRATION_IDS[provider],
    provider,
    connected: false,
    lastSyncAt: null,
    lastErrorCode: null,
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

/** A failed import keeps lastSyncAt, so the next one covers the same days. */
export function buildImportStatus(
  errorCode: ImportErrorCode | null,
  now: Date,
): Partial<Integration> {
  if (errorCode === null) return { lastSyncAt: now.toISOString(), lastErrorCode: null };
  if (errorCode === "access_revoked") return { connected: false, lastErrorCode: errorCode };
  return { lastErrorCode: errorCode };
}
