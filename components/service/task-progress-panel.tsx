import {
  formatForecast,
  formatRemaining,
  formatUsage,
  type ServiceProgress,
  type ServiceStatus,
} from "@detent/domain/service";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Panel } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/tokens";

import { ServiceProgressBar } from "./service-progress-bar";

const STATUS_COLORS: Record<ServiceStatus, ColorName> = {
  ok: "foreground",
  dueSoon: "warning",
  overdue: "danger",
};

interface TaskProgressPanelProps {
  progress: ServiceProgress;
  now: Date;
  /** Footnotes. */
  children?: ReactNode;
}

export function TaskProgressPanel({ progress, now, children }: TaskProgressPanelProps) {
  const [interval] = progress.intervals;
  const forecast = formatForecast(progress, now);
  return (
    <Panel className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="strong" className="shrink">
          {progress.serviceItem.task}
        </Text>
        {interval && (
          <Text variant="strong" color={STATUS_COLORS[progress.status]}>
            {formatRemaining(interval)}
          </Text>
        )}
      </View>
      <ServiceProgressBar progress={progress} />
      <View>
        <Text variant="caption">{formatUsage(progress, now)}</Text>
        {forecast ? <Text variant="caption">{forecast}</Text> : null}
      </View>
      {children}
    </Panel>
  );
}
