import { COMPONENT_KINDS, type BikeRecords } from "@detent/domain/records";
import { listComponentProgress, listReplacedComponents } from "@detent/domain/service";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useNow } from "@/hooks/use-now";

import { ComponentServiceCard } from "./component-service-card";
import { ReplacedComponentsCard } from "./replaced-components-card";

/** The components of one bike, most urgent first, followed by those it had before. */
export function BikeServiceList({ records }: { records: BikeRecords }) {
  const now = useNow();
  const componentProgressList = listComponentProgress([records], now);
  return (
    <View className="gap-3">
      {componentProgressList.map((componentProgress) => (
        <ComponentServiceCard
          key={componentProgress.component.id}
          componentProgress={componentProgress}
          now={now}
        />
      ))}
      {componentProgressList.length < COMPONENT_KINDS.length && (
        <Button
          label="Add part"
          icon={Plus}
          variant="secondary"
          onPress={() => router.push(`/bikes/${records.bike.id}/parts/new`)}
        />
      )}
      <ReplacedComponentsCard components={listReplacedComponents(records.components)} now={now} />
    </View>
  );
}
