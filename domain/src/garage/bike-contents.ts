import type { BikeRecords } from "../records/index.ts";
import { formatCount } from "../units/index.ts";

/** Lists what is deleted with a bike, such as "24 rides" and "1 setup". Counts of 0 are left out. */
export function listBikeContents(records: BikeRecords): string[] {
  const countsByNoun = {
    ride: records.rides.length,
    setup: records.setups.length,
    tune: records.tuneSessions.length,
    "service record": new Set(records.serviceLogs.map(({ visitId }) => visitId)).size,
    part: records.components.length,
  };
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
}
