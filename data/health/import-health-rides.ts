import type { ImportResult } from "@detent/domain/api";
import {
  buildImportStatus,
  calculateImportStart,
  getDeviceUtcOffsetSec,
  listCreatedRides,
  parseHealthWorkout,
  planHealthImport,
  type Activity,
} from "@detent/domain/imports";
import { hasActiveSubscription, INTEGRATION_IDS, type Integration } from "@detent/domain/records";
import { buildChangedFieldPatches, SYNC_LIMITS } from "@detent/domain/sync";

import type { Adapters } from "@/platform/adapters";

import type { RecordStore } from "../record-store";
import type { Session } from "../session";
import { reportDeletedWorkouts } from "./report-deletions";
import { IS_AUTHORIZED_KEY } from "./storage-keys";

export type HealthAdapters = Pick<Adapters, "health" | "getNow">;
type AppState = "foreground" | "background";

const HEALTH_UNAUTHORIZED_RESULT: ImportResult = {
  importedCount: 0,
  errorCode: "health_unauthorized",
};
export const HEALTH_UNREADABLE_RESULT: ImportResult = {
  importedCount: 0,
  errorCode: "health_unreadable",
};

async function saveActivities(store: RecordStore, activities: Activity[]): Promise<ImportResult> {
  const { patches, errorCode } = planHealthImport(
    store.records.getValue(),
    activities,
    store.createPatchContext(),
  );
  for (let index = 0; index < patches.length; index += SYNC_LIMITS.patchesPerRequest) {
    await store.savePatches(patches.slice(index, index + SYNC_LIMITS.patchesPerRequest));
  }
  // The store ignores the creation of a ride whose deletion is not synced yet.
  const savedRides = listCreatedRides(patches).filter(({ id }) => store.findRecord("ride", id));
  return { importedCount: savedRides.length, errorCode };
}

function saveStatus(
  store: RecordStore,
  integration: Integration,
  { errorCode }: ImportResult,
  now: Date,
): Promise<void> {
  const status = { ...buildImportStatus(errorCode, now), utcOffsetSec: getDeviceUtcOffsetSec(now) };
  return store.savePatches(buildChangedFieldPatches("integration", integration, status));
}

async function runImport(
  session: Session,
  { health, getNow }: HealthAdapters,
  appState: AppState,
): Promise<ImportResult | null> {
  const { store } = session;
  const now = getNow();
  const integration = store.findRecord("integration", INTEGRATION_IDS.health);
  if (!health || !integration?.connected || session.signal.aborted) return null;
  if (!hasActiveSubscription(store.records.getValue().user, now)) return null;

  if (!(await session.storage.readValue(IS_AUTHORIZED_KEY))) {
    await saveStatus(store, integration, HEALTH_UNAUTHORIZED_RESULT, now);
    return HEALTH_UNAUTHORIZED_RESULT;
  }

  const importStart = calculateImportStart(integration.lastSyncAt, now);
  const workouts = await health.listWorkouts(importStart, now.toISOString()).catch(() => null);
  if (!workouts) {
    // Every query fails while the phone is locked, which it usually is during a background task.
    if (appState === "foreground")
      await saveStatus(store, integration, HEALTH_UNREADABLE_RESULT, now);
    return HEALTH_UNREADABLE_RESULT;
  }

  const activities = workouts.flatMap((workout) => parseHealthWorkout(workout) ?? []);
  const result = await saveActivities(store, activities);
  await saveStatus(store, integration, result, now);
  await reportDeletedWorkouts(session, activities, now);
  return result;
}

/** Imports into the local store, so it works offline. Resolves to null while import is off or unavailable. */
export function importHealthRides(
  session: Session,
  adapters: HealthAdapters,
  appState: AppState = "foreground",
): Promise<ImportResult | null> {
  return session.healthImportQueue.runTask(() => runImport(session, adapters, appState));
}
