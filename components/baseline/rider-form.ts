import { NUMBER_LIMITS, type RidingStyle, type Terrain, type User } from "@detent/domain/records";
import type { WeightUnit } from "@detent/domain/units";
import { lazy, object } from "yup";

import {
  convertRangeToDisplayUnit,
  createNumberInputSchema,
  formatQuantityInput,
} from "@/components/ui/form/input-schemas";

export interface RiderFormValues {
  weight: string;
  unitsWeight: WeightUnit;
  style: RidingStyle;
  terrain: Terrain;
}

export function buildRiderFormValues(
  { riderWeightKg, unitsWeight, style }: User,
  terrain: Terrain,
): RiderFormValues {
  const weight = formatQuantityInput(riderWeightKg, unitsWeight);
  return { weight, unitsWeight, style, terrain };
}

export const riderFormSchema = lazy(({ unitsWeight }: RiderFormValues) =>
  object({
    weight: createNumberInputSchema({
      range: convertRangeToDisplayUnit(NUMBER_LIMITS.riderWeightKg, unitsWeight),
      unitLabel: unitsWeight,
      requiredMessage: "Enter your weight",
    }),
  }),
);
