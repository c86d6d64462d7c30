import {
  ApiError,
  OAUTH_AUTHORIZE_PATH,
  oauthSignInEndpoint,
  validateInput,
} from "@detent/domain/api";
import type { Context } from "hono";
import { object, string } from "yup";

import type { AppDependencies } from "../dependencies.ts";
import {
  addQueryParameters,
  EXPIRED_REQUEST_PAGE,
  validateAppRedirectUri,
} from "../http/app-redirect.ts";
import { getClientAddress } from "../http/client-address.ts";
import { consumeRateLimit } from "../http/rate-limits.ts";
import type { Router } from "../http/router.ts";
import { signInByIdentity } from "./identities.ts";
import { exchangeProviderCode } from "./provider-client.ts";
import { getProvider } from "./provider.ts";
import {
  approveOAuthRequest,
  consumeOAuthGrant,
  createOAuthRequest,
  rejectOAuthRequest,
} from "./requests.ts";

const CALLBACK_PATH = "/auth/oauth/callback";
const CANCELLATION_ERRORS = ["access_denied", "user_cancelled_authorize"];
const MAX_PROVIDER_CODE_LENGTH = 4096;

const parameterSchema = string()
  .required()
  .matches(/^[!-~]{1,200}$/, "${path} must be 1 to 200 printable ASCII characters");

const authorizeQuerySchema = object({
  provider: parameterSchema,
  redirect_uri: parameterSchema,
  state: parameterSchema,
  code_challenge: parameterSchema,
  code_challenge_method: string().required().oneOf(["S256"]),
});

const callbackSchema = object({
  state: string().required(),
  code: string().max(MAX_PROVIDER_CODE_LENGTH),
  error: string(),
});
const grantSchema = object({ code: parameterSchema, codeVerifier: parameterSchema });

export function addOAuthRoutes(router: Router, dependencies: AppDependencies): void {
  const { oauthProviders, appUrlPrefixes, trustedProxyCount, logger, getNow } = dependencies;
  const callbackUrl = dependencies.publicUrl + CALLBACK_PATH;
  const consumeClientLimit = (context: Context) =>
    consumeRateLimit(dependencies, "signInPerClient", getClientAddress(context, trustedProxyCount));

  router.app.get(OAUTH_AUTHORIZE_PATH, async (context) => {
    const query = validateInput(authorizeQuerySchema, context.req.query());
    validateAppRedirectUri(query.redirect_uri, appUrlPrefixes);
    const provider = getProvider(oauthProviders, query.provider);
    await consumeClientLimit(context);

    const { state, nonce } = await createOAuthRequest(dependencies, {
      provider: provider.name,
      appState: query.state,
      appRedirectUri: query.redirect_uri,
      codeChallenge: query.code_challenge,
    });
    return context.redirect(
      addQueryParameters(provider.urls.authorization, {
        ...provider.authorizationParameters,
        response_type: "code",
        client_id: provider.clientId,
        redirect_uri: callbackUrl,
        state,
        nonce,
      }),
    );
  });

  // Google redirects with a query, and Apple posts a form.
  router.app.on(["GET", "POST"], CALLBACK_PATH, async (context) => {
    const form = Object.fromEntries(new URLSearchParams(await context.req.text()));
    const parameters = { ...context.req.query(), ...form };
    const { state, code, error = "" } = validateInput(callbackSchema, parameters);
    const appError = CANCELLATION_ERRORS.includes(error) ? "access_denied" : "server_error";
    const appUrl = code
      ? await approveOAuthRequest(dependencies, state, code)
      : await rejectOAuthRequest(dependencies, state, appError);
    return appUrl ? context.redirect(appUrl, 303) : context.html(EXPIRED_REQUEST_PAGE, 400);
  });

  router.addPublicEndpoint(oauthSignInEndpoint, grantSchema, async ({ body, context }) => {
    await consumeClientLimit(context);
    const { providerName, providerCode, nonce } = await consumeOAuthGrant(dependencies, body);
    const provider = getProvider(oauthProviders, providerName);
    const tokens = await exchangeProviderCode(provider, {
      code: providerCode,
      nonce,
      callbackUrl,
    }).catch((error: unknown) => {
      if (error instanceof ApiError) throw error;
      logger.error({ error, provider: providerName }, "the code exchange failed");
      throw new ApiError("provider_unavailable", `the code exchange with ${providerName} failed`);
    });
    return signInByIdentity(dependencies, provider, tokens, getNow());
  });
}
