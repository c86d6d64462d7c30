import { compareTimestamps, type BikeRecords, type Ride, type Setup } from "../records/index.ts";
import {
  calculateSetupStatus,
  findSetupIdAt,
  sortActivations,
  type SetupStatus,
} from "../setup/index.ts";

export interface SetupSummary {
  setup: Setup;
  status: SetupStatus;
  isCurrent: boolean;
  lastActivatedAt: string;
  /** The rides linked to the setup, newest first. */
  rides: Ride[];
  /** Null when none of the rides has a feel. */
  averageFeel: number | null;
}

export type SetupListView = "recent" | "bestFeel" | "named";

function calculateAverageFeel(rides: readonly Ride[]): number | null {
  const feels = rides.map(({ feel }) => feel).filter((feel) => feel !== null);
  return feels.length === 0 ? null : feels.reduce((sum, feel) => sum + feel) / feels.length;
}

/** Summarises every setup of a bike, most recently activated first. */
export function listSetupSummaries(records: BikeRecords): SetupSummary[] {
  const sortedActivations = sortActivations(records.setupActivations);
  const activatedAtBySetupId = new Map(
    sortedActivations.map(({ setupId, activatedAt }) => [setupId, activatedAt]),
  );
  const ridesBySetupId = new Map<string | null, Ride[]>(records.setups.map(({ id }) => [id, []]));
  for (const ride of records.rides) {
    ridesBySetupId.get(findSetupIdAt(sortedActivations, ride.startAt))?.push(ride);
  }

  return records.setups
    .map((setup) => {
      const rides = ridesBySetupId.get(setup.id) ?? [];
      return {
        setup,
        status: calculateSetupStatus(setup, sortedActivations),
        isCurrent: setup.id === sortedActivations.at(-1)?.setupId,
        lastActivatedAt: activatedAtBySetupId.get(setup.id) ?? setup.createdAt,
        rides: rides.sort((left, right) => compareTimestamps(right.startAt, left.startAt)),
        averageFeel: calculateAverageFeel(rides),
      };
    })
    .sort((left, right) => compareTimestamps(right.lastActivatedAt, left.lastActivatedAt));
}

/** Of two setups with the same average feel, the one with more rides comes first. */
function compareByFeel(left: SetupSummary, right: SetupSummary): number {
  return (
    (right.averageFeel ?? 0) - (left.averageFeel ?? 0) || right.rides.length - left.rides.length
  );
}

export function selectSetupSummaries(
  summaries: readonly SetupSummary[],
  view: SetupListView,
): readonly SetupSummary[] {
  switch (view) {
    case "recent":
      return summaries;
    case "bestFeel":
      return summaries.filter(({ averageFeel }) => averageFeel !== null).sort(compareByFeel);
    case "named":
      return summaries.filter(({ setup }) => setup.name !== null);
  }
}
