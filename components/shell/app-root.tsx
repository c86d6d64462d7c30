import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ToastProvider } from "@/components/ui/toast";
import { ApiClient } from "@/data/api-client";
import type { SessionManager } from "@/data/session-manager";
import { AppContext } from "@/hooks/use-app";
import type { Adapters } from "@/platform/adapters";

import { ThemeProvider } from "./theme-provider";

/** Most queries and mutations use device storage, so only those that opt in pause while offline. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The app has a few fixed query keys, so their cache needs no eviction timers.
      queries: { networkMode: "always", retry: false, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

interface AppRootProps {
  adapters: Adapters;
  sessionManager: SessionManager;
  /** The router. */
  children: ReactNode;
}

export function AppRoot({ adapters, sessionManager, children }: AppRootProps) {
  const [queryClient] = useState(createQueryClient);
  const [services] = useState(() => ({
    adapters,
    sessionManager,
    publicApi: new ApiClient(adapters),
  }));

  useEffect(
    () => adapters.network.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [adapters],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);

  return (
    <AppContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ThemeProvider>
              <ToastProvider>{children}</ToastProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AppContext>
  );
}
