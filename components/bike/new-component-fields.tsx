import { isSuspensionKind } from "@detent/domain/bikes";
import { useField } from "formik";

import { Field } from "@/components/ui/form/field";

import { AdjusterListCard } from "./adjuster-list-card";
import {
  hasUnknownDamper,
  readComponentFields,
  type ComponentFieldsProps,
  type ComponentFormValues,
} from "./component-form";
import { ComponentNameFields } from "./component-name-fields";
import { SuspensionFields } from "./suspension-fields";

/** A new component's details. A catalogue damper's adjusters follow them, so it needs no further step. */
export function NewComponentFields({ name, bikeYear }: ComponentFieldsProps) {
  const [{ value }] = useField<ComponentFormValues>(name);
  if (!isSuspensionKind(value.kind)) return <ComponentNameFields name={name} />;
  return (
    <>
      <SuspensionFields name={name} bikeYear={bikeYear} />
      {!hasUnknownDamper(readComponentFields(value, bikeYear)) && (
        <Field
          name={`${name}.adjusterSnapshot`}
          label="Knobs and limits"
          hint="An estimate is fine to start with. Tap a range to count or correct it, now or later."
        >
          <AdjusterListCard name={name} bikeYear={bikeYear} />
        </Field>
      )}
    </>
  );
}
