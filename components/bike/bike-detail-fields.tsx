import { formatDefaultBikeName } from "@detent/domain/bikes";
import { useFormikContext } from "formik";

import { Columns } from "@/components/ui/columns";
import { SelectField } from "@/components/ui/form/select-field";
import { NumberField } from "@/components/ui/form/text-field";

import type { BikeFormValues } from "./bike-form";
import { NameField } from "./name-field";

const WHEEL_SIZE_OPTIONS = ["29″", "27.5″", "Mullet", "26″", "24″"].map((wheelSize) => ({
  value: wheelSize,
  label: wheelSize,
}));

export function BikeDetailFields() {
  const { values } = useFormikContext<BikeFormValues>();
  return (
    <>
      <Columns>
        <NameField name="make" label="Make" returnKeyType="next" className="flex-1" />
        <NameField name="model" label="Model" returnKeyType="next" className="flex-1" />
      </Columns>
      <Columns>
        <NumberField name="year" label="Year" inputMode="numeric" className="flex-1" />
        <NameField
          name="name"
          label="Name (optional)"
          placeholder={formatDefaultBikeName(values)}
          className="flex-[2]"
        />
      </Columns>
      <SelectField
        name="wheelSize"
        label="Wheel size"
        control="segments"
        options={WHEEL_SIZE_OPTIONS}
      />
    </>
  );
}
