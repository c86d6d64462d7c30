import type { ServiceStatus } from "@detent/domain/service";
import { router } from "expo-router";
import { Pressable } from "react-native";

import { Card } from "@/components/ui/card";
import { Metric } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import { useServiceCounts } from "@/hooks/use-service-counts";

function selectMetric({ overdue, dueSoon }: Record<ServiceStatus, number>) {
  if (overdue > 0) return { value: String(overdue), unit: "overdue", color: "danger" } as const;
  if (dueSoon > 0) return { value: String(dueSoon), unit: "due soon", color: "warning" } as const;
  return { value: "0", unit: "due", color: "success" } as const;
}

/** The most urgent count of service tasks. It opens the Service tab. */
export function ServiceStatCard() {
  const metric = selectMetric(useServiceCounts());
  return (
    <Pressable
      role="button"
      aria-label={`Service, ${metric.value} ${metric.unit}`}
      onPress={() => router.navigate("/service")}
      className="grow active:opacity-70"
    >
      <Card className="grow justify-between gap-1">
        <Text variant="caption">Service</Text>
        <Metric {...metric} />
      </Card>
    </Pressable>
  );
}
