import { createHash, randomUUID } from "node:crypto";

import {
  OAUTH_AUTHORIZE_PATH,
  oauthSignInEndpoint,
  type OAuthGrant,
  type OAuthProviderName,
  type SignInResponse,
} from "@detent/domain/api";
import { Hono } from "hono";

import { addFakeApple, addFakeGoogle } from "@/dev/server/fake-oauth";
import { addQueryParameters } from "@/server/src/http/app-redirect";
import { startHttpServer } from "@/server/src/http/listen";

import type { TestServer } from "../server/test-server";
import { createFakeAuthBrowser } from "./auth-browser";
import { submitConsentForm } from "./oauth-consent";

/** Runs both fake providers on a port of their own, so that a test can inspect or stop them. */
export async function startOAuthProviders() {
  const app = new Hono();
  const { port, close } = await startHttpServer(app, 0, "127.0.0.1");
  const origin = `http://127.0.0.1:${port}`;
  const apple = await addFakeApple(app, { localUrl: origin, publicUrl: origin });
  const google = await addFakeGoogle(app, { localUrl: origin, publicUrl: origin });
  return {
    apple: apple.identityProvider,
    google: google.identityProvider,
    oauthProviders: [apple.provider, google.provider],
    close,
  };
}

export type RunningOAuthProviders = Awaited<ReturnType<typeof startOAuthProviders>>;

export function buildAuthorizeUrl(
  server: TestServer,
  overrides: Record<string, string> = {},
): string {
  return addQueryParameters(server.url + OAUTH_AUTHORIZE_PATH, {
    provider: "google",
    redirect_uri: createFakeAuthBrowser().redirectUri,
    state: "app-state",
    code_challenge: "challenge",
    code_challenge_method: "S256",
    ...overrides,
  });
}

/** Runs the browser's part of a sign-in and returns the body for POST /auth/oauth. */
export async function requestOAuthGrant(
  server: TestServer,
  provider: OAuthProviderName,
  email: string,
): Promise<OAuthGrant> {
  const codeVerifier = randomUUID();
  const authorizeUrl = buildAuthorizeUrl(server, {
    provider,
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
  });
  const appUrl = await submitConsentForm(fetch, authorizeUrl, { email, decision: "approve" });
  return { code: new URL(appUrl).searchParams.get("code") ?? "", codeVerifier };
}

export async function signInWithProvider(
  server: TestServer,
  provider: OAuthProviderName,
  email: string,
): Promise<SignInResponse> {
  const grant = await requestOAuthGrant(server, provider, email);
  const response = await server.api.callEndpoint(oauthSignInEndpoint, grant);
  if ("unverifiedEmail" in response) throw new Error(`${provider} did not prove ${email}`);
  return response;
}
