import { ApiError } from "@detent/domain/api";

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
