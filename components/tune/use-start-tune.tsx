import { startTuneEndpoint, type StartTuneRequest } from "@detent/domain/api";
import type { BikeRecords } from "@detent/domain/records";
import { findOpenTrial } from "@detent/domain/setup";
import { findRevertOffer, findUnratedTrialRide } from "@detent/domain/trials";
import { hasRemainingTunes } from "@detent/domain/tune";
import { useState } from "react";

import { TrialOutcomeSheet } from "@/components/setup/trial-outcome-sheet";
import { useAdapters } from "@/hooks/use-app";
import { openTunePaywall } from "@/hooks/use-open-tune";
import { useUser } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";

import { openTuneChat } from "./navigation";
import { useTuneRequest } from "./use-tune-request";

type TuneDraft = Omit<StartTuneRequest, "id">;

/** False for a trial rated "same" with no ride since, because the user has already said how it rode. */
function needsTrialDecision(records: BikeRecords): boolean {
  return (
    findOpenTrial(records)?.outcome === null ||
    findRevertOffer(records) !== undefined ||
    findUnratedTrialRide(records) !== undefined
  );
}

function isSameDraft(left: TuneDraft, right: TuneDraft): boolean {
  return left.bikeId === right.bikeId && left.end === right.end && left.symptom === right.symptom;
}

/** Takes a symptom through the Paywall, the open trial's outcome and consent, then opens its chat. */
export function useStartTune(records: BikeRecords, onStarted: () => void) {
  const { api } = useSession();
  const { createId, getNow } = useAdapters();
  const user = useUser();
  const [deferredDraft, setDeferredDraft] = useState<TuneDraft | null>(null);
  const { mutation, consentSheet } = useTuneRequest((request: StartTuneRequest) =>
    api.callEndpoint(startTuneEndpoint, request),
  );

  function sendDraft(draft: TuneDraft) {
    setDeferredDraft(null);
    // The server may have counted a request whose response was lost, so its retry keeps the id.
    const isRetry = mutation.isError && isSameDraft(mutation.variables, draft);
    const request = isRetry ? mutation.variables : { ...draft, id: createId() };
    mutation.mutate(request, {
      onSuccess: (isStored) => {
        if (!isStored) return;
        openTuneChat(request);
        onStarted();
      },
    });
  }

  function startTune(draft: TuneDraft) {
    if (!hasRemainingTunes(user, getNow())) openTunePaywall();
    else if (needsTrialDecision(records)) setDeferredDraft(draft);
    else sendDraft(draft);
  }

  const trialSheet = deferredDraft && (
    <TrialOutcomeSheet
      records={records}
      onDone={() => sendDraft(deferredDraft)}
      onClose={() => setDeferredDraft(null)}
    />
  );
  return {
    startTune,
    isPending: mutation.isPending,
    error: mutation.error,
    sheet: trialSheet ?? consentSheet,
  };
}
