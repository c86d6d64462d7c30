import type { ComponentFields } from "@detent/domain/bikes";
import {
  findCatalogBrand,
  findCatalogDamper,
  findCatalogModel,
  suggestBrands,
  suggestDampers,
  suggestModels,
  suggestTravelsMm,
  type SpringType,
} from "@detent/domain/catalog";
import { useField, useFormikContext } from "formik";

import { Columns } from "@/components/ui/columns";
import { Field } from "@/components/ui/form/field";
import { NumberField, type TextFieldProps } from "@/components/ui/form/text-field";
import { buildOptions } from "@/components/ui/options";
import { SegmentedControl } from "@/components/ui/segmented-control";

import {
  readComponentFields,
  type ComponentFieldsProps,
  type ComponentFormValues,
} from "./component-form";
import { SuggestionField } from "./suggestion-field";

const SPRING_TYPE_OPTIONS = buildOptions<SpringType>({ air: "Air", coil: "Coil" });
const COMMON_STROKES_MM = [45, 50, 52.5, 55, 57.5, 60, 62.5, 65];
const COMMON_REAR_TRAVELS_MM = [100, 120, 130, 140, 150, 160, 170, 200];

function LengthField({ lengthsMm, ...fieldProps }: TextFieldProps & { lengthsMm: number[] }) {
  const [{ value }] = useField<string>(fieldProps.name);
  return (
    <SuggestionField
      {...fieldProps}
      unit="mm"
      inputMode="decimal"
      suggestions={value === "" ? lengthsMm.map(String) : []}
    />
  );
}

function SizeFields({ name, fields }: { name: string; fields: ComponentFields }) {
  if (fields.kind === "fork")
    return (
      <LengthField name={`${name}.travelMm`} label="Travel" lengthsMm={suggestTravelsMm(fields)} />
    );

  const hasModel = fields.model !== "";
  return (
    <>
      <LengthField
        name={`${name}.strokeMm`}
        label="Stroke"
        hint="The second number in its size, as in 210 × 55. The sag check needs it."
        lengthsMm={hasModel ? COMMON_STROKES_MM : []}
      />
      <LengthField
        name={`${name}.travelMm`}
        label="Rear wheel travel"
        lengthsMm={hasModel ? COMMON_REAR_TRAVELS_MM : []}
      />
    </>
  );
}

/** The details of a fork or shock. Brand, model and year narrow the suggestions below them. */
export function SuspensionFields({ name, bikeYear }: ComponentFieldsProps) {
  const { setFieldValue } = useFormikContext();
  const [{ value }] = useField<ComponentFormValues>(name);
  const fields = readComponentFields(value, bikeYear);
  const hasModel = fields.model !== "";
  const damperName = findCatalogDamper(fields)?.name;

  return (
    <>
      <SuggestionField
        name={`${name}.brand`}
        label="Brand"
        suggestions={suggestBrands(fields.kind, value.brand)}
        matchedName={fields.brand && findCatalogBrand(fields)?.name}
      />
      <SuggestionField
        name={`${name}.model`}
        label="Model"
        suggestions={suggestModels(fields)}
        matchedName={findCatalogModel(fields)?.name}
      />
      <Columns>
        <NumberField
          name={`${name}.year`}
          label="Model year"
          inputMode="numeric"
          placeholder={bikeYear?.toString()}
          hint={value.year === "" ? "Pressures differ by year." : undefined}
          className="flex-1"
        />
        <Field name={`${name}.springType`} label="Spring" className="flex-1">
          <SegmentedControl
            label="Spring"
            options={SPRING_TYPE_OPTIONS}
            value={fields.springType}
            onChange={(springType) => void setFieldValue(`${name}.springType`, springType)}
          />
        </Field>
      </Columns>
      <SuggestionField
        name={`${name}.damper`}
        label="Damper"
        placeholder={damperName}
        hint={
          hasModel && !damperName
            ? "Often printed on the blue dial. Not sure? Leave it empty and tick its knobs next."
            : undefined
        }
        suggestions={hasModel ? suggestDampers({ ...fields, damper: value.damper }) : []}
        matchedName={damperName}
      />
      <SizeFields name={name} fields={fields} />
    </>
  );
}
