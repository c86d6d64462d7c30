import type { ServiceItem } from "../records/index.ts";
import type { ServiceProgress } from "./progress.ts";

/** Matched by name, so that it also applies to the tasks that users add. */
const FULL_SERVICE_PATTERN =
  /\b(full|complete|major|annual|dropper|damper and spring)\b.*\bservice|rebuild|overhaul/i;

function hasLongerInterval(item: ServiceItem, otherItem: ServiceItem): boolean {
  return (
    (item.intervalHours ?? 0) > (otherItem.intervalHours ?? Infinity) ||
    (item.intervalDays ?? 0) > (otherItem.intervalDays ?? Infinity)
  );
}

/** Returns the id of `selectedItem` and, for a full service, the ids of the component's smaller tasks. */
export function listIncludedItemIds(
  selectedItem: ServiceItem,
  componentItems: readonly ServiceItem[],
): string[] {
  if (!FULL_SERVICE_PATTERN.test(selectedItem.task)) return [selectedItem.id];
  return componentItems
    .filter((item) => !hasLongerInterval(item, selectedItem))
    .map(({ id }) => id);
}

/** Returns the ids that a new visit starts with: the due tasks and those they include, or the only task. */
export function listPreselectedItemIds(progressList: readonly ServiceProgress[]): string[] {
  const componentItems = progressList.map(({ serviceItem }) => serviceItem);
  const itemIds = progressList
    .filter(({ status }) => status !== "ok" || progressList.length === 1)
    .flatMap(({ serviceItem }) => listIncludedItemIds(serviceItem, componentItems));
  return [...new Set(itemIds)];
}
