import { View } from "react-native";

import type { ColorName } from "@/constants/tokens";

import { mergeClassNames } from "./class-names";
import { Text } from "./text";

const BADGE_TONES = {
  neutral: { className: "bg-raised", color: "muted" },
  accent: { className: "bg-accent-text/10", color: "accent-text" },
  success: { className: "bg-success/10", color: "success" },
  warning: { className: "bg-warning/10", color: "warning" },
  danger: { className: "bg-danger/10", color: "danger" },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof BADGE_TONES;
}

export function Badge({ label, tone = "neutral" }: BadgeProps) {
  const { className, color } = BADGE_TONES[tone];
  return (
    <View className={mergeClassNames("rounded-full px-2.5 py-1", className)}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </View>
  );
}
