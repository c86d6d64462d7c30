import { listBikeContents } from "@detent/domain/garage";
import type { BikeRecords } from "@detent/domain/records";

import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/card";
import { navigateBack } from "@/components/ui/navigation";
import { Text } from "@/components/ui/text";
import { deleteBike } from "@/data/actions/garage-actions";
import { useAction } from "@/hooks/use-action";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

interface DeleteBikeStepProps {
  records: BikeRecords;
  onClose: () => void;
}

export function DeleteBikeStep({ records, onClose }: DeleteBikeStepProps) {
  const { store } = useSession();
  const { showToast } = useToast();
  const { bike } = records;
  const contents = listBikeContents(records);
  const deleteAction = useAction(async () => {
    // Leaving first keeps MissingRecordScreen from appearing during the transition.
    onClose();
    navigateBack();
    await deleteBike(store, bike.id);
    showToast({ text: `${bike.name} deleted`, tone: "success" });
  });

  return (
    <>
      <Text color="muted">
        It goes from all your devices, and this can’t be undone.
        {bike.archived ? "" : " To keep its history, archive it instead."}
      </Text>
      {contents.length > 0 && (
        <Panel className="gap-1">
          <Text variant="caption">Deleted with it</Text>
          {contents.map((countText) => (
            <Text key={countText} variant="strong">
              {countText}
            </Text>
          ))}
        </Panel>
      )}
      <Button label="Delete bike" variant="danger" onPress={deleteAction.mutate} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}
