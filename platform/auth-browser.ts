import { APP_URL_PREFIX } from "@detent/domain/api";
import { openAuthSessionAsync } from "expo-web-browser";

export const AUTH_REDIRECT_URI = `${APP_URL_PREFIX}auth-callback`;

/** The system's browser sheet, for authorizing with Apple, Google or Strava. */
export interface AuthBrowser {
  /** A redirect to this URL closes the browser. */
  redirectUri: string;
  /** Resolves to `redirectUri` with the redirect's query, or to null when the user closes the browser. */
  openUrl: (url: string) => Promise<string | null>;
}

export function createAuthBrowser(): AuthBrowser {
  return {
    redirectUri: AUTH_REDIRECT_URI,
    openUrl: async (url) => {
      const result = await openAuthSessionAsync(url, AUTH_REDIRECT_URI);
      return result.type === "success" ? result.url : null;
    },
  };
}
