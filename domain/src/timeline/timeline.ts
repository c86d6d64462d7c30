import { startOfMonth } from "date-fns/startOfMonth";

import {
  compareTimestamps,
  type BikeRecords,
  type Ride,
  type SetupActivation,
} from "../records/index.ts";
import { listServiceVisits, type ServiceVisit } from "../service/index.ts";
import { listSetupChanges } from "./setup-change.ts";

interface TimelineItem {
  id: string;
  timestamp: string;
}

export type TimelineEntry = TimelineItem &
  (
    | { kind: "ride"; ride: Ride }
    | { kind: "setup"; activation: SetupActivation }
    | { kind: "service"; visit: ServiceVisit }
  );

/** `timestamp` is the start of the local month. */
export interface TimelineMonth extends TimelineItem {
  kind: "month";
  rideCount: number;
  durationSec: number;
}

export type TimelineRow = TimelineEntry | TimelineMonth;

/** Newest first. The sort is stable, so a ride is newer than a setup change or service at its startAt. */
function listEntries(records: BikeRecords): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const ride of records.rides)
    entries.push({ kind: "ride", id: ride.id, timestamp: ride.startAt, ride });
  for (const activation of listSetupChanges(records).reverse())
    entries.push({
      kind: "setup",
      id: activation.id,
      timestamp: activation.activatedAt,
      activation,
    });
  for (const visit of listServiceVisits(records))
    entries.push({ kind: "service", id: visit.id, timestamp: visit.doneAt, visit });
  return entries.sort((left, right) => compareTimestamps(right.timestamp, left.timestamp));
}

/** Lists rides, setup changes and service visits, newest first, with a row before each local month. */
export function buildTimeline(records: BikeRecords): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let month: TimelineMonth | undefined;
  for (const entry of listEntries(records)) {
    if (!month || entry.timestamp < month.timestamp) {
      const timestamp = startOfMonth(entry.timestamp).toISOString();
      month = { kind: "month", id: timestamp, timestamp, rideCount: 0, durationSec: 0 };
      rows.push(month);
    }
    if (entry.kind === "ride") {
      month.rideCount += 1;
      month.durationSec += entry.ride.durationSec;
    }
    rows.push(entry);
  }
  return rows;
}
