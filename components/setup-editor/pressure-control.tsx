import { formatAdjusterSetting } from "@detent/domain/adjusters";
import { formatMagnitude } from "@detent/domain/units";
import { useField } from "formik";
import { View } from "react-native";

import { ErrorText } from "@/components/ui/error-text";
import { Input } from "@/components/ui/input";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/use-records";

import { readSettingValue, type SettingInput } from "./setup-form";

interface PressureControlProps {
  /** The path of `setting` in the form. */
  name: string;
  label: string;
  setting: SettingInput;
}

/** A pressure that is typed, or stepped by 1 psi. An empty one steps from the baseline's. */
export function PressureControl({ name, label, setting }: PressureControlProps) {
  const { unitsPressure } = useUser();
  const [, { touched, error }, { setValue, setTouched }] = useField<string>(
    `${name}.pressureInput`,
  );
  const pressurePsi = readSettingValue(setting, unitsPressure);
  const isInvalid = touched && error !== undefined;
  return (
    <>
      <Stepper
        label={label}
        value={pressurePsi}
        valueText={formatAdjusterSetting(setting.adjuster, pressurePsi, unitsPressure)}
        range={setting.adjuster}
        onChange={(value) => void setValue(formatMagnitude(value, unitsPressure))}
      >
        <View className="w-24">
          <Input
            aria-label={`${label} in ${unitsPressure}`}
            value={setting.pressureInput}
            isInvalid={isInvalid}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={1.2}
            className="px-0 py-1.5 text-center font-display text-[30px]"
            onChangeText={(text) => void setValue(text)}
            onBlur={() => void setTouched(true, false)}
          />
        </View>
        <Text variant="caption">{unitsPressure}</Text>
      </Stepper>
      {isInvalid && <ErrorText text={error} className="text-center" />}
    </>
  );
}
