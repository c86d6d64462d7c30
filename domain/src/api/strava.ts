import type { ServiceItem } from "../records/index.ts";
import type { EmptyBody, Endpoint } from "./endpoint.ts";
import type { ImportResult } from "./imports.ts";

/** The query of Strava's redirect. */
export interface StravaGrant {
  code: string;
  state: string;
  scope: string;
}

/** Returns which activities `scope` lets the server read. The user can deselect scopes on Strava's page. */
export function getActivityAccess(scope: string): "all" | "nonPrivate" | "none" {
  const scopes = scope.split(/[, ]/);
  if (scopes.includes("activity:read_all")) return "all";
  return scopes.includes("activity:read") ? "nonPrivate" : "none";
}

/** A service item's new priorHours, which replace the hours of the rides that disconnecting deletes. */
export type CarriedHours = Pick<ServiceItem, "id" | "priorHours">;

/** Returns the page to open. It redirects to `redirectUri` with a StravaGrant, or with `error`. */
export const authorizeStravaEndpoint: Endpoint<
  { redirectUri: string },
  { authorizationUrl: string }
> = {
  method: "POST",
  path: "/strava/authorizations",
};

export const connectStravaEndpoint: Endpoint<StravaGrant, EmptyBody> = {
  method: "POST",
  path: "/strava/connection",
};

export const disconnectStravaEndpoint: Endpoint<{ serviceItems: CarriedHours[] }, EmptyBody> = {
  method: "POST",
  path: "/strava/disconnection",
};

/** Imports at once. A failure of Strava is a result with an errorCode, not an error response. */
export const importStravaEndpoint: Endpoint<EmptyBody, ImportResult> = {
  method: "POST",
  path: "/strava/imports",
};

/** A null bikeId selects the default bike. */
export interface GearTarget {
  bikeId: string | null;
  isIgnored: boolean;
}

/** `:id` is Strava's gear_id. */
export const mapStravaGearEndpoint: Endpoint<GearTarget, EmptyBody> = {
  method: "PUT",
  path: "/strava/gear/:id",
};
