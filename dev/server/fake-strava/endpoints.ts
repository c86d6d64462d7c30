import type { Endpoint } from "@detent/domain/api";

import type { FakeActivity } from "./activities";

export const FAKE_STRAVA_PATH = "/dev/strava";

export interface FakeAthlete {
  id: string;
  activities: FakeActivity[];
  /** False after a revocation. */
  isAuthorized: boolean;
  /** Each code exchange and refresh increments it. */
  tokenVersion: number;
  tokenLifetimeSec: number;
  /** Rejects the access token until the next refresh. */
  isAccessTokenExpired: boolean;
  /** Fails each of the athlete's requests whose URL includes `urlPart`. */
  failure: { urlPart: string; status: number; headers?: Record<string, string> } | null;
}

/** Sets fields of the athlete `:id` and returns all of them. */
export const updateFakeAthleteEndpoint: Endpoint<Partial<FakeAthlete>, FakeAthlete> = {
  method: "PUT",
  path: `${FAKE_STRAVA_PATH}/athletes/:id`,
};
