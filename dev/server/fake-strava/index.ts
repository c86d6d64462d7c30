import type { Hono } from "hono";

import type { StravaConfig } from "@/server/src/strava/config";

import type { ServerUrls } from "../server-urls";

export function addFakeStrava(app: Hono, urls: ServerUrls): StravaConfig | null {
  return null;
}
