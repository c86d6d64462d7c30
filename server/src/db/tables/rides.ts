import type { Outcome, Ride, Terrain } from "@detent/domain/records";
import { doublePrecision, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { isoTimestamp } from "../columns.ts";
import { defineBikeChildColumns, defineBikeChildKeys } from "./bikes.ts";

export const rides = pgTable(
  "rides",
  {
    ...defineBikeChildColumns(),
    source: text().$type<Ride["source"]>().notNull(),
    externalId: text(),
    gearId: text(),
    startAt: isoTimestamp().notNull(),
    durationSec: integer().notNull(),
    distanceM: doublePrecision(),
    elevationM: doublePrecision(),
    title: text().notNull(),
    terrain: text().$type<Terrain>(),
    feel: integer(),
    outcome: text().$type<Outcome>(),
    notes: text().notNull(),
    /** Set by refreshDerivedColumns. */
    setupId: uuid(),
  },
  (table) => [
    ...defineBikeChildKeys("rides", table),
    index("rides_start_index").on(table.userId, table.bikeId, table.startAt, table.id),
    index("rides_user_start_index").on(table.userId, table.startAt),
    unique("rides_external_key").on(table.userId, table.source, table.externalId),
  ],
);
