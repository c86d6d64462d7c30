import CloudOff from "lucide-react-native/icons/cloud-off";
import { useSyncExternalStore, type ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { LoadingState } from "@/components/ui/loading-state";
import { useSession } from "@/hooks/use-session";
import { useIsConnected, useManualSync } from "@/hooks/use-sync";

/** Wraps a "no bikes" state, which is wrong while the account has records that this device lacks. */
export function FirstSyncGuard({ children }: { children: ReactNode }) {
  const { store } = useSession();
  const isComplete = useSyncExternalStore(store.records.subscribe, () => store.hasCompleteRecords);
  const isConnected = useIsConnected();
  const { isSyncing, startSync } = useManualSync();

  if (isComplete) return children;
  if (isConnected) return <LoadingState text="Fetching your bikes…" />;
  return (
    <EmptyState
      icon={CloudOff}
      title="Your garage hasn’t arrived yet"
      text="This phone needs a connection once to fetch it. After that it works without signal."
    >
      <Button label="Try again" isLoading={isSyncing} onPress={startSync} />
    </EmptyState>
  );
}
