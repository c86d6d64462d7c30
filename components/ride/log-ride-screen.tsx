import type { Outcome } from "@detent/domain/records";
import type { RideDetails } from "@detent/domain/rides";
import { findOpenTrialAt, type RevertOffer } from "@detent/domain/trials";
import { useState } from "react";

import { OUTCOME_MESSAGES } from "@/components/setup/outcome-messages";
import { RevertSheet } from "@/components/setup/revert-sheet";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { navigateBack } from "@/components/ui/navigation";
import { logRide } from "@/data/actions/ride-actions";
import { readRevertOffer } from "@/data/actions/trial-actions";
import { useRouteBike } from "@/hooks/use-route-bike";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { RideForm } from "./ride-form";

function formatSavedMessage(outcome: Outcome | null, hasReplacedImport = false): string {
  const savedText = hasReplacedImport ? "Saved in place of the imported ride" : "Ride saved";
  return outcome === null ? savedText : `${savedText}. ${OUTCOME_MESSAGES[outcome]}`;
}

export function LogRideScreen() {
  const records = useRouteBike();
  const { store } = useSession();
  const { showToast } = useToast();
  const [revertOffer, setRevertOffer] = useState<RevertOffer>();
  if (!records) return <MissingRecordScreen recordName="bike" />;

  const saveRide = async (details: RideDetails, outcome: Outcome | null) => {
    const { hasReplacedImport } = await logRide(store, records, { ...details, outcome });
    const savedOutcome = findOpenTrialAt(records, details.startAt) ? outcome : null;
    const offer = readRevertOffer(store, records.bike.id);
    if (offer && savedOutcome === "worse") {
      setRevertOffer(offer);
      return;
    }
    showToast({ text: formatSavedMessage(savedOutcome, hasReplacedImport), tone: "success" });
    navigateBack();
  };

  return (
    <>
      <RideForm records={records} onSubmit={saveRide} />
      {revertOffer && (
        <RevertSheet
          records={records}
          offer={revertOffer}
          description={formatSavedMessage("worse")}
          onClose={() => {
            setRevertOffer(undefined);
            navigateBack();
          }}
        />
      )}
    </>
  );
}
