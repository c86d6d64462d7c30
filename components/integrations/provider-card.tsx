import { listRidesFromSource } from "@detent/domain/imports";
import type { Integration } from "@detent/domain/records";
import { formatRelativeDate, formatTime } from "@detent/domain/units";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/card";
import { Metric } from "@/components/ui/metric";
import { useNow } from "@/hooks/use-now";
import { useAccountRecords } from "@/hooks/use-records";

export interface ProviderCardProps {
  integration: Integration;
  isSubscriber: boolean;
}

/** The number of rides from a provider, and its last successful import. */
export function ImportStats({
  integration: { provider, lastSyncAt },
}: {
  integration: Integration;
}) {
  const now = useNow();
  const rideCount = listRidesFromSource(useAccountRecords(), provider).length;
  return (
    <View className="flex-row gap-2">
      <Panel className="flex-[2]">
        <Metric
          label="Imported"
          variant="smallNumber"
          value={String(rideCount)}
          unit={rideCount === 1 ? "ride" : "rides"}
        />
      </Panel>
      <Panel className="flex-[3]">
        <Metric
          label="Last sync"
          variant="smallNumber"
          value={lastSyncAt ? formatRelativeDate(lastSyncAt, now) : "Not yet"}
          unit={lastSyncAt ? formatTime(lastSyncAt) : undefined}
        />
      </Panel>
    </View>
  );
}

interface SyncButtonProps {
  providerName: string;
  isLoading: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function SyncButton({ providerName, ...buttonProps }: SyncButtonProps) {
  return (
    <Button
      label="Sync now"
      accessibilityLabel={`Sync now with ${providerName}`}
      icon={RefreshCw}
      variant="secondary"
      size="compact"
      className="grow"
      {...buttonProps}
    />
  );
}
