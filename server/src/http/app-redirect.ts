import { ApiError } from "@detent/domain/api";

/** The browser's page for a callback whose `state` is unknown, so that no app URL is known either. */
export const EXPIRED_REQUEST_PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Detent</title>
<p style="font: 18px system-ui; margin: 40px 20px">This link has expired. Close this page and try again in Detent.</p>`;

/** Throws `invalid_request` unless `redirectUri` leads back into the app. */
export function validateAppRedirectUri(
  redirectUri: string,
  appUrlPrefixes: readonly string[],
): void {
  const isAppUrl =
    URL.canParse(redirectUri) && appUrlPrefixes.some((prefix) => redirectUri.startsWith(prefix));
  if (!isAppUrl) {
    throw new ApiError(
      "invalid_request",
      `redirectUri must start with ${appUrlPrefixes.join(" or ")}`,
      "redirectUri",
    );
  }
}

export function addQueryParameters(baseUrl: string, parameters: Record<string, string>): string {
  const url = new URL(baseUrl);
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return url.href;
}
