import { createContext, use } from "react";

import type { ApiClient } from "@/data/api-client";
import type { SessionManager } from "@/data/session-manager";
import type { Adapters } from "@/platform/adapters";

interface AppServices {
  adapters: Adapters;
  sessionManager: SessionManager;
  /** For the endpoints that need no session. */
  publicApi: ApiClient;
}

export const AppContext = createContext<AppServices | null>(null);

export function useApp(): AppServices {
  const services = use(AppContext);
  if (!services) throw new Error("useApp must be called inside AppRoot");
  return services;
}

export function useAdapters(): Adapters {
  return useApp().adapters;
}
