import { formatCount } from "@detent/domain/units";

import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useObservable } from "@/hooks/use-observable";
import { useSession } from "@/hooks/use-session";
import { useIsConnected, useManualSync } from "@/hooks/use-sync";

import { MutationSummary } from "./mutation-summary";
import { RejectionPanel } from "./rejection-panel";

const MAX_ROW_COUNT = 5;

function buildSheetText(isConnected: boolean, pendingCount: number, rejectedCount: number) {
  if (rejectedCount > 0) {
    return {
      title: `${formatCount(rejectedCount, "change")} not saved`,
      description: "A change that your account doesn’t accept is undone on this phone too.",
    };
  }
  if (!isConnected) {
    return {
      title: "You’re offline",
      description:
        "Keep logging rides, setups and service. They’re safe on this phone and sync when you have signal.",
    };
  }
  if (pendingCount > 0) {
    return {
      title: "Still syncing",
      description: "It’s taking longer than usual. Your changes are safe on this phone.",
    };
  }
  return { title: "All synced", description: "Everything on this phone is saved to your account." };
}

function OverflowCount({ totalCount }: { totalCount: number }) {
  if (totalCount <= MAX_ROW_COUNT) return null;
  return <Text variant="caption">And {totalCount - MAX_ROW_COUNT} more</Text>;
}

export function SyncSheet({ onClose }: { onClose: () => void }) {
  const { pendingMutations, rejectedMutations } = useObservable(useSession().store.outbox.state);
  const isConnected = useIsConnected();
  const { isSyncing, startSync } = useManualSync();
  const pendingCount = pendingMutations.length;

  return (
    <Sheet
      {...buildSheetText(isConnected, pendingCount, rejectedMutations.length)}
      onClose={onClose}
    >
      {rejectedMutations.slice(0, MAX_ROW_COUNT).map((rejection) => (
        <RejectionPanel key={rejection.mutation.id} {...rejection} />
      ))}
      <OverflowCount totalCount={rejectedMutations.length} />
      {pendingCount > 0 && (
        <Panel>
          <Text variant="caption">{formatCount(pendingCount, "change")} waiting</Text>
          {pendingMutations
            .slice(-MAX_ROW_COUNT)
            .reverse()
            .map((mutation) => (
              <MutationSummary key={mutation.id} mutation={mutation} />
            ))}
          <OverflowCount totalCount={pendingCount} />
        </Panel>
      )}
      {(pendingCount > 0 || !isConnected) && (
        <Button label="Sync now" isLoading={isSyncing} onPress={startSync} />
      )}
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
