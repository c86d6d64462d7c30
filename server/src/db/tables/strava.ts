import {
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { isoTimestamp } from "../columns.ts";
import { serviceItems } from "./service.ts";
import { defineUserIdColumn } from "./users.ts";

/** A user's latest unfinished OAuth request. */
export const stravaAuthorizations = pgTable("strava_authorizations", {
  userId: defineUserIdColumn().primaryKey(),
  stateHash: text().notNull().unique(),
  redirectUri: text().notNull(),
  expiresAt: isoTimestamp().notNull(),
});

export const stravaConnections = pgTable(
  "strava_connections",
  {
    userId: defineUserIdColumn().primaryKey(),
    athleteId: text().notNull(),
    encryptedAccessToken: text().notNull(),
    encryptedRefreshToken: text().notNull(),
    accessTokenExpiresAt: isoTimestamp().notNull(),
    /** From the latest activity. It decides which rides share a local day. */
    utcOffsetSec: integer(),
  },
  (table) => [index("strava_connections_athlete_index").on(table.athleteId)],
);

/** The hours since the last service that the user confirmed on disconnecting Strava. */
export const confirmedServiceHours = pgTable(
  "confirmed_service_hours",
  {
    userId: defineUserIdColumn(),
    serviceItemId: uuid().notNull(),
    hours: doublePrecision().notNull(),
    confirmedAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.serviceItemId] }),
    foreignKey({
      name: "confirmed_service_hours_item_key",
      columns: [table.userId, table.serviceItemId],
      foreignColumns: [serviceItems.userId, serviceItems.id],
    }).onDelete("cascade"),
  ],
);
