import CloudOff from "lucide-react-native/icons/cloud-off";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { LoadingState } from "@/components/ui/loading-state";
import { useIsConnected, useManualSync } from "@/hooks/use-sync";

/** Shown until the first sync, because the account may have bikes that this device lacks. */
export function FirstSyncState() {
  const isConnected = useIsConnected();
  const { isSyncing, startSync } = useManualSync();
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
