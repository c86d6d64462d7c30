import type { Adapters } from "@/platform/adapters";

import { importHealthRides } from "./health/import-health-rides";
import { refreshReminders } from "./reminders/refresh-reminders";
import type { SessionManager } from "./session-manager";

/** Runs with the app closed, so that a ride recorded elsewhere can still trigger its reminder. */
export async function runBackgroundRefresh(
  sessionManager: SessionManager,
  adapters: Adapters,
): Promise<void> {
  const session = await sessionManager.restoreSession();
  if (!session) return;

  // The import and the reminders work offline, so a failed sync does not stop them.
  await session.syncRecords().catch(() => undefined);
  await importHealthRides(session, adapters, "background");
  await refreshReminders(session, adapters);
  if (session.store.outbox.pendingMutations.length > 0) await session.syncRecords();
}
