import { ApiError } from "@detent/domain/api";
import { errors, jwtVerify } from "jose";
import { object, string } from "yup";

import type { IdTokenClaims, OAuthProvider } from "./provider.ts";

const REQUEST_TIMEOUT_MS = 8000;
const CLOCK_TOLERANCE_SEC = 30;
/** jose's codes for a key set that could not be fetched. Its other errors are faults of the token. */
const JWKS_FETCH_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const tokenResponseSchema = object({ id_token: string().required(), refresh_token: string() });
const errorResponseSchema = object({ error: string().required() });

/** The logger prints `status` and `code`, the provider's OAuth error code. */
class ProviderError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`the provider returned status ${status} with error ${code}`);
  }
}

export interface VerifiedTokens {
  claims: IdTokenClaims;
  /** Apple sends one. Google does not, because offline access is not requested. */
  refreshToken: string | undefined;
}

async function postForm(
  provider: OAuthProvider,
  url: string,
  fields: Record<string, string>,
): Promise<Response> {
  const response = await fetch(url, {
    method: "POST",
    body: new URLSearchParams({
      client_id: provider.clientId,
      client_secret: await provider.getClientSecret(),
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response;

  const { error } = errorResponseSchema.validateSync(await response.json());
  if (error === "invalid_grant") throw new ApiError(error, "the provider rejected the grant");
  throw new ProviderError(response.status, error);
}

async function verifyIdToken(provider: OAuthProvider, idToken: string): Promise<IdTokenClaims> {
  try {
    const { payload } = await jwtVerify<IdTokenClaims>(idToken, provider.getVerificationKey, {
      algorithms: ["RS256"],
      issuer: provider.issuers,
      audience: provider.clientId,
      requiredClaims: ["sub", "exp"],
      clockTolerance: CLOCK_TOLERANCE_SEC,
    });
    return payload;
  } catch (error) {
    const isInvalidToken =
      error instanceof errors.JOSEError && !JWKS_FETCH_ERROR_CODES.includes(error.code);
    if (!isInvalidToken) throw error;
    throw new ApiError("invalid_grant", `id_token is invalid: ${error.message}`);
  }
}

/** Throws `invalid_grant` for a rejected code or an invalid ID token. Any other error is a failure of the provider. */
export async function exchangeProviderCode(
  provider: OAuthProvider,
  { code, nonce, callbackUrl }: { code: string; nonce: string; callbackUrl: string },
): Promise<VerifiedTokens> {
  const response = await postForm(provider, provider.urls.token, {
    grant_type: "authorization_code",
    code,
    redirect_uri: callbackUrl,
  });
  const tokens = tokenResponseSchema.validateSync(await response.json());
  const claims = await verifyIdToken(provider, tokens.id_token);
  if (claims.nonce !== nonce) {
    throw new ApiError("invalid_grant", 'id_token is invalid: unexpected "nonce" claim value');
  }
  return { claims, refreshToken: tokens.refresh_token };
}

export async function revokeRefreshToken(provider: OAuthProvider, token: string): Promise<void> {
  await postForm(provider, provider.urls.revocation, { token, token_type_hint: "refresh_token" });
}
