import { useFormikContext } from "formik";

import { Columns } from "@/components/ui/columns";
import { DateField } from "@/components/ui/form/date-field";
import { SelectField } from "@/components/ui/form/select-field";
import { NumberField, TextField } from "@/components/ui/form/text-field";
import { buildOptions } from "@/components/ui/options";

import type { VisitFormValues } from "./visit-form-values";

const DONE_BY_OPTIONS = buildOptions<VisitFormValues["by"]>({ self: "Me", shop: "A shop" });

export function VisitFields() {
  const { values } = useFormikContext<VisitFormValues>();
  return (
    <>
      <DateField name="date" label="Date" />
      <SelectField name="by" label="Done by" control="segments" options={DONE_BY_OPTIONS} />
      {values.by === "shop" && (
        <TextField name="shopName" label="Shop name" autoCapitalize="words" returnKeyType="next" />
      )}
      <Columns>
        <NumberField name="cost" label="Cost" placeholder="Optional" className="flex-[2]" />
        <TextField
          name="currency"
          label="Currency"
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          className="flex-1"
        />
      </Columns>
      <TextField
        name="work"
        label="Work done"
        placeholder="Parts, oil, anything worth remembering"
        multiline
      />
    </>
  );
}
