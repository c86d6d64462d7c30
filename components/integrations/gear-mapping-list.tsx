import type { GearMapping } from "@detent/domain/imports";
import BikeIcon from "lucide-react-native/icons/bike";
import { useState } from "react";
import { View } from "react-native";

import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useAccountRecords } from "@/hooks/use-records";

import { describeGearTarget } from "./bike-options";
import { GearMappingSheet } from "./gear-mapping-sheet";

export function GearMappingList({ mappings }: { mappings: GearMapping[] }) {
  const account = useAccountRecords();
  const [editedMapping, setEditedMapping] = useState<GearMapping | null>(null);
  return (
    <View className="gap-3 border-t border-border pt-3">
      <View>
        <Text role="heading" variant="strong">
          Your Strava bikes
        </Text>
        <Text variant="caption">
          Match each one, so road rides don’t count towards your fork’s service.
        </Text>
      </View>
      {mappings.map((mapping) => (
        <ListRow
          key={mapping.gearId}
          icon={BikeIcon}
          title={mapping.name}
          subtitle={describeGearTarget(account, mapping)}
          onPress={() => setEditedMapping(mapping)}
        />
      ))}
      {editedMapping && (
        <GearMappingSheet mapping={editedMapping} onClose={() => setEditedMapping(null)} />
      )}
    </View>
  );
}
