import { listRidesFromSource, RIDE_SOURCE_LABELS, type ImportSource } from "@detent/domain/imports";
import type { Integration } from "@detent/domain/records";
import { formatRelativeDate, formatTime } from "@detent/domain/units";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Button, type ButtonProps } from "@/components/ui/button";
import { CardHeader, Panel } from "@/components/ui/card";
import { Columns } from "@/components/ui/columns";
import { Metric } from "@/components/ui/metric";
import { useNow } from "@/hooks/use-now";
import { useAccountRecords } from "@/hooks/use-records";

export interface ProviderCardProps {
  integration: Integration;
  isSubscriber: boolean;
}

/** iOS does not reveal whether reading is allowed, so Apple Health is never shown as "Connected". */
const ACTIVE_LABELS: Record<ImportSource, string> = { strava: "Connected", health: "Import on" };

export function ProviderHeader({ integration, isSubscriber }: ProviderCardProps) {
  const { provider, connected, lastErrorCode } = integration;
  return (
    <CardHeader title={RIDE_SOURCE_LABELS[provider]}>
      {connected && (
        <Badge
          label={isSubscriber ? ACTIVE_LABELS[provider] : "Paused"}
          tone={isSubscriber && lastErrorCode === null ? "success" : "neutral"}
        />
      )}
    </CardHeader>
  );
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
    <Columns>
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
    </Columns>
  );
}

type ActionProps = Pick<ButtonProps, "isLoading" | "onPress">;

interface ProviderButtonsProps {
  integration: Integration;
  isDisabled?: boolean;
  sync: ActionProps;
  disconnect: ActionProps;
}

export function ProviderButtons({
  integration,
  isDisabled,
  sync,
  disconnect,
}: ProviderButtonsProps) {
  const providerName = RIDE_SOURCE_LABELS[integration.provider];
  return (
    <View className="flex-row flex-wrap gap-2">
      {integration.connected && (
        <Button
          label="Sync now"
          accessibilityLabel={`Sync now with ${providerName}`}
          icon={RefreshCw}
          variant="secondary"
          size="compact"
          className="grow"
          isDisabled={isDisabled}
          {...sync}
        />
      )}
      <Button
        label="Disconnect"
        accessibilityLabel={`Disconnect ${providerName}`}
        variant="outline"
        size="compact"
        className="grow"
        isDisabled={isDisabled}
        {...disconnect}
      />
    </View>
  );
}
