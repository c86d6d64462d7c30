import { NUMBER_LIMITS } from "../records/index.ts";
import type { Interval } from "./types.ts";

/** Returns 0 inside `interval`. An absent interval is unbounded. */
export function calculateDistance(interval: Interval | undefined, value: number): number {
  if (!interval) return 0;
  const [first, last] = interval;
  return Math.max(0, first - value, value - (last ?? Infinity));
}

/** An unknown `value` is inside an absent interval only. */
export function isInInterval(interval: Interval | undefined, value?: number | null): boolean {
  return typeof value === "number" ? calculateDistance(interval, value) === 0 : !interval;
}

/** An unknown `year` ranks the newest generation nearest. */
export function calculateYearDistance(row: { years?: Interval }, year?: number | null): number {
  return calculateDistance(row.years, year ?? NUMBER_LIMITS.year.max);
}

/** Returns every item that has the lowest cost, in its original order. */
export function filterByMinimum<Item>(items: Item[], getCost: (item: Item) => number): Item[] {
  const minimumCost = Math.min(...items.map(getCost));
  return items.filter((item) => getCost(item) === minimumCost);
}
