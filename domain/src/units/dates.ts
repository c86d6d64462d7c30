import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** Formats a local date as "3 May", with the year when it is not the year of `now`. */
export function formatDate(timestamp: string | Date, now: Date): string {
  return format(timestamp, isSameYear(timestamp, now) ? "d MMMM" : "d MMMM yyyy");
}

/** Returns "Today", "Yesterday" or the result of `formatDate`. */
export function formatRelativeDate(timestamp: string | Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return formatDate(timestamp, now);
}

export function formatTime(timestamp: string | Date): string {
  return format(timestamp, "HH:mm");
}
