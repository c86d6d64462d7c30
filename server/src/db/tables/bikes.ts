import type { Adjuster, Component } from "@detent/domain/records";
import {
  boolean,
  doublePrecision,
  foreignKey,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
  type ExtraConfigColumn,
} from "drizzle-orm/pg-core";

import { isoTimestamp } from "../columns.ts";
import { defineRecordColumns, defineRecordKeys } from "../record-columns.ts";

export const bikes = pgTable(
  "bikes",
  {
    ...defineRecordColumns(),
    name: text().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer(),
    wheelSize: text().notNull(),
    archived: boolean().notNull(),
    createdAt: isoTimestamp().notNull(),
    /** Set by refreshDerivedColumns. */
    currentSetupId: uuid(),
  },
  (table) => defineRecordKeys("bikes", table),
);

export function defineBikeChildColumns() {
  return { ...defineRecordColumns(), bikeId: uuid().notNull() };
}

export function defineBikeChildKeys(
  tableName: string,
  table: Record<"userId" | "id" | "revision" | "bikeId", ExtraConfigColumn>,
) {
  return [
    ...defineRecordKeys(tableName, table),
    unique(`${tableName}_bike_key`).on(table.userId, table.bikeId, table.id),
    foreignKey({
      name: `${tableName}_bike_fk`,
      columns: [table.userId, table.bikeId],
      foreignColumns: [bikes.userId, bikes.id],
    }).onDelete("cascade"),
  ];
}

export const components = pgTable(
  "components",
  {
    ...defineBikeChildColumns(),
    kind: text().$type<Component["kind"]>().notNull(),
    brand: text().notNull(),
    model: text().notNull(),
    year: integer(),
    damper: text(),
    travelMm: integer(),
    strokeMm: doublePrecision(),
    springType: text().$type<Component["springType"]>(),
    adjusters: jsonb().$type<Adjuster[]>().notNull(),
    installedAt: isoTimestamp(),
    removedAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => defineBikeChildKeys("components", table),
);
