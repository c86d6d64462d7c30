import { RIDING_STYLE_LABELS, TERRAIN_LABELS } from "@detent/domain/records";
import type { WeightUnit } from "@detent/domain/units";
import { useFormikContext } from "formik";

import { Columns } from "@/components/ui/columns";
import { Field } from "@/components/ui/form/field";
import { formatQuantityInput } from "@/components/ui/form/input-schemas";
import { SelectField } from "@/components/ui/form/select-field";
import { NumberField } from "@/components/ui/form/text-field";
import { buildOptions } from "@/components/ui/options";
import { Picker } from "@/components/ui/picker";
import { useUser } from "@/hooks/use-records";

import type { RiderFormValues } from "./rider-form";

const UNIT_OPTIONS = buildOptions<WeightUnit>({ kg: "kg", lb: "lb" });
const STYLE_OPTIONS = buildOptions(RIDING_STYLE_LABELS);
const TERRAIN_OPTIONS = buildOptions(TERRAIN_LABELS);

export function RiderFields() {
  const { riderWeightKg } = useUser();
  const { values, setValues } = useFormikContext<RiderFormValues>();

  // The stored weight is converted. A typed one is not: it was typed for the unit being selected.
  function changeUnit(unitsWeight: WeightUnit): void {
    const isStoredWeight = values.weight === formatQuantityInput(riderWeightKg, values.unitsWeight);
    const weight = isStoredWeight ? formatQuantityInput(riderWeightKg, unitsWeight) : values.weight;
    void setValues({ ...values, unitsWeight, weight });
  }

  return (
    <>
      <Columns>
        <NumberField
          name="weight"
          label="Weight with gear"
          hint="Helmet, shoes, pack and water."
          className="flex-1"
        />
        <Field name="unitsWeight" label="Unit" className="w-28">
          <Picker
            label="Unit"
            options={UNIT_OPTIONS}
            value={values.unitsWeight}
            onChange={changeUnit}
          />
        </Field>
      </Columns>
      <SelectField name="style" label="Riding style" control="picker" options={STYLE_OPTIONS} />
      <SelectField name="terrain" label="Terrain" control="picker" options={TERRAIN_OPTIONS} />
    </>
  );
}
