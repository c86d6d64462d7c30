import { findDefaultBike, type AccountRecords, type BikeRecords } from "../records/index.ts";
import { listAccountServiceProgress, type ServiceProgress } from "../service/index.ts";
import { summarizeCurrentSetup, type CurrentSetupSummary } from "./current-setup.ts";
import { calculateWeeklyDurations } from "./weekly-durations.ts";

export interface BikeSummary {
  records: BikeRecords;
  currentSetup: CurrentSetupSummary;
  /** The items that are due soon or overdue, most urgent first. */
  dueService: ServiceProgress[];
  /** False for a user's only bike, where there is no choice to show. */
  isMarkedDefault: boolean;
}

interface GarageSummary {
  /** The unarchived bikes: the default bike, then the others, oldest first. */
  bikes: BikeSummary[];
  archivedBikeCount: number;
  /** Includes the rides of archived bikes. */
  weeklyDurationsSec: number[];
}

export function summarizeGarage({ user, bikes }: AccountRecords, now: Date): GarageSummary {
  const unarchivedBikes = bikes.filter(({ bike }) => !bike.archived);
  const defaultBike = findDefaultBike(
    user,
    unarchivedBikes.map(({ bike }) => bike),
  );
  return {
    bikes: unarchivedBikes
      .map((records) => ({
        records,
        currentSetup: summarizeCurrentSetup(records),
        dueService: listAccountServiceProgress([records], now).filter(
          ({ status }) => status !== "ok",
        ),
        isMarkedDefault: unarchivedBikes.length > 1 && records.bike === defaultBike,
      }))
      .sort((left, right) => Number(right.isMarkedDefault) - Number(left.isMarkedDefault)),
    archivedBikeCount: bikes.length - unarchivedBikes.length,
    weeklyDurationsSec: calculateWeeklyDurations(bikes, now),
  };
}
