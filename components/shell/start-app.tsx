import "@/global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { runBackgroundRefresh } from "@/data/background-refresh";
import { SessionManager } from "@/data/session-manager";
import type { Adapters } from "@/platform/adapters";

import { AppRoot } from "./app-root";

/** Called once by an entry point. */
export function startApp(adapters: Adapters): void {
  void preventAutoHideAsync();
  const sessionManager = new SessionManager(adapters);
  adapters.backgroundTask.registerTask(() => runBackgroundRefresh(sessionManager, adapters));

  const routes = require.context("../../app", true, /\.tsx$/);
  registerRootComponent(() => (
    <AppRoot adapters={adapters} sessionManager={sessionManager}>
      <ExpoRoot context={routes} />
    </AppRoot>
  ));
}
