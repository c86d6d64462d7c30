import { formatBikeModel, type Bike } from "@detent/domain/records";
import BikeIcon from "lucide-react-native/icons/bike";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

interface BikeSwitcherProps {
  bikes: readonly Bike[];
  selectedBike: Bike;
  onSelect: (bikeId: string) => void;
}

export function BikeSwitcher({ bikes, selectedBike, onSelect }: BikeSwitcherProps) {
  const [isOpen, setIsOpen] = useState(false);
  const bikeName = (
    <Text variant="caption" numberOfLines={1} className="shrink">
      {selectedBike.name}
    </Text>
  );
  if (bikes.length === 1) return bikeName;

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Bike, ${selectedBike.name}`}
        onPress={() => setIsOpen(true)}
        className="-my-2.5 min-h-11 min-w-11 shrink flex-row items-center gap-1 active:opacity-70"
      >
        {bikeName}
        <Icon icon={ChevronDown} color="muted" size={16} />
      </Pressable>
      {isOpen && (
        <Sheet title="Which bike?" onClose={() => setIsOpen(false)}>
          {bikes.map((bike) => (
            <Pressable
              key={bike.id}
              role="radio"
              aria-label={bike.name}
              aria-checked={bike.id === selectedBike.id}
              className="active:opacity-70"
              onPress={() => {
                setIsOpen(false);
                onSelect(bike.id);
              }}
            >
              <ListRow
                icon={BikeIcon}
                title={bike.name}
                subtitle={formatBikeModel(bike)}
                trailing={bike.id === selectedBike.id && <Icon icon={Check} color="accent-text" />}
              />
            </Pressable>
          ))}
        </Sheet>
      )}
    </>
  );
}
