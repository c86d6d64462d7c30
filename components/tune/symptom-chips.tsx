import type { TuneEnd } from "@detent/domain/records";
import { listSymptomLabels } from "@detent/domain/symptoms";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { Chip } from "@/components/ui/chip";

/** A short window shows fewer chips, so that the form's button stays in view. */
const COLLAPSED_CHIP_COUNTS = { regular: 7, short: 4 };
const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface SymptomChipsProps {
  end: TuneEnd;
  selectedLabel: string | null;
  /** Receives null when the selected chip is pressed again. */
  onChange: (label: string | null) => void;
}

export function SymptomChips({ end, selectedLabel, onChange }: SymptomChipsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isWindowShort = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const collapsedCount = COLLAPSED_CHIP_COUNTS[isWindowShort ? "short" : "regular"];
  const labels = listSymptomLabels(end).slice(0, isExpanded ? undefined : collapsedCount);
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
