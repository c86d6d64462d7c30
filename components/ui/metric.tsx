import { View } from "react-native";

import type { ColorName } from "@/constants/tokens";

import { Text, type TextVariant } from "./text";

interface MetricProps {
  value: string;
  unit?: string;
  /** A caption above the value. */
  label?: string;
  variant?: Extract<TextVariant, "hero" | "number" | "smallNumber">;
  color?: ColorName;
}

/** A large tabular number with a small muted unit. */
export function Metric({ value, unit, label, variant = "number", color }: MetricProps) {
  return (
    <View accessible aria-label={[label, value, unit].filter(Boolean).join(" ")} className="shrink">
      {label ? <Text variant="caption">{label}</Text> : null}
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text variant={variant} color={color} style={{ fontVariant: ["tabular-nums"] }}>
          {value}
        </Text>
        {unit ? (
          <Text variant="caption" className="shrink">
            {unit}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
