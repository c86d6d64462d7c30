import { listMissingKinds } from "@detent/domain/bikes";
import {
  COMPONENT_KIND_LABELS,
  formatSuspensionName,
  type BikeRecords,
  type ComponentKind,
} from "@detent/domain/records";
import { listInstalledComponents } from "@detent/domain/service";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Card, CardHeader } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";

import { COMPONENT_KIND_ICONS } from "./component-icons";
import { ComponentSheet } from "./component-sheet";

export function ComponentListCard({ records }: { records: BikeRecords }) {
  const [selectedKind, setSelectedKind] = useState<ComponentKind | null>(null);
  const components = listInstalledComponents(records.components);
  const selectedComponent = components.find(({ kind }) => kind === selectedKind);
  return (
    <Card className="mt-2">
      <CardHeader title="Parts" />
      {components.map((component) => (
        <ListRow
          key={component.id}
          title={COMPONENT_KIND_LABELS[component.kind]}
          subtitle={
            component.brand || component.model ? formatSuspensionName(component) : undefined
          }
          icon={COMPONENT_KIND_ICONS[component.kind]}
          onPress={() => setSelectedKind(component.kind)}
        />
      ))}
      {listMissingKinds(records.components).length > 0 && (
        <Button
          label="Add a part"
          icon={Plus}
          variant="secondary"
          size="compact"
          onPress={() => router.push(`/bikes/${records.bike.id}/parts/new`)}
        />
      )}
      {selectedComponent && (
        <ComponentSheet
          records={records}
          component={selectedComponent}
          onClose={() => setSelectedKind(null)}
        />
      )}
    </Card>
  );
}
