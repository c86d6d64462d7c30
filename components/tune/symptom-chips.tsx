import type { TuneEnd } from "@detent/domain/records";
import { listSymptomLabels } from "@detent/domain/symptoms";
import { useState } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";

const COLLAPSED_CHIP_COUNT = 7;

interface SymptomChipsProps {
  end: TuneEnd;
  selectedLabel: string | null;
  /** Receives null when the selected chip is pressed again. */
  onChange: (label: string | null) => void;
}

export function SymptomChips({ end, selectedLabel, onChange }: SymptomChipsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const labels = listSymptomLabels(end).slice(0, isExpanded ? undefined : COLLAPSED_CHIP_COUNT);
  // The selection is sent with the request, so it never leaves the screen.
  if (selectedLabel !== null && !labels.includes(selectedLabel)) labels.push(selectedLabel);

  return (
    <View role="radiogroup" aria-label="Symptom" className="flex-row flex-wrap gap-2">
      {labels.map((label) => (
        <Chip
          key={label}
          label={label}
          isSelected={label === selectedLabel}
          onPress={() => onChange(label === selectedLabel ? null : label)}
        />
      ))}
      <Chip label={isExpanded ? "Fewer" : "More"} onPress={() => setIsExpanded(!isExpanded)} />
    </View>
  );
}
