import { OUTCOME_LABELS, OUTCOMES, type BikeRecords, type Outcome } from "@detent/domain/records";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { rateTrial, readRevertOffer } from "@/data/actions/trial-actions";
import { useAction } from "@/hooks/use-action";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { OUTCOME_MESSAGES } from "./outcome-messages";

interface TrialOutcomeButtonsProps {
  records: BikeRecords;
  onRated: (hasRevertOffer: boolean) => void;
}

/** Rates the open trial with one tap. */
export function TrialOutcomeButtons({ records, onRated }: TrialOutcomeButtonsProps) {
  const { store } = useSession();
  const { showToast } = useToast();
  const rateAction = useAction(async (outcome: Outcome) => {
    await rateTrial(store, records, outcome);
    const offer = readRevertOffer(store, records.bike.id);
    if (!offer) showToast({ text: OUTCOME_MESSAGES[outcome], tone: "success" });
    onRated(offer !== undefined);
  });
  return (
    <View className="flex-row flex-wrap gap-2">
      {OUTCOMES.map((outcome) => (
        <Button
          key={outcome}
          label={OUTCOME_LABELS[outcome]}
          variant="outline"
          size="compact"
          className="grow"
          isDisabled={rateAction.isPending}
          onPress={() => rateAction.mutate(outcome)}
        />
      ))}
    </View>
  );
}
