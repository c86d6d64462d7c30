import {
  compareTimestamps,
  type BikeRecords,
  type Component,
  type ServiceItem,
  type ServiceLog,
} from "../records/index.ts";
import { compareIntervals } from "./items.ts";

export type VisitDetails = Pick<
  ServiceLog,
  "doneAt" | "work" | "by" | "shopName" | "cost" | "currency"
>;

/** The logs that share a visitId: one or more tasks done on one component at one time. */
export interface ServiceVisit extends VisitDetails {
  id: string;
  component: Component;
  /** Shortest interval first. */
  serviceItems: ServiceItem[];
  logs: ServiceLog[];
}

/** Lists the bike's visits, newest first, those of replaced components and removed tasks included. */
export function listServiceVisits(
  records: Pick<BikeRecords, "components" | "serviceItems" | "serviceLogs">,
): ServiceVisit[] {
  const componentsById = new Map(records.components.map((component) => [component.id, component]));
  const itemsById = new Map(records.serviceItems.map((item) => [item.id, item]));
  const visitsById = new Map<string, ServiceVisit>();

  // Concurrent edits can leave a visit's logs with different details. Every device shows those of the lowest id.
  const sortedLogs = [...records.serviceLogs].sort((left, right) => (left.id < right.id ? -1 : 1));
  for (const log of sortedLogs) {
    const { id, bikeId, serviceItemId, visitId, ...details } = log;
    const serviceItem = itemsById.get(serviceItemId);
    const component = serviceItem && componentsById.get(serviceItem.componentId);
    if (!component) continue;

    const visit = visitsById.get(visitId);
    if (visit) {
      visit.logs.push(log);
      // Two devices can each add the same task to a visit.
      visit.serviceItems = [...new Set([...visit.serviceItems, serviceItem])].sort(
        compareIntervals,
      );
    } else {
      visitsById.set(visitId, {
        ...details,
        id: visitId,
        component,
        serviceItems: [serviceItem],
        logs: [log],
      });
    }
  }
  return [...visitsById.values()].sort((left, right) =>
    compareTimestamps(right.doneAt, left.doneAt),
  );
}

export function listComponentVisits(records: BikeRecords, componentId: string): ServiceVisit[] {
  return listServiceVisits(records).filter(({ component }) => component.id === componentId);
}

/** Returns "Lower leg service, Full service". */
export function formatVisitTasks({ serviceItems }: ServiceVisit): string {
  return serviceItems.map(({ task }) => task).join(", ");
}

/** Returns "Done by you", the shop's name, or "Done by a shop". */
export function formatDoneBy({ by, shopName }: VisitDetails): string {
  return by === "self" ? "Done by you" : (shopName ?? "Done by a shop");
}
