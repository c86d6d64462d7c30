import type { OAuthProviderName } from "@detent/domain/api";
import { use } from "react";
import { ActivityIndicator, Pressable, Text, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { ThemeContext } from "@/hooks/use-theme";

import { APPLE_BRAND } from "./apple-brand";
import { GOOGLE_BRAND } from "./google-brand";

const LOGO_SIZE = 20;

/** Labels and colors follow each company's button rules, as does the system font, and not the app's tokens. */
const PROVIDER_BRANDS = { apple: APPLE_BRAND, google: GOOGLE_BRAND };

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
