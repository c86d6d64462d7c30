import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { ThemeView } from "@/components/ui/theme-view";
import { useAdapters } from "@/hooks/use-app";
import { usePreferences } from "@/hooks/use-preferences";
import { ThemeContext } from "@/hooks/use-theme";

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appearance } = useAdapters();
  const { theme } = usePreferences();
  const systemThemeName = useColorScheme() === "light" ? "light" : "dark";
  const themeName = theme === "system" ? systemThemeName : theme;

  useEffect(() => appearance.setTheme(theme), [appearance, theme]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar style={themeName === "dark" ? "light" : "dark"} />
      <ThemeView>{children}</ThemeView>
    </ThemeContext>
  );
}
