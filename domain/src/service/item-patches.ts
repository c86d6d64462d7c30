import type { BikeRecords, Component, Ride, ServiceItem } from "../records/index.ts";
import {
  buildChangedFieldPatches,
  buildCreatePatch,
  type Patch,
  type PatchContext,
} from "../sync/index.ts";
import { createServiceItem, haveSameIntervals } from "./items.ts";
import { findLastDoneAt } from "./last-done.ts";
import type { ServiceProgress } from "./progress.ts";
import { resolveServiceTimestamp } from "./service-date.ts";
import { getEffectivePriorHours, SECONDS_PER_HOUR, sumRideSeconds } from "./usage.ts";

export interface TaskInput extends Pick<ServiceItem, "task" | "intervalHours" | "intervalDays"> {
  lastServiceDate: Date | null;
  /** The hours since the last service, stored rides included. Null counts only the stored rides. */
  totalHours: number | null;
}

export interface TaskTarget {
  records: BikeRecords;
  component: Component;
  /** The item to edit, as it was when the form opened. */
  original?: ServiceProgress;
}

/** Returns the `totalHours` that leaves the item unchanged, to two decimals. */
export function getTotalHoursInput({
  serviceItem,
  lastDoneAt,
  hoursSinceLast,
}: ServiceProgress): number | null {
  if (getEffectivePriorHours(serviceItem, lastDoneAt) === 0) return null;
  return Number(hoursSinceLast.toFixed(2));
}

function resolveInitialDoneAt({ original }: TaskTarget, lastServiceDate: Date | null, now: Date) {
  const storedDoneAt = original?.serviceItem.initialDoneAt;
  return lastServiceDate && resolveServiceTimestamp(lastServiceDate, now, storedDoneAt);
}

/** Sums durationSec of the `rides` that the item counts once it has `lastServiceDate`. */
export function sumTaskRideSeconds(
  target: TaskTarget,
  lastServiceDate: Date | null,
  now: Date,
  rides: readonly Ride[] = target.records.rides,
): number {
  const { records, component, original } = target;
  const initialDoneAt = resolveInitialDoneAt(target, lastServiceDate, now);
  const lastDoneAt = original
    ? findLastDoneAt({ id: original.serviceItem.id, initialDoneAt }, records.serviceLogs)
    : initialDoneAt;
  return sumRideSeconds(rides, component, lastDoneAt);
}

/** priorHours includes imported rides, so only manual rides are subtracted. */
function calculatePriorHours(target: TaskTarget, input: TaskInput, now: Date): number {
  const manualRides = target.records.rides.filter(({ source }) => source === "manual");
  const manualSec = sumTaskRideSeconds(target, input.lastServiceDate, now, manualRides);
  return Math.max(0, (input.totalHours ?? 0) - manualSec / SECONDS_PER_HOUR);
}

/** Builds the patch that adds a service item, or that updates the changed fields of `target.original`. */
export function buildTaskPatches(
  target: TaskTarget,
  input: TaskInput,
  context: PatchContext,
): Patch[] {
  const { component, original } = target;
  const { lastServiceDate, totalHours, ...fields } = input;
  const priorHours = calculatePriorHours(target, input, context.now);
  if (!original) {
    const serviceItem = createServiceItem(component, { ...input, priorHours }, context);
    return [buildCreatePatch("serviceItem", serviceItem)];
  }

  const { serviceItem } = original;
  const initialDoneAt = resolveInitialDoneAt(target, lastServiceDate, context.now);
  const hasNewPriorHours =
    totalHours !== getTotalHoursInput(original) ||
    (totalHours !== null && initialDoneAt !== serviceItem.initialDoneAt);
  return buildChangedFieldPatches("serviceItem", serviceItem, {
    ...fields,
    initialDoneAt,
    isTypical: serviceItem.isTypical && haveSameIntervals(serviceItem, fields),
    ...(hasNewPriorHours ? { priorHours, priorHoursAt: context.now.toISOString() } : undefined),
  });
}
