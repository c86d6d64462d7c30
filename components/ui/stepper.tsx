import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAdapters } from "@/hooks/use-app";

import { Button } from "./button";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const BUTTON_CLASS_NAMES = {
  large: "h-16 w-16 rounded-full border border-border bg-surface",
  compact: "rounded-full border border-border bg-surface",
};

interface StepperProps {
  /** Names the control for screen readers. */
  label: string;
  value: number;
  /** What a screen reader announces as the value. */
  valueText: string;
  range: { min: number; max: number; step: number };
  size?: keyof typeof BUTTON_CLASS_NAMES;
  onChange: (value: number) => void;
  /** Displays the value between the buttons. */
  children: ReactNode;
}

/** Minus and plus buttons with one haptic tick for each step. */
export function Stepper({
  label,
  value,
  valueText,
  range,
  size = "large",
  onChange,
  children,
}: StepperProps) {
  const { haptics } = useAdapters();

  function stepValue(sign: 1 | -1): void {
    const nextValue = value + sign * range.step;
    if (nextValue < range.min || nextValue > range.max) return;
    haptics.playTick();
    onChange(nextValue);
  }

  return (
    <View className="flex-row items-center justify-between gap-1">
      <Button
        label={`Decrease ${label}`}
        icon={Minus}
        variant="secondary"
        size="icon"
        className={BUTTON_CLASS_NAMES[size]}
        isDisabled={value <= range.min}
        onPress={() => stepValue(-1)}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          stepValue(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        className="min-w-8 shrink items-center"
      >
        {children}
      </View>
      <Button
        label={`Increase ${label}`}
        icon={Plus}
        variant="secondary"
        size="icon"
        className={BUTTON_CLASS_NAMES[size]}
        isDisabled={value >= range.max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}
