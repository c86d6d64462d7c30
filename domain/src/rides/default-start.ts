import { compareTimestamps, type BikeRecords } from "../records/index.ts";

/** An instant that decides which setup a ride is on, or which service cycle it counts in. */
export interface BikeEvent {
  kind: "setupChange" | "service" | "installation";
  at: string;
}

export interface EventQuestion extends BikeEvent {
  rideOrder: "before" | "after";
}

export interface DefaultStart {
  startAt: string;
  /** Newest first. It ends with the first event that the ride came after. */
  questions: EventQuestion[];
}

/** Lists one event for each instant after `timestamp`, newest first. */
function listEventsAfter(records: BikeRecords, timestamp: string): BikeEvent[] {
  const eventsByTimestamp = new Map<string, BikeEvent>();
  function addEvent(kind: BikeEvent["kind"], at: string | null) {
    if (at !== null && at > timestamp) eventsByTimestamp.set(at, { kind, at });
  }
  for (const { initialDoneAt } of records.serviceItems) addEvent("service", initialDoneAt);
  for (const { doneAt } of records.serviceLogs) addEvent("service", doneAt);
  for (const { installedAt } of records.components) addEvent("installation", installedAt);
  for (const { activatedAt } of records.setupActivations) addEvent("setupChange", activatedAt);
  return [...eventsByTimestamp.values()].sort((left, right) =>
    compareTimestamps(right.at, left.at),
  );
}

interface DefaultStartInput {
  now: Date;
  durationSec: number;
  /** The earliest event that the user said the ride came before. */
  beforeAt: string | null;
}

/** The start of a ride whose start was not picked: `now` minus its duration, or the last event before the ride when that is later. */
export function calculateDefaultStart(
  records: BikeRecords,
  { now, durationSec, beforeAt }: DefaultStartInput,
): DefaultStart {
  const earliestStartAt = new Date(now.getTime() - durationSec * 1000).toISOString();
  const questions: EventQuestion[] = [];
  for (const event of listEventsAfter(records, earliestStartAt)) {
    const isRideBefore = beforeAt !== null && event.at >= beforeAt;
    questions.push({ ...event, rideOrder: isRideBefore ? "before" : "after" });
    if (!isRideBefore) return { startAt: event.at, questions };
  }
  return { startAt: earliestStartAt, questions };
}
