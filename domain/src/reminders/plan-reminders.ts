import { addDays } from "date-fns/addDays";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";

import { compareTimestamps, type BikeRecords } from "../records/index.ts";
import {
  compareUrgency,
  listAccountServiceProgress,
  type ServiceProgress,
} from "../service/index.ts";
import { buildReminderContent, type ReminderContent } from "./reminder-content.ts";
import {
  indexSentRecords,
  isSentForCurrentCycle,
  type ReminderRecord,
} from "./reminder-records.ts";

/** Local time. */
const DAY_REMINDER_HOUR = 9;
/** iOS discards pending notifications beyond this count. */
const MAX_SCHEDULED_NOTIFICATIONS = 64;

interface PlannedNotification extends ReminderContent {
  id: string;
  /** Null presents the notification immediately. */
  triggerAt: string | null;
}

export interface ReminderPlan {
  notifications: PlannedNotification[];
  /** Sent notifications that still apply. Any other that is not in `notifications` is obsolete. */
  retainedIds: string[];
  /** To store once the plan is applied, and to pass to the next call. */
  records: ReminderRecord[];
}

interface PendingReminder {
  /** As it will be at triggerAt. */
  progress: ServiceProgress;
  triggerAt: string;
}

type ProgressGroup = [ServiceProgress, ...ServiceProgress[]];

/** Returns undefined for an item that only further rides can make due. */
function findPendingReminder(progress: ServiceProgress, now: Date): PendingReminder | undefined {
  const immediateReminder = { progress, triggerAt: now.toISOString() };
  if (progress.intervals.some(({ unit, status }) => unit === "seconds" && status !== "ok"))
    return immediateReminder;

  const days = progress.intervals.find(({ unit }) => unit === "days");
  if (!days) return undefined;
  const triggerDate = setHours(
    startOfDay(addDays(now, days.threshold - days.used)),
    DAY_REMINDER_HOUR,
  );
  if (triggerDate <= now) return immediateReminder;
  return {
    progress: { ...progress, intervals: [{ ...days, used: days.threshold }] },
    triggerAt: triggerDate.toISOString(),
  };
}

/** Returns the groups by triggerAt, earliest first, each with its most urgent item first. */
function groupByTrigger(reminders: readonly PendingReminder[]): [string, ProgressGroup][] {
  const sortedReminders = [...reminders].sort(
    (left, right) =>
      compareTimestamps(left.triggerAt, right.triggerAt) ||
      compareUrgency(left.progress, right.progress),
  );
  const groups = new Map<string, ProgressGroup>();
  for (const { triggerAt, progress } of sortedReminders) {
    const group = groups.get(triggerAt);
    if (group) group.push(progress);
    else groups.set(triggerAt, [progress]);
  }
  return [...groups];
}

/** The same cycles give the same id, so that a plan applied twice presents one notification. */
function buildNotificationId(group: ProgressGroup): string {
  const [firstCycleKey] = group
    .map(({ serviceItem: { id, intervalHours, intervalDays }, lastDoneAt }) =>
      [id, lastDoneAt, intervalHours, intervalDays].join("_"),
    )
    .sort();
  return [firstCycleKey, group.length].join("_");
}

/** Plans the notifications that should exist on this device: at most one reminder for each service cycle. */
export function planReminders(
  bikes: readonly BikeRecords[],
  storedRecords: readonly ReminderRecord[],
  now: Date,
): ReminderPlan {
  const sentRecords = indexSentRecords(storedRecords, now);
  const plan: ReminderPlan = {
    notifications: [],
    retainedIds: [],
    records: [...sentRecords.values()],
  };

  const pendingReminders: PendingReminder[] = [];
  for (const bikeRecords of bikes) {
    for (const progress of listAccountServiceProgress([bikeRecords], now)) {
      const sentRecord = sentRecords.get(progress.serviceItem.id);
      if (sentRecord && isSentForCurrentCycle(sentRecord, progress, bikeRecords)) {
        if (progress.status !== "ok") plan.retainedIds.push(sentRecord.notificationId);
        continue;
      }
      const pendingReminder = findPendingReminder(progress, now);
      if (pendingReminder) pendingReminders.push(pendingReminder);
    }
  }

  // Groups beyond the limit get no record, so a later plan schedules them.
  for (const [triggerAt, group] of groupByTrigger(pendingReminders).slice(
    0,
    MAX_SCHEDULED_NOTIFICATIONS,
  )) {
    const notificationId = buildNotificationId(group);
    const reminderSent = triggerAt === now.toISOString();
    plan.notifications.push({
      id: notificationId,
      ...buildReminderContent(group),
      triggerAt: reminderSent ? null : triggerAt,
    });
    for (const { serviceItem, lastDoneAt } of group) {
      const { id: serviceItemId, intervalHours, intervalDays } = serviceItem;
      plan.records.push({
        serviceItemId,
        lastDoneAt,
        intervalHours,
        intervalDays,
        notificationId,
        triggerAt,
        reminderSent,
      });
    }
  }
  return plan;
}
