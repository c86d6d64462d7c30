import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import type { Component, Ride, ServiceItem } from "../records/index.ts";

export const SECONDS_PER_HOUR = 3600;

const MAX_PACE_WINDOW_DAYS = 56;
/** Keeps one long weekend from being extrapolated as a daily habit. */
const MIN_PACE_WINDOW_DAYS = 14;
const MIN_PACE_RIDE_COUNT = 2;

/** Converts to hours with one decimal, rounded down, so that "45 of 50 h" never shows before the reminder is due. */
export function convertToDisplayHours(durationSec: number): number {
  return Math.floor((durationSec * 10) / SECONDS_PER_HOUR) / 10;
}

/** Returns priorHours, or 0 once a service is dated after priorHoursAt. */
export function getEffectivePriorHours(
  serviceItem: ServiceItem,
  lastDoneAt: string | null,
): number {
  return lastDoneAt !== null && lastDoneAt > serviceItem.priorHoursAt ? 0 : serviceItem.priorHours;
}

/** Sums durationSec of the rides that start at or after `since` while `component` is installed. */
export function sumRideSeconds(
  rides: readonly Ride[],
  { installedAt, removedAt }: Component,
  since: string | null,
): number {
  let totalSec = 0;
  for (const { startAt, durationSec } of rides) {
    if (since !== null && startAt < since) continue;
    if (installedAt !== null && startAt < installedAt) continue;
    if (removedAt === null || startAt < removedAt) totalSec += durationSec;
  }
  return totalSec;
}

/**
 * Returns the seconds ridden since lastDoneAt. Imported rides that start before priorHoursAt are part
 * of priorHours, so a first import of past rides does not count those hours twice.
 */
export function calculateUsedSeconds(
  rides: readonly Ride[],
  component: Component,
  serviceItem: ServiceItem,
  lastDoneAt: string | null,
): number {
  const rideSec = sumRideSeconds(rides, component, lastDoneAt);
  const priorSec = Math.round(getEffectivePriorHours(serviceItem, lastDoneAt) * SECONDS_PER_HOUR);
  if (priorSec === 0) return rideSec;

  const priorImports = rides.filter(
    ({ source, startAt }) => source !== "manual" && startAt < serviceItem.priorHoursAt,
  );
  return rideSec + Math.max(0, priorSec - sumRideSeconds(priorImports, component, lastDoneAt));
}

/**
 * Returns the mean seconds ridden per day over the last 8 weeks, or since the bike's first ride when
 * that is more recent. Returns null with fewer than 2 rides in that window.
 */
export function calculateDailyRideSeconds(rides: readonly Ride[], now: Date): number | null {
  const windowStart = subDays(startOfDay(now), MAX_PACE_WINDOW_DAYS - 1).toISOString();
  let firstStartAt = now.toISOString();
  let recentSec = 0;
  let recentRideCount = 0;
  for (const { startAt, durationSec } of rides) {
    if (startAt < firstStartAt) firstStartAt = startAt;
    if (startAt < windowStart) continue;
    recentSec += durationSec;
    recentRideCount += 1;
  }
  if (recentRideCount < MIN_PACE_RIDE_COUNT) return null;

  const historyDays = differenceInCalendarDays(now, firstStartAt) + 1;
  return recentSec / Math.min(MAX_PACE_WINDOW_DAYS, Math.max(MIN_PACE_WINDOW_DAYS, historyDays));
}
