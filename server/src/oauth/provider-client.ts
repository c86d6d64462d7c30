import { ApiError } from "@detent/domain/api";
import { object, string } from "yup";

import { verifyIdToken, type IdTokenClaims } from "./id-token.ts";
import type { OAuthProvider } from "./provider.ts";

const REQUEST_TIMEOUT_MS = 8000;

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
  const claims = await verifyIdToken(tokens.id_token, {
    getVerificationKey: provider.getVerificationKey,
    issuers: provider.issuers,
    audience: provider.clientId,
    errorCode: "invalid_grant",
  });
  if (claims.nonce !== nonce) {
    throw new ApiError("invalid_grant", 'id_token is invalid: unexpected "nonce" claim value');
  }
  return { claims, refreshToken: tokens.refresh_token };
}

export async function revokeRefreshToken(provider: OAuthProvider, token: string): Promise<void> {
  await postForm(provider, provider.urls.revocation, { token, token_type_hint: "refresh_token" });
}
