import type { EmptyBody, Endpoint } from "./endpoint.ts";

/** What the server is configured for. The app hides the controls of everything else. */
export interface ServerConfig {
  oauthProviders: ("apple" | "google")[];
  hasLanguageModel: boolean;
  hasStrava: boolean;
  billingStores: ("appStore" | "playStore")[];
  termsUrl: string;
  privacyUrl: string;
}

export const serverConfigEndpoint: Endpoint<EmptyBody, ServerConfig> = {
  method: "GET",
  path: "/config",
};

/** The URL scheme of the app, and the only redirect target of the production server. */
export const APP_URL_PREFIX = "detent://";
