import type { BikeRecords, ServiceItem } from "../records/index.ts";
import { haveSameIntervals, measureServiceItem, type ServiceProgress } from "../service/index.ts";

/** A reminder that this device scheduled or sent, with the service cycle that it was for. */
export interface ReminderRecord extends Pick<ServiceItem, "intervalHours" | "intervalDays"> {
  serviceItemId: string;
  lastDoneAt: string | null;
  notificationId: string;
  triggerAt: string;
  /** Set once triggerAt has passed, so that a clock set back does not repeat the reminder. */
  reminderSent: boolean;
}

/** Returns the latest sent record of each service item. `records` lists each item's oldest first. */
export function indexSentRecords(
  records: readonly ReminderRecord[],
  now: Date,
): Map<string, ReminderRecord> {
  const nowTimestamp = now.toISOString();
  return new Map(
    records
      .filter(({ reminderSent, triggerAt }) => reminderSent || triggerAt <= nowTimestamp)
      .map((record) => [record.serviceItemId, { ...record, reminderSent: true }]),
  );
}

/**
 * True when `sentRecord` is the reminder of the item's current cycle. An old receipt or a deleted log
 * changes lastDoneAt without starting a cycle: the item was due when the reminder was sent either way.
 */
export function isSentForCurrentCycle(
  sentRecord: ReminderRecord,
  { component, serviceItem, lastDoneAt, status }: ServiceProgress,
  bikeRecords: BikeRecords,
): boolean {
  if (!haveSameIntervals(sentRecord, serviceItem)) return false;
  if (sentRecord.lastDoneAt === lastDoneAt) return true;

  const { triggerAt } = sentRecord;
  if (status === "ok" || (lastDoneAt !== null && lastDoneAt >= triggerAt)) return false;
  const rides = bikeRecords.rides.filter(({ startAt }) => startAt <= triggerAt);
  const progressWhenSent = measureServiceItem(
    { ...bikeRecords, rides },
    component,
    serviceItem,
    new Date(triggerAt),
  );
  return progressWhenSent.status !== "ok";
}
