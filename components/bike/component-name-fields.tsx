import { COMPONENT_KIND_LABELS } from "@detent/domain/records";
import { useField } from "formik";

import { Columns } from "@/components/ui/columns";

import type { ComponentFieldsProps, ComponentFormValues } from "./component-form";
import { NameField } from "./name-field";

/** The details of a dropper, brakes or a drivetrain. */
export function ComponentNameFields({ name }: Pick<ComponentFieldsProps, "name">) {
  const [{ value }] = useField<ComponentFormValues>(name);
  const kindLabel = COMPONENT_KIND_LABELS[value.kind];
  return (
    <Columns>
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
    </Columns>
  );
}
