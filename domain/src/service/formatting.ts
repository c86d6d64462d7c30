import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";

import { lowercaseFirstWord } from "../adjusters/index.ts";
import { joinDetails, type ServiceItem } from "../records/index.ts";
import { formatCount, formatDate, formatNumber, formatRelativeDate } from "../units/index.ts";
import { forecastDueDate } from "./forecast.ts";
import type { IntervalProgress, ServiceProgress } from "./progress.ts";
import { SECONDS_PER_HOUR } from "./usage.ts";

const SECONDS_PER_TENTH_HOUR = SECONDS_PER_HOUR / 10;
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

/** Rounds up, so that "5 h left" of 50 h never shows before the reminder is due. */
function formatAmount(amount: number, unit: IntervalProgress["unit"]): string {
  if (unit === "days") return formatCount(amount, "day");
  const minutes = Math.ceil(amount / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.ceil(amount / SECONDS_PER_TENTH_HOUR) / 10} h`;
}

/** Returns "5 h left", "Due today" or "12 days overdue". */
export function formatRemaining({
  unit,
  used,
  total,
}: Pick<IntervalProgress, "unit" | "used" | "total">): string {
  if (used === total) return unit === "days" ? "Due today" : "Due now";
  return `${formatAmount(Math.abs(total - used), unit)} ${used < total ? "left" : "overdue"}`;
}

/** Returns "Lower leg service: 5 h left". */
export function formatTaskStatus({
  serviceItem,
  intervals: [interval],
}: Pick<ServiceProgress, "serviceItem" | "intervals">): string {
  if (!interval) return serviceItem.task;
  return `${serviceItem.task}: ${formatRemaining(interval).toLowerCase()}`;
}

function formatIntervalUsage({ unit, used, total }: IntervalProgress): string {
  if (unit === "days") return `${used} of ${formatCount(total, "day")}`;
  const usedHours = Math.floor(used / SECONDS_PER_TENTH_HOUR) / 10;
  return `${usedHours} of ${formatNumber(total / SECONDS_PER_HOUR, 2)} h`;
}

function formatLastDone(lastDoneAt: string | null, now: Date): string {
  if (lastDoneAt === null) return "No service logged";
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
