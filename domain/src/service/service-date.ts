import { isSameDay } from "date-fns/isSameDay";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";

/**
 * Converts a picked date to a timestamp: `now` for today and local noon for an earlier day. The day
 * of `storedTimestamp` returns it unchanged, so that an edit moves no ride across the service.
 */
export function resolveServiceTimestamp(
  date: Date,
  now: Date,
  storedTimestamp: string | null = null,
): string {
  if (storedTimestamp !== null && isSameDay(date, storedTimestamp)) return storedTimestamp;
  return (isSameDay(date, now) ? now : setHours(startOfDay(date), 12)).toISOString();
}
