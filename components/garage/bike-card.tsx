import type { BikeSummary } from "@detent/domain/garage";
import { formatBikeModel, joinDetails } from "@detent/domain/records";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Gauge from "lucide-react-native/icons/gauge";
import { Pressable, View } from "react-native";

import { TrialPrompt } from "@/components/setup/trial-prompt";
import { SetupStatusBadge } from "@/components/suspension/status-badges";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

import { DueServiceLink } from "./due-service-link";
import { SuspensionPanel } from "./suspension-panel";

export function BikeCard({ records, currentSetup, dueService, isMarkedDefault }: BikeSummary) {
  const { bike } = records;
  const details = joinDetails([formatBikeModel(bike), bike.wheelSize]);
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => router.push(`/bikes/${bike.id}`)}
        className="gap-3 active:opacity-70"
      >
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <View className="shrink flex-row items-center gap-1">
              <Text variant="heading" numberOfLines={2} className="shrink">
                {bike.name}
              </Text>
              <Icon icon={ChevronRight} color="muted" size={18} />
            </View>
            <View className="flex-row gap-1.5">
              {isMarkedDefault && <Badge label="Default" />}
              {currentSetup.status && <SetupStatusBadge status={currentSetup.status} isCurrent />}
            </View>
          </View>
          {details ? (
            <Text variant="caption" numberOfLines={2}>
              {details}
            </Text>
          ) : null}
        </View>
        <View className="flex-row gap-2">
          {currentSetup.suspension.map((summary) => (
            <SuspensionPanel key={summary.component.id} {...summary} />
          ))}
        </View>
      </Pressable>
      <TrialPrompt records={records} />
      {currentSetup.status === null && (
        <Button
          label="Get a baseline"
          accessibilityLabel={`Get a baseline for ${bike.name}`}
          icon={Gauge}
          size="compact"
          onPress={() => router.push(`/bikes/${bike.id}/baseline`)}
        />
      )}
      <DueServiceLink dueService={dueService} />
    </Card>
  );
}
