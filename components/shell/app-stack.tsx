import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useThemeColors } from "@/hooks/use-theme";

/** A native stack whose screens draw their own headers. */
export function AppStack({ children }: { children?: ReactNode }) {
  const colors = useThemeColors();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      {children}
    </Stack>
  );
}
