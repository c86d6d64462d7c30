import { listBaselineSettings, type ComponentSetting } from "@detent/domain/bikes";
import {
  joinDetails,
  listInstalledSuspension,
  RIDING_STYLE_LABELS,
  TERRAIN_LABELS,
  type BikeRecords,
} from "@detent/domain/records";
import { findCurrentSetup, findOpenTrial } from "@detent/domain/setup";
import { formatQuantity } from "@detent/domain/units";
import { router } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import Check from "lucide-react-native/icons/check";
import MapPin from "lucide-react-native/icons/map-pin";
import Ruler from "lucide-react-native/icons/ruler";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { AdviceSourceFootnote } from "@/components/suspension/advice-source-footnote";
import { Button } from "@/components/ui/button";
import { StackHeader } from "@/components/ui/header";
import { navigateBack } from "@/components/ui/navigation";
import { Footnote, Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { applySettings } from "@/data/actions/adjuster-setting-actions";
import { useAction } from "@/hooks/use-action";
import { useAdapters } from "@/hooks/use-app";
import { useUser } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { BaselineCard } from "./baseline-card";
import type { BaselineResult } from "./rider-step";

interface ResultStepProps {
  records: BikeRecords;
  result: BaselineResult;
  onBack: () => void;
}

export function ResultStep({ records, result, onBack }: ResultStepProps) {
  const { store } = useSession();
  const { haptics } = useAdapters();
  const { showToast } = useToast();
  const { unitsWeight } = useUser();
  const [spacersByComponentId, setSpacersByComponentId] = useState<
    Record<string, ComponentSetting>
  >({});

  const currentValues = findCurrentSetup(records)?.values ?? [];
  const cards = listInstalledSuspension(records.components).flatMap((component) => {
    const baseline = result.baselines.find(({ componentId }) => componentId === component.id);
    if (!baseline) return [];
    const settings = listBaselineSettings(component, baseline, currentValues).map((setting) =>
      setting.adjuster.role === "spacers"
        ? (spacersByComponentId[component.id] ?? setting)
        : setting,
    );
    return { component, baseline, settings };
  });

  const applyAction = useAction(async (closeScreen: () => void) => {
    await applySettings(
      store,
      records,
      "baseline",
      cards.flatMap(({ settings }) => settings),
    );
    haptics.playSuccess();
    showToast({ text: "Baseline applied", tone: "success" });
    return closeScreen;
  });
  const isApplied = applyAction.isPending || applyAction.isSuccess;

  // The system's back action returns to the form, so the screen closes only after that guard is off.
  usePreventRemove(!applyAction.isSuccess, onBack);
  const closeScreen = applyAction.data;
  useEffect(() => closeScreen?.(), [closeScreen]);

  const subtitle = joinDetails([
    formatQuantity(result.riderWeightKg, unitsWeight),
    RIDING_STYLE_LABELS[result.style],
    TERRAIN_LABELS[result.terrain],
  ]);
  return (
    <Screen
      header={<StackHeader title="Your baseline" subtitle={subtitle} onBack={onBack} />}
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Check sag"
            accessibilityLabel="Check sag after applying"
            icon={Ruler}
            variant="secondary"
            className="shrink"
            isDisabled={isApplied}
            onPress={() =>
              applyAction.mutate(() => router.replace(`/bikes/${records.bike.id}/sag-check`))
            }
          />
          <Button
            label="Apply"
            icon={Check}
            className="grow"
            isLoading={isApplied}
            onPress={() => applyAction.mutate(navigateBack)}
          />
        </View>
      }
    >
      {findOpenTrial(records) && (
        <Notice text="A tune is on trial. Applying this baseline ends the trial." />
      )}
      {cards.map((card) => (
        <BaselineCard
          key={card.component.id}
          {...card}
          currentValues={currentValues}
          onSpacersChange={(setting) =>
            setSpacersByComponentId({ ...spacersByComponentId, [setting.componentId]: setting })
          }
        />
      ))}
      <View className="gap-2 px-4">
        <Footnote icon={MapPin} text="Tap a dial to find it on your bike." />
        <AdviceSourceFootnote adviceSource={result.adviceSource} />
      </View>
    </Screen>
  );
}
