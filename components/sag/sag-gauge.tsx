import { SAG_TOLERANCE_PERCENT, type SagReading } from "@detent/domain/sag";
import { View, type DimensionValue } from "react-native";

import { Text } from "@/components/ui/text";

/** The gauge shows this many percentage points either side of the target. */
const HALF_SPAN_PERCENT = 15;

function calculatePosition(offsetPercent: number): DimensionValue {
  const fraction = Math.max(-1, Math.min(1, offsetPercent / HALF_SPAN_PERCENT));
  return `${50 + 50 * fraction}%`;
}

/** The measured sag on a track whose centre is the target band. */
export function SagGauge({ sagPercent, targetPercent }: SagReading) {
  const bandInset = calculatePosition(-SAG_TOLERANCE_PERCENT);
  return (
    <View className="gap-1">
      <View aria-hidden className="h-7 justify-center">
        <View className="h-2.5 rounded-full bg-border" />
        <View className="absolute h-2.5 bg-success" style={{ left: bandInset, right: bandInset }} />
        <View
          className="absolute -ml-1 h-7 w-2 rounded-full border-2 border-surface bg-foreground"
          style={{ left: calculatePosition(sagPercent - targetPercent) }}
        />
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption">Firm</Text>
        <Text variant="label">Target {targetPercent}%</Text>
        <Text variant="caption">Soft</Text>
      </View>
    </View>
  );
}
