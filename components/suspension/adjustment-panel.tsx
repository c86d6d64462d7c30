import {
  formatAdjusterLabel,
  formatAdjusterSetting,
  formatAdjusterUnit,
  formatAdjusterValue,
  formatInstruction,
  getRotation,
  getSafetyWarning,
  isRotaryAdjuster,
  type Adjustment,
} from "@detent/domain/adjusters";
import type { Adjuster } from "@detent/domain/records";
import type { LucideIcon } from "lucide-react-native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Gauge from "lucide-react-native/icons/gauge";
import Layers from "lucide-react-native/icons/layers";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ToggleRight from "lucide-react-native/icons/toggle-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Weight from "lucide-react-native/icons/weight";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Panel } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Footnote } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { TextColumn } from "@/components/ui/text-column";
import { useUser } from "@/hooks/use-records";

import { AdjusterDial, getAdjusterColor } from "./adjuster-dial";

const ILLUSTRATION_SIZE = 80;
const UNIT_ICONS: Partial<Record<Adjuster["unit"], LucideIcon>> = {
  psi: Gauge,
  spacers: Layers,
  "lbs/in": Weight,
  positions: ToggleRight,
};

function getInstructionIcon(adjustment: Adjustment): LucideIcon {
  if (isRotaryAdjuster(adjustment.adjuster))
    return getRotation(adjustment) === "clockwise" ? RotateCw : RotateCcw;
  return adjustment.to > adjustment.from ? ArrowUp : ArrowDown;
}

function AdjustmentIllustration({ adjuster, from, to }: Adjustment) {
  const icon = UNIT_ICONS[adjuster.unit];
  if (!icon)
    return (
      <AdjusterDial adjuster={adjuster} value={to} fromValue={from} size={ILLUSTRATION_SIZE} />
    );
  return (
    <View className="h-16 w-16 items-center justify-center rounded-full border border-border bg-surface">
      <Icon icon={icon} color={getAdjusterColor(adjuster)} size={28} />
    </View>
  );
}

interface AdjustmentPanelProps {
  adjustment: Adjustment;
  isAtLimit?: boolean;
}

/** One instruction: which adjuster, from and to, which way to turn it and where it is. */
export function AdjustmentPanel({ adjustment, isAtLimit = false }: AdjustmentPanelProps) {
  const { unitsPressure } = useUser();
  const { component, adjuster, from, to } = adjustment;
  const color = getAdjusterColor(adjuster);
  const fromText = formatAdjusterValue(adjuster, from, unitsPressure);
  const safetyWarning = getSafetyWarning(adjustment);

  return (
    <Panel>
      <View className="flex-row flex-wrap items-center gap-3">
        <AdjustmentIllustration {...adjustment} />
        <TextColumn minWidth={120}>
          <Text variant="strong">{formatAdjusterLabel(component, adjuster)}</Text>
          <View
            accessible
            aria-label={`From ${fromText} to ${formatAdjusterSetting(adjuster, to, unitsPressure)}`}
            className="max-w-full flex-row flex-wrap items-baseline gap-x-1.5"
          >
            <Text variant="number" color="muted">
              {fromText}
            </Text>
            <View className="self-center">
              <Icon icon={ArrowRight} color="muted" size={18} />
            </View>
            <Text variant="number">{formatAdjusterValue(adjuster, to, unitsPressure)}</Text>
            <Text variant="caption">{formatAdjusterUnit(adjuster, to, unitsPressure)}</Text>
          </View>
          {isAtLimit && (
            <View className="mt-1.5 self-start">
              <Badge label="At limit" tone="warning" />
            </View>
          )}
        </TextColumn>
      </View>
      <View className="flex-row items-center gap-2">
        <Icon icon={getInstructionIcon(adjustment)} color={color} size={16} />
        <Text variant="label" color={color} className="shrink">
          {formatInstruction(adjustment, unitsPressure)}
        </Text>
      </View>
      {adjuster.location ? <Text variant="caption">{adjuster.location}</Text> : null}
      {safetyWarning ? (
        <Footnote icon={TriangleAlert} iconColor="warning" text={safetyWarning} />
      ) : null}
    </Panel>
  );
}

/** The instructions of a revert, a restore or a comparison. */
export function AdjustmentList({ adjustments }: { adjustments: readonly Adjustment[] }) {
  return (
    <View className="gap-2">
      {adjustments.map((adjustment) => (
        <AdjustmentPanel
          key={`${adjustment.component.id}/${adjustment.adjuster.name}`}
          adjustment={adjustment}
        />
      ))}
    </View>
  );
}
