import { joinDetails, type BikeRecords } from "@detent/domain/records";
import { findOpenTrial } from "@detent/domain/setup";
import { formatSetupChanges } from "@detent/domain/setup-history";
import {
  findRevertOffer,
  findUnratedTrialRide,
  formatTrialQuestion,
  type RevertOffer,
} from "@detent/domain/trials";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-records";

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
  const changesText = formatSetupChanges(records, trial, unitsPressure);
  return (
    <>
      {unratedRide && (
        <View className="gap-2">
          <View>
            <Text>{formatTrialQuestion(records, trial)}</Text>
            <Text variant="caption" numberOfLines={2}>
              {joinDetails([changesText, unratedRide.title])}
            </Text>
          </View>
          <TrialOutcomeButtons records={records} onRated={setOpenedOffer} />
        </View>
      )}
      {offer && (
        <Notice tone="warning" title="This tune rode worse" text={changesText ?? ""}>
          <Button
            label="Go back a step"
            icon={Undo2}
            variant="secondary"
            size="compact"
            onPress={() => setOpenedOffer(offer)}
          />
        </Notice>
      )}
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
