import type { HiddenImport, Integration } from "@detent/domain/records";
import { boolean, index, integer, jsonb, pgTable, text, unique } from "drizzle-orm/pg-core";

import { isoTimestamp } from "../columns.ts";
import { defineRecordColumns, defineRecordKeys } from "../record-columns.ts";

export const integrations = pgTable(
  "integrations",
  {
    ...defineRecordColumns(),
    provider: text().$type<Integration["provider"]>().notNull(),
    connected: boolean().notNull(),
    lastSyncAt: isoTimestamp(),
    lastErrorCode: text(),
    utcOffsetSec: integer(),
    gearMappings: jsonb().$type<Integration["gearMappings"]>().notNull(),
  },
  (table) => defineRecordKeys("integrations", table),
);

export const hiddenImports = pgTable(
  "hidden_imports",
  {
    ...defineRecordColumns(),
    source: text().$type<HiddenImport["source"]>().notNull(),
    externalId: text().notNull(),
    gearId: text(),
    startAt: isoTimestamp().notNull(),
    durationSec: integer().notNull(),
    reason: text().$type<HiddenImport["reason"]>().notNull(),
  },
  (table) => [
    ...defineRecordKeys("hidden_imports", table),
    index("hidden_imports_start_index").on(table.userId, table.startAt),
    unique("hidden_imports_external_key").on(table.userId, table.source, table.externalId),
  ],
);
