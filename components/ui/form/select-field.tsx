import { useField } from "formik";
import type { ComponentType } from "react";

import { ChipGroup } from "../chip";
import type { Option, SelectionProps } from "../options";
import { Picker } from "../picker";
import { SegmentedControl } from "../segmented-control";
import { Field, type FieldProps } from "./field";

const CONTROLS: Record<"picker" | "segments" | "chips", ComponentType<SelectionProps<string>>> = {
  picker: Picker,
  segments: SegmentedControl,
  chips: ChipGroup,
};

interface SelectFieldProps extends FieldProps {
  control: keyof typeof CONTROLS;
  options: readonly Option<string>[];
}

export function SelectField({ control, options, ...fieldProps }: SelectFieldProps) {
  const [{ value }, , { setValue }] = useField<string | null>(fieldProps.name);
  const Control = CONTROLS[control];
  return (
    <Field {...fieldProps}>
      <Control
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={(selectedValue) => void setValue(selectedValue)}
      />
    </Field>
  );
}
