import type { BikeRecords } from "@detent/domain/records";
import { findRevertOffer } from "@detent/domain/trials";
import Undo2 from "lucide-react-native/icons/undo-2";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

import { RevertSheet } from "./revert-sheet";

interface RevertNoticeProps {
  records: BikeRecords;
  isSheetOpen: boolean;
  onSheetOpenChange: (isSheetOpen: boolean) => void;
}

/** The standing revert offer and its sheet. Both go when the offer ends, also on another device. */
export function RevertNotice({ records, isSheetOpen, onSheetOpenChange }: RevertNoticeProps) {
  const offer = findRevertOffer(records);
  if (!offer) return null;
  return (
    <>
      <Notice tone="warning" title="This tune rode worse" text="It’s still on the bike.">
        <Button
          label="Go back a step"
          icon={Undo2}
          variant="secondary"
          size="compact"
          onPress={() => onSheetOpenChange(true)}
        />
      </Notice>
      {isSheetOpen && (
        <RevertSheet records={records} offer={offer} onClose={() => onSheetOpenChange(false)} />
      )}
    </>
  );
}
