import { planReminders, type ReminderRecord } from "@detent/domain/reminders";

import type { Adapters } from "@/platform/adapters";

import { readPreferences } from "../preferences";
import type { Session } from "../session";
import { applyReminderPlan } from "./apply-plan";

const RECORDS_KEY = "reminders";

type ReminderAdapters = Pick<Adapters, "notifications" | "storage" | "getNow">;

const sessionsWithAbortListener = new WeakSet<Session>();

async function canSendReminders(
  session: Session,
  { notifications, storage }: ReminderAdapters,
): Promise<boolean> {
  const { areRemindersEnabled } = await readPreferences(storage);
  const permission = await notifications.getPermission();
  return areRemindersEnabled && permission === "granted" && !session.signal.aborted;
}

async function updateReminders(session: Session, adapters: ReminderAdapters): Promise<void> {
  const canSend = await canSendReminders(session, adapters);
  // A partial sync can hold the rides of a cycle without the service that ended it.
  if (canSend && !session.store.hasCompleteRecords) return;

  const storedRecords = ((await session.storage.readValue(RECORDS_KEY)) ?? []) as ReminderRecord[];
  // A plan for no bikes cancels every notification and keeps only the records of those already sent.
  const bikes = canSend ? session.store.records.getValue().bikes : [];
  const plan = planReminders(bikes, storedRecords, adapters.getNow());

  // The records are stored last, so that an interruption leads to a retry and not to a lost reminder.
  await applyReminderPlan(adapters.notifications, plan);
  if (JSON.stringify(plan.records) !== JSON.stringify(storedRecords))
    await session.storage.writeValue(RECORDS_KEY, plan.records);
}

/** Plans and applies this device's reminders. After the first call, the end of the session cancels them. */
export function refreshReminders(session: Session, adapters: ReminderAdapters): Promise<void> {
  const enqueueUpdate = () =>
    session.reminderQueue.runTask(() => updateReminders(session, adapters));
  if (!sessionsWithAbortListener.has(session)) {
    sessionsWithAbortListener.add(session);
    session.signal.addEventListener("abort", () => void enqueueUpdate());
  }
  return enqueueUpdate();
}
