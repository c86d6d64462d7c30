const MS_PER_DAY = 86_400_000;

export const FIRST_IMPORT_DAYS = 90;
/** Providers filter by start time, so a late upload is found only by reading these days again. */
const REREAD_DAYS = 30;

/** Inclusive timestamps. */
export interface TimeRange {
  from: string;
  to: string;
}

function shiftTimestamp(timestamp: string, dayCount: number): string {
  return new Date(Date.parse(timestamp) + dayCount * MS_PER_DAY).toISOString();
}

/** Returns the earliest start time that an import reads. */
export function calculateImportStart(lastSyncAt: string | null, now: Date): string {
  const nowTimestamp = now.toISOString();
  if (lastSyncAt === null) return shiftTimestamp(nowTimestamp, -FIRST_IMPORT_DAYS);
  // A device with a wrong clock can have stored a lastSyncAt in the future.
  return shiftTimestamp(lastSyncAt < nowTimestamp ? lastSyncAt : nowTimestamp, -REREAD_DAYS);
}

function listRangesAround(timestamps: readonly string[], marginDays: number): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const timestamp of [...timestamps].sort()) {
    const from = shiftTimestamp(timestamp, -marginDays);
    const to = shiftTimestamp(timestamp, marginDays);
    const lastRange = ranges.at(-1);
    if (lastRange && from <= lastRange.to) lastRange.to = to;
    else ranges.push({ from, to });
  }
  return ranges;
}

/**
 * Returns the start times that a RideLog must cover for rides that start at `startTimes`. A ride
 * lasts at most a day. Hidden imports reach a day further, so that every ride in range has its own.
 */
export function calculateRideLogRanges(
  startTimes: readonly string[],
): Record<"rides" | "hiddenImports", TimeRange[]> {
  return { rides: listRangesAround(startTimes, 1), hiddenImports: listRangesAround(startTimes, 2) };
}
