const BANNER_ID = "notification-banner";
const BANNER_DURATION_MS = 12_000;
const BANNER_STYLE = `
  position: fixed; top: 8px; left: 12px; right: 12px; z-index: 100000; padding: 12px 16px;
  border: 0; border-radius: 18px; background: #3a3d44; color: white; cursor: pointer;
  font: 15px/1.35 Barlow-Regular, sans-serif; text-align: left; white-space: pre-line;`;

/** Imitates a phone's notification banner. A click dismisses it. */
export function showBrowserBanner(title: string, text: string, onClick?: () => void): void {
  document.getElementById(BANNER_ID)?.remove();
  const banner = document.createElement("button");
  banner.id = BANNER_ID;
  banner.style.cssText = BANNER_STYLE;
  banner.textContent = `${title}\n${text}`;
  banner.onclick = () => {
    banner.remove();
    onClick?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
