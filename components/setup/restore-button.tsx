import type { BikeRecords, Setup } from "@detent/domain/records";
import { planRestore } from "@detent/domain/setup-history";
import Check from "lucide-react-native/icons/check";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { restoreSetup } from "@/data/actions/setup-history-actions";
import { useAction } from "@/hooks/use-action";
import { useAdapters } from "@/hooks/use-app";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { SetupComparison } from "./setup-comparison";

interface RestoreButtonProps {
  records: BikeRecords;
  setup: Setup;
}

/** Opens the adjustments that lead back to `setup`, and restores it on confirmation. */
export function RestoreButton({ records, setup }: RestoreButtonProps) {
  const { store } = useSession();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const restoreAction = useAction(async () => {
    await restoreSetup(store, records, setup);
    closeSheet();
    haptics.playSuccess();
    showToast({ text: "Setup restored", tone: "success" });
  });
  const isRatedWorse = setup.outcome === "worse";

  return (
    <>
      <Button
        label="Get back to this setup"
        icon={RotateCcwClock}
        variant={isRatedWorse ? "secondary" : "primary"}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Restore this setup?"
          description="Set the bike to match, then restore it so that your next rides count for it."
          onClose={closeSheet}
        >
          {isRatedWorse && <Notice tone="warning" text="You rated this setup worse." />}
          <SetupComparison plan={planRestore(records, setup)} />
          <Button
            label="Restore setup"
            icon={Check}
            isLoading={restoreAction.isPending}
            onPress={restoreAction.mutate}
          />
          <Button label="Not now" variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
