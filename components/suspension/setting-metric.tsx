import { formatAdjusterUnit, formatAdjusterValue } from "@detent/domain/adjusters";
import type { AdjusterSetting } from "@detent/domain/setup";
import type { ComponentProps } from "react";

import { Metric } from "@/components/ui/metric";
import { useUser } from "@/hooks/use-records";

interface SettingMetricProps extends Pick<ComponentProps<typeof Metric>, "label" | "variant"> {
  setting: AdjusterSetting;
}

/** One setting as a large number, in the user's units. */
export function SettingMetric({
  setting: { adjuster, value },
  ...metricProps
}: SettingMetricProps) {
  const { unitsPressure } = useUser();
  return (
    <Metric
      {...metricProps}
      value={formatAdjusterValue(adjuster, value, unitsPressure)}
      unit={formatAdjusterUnit(adjuster, value, unitsPressure)}
    />
  );
}
