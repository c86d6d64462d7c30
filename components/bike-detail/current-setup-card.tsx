import type { CurrentSetupSummary, SuspensionSummary } from "@detent/domain/garage";
import { formatSuspensionName } from "@detent/domain/records";
import { router } from "expo-router";
import Gauge from "lucide-react-native/icons/gauge";
import History from "lucide-react-native/icons/rotate-ccw-clock";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SetupStatusBadge } from "@/components/suspension/status-badges";
import { Button } from "@/components/ui/button";
import { Card, CardHeader } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { TextColumn } from "@/components/ui/text-column";

import { SuspensionSettings } from "./suspension-settings";

function BaselineRow({ component }: SuspensionSummary) {
  return (
    <ListRow
      icon={Gauge}
      iconColor="accent-text"
      title={`Set up your ${component.kind}`}
      subtitle={`${formatSuspensionName(component)} has no settings yet`}
      onPress={() => router.push(`/bikes/${component.bikeId}/baseline?componentId=${component.id}`)}
    />
  );
}

interface CurrentSetupCardProps {
  bikeId: string;
  currentSetup: CurrentSetupSummary;
  /** Shown below the settings. */
  children?: ReactNode;
}

export function CurrentSetupCard({ bikeId, currentSetup, children }: CurrentSetupCardProps) {
  const { status, name, suspension } = currentSetup;
  if (status === null) {
    return (
      <Card>
        <CardHeader title="No setup yet" />
        <Text color="muted">
          Get pressures and clicks for your weight, or enter what you ride now.
        </Text>
        <Button
          label="Get a baseline"
          icon={Gauge}
          onPress={() => router.push(`/bikes/${bikeId}/baseline`)}
        />
      </Card>
    );
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-1">
        <TextColumn minWidth={100}>
          <Text role="heading" variant="strong">
            Current setup
          </Text>
          {name ? <Text variant="caption">{name}</Text> : null}
        </TextColumn>
        <View className="flex-row items-center gap-1">
          <SetupStatusBadge status={status} isCurrent />
          <Button
            label="View setup history"
            icon={History}
            variant="ghost"
            size="icon"
            className="-my-2.5 -mr-2.5"
            onPress={() => router.push(`/bikes/${bikeId}/setups`)}
          />
        </View>
      </View>
      {suspension.map((summary) =>
        summary.settings.length === 0 ? (
          <BaselineRow key={summary.component.id} {...summary} />
        ) : (
          <SuspensionSettings key={summary.component.id} {...summary} />
        ),
      )}
      {children}
    </Card>
  );
}
