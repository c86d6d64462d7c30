import { formatAdjusterSetting } from "@detent/domain/adjusters";
import { describeBasis, describeCounting, type ComponentBaseline } from "@detent/domain/baseline";
import {
  applyFittedSpacerCount,
  convertToSetupValue,
  getFittedSpacerRange,
  type ComponentSetting,
} from "@detent/domain/bikes";
import {
  COMPONENT_KIND_LABELS,
  joinDetails,
  type Component,
  type SetupValue,
} from "@detent/domain/records";
import { diffSetupValues } from "@detent/domain/setup";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Ruler from "lucide-react-native/icons/ruler";

import { AdjustmentPanel } from "@/components/suspension/adjustment-panel";
import { ComponentSetupCard } from "@/components/suspension/component-setup-card";
import { Panel } from "@/components/ui/card";
import { Metric } from "@/components/ui/metric";
import { Footnote } from "@/components/ui/notice";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { TextColumn } from "@/components/ui/text-column";

interface SpacerQuestionProps {
  component: Component;
  setting: ComponentSetting;
  onChange: (setting: ComponentSetting) => void;
}

function SpacerQuestion({ component, setting, onChange }: SpacerQuestionProps) {
  const { adjuster, value } = setting;
  return (
    <Panel className="flex-row flex-wrap items-center justify-center">
      <TextColumn minWidth={90}>
        <Text variant="strong">Spacers fitted?</Text>
        <Text variant="caption">Not sure? Leave it.</Text>
      </TextColumn>
      <Stepper
        label={`${COMPONENT_KIND_LABELS[component.kind]} spacers fitted`}
        size="compact"
        value={value}
        valueText={formatAdjusterSetting(adjuster, value, "psi")}
        range={{ ...getFittedSpacerRange(adjuster), step: adjuster.step }}
        onChange={(count) => onChange(applyFittedSpacerCount(setting, count))}
      >
        <Text variant="smallNumber">{value}</Text>
      </Stepper>
    </Panel>
  );
}

interface BaselineCardProps {
  component: Component;
  baseline: ComponentBaseline;
  /** The baseline's values, with the spacer count that the user entered. */
  settings: readonly ComponentSetting[];
  currentValues: readonly SetupValue[];
  onSpacersChange: (setting: ComponentSetting) => void;
}

export function BaselineCard({
  component,
  baseline,
  settings,
  currentValues,
  onSpacersChange,
}: BaselineCardProps) {
  const { sagPercent, sagMm, isEstimate, basis, needsSpacerCount } = baseline;
  const sagUnit = joinDetails(["sag", sagMm === null ? null : `${Math.round(sagMm)} mm`]);
  const spacerSetting = settings.find(({ adjuster }) => adjuster.role === "spacers");
  const values = settings.map(convertToSetupValue);
  const spacerAdjustment = diffSetupValues([component], currentValues, values).find(
    ({ adjuster }) => adjuster.role === "spacers",
  );
  const countingText = describeCounting(component.adjusters);
  return (
    <ComponentSetupCard
      component={component}
      values={values}
      extraMetric={<Metric variant="smallNumber" value={`${sagPercent}%`} unit={sagUnit} />}
    >
      {needsSpacerCount && spacerSetting && (
        <SpacerQuestion component={component} setting={spacerSetting} onChange={onSpacersChange} />
      )}
      {!needsSpacerCount && spacerAdjustment && <AdjustmentPanel adjustment={spacerAdjustment} />}
      <Footnote
        icon={isEstimate ? Ruler : BadgeCheck}
        iconColor={isEstimate ? "muted" : "success"}
        text={`${describeBasis(basis, component)} ${countingText}`.trim()}
      />
    </ComponentSetupCard>
  );
}
