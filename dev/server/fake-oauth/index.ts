import { generateKeyPairSync } from "node:crypto";

import type { Hono } from "hono";
import { generateKeyPair, jwtVerify } from "jose";

import { createAppleProvider } from "@/server/src/oauth/apple";
import { createGoogleProvider } from "@/server/src/oauth/google";
import type { OAuthProvider, ProviderUrls } from "@/server/src/oauth/provider";

import type { ServerUrls } from "../server-urls";
import { FakeIdentityProvider, type ProviderProfile } from "./identity-provider";

export interface FakeOAuthProvider {
  identityProvider: FakeIdentityProvider;
  /** The production configuration, with the URLs and credentials of `identityProvider`. */
  provider: OAuthProvider;
}

async function addIdentityProvider(app: Hono, serverUrls: ServerUrls, profile: ProviderProfile) {
  const basePath = `/dev/oauth/${profile.label.toLowerCase()}`;
  const identityProvider = new FakeIdentityProvider(profile, await generateKeyPair("RS256"));
  app.route(basePath, identityProvider.app);
  const urls: ProviderUrls = {
    authorization: `${serverUrls.publicUrl}${basePath}/authorize`,
    token: `${serverUrls.localUrl}${basePath}/token`,
    revocation: `${serverUrls.localUrl}${basePath}/revoke`,
    jwks: `${serverUrls.localUrl}${basePath}/keys`,
  };
  return { identityProvider, urls };
}

export async function addFakeApple(app: Hono, serverUrls: ServerUrls): Promise<FakeOAuthProvider> {
  const issuer = "https://appleid.apple.com";
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const credentials = { clientId: "apple-client", teamId: "team", keyId: "key", privateKey };
  const { identityProvider, urls } = await addIdentityProvider(app, serverUrls, {
    label: "Apple",
    issuer,
    cancellationError: "user_cancelled_authorize",
    hasRefreshTokens: true,
    buildEmailClaims: (email) => ({ email, email_verified: "true" }),
    isValidClientSecret: (clientSecret) =>
      jwtVerify(clientSecret, publicKey, {
        issuer: credentials.teamId,
        subject: credentials.clientId,
        audience: issuer,
        requiredClaims: ["iat", "exp"],
      }).then(
        ({ protectedHeader }) => protectedHeader.kid === credentials.keyId,
        () => false,
      ),
  });
  return { identityProvider, provider: createAppleProvider(credentials, urls) };
}

export async function addFakeGoogle(app: Hono, serverUrls: ServerUrls): Promise<FakeOAuthProvider> {
  const credentials = { clientId: "google-client", clientSecret: "google-secret" };
  const { identityProvider, urls } = await addIdentityProvider(app, serverUrls, {
    label: "Google",
    issuer: "https://accounts.google.com",
    cancellationError: "access_denied",
    hasRefreshTokens: false,
    // example.com is the only Workspace domain.
    buildEmailClaims: (email) => ({
      email,
      email_verified: true,
      hd: email.endsWith("@example.com") ? "example.com" : undefined,
    }),
    isValidClientSecret: (clientSecret) =>
      Promise.resolve(clientSecret === credentials.clientSecret),
  });
  return { identityProvider, provider: createGoogleProvider(credentials, urls) };
}

export async function addFakeOAuthProviders(app: Hono, urls: ServerUrls): Promise<OAuthProvider[]> {
  const fakes = await Promise.all([addFakeApple(app, urls), addFakeGoogle(app, urls)]);
  return fakes.map(({ provider }) => provider);
}
