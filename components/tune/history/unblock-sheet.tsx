import type { BikeRecords } from "@detent/domain/records";
import type { BlockedChange } from "@detent/domain/setup";
import { formatChangeDirection } from "@detent/domain/tune";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { unblockChange } from "@/data/actions/tune-actions";
import { useAction } from "@/hooks/use-action";
import { useSession } from "@/hooks/use-session";

interface UnblockSheetProps {
  records: BikeRecords;
  blockedChange: BlockedChange;
  onClose: () => void;
}

export function UnblockSheet({ records, blockedChange, onClose }: UnblockSheetProps) {
  const { store } = useSession();
  const unblockAction = useAction(async () => {
    await unblockChange(store, records, blockedChange);
    onClose();
  });
  return (
    <Sheet
      title="Allow it again?"
      description={`Advice leaves out ${formatChangeDirection(blockedChange)} because it rode worse. Allow it if that ride wasn’t a fair test, or if your weight, tyres or trails have changed.`}
      onClose={onClose}
    >
      <Button
        label="Allow it"
        isLoading={unblockAction.isPending}
        onPress={() => unblockAction.mutate()}
      />
      <Button label="Keep leaving it out" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
