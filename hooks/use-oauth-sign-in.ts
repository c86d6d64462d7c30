import {
  ApiError,
  OAUTH_AUTHORIZE_PATH,
  oauthSignInEndpoint,
  type OAuthGrant,
  type OAuthProviderName,
} from "@detent/domain/api";
import { AuthRequest } from "expo-auth-session";
import { router } from "expo-router";

import type { Adapters } from "@/platform/adapters";

import { useAction } from "./use-action";
import { useApp } from "./use-app";
import { useStartSession } from "./use-start-session";

/** Resolves to null when the user cancels. AuthRequest generates the PKCE verifier and checks `state`. */
async function requestGrant(
  { apiUrl, authBrowser, createId }: Adapters,
  provider: OAuthProviderName,
): Promise<OAuthGrant | null> {
  const request = new AuthRequest({
    clientId: "detent",
    redirectUri: authBrowser.redirectUri,
    state: createId(),
    extraParams: { provider },
  });
  const returnUrl = await authBrowser.openUrl(
    await request.makeAuthUrlAsync({ authorizationEndpoint: apiUrl + OAUTH_AUTHORIZE_PATH }),
  );
  if (returnUrl === null) return null;

  const result = request.parseReturnUrl(returnUrl);
  if (result.type === "error" && result.params.error === "access_denied") return null;
  if (result.type !== "success" || !result.params.code || !request.codeVerifier) {
    throw new ApiError("invalid_grant", "the redirect has an error, a wrong state or no code");
  }
  return { code: result.params.code, codeVerifier: request.codeVerifier };
}

/** Continues with an email code when the provider does not prove the address. */
export function useOAuthSignIn() {
  const { adapters, publicApi } = useApp();
  const startSession = useStartSession();
  return useAction(async (provider: OAuthProviderName) => {
    const grant = await requestGrant(adapters, provider);
    if (!grant) return;

    const response = await publicApi.callEndpoint(oauthSignInEndpoint, grant);
    if ("unverifiedEmail" in response) {
      router.push({ pathname: "/sign-in", params: response });
    } else {
      await startSession(response);
    }
  });
}
