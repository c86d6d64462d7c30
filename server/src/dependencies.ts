import type { AdviceModel } from "@detent/domain/advice";
import type { Logger } from "pino";

import type { Mailer } from "./auth/mailer.ts";
import type { BillingStore } from "./billing/store.ts";
import type { Database } from "./db/database.ts";
import type { Keyring } from "./keyring.ts";
import type { OAuthProvider } from "./oauth/provider.ts";
import type { StravaConfig } from "./strava/config.ts";

/** What an entry point hands to `createApp`. A provider that is not configured is null or absent from its list. */
export interface AppDependencies {
  database: Database;
  logger: Logger;
  keyring: Keyring;
  mailer: Mailer;
  getNow: () => Date;
  /** The origin at which browsers and providers reach this server. */
  publicUrl: string;
  /** The only targets of a redirect back to the app. */
  appUrlPrefixes: string[];
  trustedProxyCount: number;
  termsUrl: string;
  privacyUrl: string;
  languageModel: AdviceModel | null;
  /** The deadline of one advice request, its repeat included. */
  adviceTimeoutMs: number;
  oauthProviders: OAuthProvider[];
  billingStores: BillingStore[];
  strava: StravaConfig | null;
}
