import type { ComponentSetting } from "@detent/domain/bikes";
import type { BikeRecords } from "@detent/domain/records";
import type { SagReading } from "@detent/domain/sag";
import { findOpenTrial } from "@detent/domain/setup";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { CheckboxRow } from "@/components/ui/checkbox-row";
import { StackHeader } from "@/components/ui/header";
import { navigateBack } from "@/components/ui/navigation";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { applySettings } from "@/data/actions/adjuster-setting-actions";
import { useAction } from "@/hooks/use-action";
import { useAdapters } from "@/hooks/use-app";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { ReadingCard } from "./reading-card";

function listCorrectedSettings(readings: readonly SagReading[]): ComponentSetting[] {
  return readings.flatMap(({ component, correction }) => {
    if (correction.kind !== "change") return [];
    const { adjuster, to } = correction.adjustment;
    return { componentId: component.id, adjuster, value: to };
  });
}

interface ReadingsStepProps {
  records: BikeRecords;
  readings: readonly SagReading[];
  onMeasureAgain: () => void;
}

export function ReadingsStep({ records, readings, onMeasureAgain }: ReadingsStepProps) {
  const { store } = useSession();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const [isExcludedById, setIsExcludedById] = useState<Record<string, boolean>>({});
  const settings = listCorrectedSettings(readings);
  const selectedSettings = settings.filter(({ componentId }) => !isExcludedById[componentId]);

  const applyAction = useAction(async () => {
    await applySettings(store, records, "manual", selectedSettings);
    haptics.playSuccess();
    showToast({ text: "Setup updated", tone: "success" });
  });
  const isApplied = applyAction.isSuccess;
  const isSelectable = settings.length > 1 && !isApplied;

  const footerButtons =
    selectedSettings.length > 0 && !isApplied ? (
      <>
        <Button label="Not now" variant="secondary" className="grow" onPress={navigateBack} />
        <Button
          label="Apply"
          icon={Check}
          className="grow-[2]"
          isLoading={applyAction.isPending}
          onPress={applyAction.mutate}
        />
      </>
    ) : (
      <>
        <Button
          label="Measure again"
          variant="secondary"
          className="shrink grow"
          onPress={onMeasureAgain}
        />
        <Button label="Done" className="grow-[2]" onPress={navigateBack} />
      </>
    );

  return (
    <Screen
      header={
        <StackHeader
          title="Your sag"
          subtitle={isApplied ? "Correction applied" : "Measurement saved"}
          onBack={onMeasureAgain}
        />
      }
      footer={<View className="flex-row gap-2">{footerButtons}</View>}
    >
      {settings.length > 0 && findOpenTrial(records) && (
        <Notice text="A tune is on trial. Applying a correction ends the trial." />
      )}
      {readings.map((reading) => {
        const { id, kind } = reading.component;
        return (
          <ReadingCard key={id} reading={reading}>
            {isSelectable && (
              <CheckboxRow
                label={`Change the ${kind}`}
                isChecked={!isExcludedById[id]}
                onChange={(isChecked) => setIsExcludedById({ ...isExcludedById, [id]: !isChecked })}
              />
            )}
          </ReadingCard>
        );
      })}
    </Screen>
  );
}
