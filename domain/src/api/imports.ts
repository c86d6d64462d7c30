import type { EmptyBody, Endpoint } from "./endpoint.ts";

/** The values of Integration.lastErrorCode. */
export type ImportErrorCode =
  | "access_revoked"
  | "rate_limited"
  | "provider_unavailable"
  | "health_unauthorized"
  | "health_unreadable"
  | "health_empty"
  | "no_bike";

export interface ImportResult {
  importedCount: number;
  errorCode: ImportErrorCode | null;
}

/** Mirrors deletions in Apple Health. A delete patch would also hide the workout's other recordings. */
export const deleteHealthWorkoutsEndpoint: Endpoint<{ externalIds: string[] }, EmptyBody> = {
  method: "POST",
  path: "/imports/health/deletions",
};
