import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { Bike, BikeRecords, Component, ServiceItem } from "../records/index.ts";
import { listInstalledComponents } from "./components.ts";
import { listActiveServiceItems } from "./items.ts";
import { findLastDoneAt } from "./last-done.ts";
import { calculateDailyRideSeconds, calculateUsedSeconds, SECONDS_PER_HOUR } from "./usage.ts";

export const REMINDER_PERCENT = 90;

/** "dueSoon" runs from the reminder threshold to the end of the interval, inclusive. */
export type ServiceStatus = "ok" | "dueSoon" | "overdue";

const STATUS_RANKS: Record<ServiceStatus, number> = { ok: 0, dueSoon: 1, overdue: 2 };

/** The use of one interval, in whole seconds ridden or in local calendar days. */
export interface IntervalProgress {
  unit: "seconds" | "days";
  used: number;
  total: number;
  /** The value of `used` from which the reminder is due. */
  threshold: number;
  fraction: number;
  status: ServiceStatus;
}

export interface ServiceProgress {
  bike: Bike;
  component: Component;
  serviceItem: ServiceItem;
  lastDoneAt: string | null;
  /** Logged rides plus the priorHours that still count. */
  hoursSinceLast: number;
  /** The item's intervals, most urgent first. */
  intervals: IntervalProgress[];
  fraction: number;
  status: ServiceStatus;
  /** The bike's recent mean, or null with too few recent rides. */
  dailyRideSec: number | null;
}

/** Sort comparator, most urgent first. */
export function compareUrgency(
  left: Pick<IntervalProgress, "status" | "fraction">,
  right: Pick<IntervalProgress, "status" | "fraction">,
): number {
  return STATUS_RANKS[right.status] - STATUS_RANKS[left.status] || right.fraction - left.fraction;
}

function measureInterval(
  interval: Omit<IntervalProgress, "fraction" | "status">,
): IntervalProgress {
  const { used, total, threshold } = interval;
  const fraction = used / total;
  if (used > total) return { ...interval, fraction, status: "overdue" };
  return { ...interval, fraction, status: used >= threshold ? "dueSoon" : "ok" };
}

function measureHours(intervalHours: number, usedSec: number): IntervalProgress {
  const total = Math.round(intervalHours * SECONDS_PER_HOUR);
  const threshold = Math.ceil((total * REMINDER_PERCENT) / 100);
  return measureInterval({ unit: "seconds", used: usedSec, total, threshold });
}

function measureDays(total: number, startAt: string, now: Date): IntervalProgress {
  const used = Math.max(0, differenceInCalendarDays(now, startAt));
  // Below 10 days, 90% rounds up to the due date itself, so the threshold is the day before it.
  const threshold = Math.min(Math.ceil((total * REMINDER_PERCENT) / 100), Math.max(1, total - 1));
  return measureInterval({ unit: "days", used, total, threshold });
}

export function measureServiceItem(
  records: BikeRecords,
  component: Component,
  serviceItem: ServiceItem,
  now: Date,
): Omit<ServiceProgress, "dailyRideSec"> {
  const { intervalHours, intervalDays, createdAt } = serviceItem;
  const lastDoneAt = findLastDoneAt(serviceItem, records.serviceLogs);
  const usedSec = calculateUsedSeconds(records.rides, component, serviceItem, lastDoneAt);

  const intervals: IntervalProgress[] = [];
  if (intervalHours !== null) intervals.push(measureHours(intervalHours, usedSec));
  if (intervalDays !== null)
    intervals.push(measureDays(intervalDays, lastDoneAt ?? createdAt, now));
  intervals.sort(compareUrgency);

  return {
    bike: records.bike,
    component,
    serviceItem,
    lastDoneAt,
    hoursSinceLast: usedSec / SECONDS_PER_HOUR,
    intervals,
    // Two devices can each clear one interval, which leaves none.
    fraction: intervals[0]?.fraction ?? 0,
    status: intervals[0]?.status ?? "ok",
  };
}

/** Lists the progress of every service item on the bike's installed components, most urgent first. */
export function listServiceProgress(records: BikeRecords, now: Date): ServiceProgress[] {
  const dailyRideSec = calculateDailyRideSeconds(records.rides, now);
  return listInstalledComponents(records.components)
    .flatMap((component) =>
      listActiveServiceItems(records, component.id).map((serviceItem) => ({
        ...measureServiceItem(records, component, serviceItem, now),
        dailyRideSec,
      })),
    )
    .sort(compareUrgency);
}
