import {
  applyCorrection,
  isSuspensionKind,
  listReplacementSettings,
  type ComponentFields,
} from "@detent/domain/bikes";
import type { BikeRecords, Component } from "@detent/domain/records";
import { router } from "expo-router";
import { useState } from "react";
import { object } from "yup";

import { useRouteComponent } from "@/components/service/use-route-component";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { navigateBack } from "@/components/ui/navigation";
import { Text } from "@/components/ui/text";
import { correctComponent } from "@/data/actions/bike-actions";
import { useUser } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { AdjusterStepFields } from "./adjuster-list-card";
import {
  buildComponentValues,
  componentFormSchema,
  readComponentFields,
  type ComponentFormValues,
} from "./component-form";
import { ComponentNameFields } from "./component-name-fields";
import { CorrectionNotice } from "./correction-notice";
import { StepForm, type FormStep } from "./step-form";
import { SuspensionFields } from "./suspension-fields";

interface CorrectionValues {
  component: ComponentFormValues;
}

function CorrectionForm({ records, component }: { records: BikeRecords; component: Component }) {
  const { store } = useSession();
  const { showToast } = useToast();
  const user = useUser();
  const [original] = useState(component);
  const bikeYear = records.bike.year;
  const isSuspension = isSuspensionKind(original.kind);
  const listReplacements = (fields: ComponentFields) =>
    listReplacementSettings(records, user, applyCorrection(original, fields));

  const steps: FormStep<CorrectionValues>[] = [
    {
      section: "Details",
      title: `Which ${original.kind}?`,
      schema: object({ component: componentFormSchema }),
      renderFields: () => (
        <>
          <Text color="muted">This fixes a mistake. If you fitted another part, use Replace.</Text>
          {isSuspension ? (
            <SuspensionFields name="component" bikeYear={bikeYear} />
          ) : (
            <ComponentNameFields name="component" />
          )}
        </>
      ),
    },
    {
      section: "Knobs",
      title: "Which knobs?",
      isSkipped: () => !isSuspension,
      renderFields: (values) => {
        const fields = readComponentFields(values.component, bikeYear);
        return (
          <>
            <CorrectionNotice
              original={original}
              fields={fields}
              replacementSettings={listReplacements(fields)}
            />
            <AdjusterStepFields name="component" bikeYear={bikeYear} />
          </>
        );
      },
    },
  ];

  async function saveCorrection(values: CorrectionValues) {
    const fields = readComponentFields(values.component, bikeYear);
    await correctComponent(store, records, original, fields);
    showToast({ text: "Details saved", tone: "success" });
    if (listReplacements(fields).length > 0) router.replace(`/bikes/${original.bikeId}/edit-setup`);
    else navigateBack();
  }

  return (
    <StepForm
      title="Correct details"
      steps={steps}
      initialValues={{ component: buildComponentValues(original) }}
      submitLabel="Save details"
      onSubmit={saveCorrection}
    />
  );
}

export function CorrectComponentScreen() {
  const route = useRouteComponent();
  return route ? <CorrectionForm {...route} /> : <MissingRecordScreen recordName="part" />;
}
