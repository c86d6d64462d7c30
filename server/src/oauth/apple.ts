import type { KeyObject } from "node:crypto";

import { createRemoteJWKSet, SignJWT } from "jose";

import type { OAuthProvider, ProviderUrls } from "./provider.ts";

const APPLE_ORIGIN = "https://appleid.apple.com";

export const APPLE_URLS: ProviderUrls = {
  authorization: `${APPLE_ORIGIN}/auth/authorize`,
  token: `${APPLE_ORIGIN}/auth/token`,
  revocation: `${APPLE_ORIGIN}/auth/revoke`,
  jwks: `${APPLE_ORIGIN}/auth/keys`,
};

interface AppleCredentials {
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export function createAppleProvider(
  { clientId, teamId, keyId, privateKey }: AppleCredentials,
  urls: ProviderUrls,
): OAuthProvider {
  return {
    name: "apple",
    urls,
    issuers: [APPLE_ORIGIN],
    clientId,
    // Apple requires form_post with any scope.
    authorizationParameters: { scope: "email", response_mode: "form_post" },
    getClientSecret: () =>
      new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ORIGIN })
        .setProtectedHeader({ alg: "ES256", kid: keyId })
        .setIssuedAt()
        .setExpirationTime("5 minutes")
        .sign(privateKey),
    getVerificationKey: createRemoteJWKSet(new URL(urls.jwks)),
    // Apple sends email_verified as a boolean or as a string.
    isEmailProven: (claims) => claims.email_verified === true || claims.email_verified === "true",
  };
}
