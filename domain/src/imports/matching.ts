import { millisecondsInDay } from "date-fns/constants";

import { compareTimestamps, type Ride } from "../records/index.ts";

/** The least ratio of the shorter duration to the longer one. */
const SIMILAR_DURATION_RATIO = 0.75;

type TimeSpan = Pick<Ride, "startAt" | "durationSec">;

function getStartMs(span: TimeSpan): number {
  return Date.parse(span.startAt);
}

function getEndMs(span: TimeSpan): number {
  return getStartMs(span) + span.durationSec * 1000;
}

function getLocalDayIndex(span: TimeSpan, utcOffsetSec: number): number {
  return Math.floor((getStartMs(span) + utcOffsetSec * 1000) / millisecondsInDay);
}

/** True when the spans share more than half of the shorter one. */
export function isOverlapping(left: TimeSpan, right: TimeSpan): boolean {
  const overlapMs =
    Math.min(getEndMs(left), getEndMs(right)) - Math.max(getStartMs(left), getStartMs(right));
  return overlapMs > (Math.min(left.durationSec, right.durationSec) * 1000) / 2;
}

export function overlapsAny(span: TimeSpan, others: readonly TimeSpan[]): boolean {
  return others.some((other) => isOverlapping(span, other));
}

function hasSimilarDuration({ durationSec: left }: TimeSpan, { durationSec: right }: TimeSpan) {
  return Math.min(left, right) >= Math.max(left, right) * SIMILAR_DURATION_RATIO;
}

/**
 * Pairs manual rides one to one with imports of the same local day and bike and a similar
 * duration, nearest starts first. It leaves out those that an overlap already matches. A hidden
 * import has no bikeId and matches any bike.
 */
export function pairSimilarRides<Import extends TimeSpan & { bikeId?: string }>(
  manualRides: readonly Ride[],
  imports: readonly Import[],
  utcOffsetSec: number,
): Map<Ride, Import> {
  const isSimilar = (ride: Ride, entry: Import) =>
    (entry.bikeId ?? ride.bikeId) === ride.bikeId &&
    getLocalDayIndex(entry, utcOffsetSec) === getLocalDayIndex(ride, utcOffsetSec) &&
    hasSimilarDuration(entry, ride);
  const unmatchedRides = manualRides.filter((ride) => !overlapsAny(ride, imports));
  const unmatchedImports = imports.filter((entry) => !overlapsAny(entry, manualRides));
  const candidates = unmatchedRides.flatMap((ride) =>
    unmatchedImports
      .filter((entry) => isSimilar(ride, entry))
      .map((entry) => ({ ride, entry, gapMs: Math.abs(getStartMs(entry) - getStartMs(ride)) })),
  );

  const importsByRide = new Map<Ride, Import>();
  for (const { ride, entry } of candidates.sort((left, right) => left.gapMs - right.gapMs)) {
    const isEntryPaired = overlapsAny(entry, [...importsByRide.values()]);
    if (!importsByRide.has(ride) && !isEntryPaired) importsByRide.set(ride, entry);
  }
  return importsByRide;
}

/**
 * Groups spans by local day, and joins days that a span crosses. Spans of different groups cannot
 * match, so matching stays linear in the number of days.
 */
export function groupByLocalDay<Span extends TimeSpan>(
  spans: readonly Span[],
  utcOffsetSec: number,
): Span[][] {
  const sortedSpans = [...spans].sort((left, right) =>
    compareTimestamps(left.startAt, right.startAt),
  );
  const groups: Span[][] = [];
  let previousDayIndex: number | undefined;
  let latestEndMs = -Infinity;
  for (const span of sortedSpans) {
    const dayIndex = getLocalDayIndex(span, utcOffsetSec);
    if (dayIndex !== previousDayIndex && getStartMs(span) >= latestEndMs) groups.push([]);
    groups.at(-1)?.push(span);
    previousDayIndex = dayIndex;
    latestEndMs = Math.max(latestEndMs, getEndMs(span));
  }
  return groups;
}
