import { getNetworkStateAsync } from "expo-network";
import { expect, it, vi } from "vitest";

import { createNetworkMonitor } from "./network";

const addEventListener = vi.hoisted(() =>
  vi.fn<(eventName: string, listener: (appState: string) => void) => void>(),
);
vi.mock("react-native", () => ({ AppState: { addEventListener } }));
vi.mock("expo-network", () => ({
  addNetworkStateListener: vi.fn(),
  getNetworkStateAsync: vi.fn(),
}));

it("reports the current network state on return to the foreground", async () => {
  const listener = vi.fn();
  vi.mocked(getNetworkStateAsync)
    .mockResolvedValueOnce({ isConnected: false })
    .mockResolvedValueOnce({ isConnected: true });
  createNetworkMonitor().subscribe(listener);

  addEventListener.mock.lastCall?.[1]("active");

  await vi.waitFor(() => expect(listener.mock.calls).toEqual([[false], [true]]));
});
