import { formatDefaultBikeName, type BikeFields } from "@detent/domain/bikes";
import { NUMBER_LIMITS, TEXT_LIMITS } from "@detent/domain/records";
import { readNumberInput } from "@detent/domain/units";
import { object } from "yup";

import { createNumberInputSchema, createTextInputSchema } from "@/components/ui/form/input-schemas";

export type BikeFormValues = Record<keyof BikeFields, string>;

export const nameInputSchema = createTextInputSchema(TEXT_LIMITS.name);
export const yearInputSchema = createNumberInputSchema({
  range: NUMBER_LIMITS.year,
  isInteger: true,
});

export const bikeFormSchema = object({
  make: nameInputSchema.test("named", "Enter a make, a model or a name", (make, context) => {
    const { model, name } = context.parent as Partial<BikeFormValues>;
    return [make, model, name].some(Boolean);
  }),
  model: nameInputSchema,
  name: nameInputSchema,
  year: yearInputSchema,
});

/** A default name stays out of the form, so that it follows an edited make or model. */
export function buildBikeFormValues(bike: BikeFields): BikeFormValues {
  const { name, make, model, year, wheelSize } = bike;
  return {
    name: name === formatDefaultBikeName(bike) ? "" : name,
    make,
    model,
    year: year?.toString() ?? "",
    wheelSize,
  };
}

export function readBikeFields(values: BikeFormValues): BikeFields {
  return {
    name: values.name.trim() || formatDefaultBikeName(values),
    make: values.make.trim(),
    model: values.model.trim(),
    year: readNumberInput(values.year),
    wheelSize: values.wheelSize,
  };
}
