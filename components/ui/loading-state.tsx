import { ActivityIndicator, View } from "react-native";

import { useThemeColors } from "@/hooks/use-theme";

import { Text } from "./text";

export function LoadingState({ text }: { text: string }) {
  const colors = useThemeColors();
  return (
    <View
      accessible
      aria-busy
      aria-live="polite"
      className="grow items-center justify-center gap-3 py-8"
    >
      <ActivityIndicator size="large" color={colors["accent-text"]} />
      <Text color="muted" className="text-center">
        {text}
      </Text>
    </View>
  );
}
