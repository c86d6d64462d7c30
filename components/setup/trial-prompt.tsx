import { joinDetails, type BikeRecords, type Setup } from "@detent/domain/records";
import { findOpenTrial } from "@detent/domain/setup";
import { formatSetupTitle } from "@detent/domain/setup-history";
import { findUnratedTrialRide, formatTrialQuestion } from "@detent/domain/trials";
import { useState } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-records";

import { RevertNotice } from "./revert-notice";
import { TrialOutcomeButtons } from "./trial-outcome-buttons";

function OpenTrialPrompt({ records, trial }: { records: BikeRecords; trial: Setup }) {
  const { unitsPressure } = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unratedRide = findUnratedTrialRide(records);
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
          <TrialOutcomeButtons records={records} onRated={setIsSheetOpen} />
        </View>
      )}
      <RevertNotice
        records={records}
        isSheetOpen={isSheetOpen}
        onSheetOpenChange={setIsSheetOpen}
      />
    </>
  );
}

/** Asks for the outcome of an unrated trial ride, and keeps a declined revert offer visible. */
export function TrialPrompt({ records }: { records: BikeRecords }) {
  const trial = findOpenTrial(records);
  return trial && <OpenTrialPrompt key={trial.id} records={records} trial={trial} />;
}
