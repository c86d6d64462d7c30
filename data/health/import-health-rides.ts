import type { ImportErrorCode, ImportResult } from "@detent/domain/api";
import {
  buildImportStatus,
  calculateImportStart,
  parseHealthWorkout,
  planHealthImport,
} from "@detent/domain/imports";
import { hasActiveSubscription, INTEGRATION_IDS } from "@detent/domain/records";
import { buildChangedFieldPatches, SYNC_LIMITS } from "@detent/domain/sync";

import type { Adapters } from "@/platform/adapters";

import type { Session } from "../session";
import { TaskQueue } from "../task-queue";
import { reportDeletedWorkouts } from "./report-deletions";

export type HealthAdapters = Pick<Adapters, "health" | "getNow">;

/** Closing the permission sheet returns the app to the foreground, which starts a second import. */
const importQueue = new TaskQueue();

async function runImport(
  session: Session,
  { health, getNow }: HealthAdapters,
): Promise<ImportResult | null> {
  const { store } = session;
  const now = getNow();
  const integration = store.findRecord("integration", INTEGRATION_IDS.health);
  if (!health || !integration?.connected) return null;
  if (!hasActiveSubscription(store.records.getValue().user, now)) return null;
  const saveStatus = (errorCode: ImportErrorCode | null) =>
    store.savePatches(
      buildChangedFieldPatches("integration", integration, buildImportStatus(errorCode, now)),
    );

  const importStart = calculateImportStart(integration.lastSyncAt, now);
  // A query fails while the phone is locked, and until this phone has asked for permission.
  const workouts = await health.listWorkouts(importStart, now.toISOString()).catch(() => null);
  if (session.signal.aborted) return null;
  if (!workouts) {
    await saveStatus("health_unreadable");
    return { importedCount: 0, errorCode: "health_unreadable" };
  }

  const activities = workouts.flatMap((workout) => parseHealthWorkout(workout) ?? []);
  const { patches, ...result } = planHealthImport(
    store.records.getValue(),
    activities,
    store.createPatchContext(),
  );
  for (let index = 0; index < patches.length; index += SYNC_LIMITS.patchesPerRequest) {
    await store.savePatches(patches.slice(index, index + SYNC_LIMITS.patchesPerRequest));
  }
  await saveStatus(result.errorCode);
  await reportDeletedWorkouts(session, activities);
  return result;
}

/** Imports into the local store, so it works offline. Resolves to null while import is off or unavailable. */
export function importHealthRides(
  session: Session,
  adapters: HealthAdapters,
): Promise<ImportResult | null> {
  return importQueue.runTask(() => runImport(session, adapters));
}
