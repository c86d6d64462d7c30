import {
  authorizeStravaEndpoint,
  connectStravaEndpoint,
  disconnectStravaEndpoint,
  getActivityAccess,
  importStravaEndpoint,
  mapStravaGearEndpoint,
  type CarriedHours,
  type GearTarget,
  type ImportResult,
} from "@detent/domain/api";
import {
  buildDisconnectedIntegration,
  previewStravaRemoval,
  type StravaRemovalPreview,
} from "@detent/domain/imports";
import { INTEGRATION_IDS } from "@detent/domain/records";
import { buildCreatePatch, buildUpdatePatch } from "@detent/domain/sync";

import type { AuthBrowser } from "@/platform/auth-browser";

import {
  HEALTH_UNREADABLE_RESULT,
  importHealthRides,
  type HealthAdapters,
} from "../health/import-health-rides";
import { IS_AUTHORIZED_KEY } from "../health/storage-keys";
import type { RecordStore } from "../record-store";
import { runBetweenSyncs } from "../run-between-syncs";
import type { Session } from "../session";

/** Resolves to null when the user cancels on Strava's page. */
export async function connectStrava(
  { api, syncRecords }: Session,
  authBrowser: AuthBrowser,
): Promise<{ includesPrivateRides: boolean } | null> {
  const { redirectUri } = authBrowser;
  const { authorizationUrl } = await api.callEndpoint(authorizeStravaEndpoint, { redirectUri });
  const returnUrl = await authBrowser.openUrl(authorizationUrl);
  if (returnUrl === null) return null;

  const { code, state = "", scope = "" } = Object.fromEntries(new URL(returnUrl).searchParams);
  if (!code) return null;
  await api.callEndpoint(connectStravaEndpoint, { code, state, scope });
  await syncRecords();
  return { includesPrivateRides: getActivityAccess(scope) === "all" };
}

export function importStravaRides(session: Session): Promise<ImportResult> {
  return runBetweenSyncs(session, () => session.api.callEndpoint(importStravaEndpoint, {}));
}

export async function mapStravaGear(
  session: Session,
  gearId: string,
  target: GearTarget,
): Promise<void> {
  await runBetweenSyncs(session, () =>
    session.api.callEndpoint(mapStravaGearEndpoint, target, gearId),
  );
}

/** Syncs first, so that the preview includes the rides that the server imported by itself. */
export async function loadStravaRemovalPreview({
  store,
  syncRecords,
}: Session): Promise<StravaRemovalPreview> {
  await syncRecords();
  return previewStravaRemoval(store.records.getValue(), store.createPatchContext());
}

export async function disconnectStrava(
  session: Session,
  serviceItems: CarriedHours[],
): Promise<void> {
  await runBetweenSyncs(session, () =>
    session.api.callEndpoint(disconnectStravaEndpoint, { serviceItems }),
  );
}

/**
 * Asks for permission, which each iPhone grants separately, then turns import on and imports.
 * A failed authorization changes nothing.
 */
export async function startHealthImport(
  session: Session,
  adapters: HealthAdapters,
): Promise<ImportResult | null> {
  if (!(await adapters.health?.requestAuthorization())) return HEALTH_UNREADABLE_RESULT;
  await session.storage.writeValue(IS_AUTHORIZED_KEY, true);
  await session.store.savePatches([
    buildCreatePatch("integration", buildDisconnectedIntegration("health")),
    buildUpdatePatch("integration", INTEGRATION_IDS.health, { connected: true }),
  ]);
  return importHealthRides(session, adapters);
}

/** The rides that are already imported stay. */
export function stopHealthImport(store: RecordStore): Promise<void> {
  const fields = { connected: false, lastErrorCode: null };
  return store.savePatches([buildUpdatePatch("integration", INTEGRATION_IDS.health, fields)]);
}
