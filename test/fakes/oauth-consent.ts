import type { Adapters } from "@/platform/adapters";

import { followRedirects } from "./auth-browser";

export interface ConsentForm {
  email: string;
  decision: "approve" | "cancel";
}

export function buildFormPost(fields: string[][]): RequestInit {
  return {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: new URLSearchParams(fields).toString(),
    redirect: "manual",
  };
}

/** Opens `authorizeUrl`, submits the fake provider's page and returns the URL that leads back to the app. */
export async function submitConsentForm(
  fetch: Adapters["fetch"],
  authorizeUrl: string,
  form: ConsentForm,
): Promise<string> {
  const consentUrl = await followRedirects(fetch, authorizeUrl);
  const response = await fetch(consentUrl, buildFormPost(Object.entries(form)));
  const location = response.headers.get("location");
  if (location !== null) return followRedirects(fetch, location);

  const formPostPage = await response.text();
  const callbackUrl = /action="([^"]+)"/.exec(formPostPage)?.[1] ?? "";
  const inputMatches = [...formPostPage.matchAll(/name="([^"]+)" value="([^"]*)"/g)];
  const fields = inputMatches.map((match) => match.slice(1));
  return followRedirects(fetch, callbackUrl, buildFormPost(fields));
}
