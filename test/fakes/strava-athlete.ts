import { randomInt } from "node:crypto";

import { subHours } from "date-fns/subHours";

import { ApiClient } from "@/data/api-client";
import { buildStravaActivity, type FakeActivity } from "@/dev/server/fake-strava/activities";
import { updateFakeAthleteEndpoint, type FakeAthlete } from "@/dev/server/fake-strava/endpoints";
import type { ApiTransport } from "@/platform/api-transport";

import { followRedirects } from "./auth-browser";
import { buildFormPost } from "./oauth-consent";

/** Builds a one-hour mountain bike ride that started `daysAgo` days ago. */
export function buildRecentActivity(daysAgo: number, overrides: Partial<FakeActivity> = {}) {
  return buildStravaActivity(subHours(new Date(), daysAgo * 24), overrides);
}

/** A new account on the test server's fake Strava. */
export class TestAthlete {
  readonly id = randomInt(1, 2 ** 31);

  constructor(private readonly transport: ApiTransport) {}

  /** Returns the account's state after the update. */
  updateFields(fields: Partial<FakeAthlete>): Promise<FakeAthlete> {
    const api = new ApiClient(this.transport);
    return api.callEndpoint(updateFakeAthleteEndpoint, fields, String(this.id));
  }

  readFields(): Promise<FakeAthlete> {
    return this.updateFields({});
  }

  /** Submits the consent page at `url`. Returns the URL that leads back to the app. */
  submitConsent(url: string, formOverrides: Record<string, string> = {}): Promise<string> {
    const form = {
      athleteId: String(this.id),
      decision: "approve",
      activityScope: "activity:read_all",
      ...formOverrides,
    };
    return followRedirects(this.transport.fetch, url, buildFormPost(Object.entries(form)));
  }
}
