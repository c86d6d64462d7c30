import { ApiError, type OAuthProviderName } from "@detent/domain/api";
import type { JWTVerifyGetKey } from "jose";

import type { IdTokenClaims } from "./id-token.ts";

export interface ProviderUrls {
  authorization: string;
  token: string;
  revocation: string;
  jwks: string;
}

/** An OpenID Connect provider with this server's credentials for it. */
export interface OAuthProvider {
  name: OAuthProviderName;
  urls: ProviderUrls;
  issuers: string[];
  clientId: string;
  /** Added to the standard parameters of an authorization request. */
  authorizationParameters: Record<string, string>;
  getClientSecret: () => Promise<string>;
  getVerificationKey: JWTVerifyGetKey;
  /** True when the claims prove that the user controls `email` today. */
  isEmailProven: (claims: IdTokenClaims) => boolean;
}

export function getProvider(providers: readonly OAuthProvider[], name: string): OAuthProvider {
  const provider = providers.find((candidate) => candidate.name === name);
  if (!provider) {
    throw new ApiError("provider_not_configured", `provider ${name} is not configured`, "provider");
  }
  return provider;
}
