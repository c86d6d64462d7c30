import type { AuthBrowser } from "@/platform/auth-browser";

export function createFakeAuthBrowser(): AuthBrowser {
  return {};
}
