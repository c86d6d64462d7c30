import { COMPONENT_KIND_LABELS } from "@detent/domain/records";
import { useField } from "formik";
import { View } from "react-native";

import type { ComponentFieldsProps, ComponentFormValues } from "./component-form";
import { NameField } from "./name-field";

/** The details of a dropper, brakes or a drivetrain. */
export function ComponentNameFields({ name }: Pick<ComponentFieldsProps, "name">) {
  const [{ value }] = useField<ComponentFormValues>(name);
  const kindLabel = COMPONENT_KIND_LABELS[value.kind];
  return (
    <View className="flex-row gap-3">
      <NameField
        name={`${name}.brand`}
        label="Brand"
        aria-label={`${kindLabel} brand`}
        placeholder="Optional"
        returnKeyType="next"
        className="flex-1"
      />
      <NameField
        name={`${name}.model`}
        label="Model"
        aria-label={`${kindLabel} model`}
        placeholder="Optional"
        className="flex-1"
      />
    </View>
  );
}
