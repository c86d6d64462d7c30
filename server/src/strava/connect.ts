import { ApiError, getActivityAccess, type StravaGrant } from "@detent/domain/api";
import { buildDisconnectedIntegration } from "@detent/domain/imports";
import { addMinutes } from "date-fns";
import { and, eq, gt } from "drizzle-orm";

import { stravaAuthorizations, stravaConnections } from "../db/tables/strava.ts";
import type { AppDependencies } from "../dependencies.ts";
import { addQueryParameters, validateAppRedirectUri } from "../http/app-redirect.ts";
import { generateToken } from "../keyring.ts";
import { writeRecords } from "../records/record-writer.ts";
import { enqueueJob } from "./jobs.ts";
import { exchangeCode } from "./oauth.ts";
import { getStravaConfig } from "./preconditions.ts";
import { StravaError } from "./request.ts";
import { encryptTokens } from "./tokens.ts";

export const CALLBACK_PATH = "/strava/callback";

const STATE_TTL_MINUTES = 15;
/** The app requests the first import itself. The job covers an app that closes before it does. */
const FIRST_IMPORT_DELAY_MINUTES = 1;

function matchState({ keyring }: AppDependencies, state: string) {
  return eq(stravaAuthorizations.stateHash, keyring.hashText(state));
}

/** Stores a new state for the user, in place of any earlier one, and returns Strava's consent page. */
export async function createAuthorizationUrl(
  dependencies: AppDependencies,
  userId: string,
  redirectUri: string,
): Promise<string> {
  const { database, keyring, getNow, publicUrl, appUrlPrefixes } = dependencies;
  const config = getStravaConfig(dependencies);
  validateAppRedirectUri(redirectUri, appUrlPrefixes);

  const state = generateToken();
  const expiresAt = addMinutes(getNow(), STATE_TTL_MINUTES).toISOString();
  const row = { userId, stateHash: keyring.hashText(state), redirectUri, expiresAt };
  await database
    .insert(stravaAuthorizations)
    .values(row)
    .onConflictDoUpdate({ target: stravaAuthorizations.userId, set: row });

  return addQueryParameters(config.authorizeUrl, {
    client_id: config.clientId,
    redirect_uri: publicUrl + CALLBACK_PATH,
    response_type: "code",
    approval_prompt: "force",
    scope: "read,activity:read_all",
    state,
  });
}

/**
 * Returns the app URL that passes Strava's query on, or undefined for an unknown `state`. The app
 * completes the connection with its session, so a consent link sent to someone else connects nothing.
 */
export async function buildAppRedirectUrl(
  dependencies: AppDependencies,
  query: Record<string, string>,
): Promise<string | undefined> {
  const [authorization] = await dependencies.database
    .select()
    .from(stravaAuthorizations)
    .where(matchState(dependencies, query.state ?? ""));
  return authorization && addQueryParameters(authorization.redirectUri, query);
}

async function consumeState(dependencies: AppDependencies, userId: string, state: string) {
  const { rowCount } = await dependencies.database
    .delete(stravaAuthorizations)
    .where(
      and(
        matchState(dependencies, state),
        eq(stravaAuthorizations.userId, userId),
        gt(stravaAuthorizations.expiresAt, dependencies.getNow().toISOString()),
      ),
    );
  if (rowCount === 0) {
    throw new ApiError("invalid_grant", "state is unknown, expired or already used", "state");
  }
}

function throwAsApiError(error: unknown): never {
  throw error instanceof StravaError ? new ApiError("provider_unavailable", error.message) : error;
}

export async function connectStrava(
  dependencies: AppDependencies,
  userId: string,
  { code, state, scope }: StravaGrant,
): Promise<void> {
  const { database, keyring, getNow } = dependencies;
  await consumeState(dependencies, userId, state);
  if (getActivityAccess(scope) === "none") {
    throw new ApiError(
      "invalid_grant",
      "scope must include activity:read or activity:read_all",
      "scope",
    );
  }
  const grant = await exchangeCode(getStravaConfig(dependencies), code).catch(throwAsApiError);
  const row = { userId, athleteId: grant.athlete.id, ...(await encryptTokens(keyring, grant)) };

  await writeRecords(database, userId, async (writer) => {
    // Another athlete's token would report every stored ride as deleted.
    const { rowCount } = await writer.transaction
      .insert(stravaConnections)
      .values(row)
      .onConflictDoUpdate({
        target: stravaConnections.userId,
        set: row,
        setWhere: eq(stravaConnections.athleteId, row.athleteId),
      });
    if (rowCount === 0)
      throw new ApiError("invalid_state", "another Strava athlete must be disconnected first");

    const integration = buildDisconnectedIntegration("strava");
    await writer.createRecords("integration", [integration]);
    await writer.updateRecord("integration", integration.id, {
      connected: true,
      lastErrorCode: null,
    });
    const runAt = addMinutes(getNow(), FIRST_IMPORT_DELAY_MINUTES);
    await enqueueJob(writer.transaction, "importStravaRides", { userId }, runAt);
  });
}
