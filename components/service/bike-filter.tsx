import type { Bike } from "@detent/domain/records";
import { ScrollView, View } from "react-native";

import { Chip } from "@/components/ui/chip";

interface BikeFilterProps {
  bikes: readonly Bike[];
  /** Null selects all bikes. */
  selectedBikeId: string | null;
  onChange: (bikeId: string | null) => void;
}

export function BikeFilter({ bikes, selectedBikeId, onChange }: BikeFilterProps) {
  return (
    <View role="radiogroup" aria-label="Bike" className="pb-3">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5"
      >
        <Chip
          label="All bikes"
          isSelected={selectedBikeId === null}
          onPress={() => onChange(null)}
        />
        {bikes.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === selectedBikeId}
            onPress={() => onChange(id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
