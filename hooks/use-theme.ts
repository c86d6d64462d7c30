import { createContext, use } from "react";

import { THEME_COLORS, type ThemeColors, type ThemeName } from "@/constants/tokens";

export const ThemeContext = createContext<ThemeName>("dark");

/** For SVG and native props. Views use the Tailwind classes of the same names. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[use(ThemeContext)];
}
