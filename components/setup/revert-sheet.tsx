import type { BikeRecords } from "@detent/domain/records";
import type { RevertOffer } from "@detent/domain/trials";
import Undo2 from "lucide-react-native/icons/undo-2";

import { AdjustmentList } from "@/components/suspension/adjustment-panel";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { revertTrial } from "@/data/actions/trial-actions";
import { useAction } from "@/hooks/use-action";
import { useAdapters } from "@/hooks/use-app";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { OUTCOME_MESSAGES } from "./outcome-messages";

export const REVERT_TITLE = "Go back a step?";

interface RevertChoiceProps {
  records: BikeRecords;
  offer: RevertOffer;
  declineLabel: string;
  /** Called after the revert is saved, or when it is declined. */
  onDone: () => void;
}

/** The adjusters to turn back, with the buttons that accept and decline the revert. */
export function RevertChoice({ records, offer, declineLabel, onDone }: RevertChoiceProps) {
  const { store } = useSession();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const revertAction = useAction(async () => {
    await revertTrial(store, records);
    haptics.playSuccess();
    showToast({ text: "Back on your previous setup", tone: "success" });
    onDone();
  });
  return (
    <>
      <AdjustmentList adjustments={offer.adjustments} />
      <Button
        label="Revert setup"
        icon={Undo2}
        isLoading={revertAction.isPending}
        onPress={revertAction.mutate}
      />
      <Button label={declineLabel} variant="secondary" onPress={onDone} />
    </>
  );
}

interface RevertSheetProps extends Pick<RevertChoiceProps, "records" | "offer"> {
  description?: string;
  onClose: () => void;
}

export function RevertSheet({
  description = OUTCOME_MESSAGES.worse,
  onClose,
  ...choiceProps
}: RevertSheetProps) {
  return (
    <Sheet title={REVERT_TITLE} description={description} onClose={onClose}>
      <RevertChoice {...choiceProps} declineLabel="Ride it once more" onDone={onClose} />
    </Sheet>
  );
}
