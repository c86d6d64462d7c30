import { Appearance } from "react-native";

export type ThemePreference = "system" | "dark" | "light";

export interface AppearanceAdapter {
  /** Makes the keyboard, pickers and share sheet match the app's theme. */
  setTheme: (theme: ThemePreference) => void;
}

export function createAppearanceAdapter(): AppearanceAdapter {
  return {
    setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  };
}
