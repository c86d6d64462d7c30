import { listMissingKinds } from "@detent/domain/bikes";
import { COMPONENT_KIND_LABELS, type ComponentKind } from "@detent/domain/records";
import { router } from "expo-router";
import PackageCheck from "lucide-react-native/icons/package-check";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { AccentTitle, StackHeader } from "@/components/ui/header";
import { ListRow } from "@/components/ui/list-row";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { Screen } from "@/components/ui/screen";
import { useRouteBike } from "@/hooks/use-route-bike";

import { COMPONENT_KIND_ICONS } from "./component-icons";
import { InstallComponentForm } from "./install-component-form";

export function AddComponentScreen() {
  const records = useRouteBike();
  const [selectedKind, setSelectedKind] = useState<ComponentKind | null>(null);
  if (!records) return <MissingRecordScreen recordName="bike" />;
  if (selectedKind)
    return (
      <InstallComponentForm records={records} kind={selectedKind} title={`Add ${selectedKind}`} />
    );

  const missingKinds = listMissingKinds(records.components);
  return (
    <Screen header={<StackHeader title="Add a part" subtitle={records.bike.name} />}>
      {missingKinds.length === 0 ? (
        <EmptyState
          icon={PackageCheck}
          title="Every part is listed"
          text="To fit a new one, replace the old one in Edit bike."
        >
          <Button
            label="Edit bike"
            onPress={() => router.replace(`/bikes/${records.bike.id}/edit`)}
          />
        </EmptyState>
      ) : (
        <>
          <AccentTitle title="Which part?" />
          <Card>
            {missingKinds.map((kind) => (
              <ListRow
                key={kind}
                title={COMPONENT_KIND_LABELS[kind]}
                icon={COMPONENT_KIND_ICONS[kind]}
                onPress={() => setSelectedKind(kind)}
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
