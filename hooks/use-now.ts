import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAdapters } from "./use-app";
import { useSession } from "./use-session";

const REFRESH_INTERVAL_MS = 60_000;

/** The time for display. It advances each minute, on return to the foreground and with every record change. */
export function useNow(): Date {
  const { getNow } = useAdapters();
  const { records } = useSession().store;
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const refreshNow = () => setNow(getNow());
    const intervalId = setInterval(refreshNow, REFRESH_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener("change", refreshNow);
    const unsubscribeFromRecords = records.subscribe(refreshNow);
    return () => {
      clearInterval(intervalId);
      appStateSubscription.remove();
      unsubscribeFromRecords();
    };
  }, [getNow, records]);

  return now;
}
