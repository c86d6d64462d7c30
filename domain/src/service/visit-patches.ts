import { isSameDay } from "date-fns/isSameDay";

import {
  createMonotonicTimestamp,
  type BikeRecords,
  type Component,
  type ServiceItem,
} from "../records/index.ts";
import {
  buildChangedFieldPatches,
  buildCreatePatch,
  buildDeletePatch,
  type Patch,
  type PatchContext,
} from "../sync/index.ts";
import { createServiceItem, listActiveServiceItems } from "./items.ts";
import { resolveServiceTimestamp } from "./service-date.ts";
import type { ServiceVisit, VisitDetails } from "./visits.ts";

export const OTHER_WORK_TASK = "Other work";

export interface VisitInput {
  serviceItemIds: readonly string[];
  /** Work that belongs to no tracked task, such as a repair. */
  hasOtherWork: boolean;
  date: Date;
  work: string;
  by: VisitDetails["by"];
  shopName: string;
  cost: number | null;
  currency: string;
}

export interface VisitTarget {
  records: BikeRecords;
  component: Component;
  /** The visit to edit, as it was when the form opened. */
  originalVisit?: ServiceVisit;
}

/** Every log needs a service item, so untracked work is logged against a removed item without intervals. */
export function isOtherWorkItem({ task, intervalHours, intervalDays }: ServiceItem): boolean {
  return task === OTHER_WORK_TASK && intervalHours === null && intervalDays === null;
}

/** Lists the component's tasks, followed by the removed ones that the edited visit covers. */
export function listSelectableItems({
  records,
  component,
  originalVisit,
}: VisitTarget): ServiceItem[] {
  const activeItems = listActiveServiceItems(records, component.id);
  const removedItems = (originalVisit?.serviceItems ?? []).filter(
    (item) => !isOtherWorkItem(item) && !activeItems.some(({ id }) => id === item.id),
  );
  return [...activeItems, ...removedItems];
}

function resolveOtherWorkItem(
  { records, component }: VisitTarget,
  context: PatchContext,
): { id: string; patches: Patch[] } {
  const existingItem = records.serviceItems.find(
    (item) => item.componentId === component.id && isOtherWorkItem(item),
  );
  if (existingItem) return { id: existingItem.id, patches: [] };

  const item = createServiceItem(
    component,
    {
      task: OTHER_WORK_TASK,
      intervalHours: null,
      intervalDays: null,
      lastServiceDate: null,
      priorHours: 0,
    },
    context,
  );
  return {
    id: item.id,
    patches: [buildCreatePatch("serviceItem", { ...item, removedAt: item.createdAt })],
  };
}

/** A visit on the day when priorHours were entered is timed after them, so that it resets them. */
function resolveDoneAt(
  { records, component, originalVisit }: VisitTarget,
  date: Date,
  now: Date,
): string {
  const doneAt = resolveServiceTimestamp(date, now, originalVisit?.doneAt);
  if (doneAt === originalVisit?.doneAt) return doneAt;

  const latestPriorHoursAt = listActiveServiceItems(records, component.id)
    .filter(({ priorHours, priorHoursAt }) => priorHours > 0 && isSameDay(priorHoursAt, date))
    .map(({ priorHoursAt }) => priorHoursAt)
    .sort()
    .at(-1);
  return createMonotonicTimestamp(new Date(doneAt), latestPriorHoursAt ?? null);
}

function buildVisitDetails(
  { work, by, shopName, cost, currency }: VisitInput,
  doneAt: string,
): VisitDetails {
  return {
    doneAt,
    work,
    by,
    shopName: by === "shop" && shopName !== "" ? shopName : null,
    cost,
    currency: cost === null ? null : currency,
  };
}

/** Builds the patches that leave the visit with one log for each selected task. */
export function buildVisitPatches(
  target: VisitTarget,
  input: VisitInput,
  context: PatchContext,
): Patch[] {
  const { component, originalVisit } = target;
  const details = buildVisitDetails(input, resolveDoneAt(target, input.date, context.now));
  const otherWork = input.hasOtherWork ? resolveOtherWorkItem(target, context) : undefined;
  const itemIds = otherWork ? [...input.serviceItemIds, otherWork.id] : input.serviceItemIds;
  const existingLogs = originalVisit?.logs ?? [];
  const sharedFields = {
    ...details,
    bikeId: component.bikeId,
    visitId: originalVisit?.id ?? context.createId(),
  };

  return [
    ...(otherWork?.patches ?? []),
    ...existingLogs.flatMap((log) =>
      itemIds.includes(log.serviceItemId)
        ? buildChangedFieldPatches("serviceLog", log, details)
        : buildDeletePatch("serviceLog", log.id),
    ),
    ...itemIds
      .filter((itemId) => !existingLogs.some((log) => log.serviceItemId === itemId))
      .map((serviceItemId) =>
        buildCreatePatch("serviceLog", { ...sharedFields, id: context.createId(), serviceItemId }),
      ),
  ];
}
