import { object, string } from "yup";

import { readOptionalEnvironment, urlSchema, type Environment } from "../environment.ts";

export interface StravaConfig {
  clientId: string;
  clientSecret: string;
  /** The last segment of the webhook's URL, and its verify_token. Strava does not sign events. */
  webhookToken: string;
  /** Base URLs without a trailing slash. */
  apiUrl: string;
  oauthUrl: string;
  /** The page that the user's browser opens. */
  authorizeUrl: string;
}

const environmentSchema = object({
  STRAVA_CLIENT_ID: string().required(),
  STRAVA_CLIENT_SECRET: string().required(),
  STRAVA_WEBHOOK_TOKEN: string()
    .required()
    .matches(/^[\w-]{16,}$/, "${path} must be at least 16 letters, digits, hyphens or underscores"),
  STRAVA_API_URL: urlSchema.default("https://www.strava.com/api/v3"),
  STRAVA_OAUTH_URL: urlSchema.default("https://www.strava.com/oauth"),
});

export function loadStravaConfig(environment: Environment): StravaConfig | null {
  const variables = readOptionalEnvironment(environmentSchema, environment);
  if (!variables) return null;
  const oauthUrl = variables.STRAVA_OAUTH_URL.replace(/\/$/, "");
  return {
    clientId: variables.STRAVA_CLIENT_ID,
    clientSecret: variables.STRAVA_CLIENT_SECRET,
    webhookToken: variables.STRAVA_WEBHOOK_TOKEN,
    apiUrl: variables.STRAVA_API_URL.replace(/\/$/, ""),
    oauthUrl,
    authorizeUrl: `${oauthUrl}/mobile/authorize`,
  };
}
