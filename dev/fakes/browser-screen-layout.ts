const COVERED_SCREEN_CSS = `
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }`;

/**
 * Keeps a covered screen's layout, as a phone does. The browser's stack sets `display: none`, under
 * which FlashList measures each row as 0 px and mounts thousands of them.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement("style");
  style.textContent = COVERED_SCREEN_CSS;
  document.head.append(style);
}
