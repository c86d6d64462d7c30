import type { ServiceItem, ServiceLog } from "../records/index.ts";

/** Returns the latest of the item's log dates and its initialDoneAt, or null when it has neither. */
export function findLastDoneAt(
  serviceItem: Pick<ServiceItem, "id" | "initialDoneAt">,
  serviceLogs: readonly Pick<ServiceLog, "serviceItemId" | "doneAt">[],
): string | null {
  let lastDoneAt = serviceItem.initialDoneAt;
  for (const { serviceItemId, doneAt } of serviceLogs) {
    if (serviceItemId === serviceItem.id && (lastDoneAt === null || doneAt > lastDoneAt))
      lastDoneAt = doneAt;
  }
  return lastDoneAt;
}
