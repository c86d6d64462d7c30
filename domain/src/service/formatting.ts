import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { lowercaseFirstWord } from "../adjusters/index.ts";
import { joinDetails, type ServiceItem } from "../records/index.ts";
import { formatCount, formatDate, formatNumber, formatRelativeDate } from "../units/index.ts";
import { forecastDueDate } from "./forecast.ts";
import type { IntervalProgress, ServiceProgress } from "./progress.ts";
import { convertToDisplayHours, SECONDS_PER_HOUR } from "./usage.ts";

/** Beyond this, an estimate is shown as a month and not as a day. */
const MAX_DAY_PRECISION_DAYS = 60;

/** Returns "Every 50 h", "Every 365 days" or "Every 125 h or 365 days (typical)". */
export function formatIntervals({
  intervalHours,
  intervalDays,
  isTypical,
}: Pick<ServiceItem, "intervalHours" | "intervalDays" | "isTypical">): string {
  const intervals = [
    intervalHours === null ? null : `${formatNumber(intervalHours, 2)} h`,
    intervalDays === null ? null : formatCount(intervalDays, "day"),
  ].filter((interval) => interval !== null);
  if (intervals.length === 0) return "No interval set";
  return `Every ${intervals.join(" or ")}${isTypical ? " (typical)" : ""}`;
}

type IntervalUsage = Pick<IntervalProgress, "unit" | "used" | "total">;

/** From 1 h, the difference is taken from the displayed hours, so that the figures on a screen add up. */
function formatDifference({ unit, used, total }: IntervalUsage): string {
  if (unit === "days") return formatCount(Math.abs(total - used), "day");
  const minutes = Math.ceil(Math.abs(total - used) / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${formatNumber(Math.abs(total / SECONDS_PER_HOUR - convertToDisplayHours(used)), 2)} h`;
}

/** Returns "5 h left", "Due today" or "12 days overdue". */
export function formatRemaining(interval: IntervalUsage): string {
  const { unit, used, total } = interval;
  if (used === total) return unit === "days" ? "Due today" : "Due now";
  return `${formatDifference(interval)} ${used < total ? "left" : "overdue"}`;
}

/** Returns "Lower leg service: 5 h left". */
export function formatTaskStatus({
  serviceItem,
  intervals: [interval],
}: Pick<ServiceProgress, "serviceItem" | "intervals">): string {
  if (!interval) return serviceItem.task;
  return `${serviceItem.task}: ${formatRemaining(interval).toLowerCase()}`;
}

function formatIntervalUsage({ unit, used, total }: IntervalUsage): string {
  if (unit === "days") return `${used} of ${formatCount(total, "day")}`;
  return `${convertToDisplayHours(used)} of ${formatNumber(total / SECONDS_PER_HOUR, 2)} h`;
}

function formatLastDone(lastDoneAt: string | null, now: Date): string {
  if (lastDoneAt === null) return "No service logged";
  // With a year, only a short month name fits on one line at 320 pt.
  if (!isSameYear(lastDoneAt, now)) return `Last done ${format(lastDoneAt, "d MMM yyyy")}`;
  return `Last done ${lowercaseFirstWord(formatRelativeDate(lastDoneAt, now))}`;
}

/** Returns "45 of 50 h · Last done 2 March", for the most urgent interval. */
export function formatUsage(
  { intervals: [interval], lastDoneAt }: ServiceProgress,
  now: Date,
): string {
  return joinDetails([interval && formatIntervalUsage(interval), formatLastDone(lastDoneAt, now)]);
}

/** Returns "Due around 17 January at your pace" or "Due by 2 March", or null without a forecast. */
export function formatForecast(progress: ServiceProgress, now: Date): string | null {
  const forecast = forecastDueDate(progress);
  if (!forecast) return null;

  const dueDate = addDays(now, forecast.remainingDays);
  if (!forecast.isEstimate) return `Due by ${formatDate(dueDate, now)}`;
  const isDistant = forecast.remainingDays > MAX_DAY_PRECISION_DAYS;
  return `Due around ${isDistant ? format(dueDate, "MMMM yyyy") : formatDate(dueDate, now)} at your pace`;
}
