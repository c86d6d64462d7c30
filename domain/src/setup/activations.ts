import {
  compareTimestamps,
  type BikeRecords,
  type Setup,
  type SetupActivation,
} from "../records/index.ts";

export type SetupHistory = Pick<BikeRecords, "setups" | "setupActivations">;

/** Returns a copy, oldest first. The id breaks ties, so that every device agrees. */
export function sortActivations(activations: readonly SetupActivation[]): SetupActivation[] {
  return [...activations].sort(
    (left, right) =>
      compareTimestamps(left.activatedAt, right.activatedAt) || (left.id < right.id ? -1 : 1),
  );
}

export function findLatestActivation(
  activations: readonly SetupActivation[],
): SetupActivation | undefined {
  return sortActivations(activations).at(-1);
}

export function findCurrentSetup(history: SetupHistory): Setup | undefined {
  const setupId = findLatestActivation(history.setupActivations)?.setupId;
  return history.setups.find((setup) => setup.id === setupId);
}

/** Returns the setupId in use at `timestamp`. `sortedActivations` is the result of `sortActivations`. */
export function findSetupIdAt(
  sortedActivations: readonly SetupActivation[],
  timestamp: string,
): string | null {
  // A binary search for the first activation after `timestamp`, because lists call this for every ride.
  let lowIndex = 0;
  let highIndex = sortedActivations.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const activation = sortedActivations[middleIndex];
    if (activation && activation.activatedAt <= timestamp) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return sortedActivations[lowIndex - 1]?.setupId ?? null;
}

export function findSetupAt(history: SetupHistory, timestamp: string): Setup | undefined {
  const setupId = findSetupIdAt(sortActivations(history.setupActivations), timestamp);
  return history.setups.find((setup) => setup.id === setupId);
}
