import { joinDetails, type BikeRecords } from "@detent/domain/records";
import { findOpenTrial } from "@detent/domain/setup";
import { formatSetupTitle } from "@detent/domain/setup-history";
import {
  findRevertOffer,
  findUnratedTrialRide,
  formatTrialQuestion,
  type RevertOffer,
} from "@detent/domain/trials";
import { useState } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-records";

import { RevertNotice } from "./revert-notice";
import { RevertSheet } from "./revert-sheet";
import { TrialOutcomeButtons } from "./trial-outcome-buttons";

/** Asks for the outcome of an unrated trial ride, and keeps a declined revert offer visible. */
export function TrialPrompt({ records }: { records: BikeRecords }) {
  const { unitsPressure } = useUser();
  const [openedOffer, setOpenedOffer] = useState<RevertOffer>();
  const trial = findOpenTrial(records);
  if (!trial) return null;

  const unratedRide = findUnratedTrialRide(records);
  const offer = findRevertOffer(records);
  return (
    <>
      {unratedRide && (
        <View className="gap-2">
          <View>
            <Text>{formatTrialQuestion(records, trial)}</Text>
            <Text variant="caption" numberOfLines={2}>
              {joinDetails([formatSetupTitle(records, trial, unitsPressure), unratedRide.title])}
            </Text>
          </View>
          <TrialOutcomeButtons records={records} onRated={setOpenedOffer} />
        </View>
      )}
      {offer && <RevertNotice onOpen={() => setOpenedOffer(offer)} />}
      {openedOffer && (
        <RevertSheet
          records={records}
          offer={openedOffer}
          onClose={() => setOpenedOffer(undefined)}
        />
      )}
    </>
  );
}
