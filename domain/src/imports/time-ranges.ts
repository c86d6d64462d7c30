import { millisecondsInDay } from "date-fns/constants";

export const FIRST_IMPORT_DAYS = 90;
/** Providers filter by start time, so a late upload is found only by reading these days again. */
const REREAD_DAYS = 30;
/** One day for the rest of a ride's local day, and one for a ride that runs into that day. */
const RIDE_LOG_MARGIN_DAYS = 2;

/** Inclusive timestamps. */
interface TimeRange {
  from: string;
  to: string;
}

function shiftTimestamp(timestamp: string, dayCount: number): string {
  return new Date(Date.parse(timestamp) + dayCount * millisecondsInDay).toISOString();
}

/** Returns the earliest start time that an import reads. */
export function calculateImportStart(lastSyncAt: string | null, now: Date): string {
  const nowTimestamp = now.toISOString();
  if (lastSyncAt === null) return shiftTimestamp(nowTimestamp, -FIRST_IMPORT_DAYS);
  // A device with a wrong clock can have stored a lastSyncAt in the future.
  return shiftTimestamp(lastSyncAt < nowTimestamp ? lastSyncAt : nowTimestamp, -REREAD_DAYS);
}

/** Returns the start times that a RideLog must cover for rides at `startTimes`, or null for none. */
export function calculateRideLogRange(startTimes: readonly string[]): TimeRange | null {
  const [firstStart, ...laterStarts] = [...startTimes].sort();
  if (firstStart === undefined) return null;
  return {
    from: shiftTimestamp(firstStart, -RIDE_LOG_MARGIN_DAYS),
    to: shiftTimestamp(laterStarts.at(-1) ?? firstStart, RIDE_LOG_MARGIN_DAYS),
  };
}
