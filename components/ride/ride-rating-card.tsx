import type { Outcome } from "@detent/domain/records";
import { findCurrentSetup, findSetupAt } from "@detent/domain/setup";
import { canRateOutcome } from "@detent/domain/trials";
import Info from "lucide-react-native/icons/info";
import { useState } from "react";

import { RevertNotice } from "@/components/setup/revert-notice";
import { Card } from "@/components/ui/card";
import { Footnote } from "@/components/ui/notice";
import { rateRideFeel } from "@/data/actions/ride-actions";
import { rateRideOutcome } from "@/data/actions/trial-actions";
import { useAction } from "@/hooks/use-action";
import type { RideRecords } from "@/hooks/use-route-ride";
import { useSession } from "@/hooks/use-session";

import { FeelControl, OutcomeControl } from "./rating-controls";

/** Each tap saves the ride's feel or outcome. */
export function RideRatingCard({ ride, records }: RideRecords) {
  const { store } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isOnCurrentSetup = findSetupAt(records, ride.startAt) === findCurrentSetup(records);

  const feelAction = useAction((feel: number | null) => rateRideFeel(store, ride, feel));
  const outcomeAction = useAction(async (outcome: Outcome) => {
    await rateRideOutcome(store, records, ride, outcome);
    setIsSheetOpen(outcome === "worse");
  });

  return (
    <Card>
      <FeelControl value={ride.feel} onChange={feelAction.mutate} />
      {canRateOutcome(records, ride) && (
        <OutcomeControl value={ride.outcome} onChange={outcomeAction.mutate} />
      )}
      {ride.outcome !== null && !isOnCurrentSetup && (
        <Footnote icon={Info} text="Changing this shapes later advice. Your current setup stays." />
      )}
      {isOnCurrentSetup && (
        <RevertNotice
          records={records}
          isSheetOpen={isSheetOpen}
          onSheetOpenChange={setIsSheetOpen}
        />
      )}
    </Card>
  );
}
