import { APP_URL_PREFIX } from "@detent/domain/api";

import type { Adapters } from "@/platform/adapters";
import type { AuthBrowser } from "@/platform/auth-browser";

/** The user closes this browser at once. A test assigns `openUrl` to act on the provider's page instead. */
export function createFakeAuthBrowser(): AuthBrowser {
  return { redirectUri: `${APP_URL_PREFIX}auth-callback`, openUrl: () => Promise.resolve(null) };
}

/** Requests `url` as a browser would. Returns the URL of the page or of the app at which the redirects end. */
export async function followRedirects(
  fetch: Adapters["fetch"],
  url: string,
  init: RequestInit = {},
): Promise<string> {
  if (url.startsWith(APP_URL_PREFIX)) return url;
  const response = await fetch(url, { ...init, redirect: "manual" });
  const body = await response.text();
  const location = response.headers.get("location");
  if (location !== null) return followRedirects(fetch, new URL(location, url).href);
  if (!response.ok) throw new Error(`${url} returned status ${response.status}: ${body}`);
  return url;
}
