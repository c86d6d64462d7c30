import type { AuthBrowser } from "@/platform/auth-browser";

export function createPopupAuthBrowser(): AuthBrowser {
  return {};
}
