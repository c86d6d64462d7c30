import {
  authorizeStravaEndpoint,
  connectStravaEndpoint,
  importStravaEndpoint,
  type ImportResult,
  type StravaGrant,
} from "@detent/domain/api";

import type { ApiClient } from "@/data/api-client";
import type { FakeAthlete } from "@/dev/server/fake-strava/endpoints";

import { buildBikeRecords } from "../builders/records";
import { createFakeAuthBrowser } from "../fakes/auth-browser";
import { TestAthlete } from "../fakes/strava-athlete";
import { createTestUser, type TestServer, type TestUser } from "./test-server";
import { SUBSCRIBER_FIELDS } from "./test-users";

export interface StravaTestUser extends TestUser {
  athlete: TestAthlete;
}

/** Creates a subscriber and a Strava account that are not connected yet. */
export async function createStravaUser(
  server: TestServer,
  athleteFields: Partial<FakeAthlete> = {},
  bikes = [buildBikeRecords()],
): Promise<StravaTestUser> {
  const athlete = new TestAthlete({ apiUrl: server.url, fetch });
  await athlete.updateFields({ activities: [], ...athleteFields });
  return { ...(await createTestUser(server, { user: SUBSCRIBER_FIELDS, bikes })), athlete };
}

/** Runs the browser's part of the OAuth flow. */
export async function requestStravaGrant(
  { api, athlete }: Pick<StravaTestUser, "api" | "athlete">,
  formOverrides?: Record<string, string>,
): Promise<StravaGrant> {
  const { redirectUri } = createFakeAuthBrowser();
  const { authorizationUrl } = await api.callEndpoint(authorizeStravaEndpoint, { redirectUri });
  const { searchParams } = new URL(await athlete.submitConsent(authorizationUrl, formOverrides));
  const { code = "", state = "", scope = "" } = Object.fromEntries(searchParams);
  return { code, state, scope };
}

export async function connectAthlete(user: Pick<StravaTestUser, "api" | "athlete">): Promise<void> {
  await user.api.callEndpoint(connectStravaEndpoint, await requestStravaGrant(user));
}

export async function createConnectedUser(
  ...parameters: Parameters<typeof createStravaUser>
): Promise<StravaTestUser> {
  const user = await createStravaUser(...parameters);
  await connectAthlete(user);
  return user;
}

export function requestImport(api: ApiClient): Promise<ImportResult> {
  return api.callEndpoint(importStravaEndpoint, {});
}
