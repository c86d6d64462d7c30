import { RIDING_STYLE_LABELS } from "@detent/domain/records";
import { formatMagnitude } from "@detent/domain/units";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { Pressable, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Metric } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-records";

import { RiderSheet } from "./rider-sheet";

interface RiderCardProps {
  label: string;
  /** Null while the value is not set. */
  value: string | null;
  unit?: string;
  onPress: () => void;
}

function RiderCard({ label, value, unit = "", onPress }: RiderCardProps) {
  return (
    <Pressable
      role="button"
      aria-label={value === null ? `${label}, not set` : `${label}, ${value} ${unit}`.trim()}
      onPress={onPress}
      className="min-w-[40%] grow active:opacity-70"
    >
      <Card className="grow gap-1">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="caption">{label}</Text>
          <Icon icon={Pencil} color="muted" size={14} />
        </View>
        {value === null ? (
          <Metric value="Not set" color="muted" />
        ) : (
          <Metric value={value} unit={unit} />
        )}
      </Card>
    </Pressable>
  );
}

export function RiderCards() {
  const { riderWeightKg, unitsWeight, style } = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <RiderCard
          label="Weight"
          value={riderWeightKg === null ? null : formatMagnitude(riderWeightKg, unitsWeight)}
          unit={unitsWeight}
          onPress={openSheet}
        />
        <RiderCard label="Riding style" value={RIDING_STYLE_LABELS[style]} onPress={openSheet} />
      </View>
      {isSheetOpen && <RiderSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
