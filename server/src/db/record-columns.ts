import {
  foreignKey,
  index,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type ExtraConfigColumn,
} from "drizzle-orm/pg-core";

import { defineSyncColumns } from "./columns.ts";
import { defineUserIdColumn } from "./tables/users.ts";

export function defineRecordColumns() {
  return { userId: defineUserIdColumn(), id: uuid().notNull(), ...defineSyncColumns() };
}

/** Every key starts with userId, so an id from a device can never match another user's row. */
export function defineRecordKeys(
  tableName: string,
  table: Record<"userId" | "id" | "revision", ExtraConfigColumn>,
) {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index(`${tableName}_revision_index`).on(table.userId, table.revision),
  ];
}

/** A reference to a row of `parent` that belongs to the same user and the same bike. */
export function defineSameBikeForeignKey(
  name: string,
  table: Record<"userId" | "bikeId", AnyPgColumn>,
  column: AnyPgColumn,
  parent: Record<"userId" | "bikeId" | "id", AnyPgColumn>,
) {
  return foreignKey({
    name,
    columns: [table.userId, table.bikeId, column],
    foreignColumns: [parent.userId, parent.bikeId, parent.id],
  }).onDelete("cascade");
}
