import { index, pgTable, text } from "drizzle-orm/pg-core";

import { isoTimestamp } from "../columns.ts";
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
  },
  (table) => [index("strava_connections_athlete_index").on(table.athleteId)],
);
