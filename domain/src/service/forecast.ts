import { NUMBER_LIMITS } from "../records/index.ts";
import type { ServiceProgress } from "./progress.ts";

interface ServiceForecast {
  remainingDays: number;
  /** True when recent riding, and not intervalDays, decides the date. */
  isEstimate: boolean;
}

/** Returns the earliest end of the item's intervals, or undefined when it is due or no date is known. */
export function forecastDueDate({
  intervals,
  fraction,
  dailyRideSec,
}: ServiceProgress): ServiceForecast | undefined {
  if (fraction >= 1) return undefined;
  return intervals
    .flatMap(({ unit, used, total }): ServiceForecast[] => {
      if (unit === "days") return [{ remainingDays: total - used, isEstimate: false }];
      if (dailyRideSec === null) return [];
      return [{ remainingDays: Math.ceil((total - used) / dailyRideSec), isEstimate: true }];
    })
    .filter(({ remainingDays }) => remainingDays <= NUMBER_LIMITS.intervalDays.max)
    .sort((left, right) => left.remainingDays - right.remainingDays)[0];
}
