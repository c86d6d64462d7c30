import {
  removeUnstorableCharacters,
  TEXT_LIMITS,
  type BikeRecords,
  type TuneEnd,
} from "@detent/domain/records";
import { hasCurrentSettings } from "@detent/domain/tune";
import { Formik, type FormikProps } from "formik";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useRef } from "react";
import { Keyboard } from "react-native";
import { object } from "yup";

import { Button } from "@/components/ui/button";
import { ConnectionNotice } from "@/components/ui/connection-notice";
import { createTextInputSchema } from "@/components/ui/form/input-schemas";
import { TextField } from "@/components/ui/form/text-field";
import { Notice } from "@/components/ui/notice";
import { getErrorMessage } from "@/data/error-messages";
import { useIsConnected } from "@/hooks/use-sync";

import { SetupRequired } from "./setup-required";
import { SymptomChips } from "./symptom-chips";
import { TuneQuotaCaption } from "./tune-quota";
import { useStartTune } from "./use-start-tune";

interface SymptomValues {
  chipLabel: string | null;
  description: string;
}

const INITIAL_VALUES: SymptomValues = { chipLabel: null, description: "" };

const symptomFormSchema = object({
  // The limit leaves room for the chip's label in the same message.
  description: createTextInputSchema(TEXT_LIMITS.message - TEXT_LIMITS.name).when("chipLabel", {
    is: null,
    then: (schema) => schema.required("Pick what you felt, or describe it"),
  }),
});

function formatSymptom({ chipLabel, description }: SymptomValues): string {
  return [chipLabel, removeUnstorableCharacters(description).trim()].filter(Boolean).join(". ");
}

/** Keeps its values until a session is stored, also across the Paywall and a change of bike or end. */
export function SymptomForm({ records, end }: { records: BikeRecords; end: TuneEnd }) {
  const formRef = useRef<FormikProps<SymptomValues>>(null);
  const isConnected = useIsConnected();
  const { startTune, isPending, error, sheet } = useStartTune(records, () =>
    formRef.current?.resetForm(),
  );

  function submitSymptom(values: SymptomValues) {
    Keyboard.dismiss();
    // The return key also submits while the button is disabled.
    if (isPending || !isConnected) return;
    startTune({ bikeId: records.bike.id, end, symptom: formatSymptom(values) });
  }

  function renderFields({ values, setFieldValue, submitForm }: FormikProps<SymptomValues>) {
    if (!hasCurrentSettings(records, end)) return <SetupRequired records={records} end={end} />;
    return (
      <>
        <SymptomChips
          end={end}
          selectedLabel={values.chipLabel}
          onChange={(label) => void setFieldValue("chipLabel", label)}
        />
        <TextField
          name="description"
          label="In your own words"
          placeholder={values.chipLabel ? "Where does it happen?" : "What happens, and where?"}
          multiline
          returnKeyType="send"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={() => void submitForm()}
        />
        {!isConnected && <ConnectionNotice text="What you’ve entered stays here until then." />}
        {isConnected && error && <Notice tone="danger" text={getErrorMessage(error)} />}
        <Button
          label={isPending ? "Working it out…" : "Get advice"}
          icon={SlidersHorizontal}
          isDisabled={!isConnected}
          isLoading={isPending}
          onPress={() => void submitForm()}
        />
        <TuneQuotaCaption />
        {sheet}
      </>
    );
  }

  return (
    <Formik
      innerRef={formRef}
      initialValues={INITIAL_VALUES}
      validationSchema={symptomFormSchema}
      onSubmit={submitSymptom}
    >
      {renderFields}
    </Formik>
  );
}
