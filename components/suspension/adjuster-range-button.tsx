import { formatAdjusterRange } from "@detent/domain/bikes";
import type { Adjuster } from "@detent/domain/records";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-records";

import { AdjusterRangeSheet } from "./adjuster-range-sheet";

interface AdjusterRangeButtonProps {
  /** Names the adjuster for screen readers. */
  label: string;
  adjuster: Adjuster;
  onChange: (adjuster: Adjuster) => void;
}

/** Shows an adjuster's range, marks an estimated one, and opens the sheet that corrects it. */
export function AdjusterRangeButton({ label, adjuster, onChange }: AdjusterRangeButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rangeText = formatAdjusterRange(adjuster, useUser().unitsPressure);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label} range, ${adjuster.isEstimate ? "estimated " : ""}${rangeText}`}
        onPress={() => setIsSheetOpen(true)}
        className="ml-auto min-h-11 max-w-full flex-row items-center gap-2 active:opacity-70"
      >
        <View className="shrink">
          <Text variant="label" className="text-right">
            {rangeText}
          </Text>
          {adjuster.isEstimate && (
            <Text variant="caption" color="warning" className="text-right">
              Estimate
            </Text>
          )}
        </View>
        <Icon icon={Pencil} color="muted" size={15} />
      </Pressable>
      {isSheetOpen && (
        <AdjusterRangeSheet
          adjuster={adjuster}
          onConfirm={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
