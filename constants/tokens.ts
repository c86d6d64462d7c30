const DARK_COLORS = {
  background: "#0B0D10",
  surface: "#15181D",
  raised: "#1F232A",
  border: "#2A2F38",
  foreground: "#F3F5F7",
  muted: "#9BA3AF",
  accent: "#C8F03C",
  "on-accent": "#10130A",
  "accent-text": "#C8F03C",
  rebound: "#FF7066",
  compression: "#5AA9FF",
  success: "#3DDC97",
  warning: "#FFC043",
  danger: "#FF7066",
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorName = keyof ThemeColors;

const LIGHT_COLORS: ThemeColors = {
  background: "#F4F5F2",
  surface: "#FFFFFF",
  raised: "#ECEEE9",
  border: "#DADDD6",
  foreground: "#14171B",
  muted: "#596170",
  accent: "#C8F03C",
  "on-accent": "#10130A",
  "accent-text": "#476300",
  rebound: "#C22E24",
  compression: "#1560C4",
  success: "#0A7349",
  warning: "#8A5A00",
  danger: "#C22E24",
};

export const THEME_COLORS = { dark: DARK_COLORS, light: LIGHT_COLORS };
export type ThemeName = keyof typeof THEME_COLORS;

export const FONT_FAMILIES = {
  body: "Barlow-Regular",
  strong: "Barlow-SemiBold",
  display: "BarlowSemiCondensed-Bold",
} as const;

/** Text follows the system's text size up to this multiple. */
export const MAX_FONT_SCALE = 2;
