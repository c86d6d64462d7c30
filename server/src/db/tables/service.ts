import type { ServiceLog } from "@detent/domain/records";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { isoTimestamp } from "../columns.ts";
import { defineSameBikeForeignKey } from "../record-columns.ts";
import { components, defineBikeChildColumns, defineBikeChildKeys } from "./bikes.ts";

export const serviceItems = pgTable(
  "service_items",
  {
    ...defineBikeChildColumns(),
    componentId: uuid().notNull(),
    task: text().notNull(),
    intervalHours: doublePrecision(),
    intervalDays: integer(),
    isTypical: boolean().notNull(),
    initialDoneAt: isoTimestamp(),
    priorHours: doublePrecision().notNull(),
    priorHoursAt: isoTimestamp().notNull(),
    removedAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
    /** Set by refreshDerivedColumns. */
    lastDoneAt: isoTimestamp(),
  },
  (table) => [
    ...defineBikeChildKeys("service_items", table),
    defineSameBikeForeignKey("service_items_component_fk", table, table.componentId, components),
  ],
);

export const serviceLogs = pgTable(
  "service_logs",
  {
    ...defineBikeChildColumns(),
    serviceItemId: uuid().notNull(),
    visitId: uuid().notNull(),
    doneAt: isoTimestamp().notNull(),
    work: text().notNull(),
    by: text().$type<ServiceLog["by"]>().notNull(),
    shopName: text(),
    cost: numeric({ mode: "number" }),
    currency: text(),
  },
  (table) => [
    ...defineBikeChildKeys("service_logs", table),
    defineSameBikeForeignKey("service_logs_item_fk", table, table.serviceItemId, serviceItems),
    index("service_logs_item_index").on(table.userId, table.serviceItemId),
  ],
);
