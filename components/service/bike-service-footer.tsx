import {
  COMPONENT_KIND_LABELS,
  COMPONENT_KINDS,
  formatComponentName,
  joinDetails,
  type BikeRecords,
} from "@detent/domain/records";
import { listInstalledComponents, listReplacedComponents } from "@detent/domain/service";
import { formatDate } from "@detent/domain/units";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card, CardHeader } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";

import { openComponent } from "./navigation";

/** Follows a bike's installed components: a link to add another, and those that it had before. */
export function BikeServiceFooter({ records, now }: { records: BikeRecords; now: Date }) {
  const replacedComponents = listReplacedComponents(records.components);
  return (
    <View className="gap-3">
      {listInstalledComponents(records.components).length < COMPONENT_KINDS.length && (
        <Button
          label="Add part"
          icon={Plus}
          variant="secondary"
          onPress={() => router.push(`/bikes/${records.bike.id}/parts/new`)}
        />
      )}
      {replacedComponents.length > 0 && (
        <Card>
          <CardHeader title="Replaced parts" />
          {replacedComponents.map((component) => (
            <ListRow
              key={component.id}
              icon={Archive}
              title={formatComponentName(component)}
              subtitle={joinDetails([
                COMPONENT_KIND_LABELS[component.kind],
                component.removedAt && `Removed ${formatDate(component.removedAt, now)}`,
              ])}
              onPress={() => openComponent(component)}
            />
          ))}
        </Card>
      )}
    </View>
  );
}
