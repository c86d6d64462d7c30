import { SECONDS_PER_HOUR } from "@detent/domain/service";
import { formatDuration, formatNumber } from "@detent/domain/units";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { mergeClassNames } from "@/components/ui/class-names";
import { Metric } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";

const MAX_BAR_HEIGHT = 36;
/** A week without rides keeps a visible bar. */
const MIN_BAR_HEIGHT = 3;

/** `durationsSec` has one total for each week, oldest first. */
export function WeeklyHoursCard({ durationsSec }: { durationsSec: readonly number[] }) {
  const totalSec = durationsSec.reduce((sum, durationSec) => sum + durationSec, 0);
  const totalHours = totalSec / SECONDS_PER_HOUR;
  const maxDurationSec = Math.max(1, ...durationsSec);
  const label = `Last ${durationsSec.length} weeks`;

  return (
    <Card
      accessible
      aria-label={`${label}: ${formatDuration(totalSec)} ridden, ${formatDuration(durationsSec.at(-1) ?? 0)} this week`}
      className="grow gap-1"
    >
      <Text variant="caption">{label}</Text>
      <View className="flex-row items-end justify-between gap-3">
        <Metric value={formatNumber(totalHours, totalHours < 10 ? 1 : 0)} unit="h" />
        <View className="mb-1 max-w-[100px] flex-1 flex-row items-end justify-between">
          {durationsSec.map((durationSec, index) => (
            <View
              key={index}
              className={mergeClassNames(
                "w-[9%] rounded-[3px]",
                index === durationsSec.length - 1 ? "bg-accent-text" : "bg-muted/30",
              )}
              style={{
                height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * durationSec) / maxDurationSec),
              }}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
