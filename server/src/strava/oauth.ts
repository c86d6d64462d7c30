import { ApiError } from "@detent/domain/api";
import { number, object, string, type InferType } from "yup";

import type { StravaConfig } from "./config.ts";
import {
  assertSuccessStatus,
  parseResponse,
  sendStravaRequest,
  StravaError,
  type StravaResponse,
} from "./request.ts";

const tokensSchema = object({
  access_token: string().required(),
  refresh_token: string().required(),
  /** Epoch seconds. */
  expires_at: number().required(),
});
export type StravaTokens = InferType<typeof tokensSchema>;

const grantSchema = tokensSchema.shape({ athlete: object({ id: string().required() }) });

function requestTokens(config: StravaConfig, grant: Record<string, string>) {
  return sendStravaRequest(`${config.oauthUrl}/token`, {
    method: "POST",
    body: new URLSearchParams({
      client_id: config.clientId,
      client_secret: config.clientSecret,
      ...grant,
    }),
  });
}

/** Wrong client credentials have the same statuses, so only the named resource identifies the fault. */
function isResourceRejected({ status, text }: StravaResponse, resource: string): boolean {
  return (status === 400 || status === 401) && text.includes(`"${resource}"`);
}

export async function exchangeCode(config: StravaConfig, code: string) {
  const response = await requestTokens(config, { grant_type: "authorization_code", code });
  if (isResourceRejected(response, "AuthorizationCode")) {
    throw new ApiError("invalid_grant", "Strava rejected the authorization code", "code");
  }
  return parseResponse(response, grantSchema);
}

export async function refreshTokens(config: StravaConfig, token: string): Promise<StravaTokens> {
  const response = await requestTokens(config, {
    grant_type: "refresh_token",
    refresh_token: token,
  });
  if (isResourceRejected(response, "RefreshToken")) {
    throw new StravaError("access_revoked", "Strava rejected the refresh token", response.status);
  }
  return parseResponse(response, tokensSchema);
}

export async function revokeToken(config: StravaConfig, token: string): Promise<void> {
  const credentials = btoa(`${config.clientId}:${config.clientSecret}`);
  const response = await sendStravaRequest(`${config.oauthUrl}/revoke`, {
    method: "POST",
    headers: { Authorization: `Basic ${credentials}` },
    body: new URLSearchParams({ token }),
  });
  assertSuccessStatus(response);
}
