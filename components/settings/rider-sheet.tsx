import { NUMBER_LIMITS, RIDING_STYLE_LABELS, type RidingStyle } from "@detent/domain/records";
import { buildChangedFieldPatches } from "@detent/domain/sync";
import { useState } from "react";
import { object } from "yup";

import { Form, SubmitButton } from "@/components/ui/form/form";
import {
  convertRangeToDisplayUnit,
  createNumberInputSchema,
  formatQuantityInput,
  readQuantityInput,
} from "@/components/ui/form/input-schemas";
import { SelectField } from "@/components/ui/form/select-field";
import { NumberField } from "@/components/ui/form/text-field";
import { buildOptions } from "@/components/ui/options";
import { Sheet } from "@/components/ui/sheet";
import { useUser } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";

const STYLE_OPTIONS = buildOptions(RIDING_STYLE_LABELS);

export function RiderSheet({ onClose }: { onClose: () => void }) {
  const { store } = useSession();
  const [originalUser] = useState(useUser());
  const { riderWeightKg, unitsWeight, style } = originalUser;
  const weightSchema = createNumberInputSchema({
    range: convertRangeToDisplayUnit(NUMBER_LIMITS.riderWeightKg, unitsWeight),
    unitLabel: unitsWeight,
  });

  async function saveProfile(values: { weight: string; style: RidingStyle }) {
    await store.savePatches(
      buildChangedFieldPatches("user", originalUser, {
        riderWeightKg: readQuantityInput(values.weight, unitsWeight, riderWeightKg),
        style: values.style,
      }),
    );
    onClose();
  }

  return (
    <Sheet
      title="About you"
      description="New baselines, tunes and sag targets use these. Your saved setups stay as they are."
      onClose={onClose}
    >
      <Form
        initialValues={{ weight: formatQuantityInput(riderWeightKg, unitsWeight), style }}
        validationSchema={object({ weight: weightSchema })}
        onSubmit={saveProfile}
      >
        <>
          <NumberField
            name="weight"
            label="Weight with gear"
            hint="Include your helmet, shoes, pack and water."
            unit={unitsWeight}
          />
          <SelectField name="style" label="Riding style" control="chips" options={STYLE_OPTIONS} />
          <SubmitButton label="Save" className="mt-2" />
        </>
      </Form>
    </Sheet>
  );
}
