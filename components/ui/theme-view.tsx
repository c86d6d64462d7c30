import { vars } from "nativewind";
import { use, type ReactNode } from "react";
import { View } from "react-native";

import { THEME_COLORS, type ThemeColors } from "@/constants/tokens";
import { ThemeContext } from "@/hooks/use-theme";

/** Converts "#C8F03C" to "200 240 60", the form that Tailwind's opacity modifiers need. */
function convertToRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

function buildColorVariables(colors: ThemeColors) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, hexColor]) => [
        `--color-${name}`,
        convertToRgbChannels(hexColor),
      ]),
    ),
  );
}

const COLOR_VARIABLES = {
  dark: buildColorVariables(THEME_COLORS.dark),
  light: buildColorVariables(THEME_COLORS.light),
};

/** Defines the variables behind the colour classes. The app's root and each modal window need one. */
export function ThemeView({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1" style={COLOR_VARIABLES[use(ThemeContext)]}>
      {children}
    </View>
  );
}
