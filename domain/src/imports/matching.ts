import { compareTimestamps, type Ride } from "../records/index.ts";

const MS_PER_DAY = 86_400_000;
/** The least ratio of the shorter duration to the longer one. */
const SIMILAR_DURATION_RATIO = 0.75;

export type TimeSpan = Pick<Ride, "startAt" | "durationSec">;

function getStartMs(span: TimeSpan): number {
  return Date.parse(span.startAt);
}

function getEndMs(span: TimeSpan): number {
  return getStartMs(span) + span.durationSec * 1000;
}

function getLocalDayIndex(span: TimeSpan, utcOffsetSec: number): number {
  return Math.floor((getStartMs(span) + utcOffsetSec * 1000) / MS_PER_DAY);
}

/** True when the spans share more than half of the shorter one. */
export function isOverlapping(left: TimeSpan, right: TimeSpan): boolean {
  const overlapMs =
    Math.min(getEndMs(left), getEndMs(right)) - Math.max(getStartMs(left), getStartMs(right));
  return overlapMs > (Math.min(left.durationSec, right.durationSec) * 1000) / 2;
}

function hasSimilarDuration({ durationSec: left }: TimeSpan, { durationSec: right }: TimeSpan) {
  return Math.min(left, right) >= Math.max(left, right) * SIMILAR_DURATION_RATIO;
}

/**
 * Pairs each manual ride with at most one import of the same local day, bike and a similar
 * duration, nearest starts first. A hidden import has no bikeId and matches any bike.
 */
export function pairSimilarRides<Import extends TimeSpan & { bikeId?: string }>(
  manualRides: readonly Ride[],
  imports: readonly Import[],
  utcOffsetSec: number,
): Map<Ride, Import> {
  const candidates = manualRides.flatMap((ride) =>
    imports
      .filter(
        (entry) =>
          (entry.bikeId ?? ride.bikeId) === ride.bikeId &&
          getLocalDayIndex(entry, utcOffsetSec) === getLocalDayIndex(ride, utcOffsetSec) &&
          hasSimilarDuration(entry, ride),
      )
      .map((entry) => ({ ride, entry, gapMs: Math.abs(getStartMs(entry) - getStartMs(ride)) })),
  );

  const importsByRide = new Map<Ride, Import>();
  const pairedImports = new Set<Import>();
  for (const { ride, entry } of candidates.sort((left, right) => left.gapMs - right.gapMs)) {
    if (importsByRide.has(ride) || pairedImports.has(entry)) continue;
    importsByRide.set(ride, entry);
    pairedImports.add(entry);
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
