import type { User } from "@detent/domain/records";
import {
  bigint,
  boolean,
  doublePrecision,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { defineSyncColumns, isoTimestamp } from "../columns.ts";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  ...defineSyncColumns(),
  /** The counter behind sync cursors. It changes only under this row's lock. */
  latestRevision: bigint({ mode: "number" }).notNull(),
  latestEditedAt: isoTimestamp(),
  email: text().notNull().unique(),
  unitsPressure: text().$type<User["unitsPressure"]>().notNull().default("psi"),
  unitsWeight: text().$type<User["unitsWeight"]>().notNull().default("kg"),
  unitsDistance: text().$type<User["unitsDistance"]>().notNull().default("km"),
  riderWeightKg: doublePrecision(),
  style: text().$type<User["style"]>().notNull().default("trail"),
  defaultBikeId: uuid(),
  aiConsent: text().$type<User["aiConsent"]>(),
  isSubscriber: boolean().notNull().default(false),
  subscriptionExpiresAt: isoTimestamp(),
  subscriptionStore: text().$type<User["subscriptionStore"]>(),
  tunesUsedThisMonth: integer().notNull().default(0),
  tuneCountMonth: text(),
  createdAt: isoTimestamp().notNull(),
});

/** The owner column of a table. Deleting the user deletes the row. */
export function defineUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}
