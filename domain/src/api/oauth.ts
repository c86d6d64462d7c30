import type { SignInResponse } from "./auth.ts";
import type { Endpoint } from "./endpoint.ts";
import type { ServerConfig } from "./server-config.ts";

export type OAuthProviderName = ServerConfig["oauthProviders"][number];

/** The OAuth 2 authorization endpoint that the app opens in a browser. It takes a `provider` parameter. */
export const OAUTH_AUTHORIZE_PATH = "/auth/oauth/authorize";

/** The single-use code that the browser returned to the app, and the PKCE verifier that it is bound to. */
export interface OAuthGrant {
  code: string;
  codeVerifier: string;
}

/** `unverifiedEmail` is an address whose ownership the provider does not prove, or "" when it sent none. */
export type OAuthSignInResponse = SignInResponse | { unverifiedEmail: string };

export const oauthSignInEndpoint: Endpoint<OAuthGrant, OAuthSignInResponse> = {
  method: "POST",
  path: "/auth/oauth",
};
