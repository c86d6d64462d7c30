import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";

import type { FakeAthlete } from "./endpoints";

/** An error response in the format of Strava's Fault. */
export function createFault(status: number, resource: string, headers?: Record<string, string>) {
  const body = { message: "Request failed", errors: [{ resource, code: "invalid" }] };
  const res = Response.json(body, { status, headers });
  return new HTTPException(status as HTTPException["status"], { res });
}

export function throwConfiguredFailure({ failure }: FakeAthlete, context: Context): void {
  if (failure && context.req.url.includes(failure.urlPart)) {
    throw createFault(failure.status, "Application", failure.headers);
  }
}
