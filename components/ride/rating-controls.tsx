import { OUTCOME_LABELS, type Outcome } from "@detent/domain/records";
import { View } from "react-native";

import { buildOptions } from "@/components/ui/options";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";

const FEEL_LABEL = "How the bike felt";
const FEEL_DESCRIPTIONS = ["Awful", "Off", "OK", "Good", "Dialled"];
const FEEL_OPTIONS = FEEL_DESCRIPTIONS.map((_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));
const OUTCOME_LABEL = "Compared with before the tune";
const OUTCOME_OPTIONS = buildOptions(OUTCOME_LABELS);

interface FeelControlProps {
  value: number | null;
  /** Pressing the selected rating clears it. */
  onChange: (feel: number | null) => void;
}

export function FeelControl({ value, onChange }: FeelControlProps) {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">{FEEL_LABEL}</Text>
        {value === null ? (
          <Text variant="caption">1 awful, 5 dialled</Text>
        ) : (
          <Text variant="label">{FEEL_DESCRIPTIONS[value - 1]}</Text>
        )}
      </View>
      <SegmentedControl
        label={FEEL_LABEL}
        options={FEEL_OPTIONS}
        value={value}
        onChange={(feel) => onChange(feel === value ? null : feel)}
      />
    </View>
  );
}

interface OutcomeControlProps {
  value: Outcome | null;
  onChange: (outcome: Outcome) => void;
}

export function OutcomeControl({ value, onChange }: OutcomeControlProps) {
  return (
    <View className="gap-1.5">
      <Text variant="caption">{OUTCOME_LABEL}</Text>
      <SegmentedControl
        label={OUTCOME_LABEL}
        options={OUTCOME_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
