import { formatComponentName, type BikeRecords, type Component } from "@detent/domain/records";
import { buildComponentPath } from "@detent/domain/service";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Repeat from "lucide-react-native/icons/repeat";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { removeComponent } from "@/data/actions/bike-actions";
import { useAction } from "@/hooks/use-action";
import { useSession } from "@/hooks/use-session";

interface ComponentSheetProps {
  records: BikeRecords;
  component: Component;
  onClose: () => void;
}

/** The actions on an installed component. Every bike has a fork, so a fork cannot be removed. */
export function ComponentSheet({ records, component, onClose }: ComponentSheetProps) {
  const { store } = useSession();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removeAction = useAction(async () => {
    await removeComponent(store, records, component.kind);
    onClose();
  });

  function openScreen(path: "edit" | "replace"): void {
    onClose();
    router.push(`${buildComponentPath(component)}/${path}`);
  }

  if (isConfirmingRemoval) {
    return (
      <Sheet
        title={`Remove the ${component.kind}?`}
        description="Its reminders stop. Past rides and its service history stay."
        onClose={onClose}
      >
        <Button
          label={`Remove ${component.kind}`}
          variant="danger"
          isLoading={removeAction.isPending}
          onPress={removeAction.mutate}
        />
        <Button label="Keep it" variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={formatComponentName(component)} onClose={onClose}>
      <ListRow
        title="Correct details"
        subtitle="Same part, but something was entered wrong"
        icon={Pencil}
        onPress={() => openScreen("edit")}
      />
      <ListRow
        title="Replace"
        subtitle="You fitted another one"
        icon={Repeat}
        onPress={() => openScreen("replace")}
      />
      {component.kind !== "fork" && (
        <ListRow
          title="Remove"
          titleColor="danger"
          icon={Trash}
          iconColor="danger"
          trailing={null}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </Sheet>
  );
}
