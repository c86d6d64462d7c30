import type { BikeRecords } from "@detent/domain/records";
import { findOpenTrial } from "@detent/domain/setup";
import { formatSetupTitle } from "@detent/domain/setup-history";
import { findRevertOffer, formatTrialQuestion } from "@detent/domain/trials";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useUser } from "@/hooks/use-records";

import { REVERT_TITLE, RevertChoice } from "./revert-sheet";
import { TrialOutcomeButtons } from "./trial-outcome-buttons";

interface TrialOutcomeSheetProps {
  records: BikeRecords;
  /** Called when the user has answered or skipped. A revert has changed the current setup by then. */
  onDone: () => void;
  onClose: () => void;
}

/** Asks how the open trial rode before the next tune. A trial rated worse gets the revert offer. */
export function TrialOutcomeSheet({ records, onDone, onClose }: TrialOutcomeSheetProps) {
  const { unitsPressure } = useUser();
  const trial = findOpenTrial(records);
  if (!trial) return null;

  // Both steps return a Sheet as their root, so React keeps one modal mounted.
  const offer = findRevertOffer(records);
  if (offer) {
    return (
      <Sheet
        title={REVERT_TITLE}
        description="Your last tune rode worse. Turn it back before you try the next change."
        onClose={onClose}
      >
        <RevertChoice
          records={records}
          offer={offer}
          declineLabel="Tune from here"
          onDone={onDone}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={formatTrialQuestion(records, trial)}
      description={`${formatSetupTitle(records, trial, unitsPressure)} is still on trial. Your answer shapes the next advice.`}
      onClose={onClose}
    >
      <TrialOutcomeButtons
        records={records}
        onRated={(hasRevertOffer) => {
          if (!hasRevertOffer) onDone();
        }}
      />
      <Button label="Skip" variant="secondary" onPress={onDone} />
    </Sheet>
  );
}
