import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

export interface NetworkMonitor {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    subscribe: (listener) => {
      const reportState = (state: NetworkState) => listener(state.isConnected !== false);
      void getNetworkStateAsync().then(reportState);
      const subscription = addNetworkStateListener(reportState);
      return () => subscription.remove();
    },
  };
}
