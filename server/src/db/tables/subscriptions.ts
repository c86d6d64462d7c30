import type { StoreName } from "@detent/domain/api";
import { index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { isoTimestamp } from "../columns.ts";
import { defineUserIdColumn } from "./users.ts";

/** The primary key binds each store subscription to one user. */
export const subscriptions = pgTable(
  "subscriptions",
  {
    store: text().$type<StoreName>().notNull(),
    purchaseId: text().notNull(),
    userId: defineUserIdColumn(),
    /** Null while the subscription grants nothing. */
    expiresAt: isoTimestamp(),
    /** When the store was asked, so that a slow response cannot replace a later one. */
    checkedAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index("subscriptions_user_index").on(table.userId),
  ],
);
