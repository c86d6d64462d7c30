import type { OAuthProviderName } from "@detent/domain/api";
import appleLogo from "@iconify-icons/logos/apple";
import googleLogo from "@iconify-icons/logos/google-icon";
import { use } from "react";
import { ActivityIndicator, Pressable, Text, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { ThemeContext } from "@/hooks/use-theme";

const LOGO_SIZE = 20;

/** Labels and colors follow each company's button rules, as does the system font, and not the app's tokens. */
const PROVIDER_BRANDS = {
  apple: {
    label: "Continue with Apple",
    logo: appleLogo,
    dark: { backgroundColor: "#FFFFFF", borderColor: "#FFFFFF", color: "#000000" },
    light: { backgroundColor: "#000000", borderColor: "#000000", color: "#FFFFFF" },
  },
  google: {
    label: "Continue with Google",
    logo: googleLogo,
    dark: { backgroundColor: "#131314", borderColor: "#8E918F", color: "#E3E3E3" },
    light: { backgroundColor: "#FFFFFF", borderColor: "#747775", color: "#1F1F1F" },
  },
};

interface ProviderButtonProps {
  provider: OAuthProviderName;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, isLoading, isDisabled, onPress }: ProviderButtonProps) {
  const { label, logo, ...colorsByTheme } = PROVIDER_BRANDS[provider];
  const { color, ...frameColors } = colorsByTheme[use(ThemeContext)];
  const logoXml = `<svg viewBox="0 0 ${String(logo.width)} ${String(logo.height)}">${logo.body}</svg>`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-[50px] flex-row items-center justify-center gap-3 rounded-xl border px-4 py-2 active:opacity-70"
      style={frameColors}
    >
      <View aria-hidden>
        {isLoading ? (
          <ActivityIndicator color={color} />
        ) : (
          <SvgXml xml={logoXml} width={LOGO_SIZE} height={LOGO_SIZE} fill={color} />
        )}
      </View>
      <Text
        className="shrink text-[17px] font-medium"
        style={{ color }}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Pressable>
  );
}
