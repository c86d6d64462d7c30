import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { use, type ReactNode } from "react";

import { THEME_COLORS } from "@/constants/tokens";
import { ThemeContext } from "@/hooks/use-theme";

/** The theme's background also fills the native container, which is visible during a transition. */
const NAVIGATION_THEMES = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.background } },
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.background },
  },
};

/** A native stack whose screens draw their own headers. */
export function AppStack({ children }: { children?: ReactNode }) {
  return (
    <ThemeProvider value={NAVIGATION_THEMES[use(ThemeContext)]}>
      <Stack screenOptions={{ headerShown: false }}>{children}</Stack>
    </ThemeProvider>
  );
}
