import type { Patch } from "@detent/domain/sync";

import { refreshReminders } from "@/data/reminders/refresh-reminders";
import type { Session, SessionCredentials } from "@/data/session";

import { createFakeNotifications } from "../fakes/notifications";
import { FakeStorage } from "../fakes/storage";
import { openTestSession } from "./test-session";

/** The real data layer with a clock and a notification centre. Like the app, it refreshes reminders after each step. */
export async function startReminderDevice(
  server: { url: string },
  credentials: SessionCredentials,
  startAt: string,
) {
  let now = new Date(startAt);
  const adapters = {
    storage: new FakeStorage(),
    notifications: createFakeNotifications(),
    getNow: () => now,
  };
  const openSession = (): Promise<Session> => openTestSession(server, credentials, adapters);

  const device = {
    ...adapters,
    session: await openSession(),
    refreshReminders: (): Promise<void> => refreshReminders(device.session, adapters),
    listDeliveredBodies: () => adapters.notifications.delivered.map(({ body }) => body),

    async savePatch(patch: Patch) {
      await device.session.store.savePatches([patch]);
      await device.refreshReminders();
    },

    async syncRecords() {
      await device.session.syncRecords();
      await device.refreshReminders();
    },

    /** The previous session is not closed, because a killed app runs no clean-up. */
    async restartApp() {
      device.session = await openSession();
      await device.refreshReminders();
    },

    /** Sets the clock with the app closed, and delivers the scheduled notifications that are due. */
    setTime(timestamp: string) {
      now = new Date(timestamp);
      adapters.notifications.deliverScheduled(now);
    },
  };
  await device.syncRecords();
  return device;
}
