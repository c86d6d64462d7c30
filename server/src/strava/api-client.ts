import { normalizeName, parseStravaActivity, type StravaActivity } from "@detent/domain/imports";
import { getUnixTime } from "date-fns";
import { array, object, string } from "yup";

import type { AppDependencies } from "../dependencies.ts";
import { getStravaConfig } from "./preconditions.ts";
import { parseResponse, sendStravaRequest, StravaError, type StravaResponse } from "./request.ts";
import { getAccessToken } from "./tokens.ts";

const PAGE_SIZE = 200;

const pageSchema = array().required();
const activitySchema = object().required();
const gearSchema = object({ name: string().nullable() });

/** Reads one user's data from the Strava API. A failure of Strava throws a StravaError. */
export class StravaApiClient {
  constructor(
    private readonly dependencies: AppDependencies,
    readonly userId: string,
  ) {}

  /** A page can be short before the last one, so only an empty page ends the list. */
  async listActivities(startedAfter: string): Promise<StravaActivity[]> {
    const query = `after=${getUnixTime(startedAfter)}&per_page=${PAGE_SIZE}`;
    const activities: StravaActivity[] = [];
    for (let page = 1; ; page += 1) {
      const response = await this.getResource(`/athlete/activities?${query}&page=${page}`);
      const items: unknown[] = parseResponse(response, pageSchema);
      if (items.length === 0) return activities;
      activities.push(...items.flatMap((item) => this.parseActivity(item) ?? []));
    }
  }

  async findActivity(activityId: string): Promise<StravaActivity | "deleted" | "malformed"> {
    const response = await this.getResource(`/activities/${encodeURIComponent(activityId)}`);
    if (response.status === 404) return "deleted";
    return this.parseActivity(parseResponse(response, activitySchema)) ?? "malformed";
  }

  /** Returns an empty name for gear that no longer exists. */
  async getGearName(gearId: string): Promise<string> {
    const response = await this.getResource(`/gear/${encodeURIComponent(gearId)}`);
    if (response.status === 404) return "";
    return normalizeName(parseResponse(response, gearSchema).name ?? "");
  }

  private parseActivity(item: unknown): StravaActivity | undefined {
    const activity = parseStravaActivity(item);
    if (!activity) this.dependencies.logger.warn("skipped a malformed Strava activity");
    return activity;
  }

  /** Status 401 can also mean that the token expired early, so the request is repeated once with a new one. */
  private async getResource(path: string, rejectedToken?: string): Promise<StravaResponse> {
    const accessToken = await getAccessToken(this.dependencies, this.userId, rejectedToken);
    const response = await sendStravaRequest(getStravaConfig(this.dependencies).apiUrl + path, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    if (response.status !== 401) return response;
    if (rejectedToken === undefined) return this.getResource(path, accessToken);
    throw new StravaError("access_revoked", "Strava rejected a refreshed access token", 401);
  }
}
