import type { Bike, BikeRecords, Component } from "../records/index.ts";
import { listInstalledComponents } from "./components.ts";
import {
  compareUrgency,
  listServiceProgress,
  type ServiceProgress,
  type ServiceStatus,
} from "./progress.ts";

/** Progress depends only on the records and the local date, and a save replaces the records of one bike. */
const progressCache = new WeakMap<BikeRecords, { date: string; progressList: ServiceProgress[] }>();

function getCachedProgress(records: BikeRecords, now: Date): ServiceProgress[] {
  const date = now.toDateString();
  const cacheEntry = progressCache.get(records);
  if (cacheEntry?.date === date) return cacheEntry.progressList;

  const progressList = listServiceProgress(records, now);
  progressCache.set(records, { date, progressList });
  return progressList;
}

/** Lists the progress of every unarchived bike, most urgent first. */
export function listAccountServiceProgress(
  bikes: readonly BikeRecords[],
  now: Date,
): ServiceProgress[] {
  return bikes
    .filter(({ bike }) => !bike.archived)
    .flatMap((records) => getCachedProgress(records, now))
    .sort(compareUrgency);
}

/** Lists the progress of one component's items, most urgent first. It is empty for a replaced component. */
export function listTaskProgress(
  records: BikeRecords,
  componentId: string,
  now: Date,
): ServiceProgress[] {
  return getCachedProgress(records, now).filter(({ component }) => component.id === componentId);
}

export function countServiceStatuses(
  progressList: readonly ServiceProgress[],
): Record<ServiceStatus, number> {
  const counts = { ok: 0, dueSoon: 0, overdue: 0 };
  for (const { status } of progressList) counts[status] += 1;
  return counts;
}

export interface ComponentProgress {
  bike: Bike;
  component: Component;
  /** Most urgent first. Empty for a component without service items. */
  progressList: ServiceProgress[];
}

const LOWEST_URGENCY = { status: "ok", fraction: -1 } as const;

/** Lists the installed components of `bikes`, ordered by the most urgent item of each. */
export function listComponentProgress(
  bikes: readonly BikeRecords[],
  now: Date,
): ComponentProgress[] {
  return bikes
    .flatMap((records) =>
      listInstalledComponents(records.components).map((component) => ({
        bike: records.bike,
        component,
        progressList: listTaskProgress(records, component.id, now),
      })),
    )
    .sort((left, right) =>
      compareUrgency(
        left.progressList[0] ?? LOWEST_URGENCY,
        right.progressList[0] ?? LOWEST_URGENCY,
      ),
    );
}
