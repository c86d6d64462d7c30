import type { AccountRecords, BikeRecords } from "../records/index.ts";
import { findSetupIdAt, sortActivations } from "../setup/index.ts";

const FORMAT_VERSION = 1;

/** Adds the derived currentSetupId and setupId, so that a reader need not replay the activations. */
function addSetupIds(records: BikeRecords) {
  const activations = sortActivations(records.setupActivations);
  return {
    ...records,
    bike: { ...records.bike, currentSetupId: activations.at(-1)?.setupId ?? null },
    rides: records.rides.map((ride) => ({
      ...ride,
      setupId: findSetupIdAt(activations, ride.startAt),
    })),
  };
}

/** Returns every record of the account, in stored units. */
export function buildAccountDocument(account: AccountRecords, now: Date) {
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    ...account,
    bikes: account.bikes.map(addSetupIds),
  };
}
