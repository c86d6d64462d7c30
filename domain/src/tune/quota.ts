import { format } from "date-fns/format";

import { hasActiveSubscription, type User } from "../records/index.ts";

export const FREE_TUNES_PER_MONTH = 3;

type TuneCount = Pick<User, "tunesUsedThisMonth" | "tuneCountMonth">;

/** Returns the value of tuneCountMonth at `now`: "2027-01". */
export function formatUtcMonth(now: Date): string {
  return now.toISOString().slice(0, "yyyy-MM".length);
}

function countUsedTunes(user: TuneCount, now: Date): number {
  return user.tuneCountMonth === formatUtcMonth(now) ? user.tunesUsedThisMonth : 0;
}

/** Returns the free tunes left in the UTC month of `now`, or null for a subscriber, who has no limit. */
export function countRemainingTunes(user: User, now: Date): number | null {
  if (hasActiveSubscription(user, now)) return null;
  return Math.max(0, FREE_TUNES_PER_MONTH - countUsedTunes(user, now));
}

export function hasRemainingTunes(user: User, now: Date): boolean {
  return countRemainingTunes(user, now) !== 0;
}

export function incrementTuneCount(user: TuneCount, now: Date): TuneCount {
  return { tunesUsedThisMonth: countUsedTunes(user, now) + 1, tuneCountMonth: formatUtcMonth(now) };
}

/** Returns the first day of the next UTC month, in every time zone: "1 February". */
export function formatTuneResetDate(now: Date): string {
  return format(new Date(now.getUTCFullYear(), now.getUTCMonth() + 1, 1), "d MMMM");
}
