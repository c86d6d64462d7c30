import type { RecordType } from "@detent/domain/records";
import { bigint, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { defineUserIdColumn } from "./users.ts";

/** All that remains of a deleted record. */
export const tombstones = pgTable(
  "tombstones",
  {
    userId: defineUserIdColumn(),
    type: text().$type<RecordType>().notNull(),
    id: uuid().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    index("tombstones_revision_index").on(table.userId, table.revision),
  ],
);
