import type { ReminderPlan } from "@detent/domain/reminders";

import type { LocalNotification, NotificationAdapter } from "@/platform/notifications";

const COMPARED_FIELDS = ["id", "title", "body", "path", "triggerAt"] as const;

function includesNotification(
  list: readonly LocalNotification[],
  notification: LocalNotification,
): boolean {
  return list.some((entry) =>
    COMPARED_FIELDS.every((field) => entry[field] === notification[field]),
  );
}

/** Makes the system's notifications match `plan`. It compares with the system, so it is safe to repeat. */
export async function applyReminderPlan(
  adapter: NotificationAdapter,
  { notifications, retainedIds }: ReminderPlan,
): Promise<void> {
  const scheduled = await adapter.listScheduled();
  const presentedIds = await adapter.listPresentedIds();

  for (const notification of scheduled) {
    // Android's inexact alarms can leave a notification scheduled after its trigger time.
    if (retainedIds.includes(notification.id) || includesNotification(notifications, notification))
      continue;
    await adapter.cancelScheduled(notification.id);
  }

  const currentIds = [...retainedIds, ...notifications.map(({ id }) => id)];
  for (const id of presentedIds) {
    if (!currentIds.includes(id)) await adapter.dismissPresented(id);
  }

  for (const notification of notifications) {
    if (presentedIds.includes(notification.id) || includesNotification(scheduled, notification))
      continue;
    await adapter.scheduleNotification(notification);
  }
}
