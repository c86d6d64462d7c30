import { createRemoteJWKSet } from "jose";

import type { OAuthProvider, ProviderUrls } from "./provider.ts";

const GMAIL_ADDRESS_PATTERN = /@(gmail|googlemail)\.com$/i;

export const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];

export const GOOGLE_URLS: ProviderUrls = {
  authorization: "https://accounts.google.com/o/oauth2/v2/auth",
  token: "https://oauth2.googleapis.com/token",
  revocation: "https://oauth2.googleapis.com/revoke",
  jwks: "https://www.googleapis.com/oauth2/v3/certs",
};

interface GoogleCredentials {
  clientId: string;
  clientSecret: string;
}

export function createGoogleProvider(
  { clientId, clientSecret }: GoogleCredentials,
  urls: ProviderUrls,
): OAuthProvider {
  return {
    name: "google",
    urls,
    issuers: GOOGLE_ISSUERS,
    clientId,
    authorizationParameters: { scope: "openid email", prompt: "select_account" },
    getClientSecret: () => Promise.resolve(clientSecret),
    getVerificationKey: createRemoteJWKSet(new URL(urls.jwks)),
    // Google hosts only Gmail and Workspace (`hd`) addresses. Any other can have changed owner since it was verified.
    isEmailProven: ({ email = "", email_verified, hd }) =>
      email_verified === true && (GMAIL_ADDRESS_PATTERN.test(email) || typeof hd === "string"),
  };
}
