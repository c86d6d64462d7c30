import { ApiError } from "@detent/domain/api";
import { addMinutes, fromUnixTime } from "date-fns";
import { eq } from "drizzle-orm";

import { runTransaction } from "../db/database.ts";
import { stravaConnections } from "../db/tables/strava.ts";
import type { AppDependencies } from "../dependencies.ts";
import type { Keyring } from "../keyring.ts";
import { refreshTokens, type StravaTokens } from "./oauth.ts";
import { getStravaConfig } from "./preconditions.ts";

const EXPIRY_MARGIN_MINUTES = 5;

export async function encryptTokens(keyring: Keyring, tokens: StravaTokens) {
  return {
    encryptedAccessToken: await keyring.encryptText(tokens.access_token),
    encryptedRefreshToken: await keyring.encryptText(tokens.refresh_token),
    accessTokenExpiresAt: fromUnixTime(tokens.expires_at).toISOString(),
  };
}

/**
 * Returns the stored access token, refreshed when it is about to expire or equals `rejectedToken`.
 * A refresh invalidates the previous refresh token, so it runs under the row's lock.
 */
export function getAccessToken(
  dependencies: AppDependencies,
  userId: string,
  rejectedToken?: string,
): Promise<string> {
  const { database, keyring, getNow } = dependencies;
  const matchesUser = eq(stravaConnections.userId, userId);

  return runTransaction(database, async (transaction) => {
    const [connection] = await transaction
      .select()
      .from(stravaConnections)
      .where(matchesUser)
      .for("update");
    if (!connection) throw new ApiError("invalid_state", "Strava is not connected");

    const accessToken = await keyring.decryptText(connection.encryptedAccessToken);
    const refreshThreshold = addMinutes(getNow(), EXPIRY_MARGIN_MINUTES).toISOString();
    if (accessToken !== rejectedToken && connection.accessTokenExpiresAt > refreshThreshold)
      return accessToken;

    const refreshToken = await keyring.decryptText(connection.encryptedRefreshToken);
    const tokens = await refreshTokens(getStravaConfig(dependencies), refreshToken);
    await transaction
      .update(stravaConnections)
      .set(await encryptTokens(keyring, tokens))
      .where(matchesUser);
    return tokens.access_token;
  });
}
