import { index, integer, pgTable, text } from "drizzle-orm/pg-core";

import { isoTimestamp } from "../columns.ts";
import { defineUserIdColumn } from "./users.ts";

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: defineUserIdColumn(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index("sessions_user_index").on(table.userId)],
);

export const signInCodes = pgTable("sign_in_codes", {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
