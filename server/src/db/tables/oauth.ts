import type { OAuthProviderName } from "@detent/domain/api";
import { index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { isoTimestamp } from "../columns.ts";
import { defineUserIdColumn } from "./users.ts";

/** Sign-ins in progress. A cookie cannot hold them, because Apple's cross-site POST omits it. */
export const oauthRequests = pgTable("oauth_requests", {
  stateHash: text().primaryKey(),
  provider: text().$type<OAuthProviderName>().notNull(),
  nonce: text().notNull(),
  appState: text().notNull(),
  appRedirectUri: text().notNull(),
  codeChallenge: text().notNull(),
  /** Null until the provider's callback, like encryptedProviderCode. */
  appCodeHash: text().unique("oauth_requests_app_code_key"),
  encryptedProviderCode: text(),
  expiresAt: isoTimestamp().notNull(),
});

export const oauthIdentities = pgTable(
  "oauth_identities",
  {
    provider: text().$type<OAuthProviderName>().notNull(),
    /** The `sub` claim of the provider's ID tokens. */
    subject: text().notNull(),
    userId: defineUserIdColumn(),
    /** Stored only to be revoked when the account is deleted. */
    encryptedRefreshToken: text(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index("oauth_identities_user_index").on(table.userId),
  ],
);
