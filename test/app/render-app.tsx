import { act, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";

import { AppRoot } from "@/components/shell/app-root";
import { SessionManager } from "@/data/session-manager";
import type { Adapters } from "@/platform/adapters";

const routes = getMockContext("./app");
let runningSessionManager: SessionManager | undefined;

async function stopApp(): Promise<void> {
  await runningSessionManager?.session?.close();
  runningSessionManager = undefined;
}

afterEach(stopApp);

/** Launches the whole app on `device` at `path`, after stopping the app that the test launched before. */
export async function renderApp(device: Adapters, path = "/"): Promise<SessionManager> {
  if (runningSessionManager) screen.unmount();
  await stopApp();

  const sessionManager = new SessionManager(device);
  runningSessionManager = sessionManager;
  render(
    <AppRoot adapters={device} sessionManager={sessionManager}>
      <ExpoRoot context={routes} location={path} />
    </AppRoot>,
  );
  await act(() => sessionManager.restoreSession());
  await screen.findAllByRole("heading");
  return sessionManager;
}
