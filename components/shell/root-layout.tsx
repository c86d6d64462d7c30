import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { useEffect } from "react";

import bodyFont from "@/assets/fonts/Barlow-Regular.ttf";
import strongFont from "@/assets/fonts/Barlow-SemiBold.ttf";
import displayFont from "@/assets/fonts/BarlowSemiCondensed-Bold.ttf";
import { ToastOutlet } from "@/components/ui/toast";
import { FONT_FAMILIES } from "@/constants/tokens";
import { useApp } from "@/hooks/use-app";
import { useObservable } from "@/hooks/use-observable";

import { AppStack } from "./app-stack";
import { ErrorScreen } from "./error-screen";

const FONTS = {
  [FONT_FAMILIES.body]: bodyFont,
  [FONT_FAMILIES.strong]: strongFont,
  [FONT_FAMILIES.display]: displayFont,
};

export function RootLayout() {
  const { sessionManager } = useApp();
  const { status } = useObservable(sessionManager.state);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const restoreQuery = useQuery({
    queryKey: ["restoreSession"],
    queryFn: () => sessionManager.restoreSession().then(() => null),
    staleTime: Infinity,
  });
  const isReady = (areFontsLoaded || fontError !== null) && !restoreQuery.isPending;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (restoreQuery.isError) return <ErrorScreen onRetry={() => void restoreQuery.refetch()} />;
  return (
    <>
      <AppStack>
        <Stack.Protected guard={status === "signedIn"}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={status !== "signedIn"}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </AppStack>
      <ToastOutlet edge="bottom" />
    </>
  );
}
