import { formatAdjusterSetting, isRotaryAdjuster } from "@detent/domain/adjusters";
import type { SuspensionSummary } from "@detent/domain/garage";
import { COMPONENT_KIND_LABELS, joinDetails } from "@detent/domain/records";
import type { AdjusterSetting } from "@detent/domain/setup";
import type { PressureUnit } from "@detent/domain/units";
import { useWindowDimensions, View } from "react-native";

import { DialRow } from "@/components/suspension/dial-row";
import { SettingMetric } from "@/components/suspension/setting-metric";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-records";

/** Four regular dials fit beside the spring value from this window width. */
const MIN_REGULAR_WIDTH = 360;
const DIAL_SIZES = { compact: 44, regular: 54 };

/** Returns "2 spacers" or "Climb switch: Open". */
function formatSetting({ adjuster, value }: AdjusterSetting, pressureUnit: PressureUnit): string {
  const text = formatAdjusterSetting(adjuster, value, pressureUnit);
  return adjuster.role === "spacers" ? text : `${adjuster.name}: ${text}`;
}

/** The spring value and the dials of a fork or a shock, below a caption with its other settings. */
export function SuspensionSettings({ component, settings, springSetting }: SuspensionSummary) {
  const { unitsPressure } = useUser();
  const { width } = useWindowDimensions();
  const dialSettings = settings.filter(({ adjuster }) => isRotaryAdjuster(adjuster));
  const otherSettingTexts = settings
    .filter(({ adjuster }) => !isRotaryAdjuster(adjuster) && adjuster !== springSetting?.adjuster)
    .map((setting) => formatSetting(setting, unitsPressure));

  return (
    <View className="gap-1">
      <Text variant="caption">
        {joinDetails([COMPONENT_KIND_LABELS[component.kind], ...otherSettingTexts])}
      </Text>
      <View className="flex-row flex-wrap gap-y-1">
        <View className="min-w-[28%] grow pt-1.5">
          {springSetting && <SettingMetric setting={springSetting} />}
        </View>
        <View className="shrink grow">
          <DialRow
            settings={dialSettings}
            dialSize={width < MIN_REGULAR_WIDTH ? DIAL_SIZES.compact : DIAL_SIZES.regular}
          />
        </View>
      </View>
    </View>
  );
}
