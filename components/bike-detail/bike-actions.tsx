import { router } from "expo-router";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useOpenTune } from "@/hooks/use-open-tune";

interface BikeActionsProps {
  bikeId: string;
  /** Tune and Edit setup start from the current setup. */
  hasSetup: boolean;
}

export function BikeActions({ bikeId, hasSetup }: BikeActionsProps) {
  const openTune = useOpenTune();
  return (
    <View className="flex-row flex-wrap gap-2">
      {hasSetup && (
        <Button
          label="Tune"
          icon={SlidersHorizontal}
          className="grow px-2"
          onPress={() => openTune(bikeId)}
        />
      )}
      <Button
        label="Log ride"
        variant="secondary"
        className="grow px-2"
        onPress={() => router.push(`/bikes/${bikeId}/log-ride`)}
      />
      {hasSetup && (
        <Button
          label="Edit setup"
          variant="secondary"
          className="grow px-2"
          onPress={() => router.push(`/bikes/${bikeId}/edit-setup`)}
        />
      )}
    </View>
  );
}
