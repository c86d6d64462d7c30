/** Sort comparator, oldest first. Stored timestamps share one format, so they compare as strings. */
export function compareTimestamps(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns `now`, or 1 ms after `latestSeen` when the clock is not ahead of it. */
export function createMonotonicTimestamp(now: Date, latestSeen: string | null): string {
  const minimumMs = latestSeen === null ? 0 : Date.parse(latestSeen) + 1;
  return new Date(Math.max(now.getTime(), minimumMs)).toISOString();
}
