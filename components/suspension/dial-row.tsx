import {
  formatAdjusterSetting,
  formatAdjusterTitle,
  formatAdjusterValue,
  isRotaryAdjuster,
} from "@detent/domain/adjusters";
import type { AdjusterSetting } from "@detent/domain/setup";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import { useFontScale } from "@/hooks/use-font-scale";
import { useUser } from "@/hooks/use-records";
import { useThemeColors } from "@/hooks/use-theme";

import { AdjusterDial, getAdjusterColor } from "./adjuster-dial";
import { AdjusterSheet } from "./adjuster-sheet";

/** True for what DialRow draws: dials and levers. */
export function isDialOrLever({ adjuster }: AdjusterSetting): boolean {
  return (
    isRotaryAdjuster(adjuster) || (adjuster.unit === "positions" && adjuster.role !== "springRate")
  );
}

function LeverPosition({ adjuster, value }: AdjusterSetting) {
  const borderColor = useThemeColors()[getAdjusterColor(adjuster)];
  return (
    <View className="rounded-full border bg-surface px-2.5 py-1" style={{ borderColor }}>
      <Text variant="label">{formatAdjusterValue(adjuster, value, "psi")}</Text>
    </View>
  );
}

interface DialRowProps {
  settings: readonly AdjusterSetting[];
  dialSize: number;
}

/** The dials and levers among `settings`. Pressing one explains it. */
export function DialRow({ settings, dialSize }: DialRowProps) {
  const { unitsPressure } = useUser();
  const scaledDialSize = dialSize * useFontScale();
  const [explainedSetting, setExplainedSetting] = useState<AdjusterSetting | null>(null);
  return (
    <View className="flex-row flex-wrap justify-around gap-y-2">
      {settings.filter(isDialOrLever).map(({ adjuster, value }) => (
        <Pressable
          key={adjuster.name}
          role="button"
          aria-label={`${formatAdjusterTitle(adjuster)}, ${formatAdjusterSetting(adjuster, value, unitsPressure)}`}
          onPress={() => setExplainedSetting({ adjuster, value })}
          className="items-center active:opacity-70"
        >
          {isRotaryAdjuster(adjuster) ? (
            <AdjusterDial adjuster={adjuster} value={value} size={scaledDialSize} />
          ) : (
            <View className="justify-center" style={{ minHeight: scaledDialSize }}>
              <LeverPosition adjuster={adjuster} value={value} />
            </View>
          )}
          <Text variant="caption" className="px-0.5">
            {adjuster.name}
          </Text>
        </Pressable>
      ))}
      {explainedSetting && (
        <AdjusterSheet setting={explainedSetting} onClose={() => setExplainedSetting(null)} />
      )}
    </View>
  );
}
