import { createHash } from "node:crypto";

import { ApiError, type OAuthGrant } from "@detent/domain/api";
import { addMinutes } from "date-fns";
import { and, eq, gt, isNull } from "drizzle-orm";

import { oauthRequests } from "../db/tables/oauth.ts";
import type { AppDependencies } from "../dependencies.ts";
import { addQueryParameters } from "../http/app-redirect.ts";
import { generateToken } from "../keyring.ts";

const REQUEST_TTL_MINUTES = 15;

type RequestDependencies = Pick<AppDependencies, "database" | "keyring" | "getNow">;
type AppRequest = Pick<
  typeof oauthRequests.$inferInsert,
  "provider" | "appState" | "appRedirectUri" | "codeChallenge"
>;

/** Stores the app's authorization request and returns the `state` and `nonce` for the provider. */
export async function createOAuthRequest(
  { database, keyring, getNow }: RequestDependencies,
  appRequest: AppRequest,
): Promise<{ state: string; nonce: string }> {
  const state = generateToken();
  const nonce = generateToken();
  await database.insert(oauthRequests).values({
    ...appRequest,
    stateHash: keyring.hashText(state),
    nonce,
    expiresAt: addMinutes(getNow(), REQUEST_TTL_MINUTES).toISOString(),
  });
  return { state, nonce };
}

function matchPendingRequest(stateHash: string) {
  return and(eq(oauthRequests.stateHash, stateHash), isNull(oauthRequests.appCodeHash));
}

/** Returns the app's redirect URL with a new single-use code, or undefined for an unknown or used `state`. */
export async function approveOAuthRequest(
  { database, keyring }: RequestDependencies,
  state: string,
  providerCode: string,
): Promise<string | undefined> {
  const code = generateToken();
  const [request] = await database
    .update(oauthRequests)
    .set({
      appCodeHash: keyring.hashText(code),
      encryptedProviderCode: await keyring.encryptText(providerCode),
    })
    .where(matchPendingRequest(keyring.hashText(state)))
    .returning();
  return request && addQueryParameters(request.appRedirectUri, { state: request.appState, code });
}

/** Returns the app's redirect URL with `error`, or undefined for an unknown or used `state`. */
export async function rejectOAuthRequest(
  { database, keyring }: RequestDependencies,
  state: string,
  error: "access_denied" | "server_error",
): Promise<string | undefined> {
  const [request] = await database
    .delete(oauthRequests)
    .where(matchPendingRequest(keyring.hashText(state)))
    .returning();
  return request && addQueryParameters(request.appRedirectUri, { state: request.appState, error });
}

/** Deletes the request before it checks `codeVerifier`, so that a code allows one attempt. */
export async function consumeOAuthGrant(
  { database, keyring, getNow }: RequestDependencies,
  { code, codeVerifier }: OAuthGrant,
): Promise<{ providerName: string; providerCode: string; nonce: string }> {
  const [request] = await database
    .delete(oauthRequests)
    .where(
      and(
        eq(oauthRequests.appCodeHash, keyring.hashText(code)),
        gt(oauthRequests.expiresAt, getNow().toISOString()),
      ),
    )
    .returning();
  if (!request?.encryptedProviderCode) {
    throw new ApiError("invalid_grant", "code is unknown, expired or already used");
  }
  if (createHash("sha256").update(codeVerifier).digest("base64url") !== request.codeChallenge) {
    throw new ApiError("invalid_grant", "codeVerifier does not match code_challenge");
  }
  return {
    providerName: request.provider,
    providerCode: await keyring.decryptText(request.encryptedProviderCode),
    nonce: request.nonce,
  };
}
