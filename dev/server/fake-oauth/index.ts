import type { Hono } from "hono";

import type { OAuthProvider } from "@/server/src/oauth/provider";

import type { ServerUrls } from "../server-urls";

export async function addFakeOAuthProviders(app: Hono, urls: ServerUrls): Promise<OAuthProvider[]> {
  return [];
}
