import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";

export interface NetworkMonitor {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    subscribe: (listener) => {
      const reportState = (state: NetworkState) => listener(state.isConnected !== false);
      const refreshState = () => void getNetworkStateAsync().then(reportState);
      refreshState();
      const networkSubscription = addNetworkStateListener(reportState);
      // Android blocks a background app's network, and expo-network reports no event when that ends.
      const appStateSubscription = AppState.addEventListener("change", (appState) => {
        if (appState === "active") refreshState();
      });
      return () => {
        networkSubscription.remove();
        appStateSubscription.remove();
      };
    },
  };
}
