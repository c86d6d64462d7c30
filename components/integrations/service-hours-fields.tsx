import type { AffectedServiceItem } from "@detent/domain/imports";
import { formatComponentName, joinDetails } from "@detent/domain/records";
import { View } from "react-native";

import { Panel } from "@/components/ui/card";
import { NumberField } from "@/components/ui/form/text-field";
import { Text } from "@/components/ui/text";

/** One panel for each component, with a field for each of its `items`. */
export function ServiceHoursFields({ items }: { items: AffectedServiceItem[] }) {
  const itemsByComponentId = new Map(items.map((item) => [item.component.id, item]));
  return (
    <>
      <View>
        <Text role="heading" variant="strong">
          Confirm your hours so far
        </Text>
        <Text variant="caption">They keep counting until each part’s next service.</Text>
      </View>
      {[...itemsByComponentId.values()].map(({ bike, component }) => (
        <Panel key={component.id}>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="strong" className="shrink">
              {formatComponentName(component)}
            </Text>
            <Text variant="caption" className="shrink">
              {bike.name}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-2">
            {items
              .filter((item) => item.component.id === component.id)
              .map(({ serviceItem: { id, task } }) => (
                <NumberField
                  key={id}
                  name={id}
                  label={task}
                  aria-label={joinDetails([task, formatComponentName(component), bike.name])}
                  unit="h"
                  className="grow basis-[140px]"
                />
              ))}
          </View>
        </Panel>
      ))}
    </>
  );
}
