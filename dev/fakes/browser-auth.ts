import type { AuthBrowser } from "@/platform/auth-browser";

const POLL_INTERVAL_MS = 100;

function readPopupUrl(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    // The location is unreadable while the popup shows another origin.
    return "";
  }
}

export function createPopupAuthBrowser(): AuthBrowser {
  // Metro answers /status with one line of text. Any other path would start a second app in the popup.
  const redirectUri = `${window.location.origin}/status`;
  return {
    redirectUri,
    openUrl: async (url) => {
      const popup = window.open(url, "auth", "width=390,height=700");
      while (popup && !popup.closed) {
        const popupUrl = readPopupUrl(popup);
        if (popupUrl.startsWith(redirectUri)) {
          popup.close();
          return popupUrl;
        }
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      return null;
    },
  };
}
