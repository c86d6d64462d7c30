import {
  ADJUSTER_ROLE_DETAILS,
  formatAdjusterLabel,
  formatAdjusterSetting,
  formatAdjusterTitle,
  formatAdjusterUnit,
  getSafetyWarning,
  isRotaryAdjuster,
} from "@detent/domain/adjusters";
import type { Component } from "@detent/domain/records";
import type { AdjusterSetting } from "@detent/domain/setup";
import { useField } from "formik";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { View } from "react-native";

import { AdjusterDial } from "@/components/suspension/adjuster-dial";
import { AdjusterRangeButton } from "@/components/suspension/adjuster-range-button";
import { SettingMetric } from "@/components/suspension/setting-metric";
import { Panel } from "@/components/ui/card";
import { Footnote } from "@/components/ui/notice";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { TextColumn } from "@/components/ui/text-column";
import { useUser } from "@/hooks/use-records";

import { PressureControl } from "./pressure-control";
import { replaceAdjuster, type SettingInput } from "./setup-form";

const DIAL_SIZE = 92;

interface SettingControlProps extends AdjusterSetting {
  label: string;
  onChange: (value: number) => void;
}

function SettingControl({ label, adjuster, value, onChange }: SettingControlProps) {
  const { unitsPressure } = useUser();
  if (adjuster.positionLabels) {
    const options = adjuster.positionLabels.map((text, index) => ({ label: text, value: index }));
    return <SegmentedControl label={label} options={options} value={value} onChange={onChange} />;
  }
  return (
    <Stepper
      label={label}
      value={value}
      valueText={formatAdjusterSetting(adjuster, value, unitsPressure)}
      range={adjuster}
      onChange={onChange}
    >
      {isRotaryAdjuster(adjuster) ? (
        <>
          <AdjusterDial adjuster={adjuster} value={value} size={DIAL_SIZE} />
          <Text variant="caption" className="-mt-2 text-center">
            {formatAdjusterUnit(adjuster, value, unitsPressure)}
          </Text>
        </>
      ) : (
        <SettingMetric setting={{ adjuster, value }} />
      )}
    </Stepper>
  );
}

interface SettingPanelProps {
  /** The path of a SettingInput in the form. */
  name: string;
  component: Component;
}

/** One adjuster with the control that suits its unit. */
export function SettingPanel({ name, component }: SettingPanelProps) {
  const [{ value: setting }, , { setValue }] = useField<SettingInput>(name);
  const { adjuster, value, storedValue } = setting;
  const label = formatAdjusterLabel(component, adjuster);
  const safetyWarning =
    storedValue !== null && storedValue !== value
      ? getSafetyWarning({ component, adjuster, from: storedValue, to: value })
      : null;

  return (
    <Panel>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <TextColumn minWidth={100}>
          <Text variant="strong">{formatAdjusterTitle(adjuster)}</Text>
          <Text variant="caption">{ADJUSTER_ROLE_DETAILS[adjuster.role].explanation}</Text>
        </TextColumn>
        <AdjusterRangeButton
          label={label}
          adjuster={adjuster}
          onChange={(corrected) => void setValue(replaceAdjuster(setting, corrected))}
        />
      </View>
      {adjuster.unit === "psi" ? (
        <PressureControl name={name} label={label} setting={setting} />
      ) : (
        <SettingControl
          label={label}
          adjuster={adjuster}
          value={value}
          onChange={(newValue) => void setValue({ ...setting, value: newValue }, false)}
        />
      )}
      {safetyWarning ? (
        <Footnote icon={TriangleAlert} iconColor="warning" text={safetyWarning} />
      ) : null}
    </Panel>
  );
}
