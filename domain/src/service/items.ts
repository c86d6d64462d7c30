import {
  NUMBER_LIMITS,
  type BikeRecords,
  type Component,
  type ServiceItem,
} from "../records/index.ts";
import type { PatchContext } from "../sync/index.ts";
import { listServicePresets } from "./presets.ts";
import { resolveServiceTimestamp } from "./service-date.ts";

/** What the user knows of a component's use before it was tracked. */
export interface PriorUsage {
  lastServiceDate: Date | null;
  priorHours: number;
}

type ServiceItemInput = PriorUsage & Pick<ServiceItem, "task" | "intervalHours" | "intervalDays">;

export interface InitialServiceInput extends PriorUsage {
  /** The names of the presets that the user deselected. */
  excludedTasks: readonly string[];
}

type Intervals = Pick<ServiceItem, "intervalHours" | "intervalDays">;

export function haveSameIntervals(left: Intervals, right: Intervals): boolean {
  return left.intervalHours === right.intervalHours && left.intervalDays === right.intervalDays;
}

export function isSameTask(left: string, right: string): boolean {
  return left.trim().toLowerCase() === right.trim().toLowerCase();
}

/** Sort comparator, shortest interval first. The task name breaks ties, so that every device agrees. */
export function compareIntervals(left: ServiceItem, right: ServiceItem): number {
  const compareField = (field: keyof Intervals) =>
    (left[field] ?? NUMBER_LIMITS[field].max) - (right[field] ?? NUMBER_LIMITS[field].max);
  return (
    compareField("intervalHours") ||
    compareField("intervalDays") ||
    (left.task < right.task ? -1 : 1)
  );
}

/** Lists the component's items that are not removed, shortest interval first. */
export function listActiveServiceItems(records: BikeRecords, componentId: string): ServiceItem[] {
  return records.serviceItems
    .filter((item) => item.componentId === componentId && item.removedAt === null)
    .sort(compareIntervals);
}

export function createServiceItem(
  component: Component,
  { task, intervalHours, intervalDays, lastServiceDate, priorHours }: ServiceItemInput,
  { now, createId }: PatchContext,
): ServiceItem {
  const intervals = { intervalHours, intervalDays };
  return {
    id: createId(),
    bikeId: component.bikeId,
    componentId: component.id,
    task,
    ...intervals,
    isTypical: listServicePresets(component).some(
      (preset) => preset.isTypical && preset.task === task && haveSameIntervals(preset, intervals),
    ),
    initialDoneAt: lastServiceDate && resolveServiceTimestamp(lastServiceDate, now),
    priorHours,
    priorHoursAt: now.toISOString(),
    removedAt: null,
    createdAt: now.toISOString(),
  };
}

/** Builds a new component's service items from its presets. */
export function buildInitialServiceItems(
  component: Component,
  { excludedTasks, ...priorUsage }: InitialServiceInput,
  context: PatchContext,
): ServiceItem[] {
  return listServicePresets(component)
    .filter(({ task }) => !excludedTasks.includes(task))
    .map((preset) => createServiceItem(component, { ...preset, ...priorUsage }, context));
}
