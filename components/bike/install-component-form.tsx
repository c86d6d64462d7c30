import { isSuspensionKind } from "@detent/domain/bikes";
import {
  COMPONENT_KIND_LABELS,
  type BikeRecords,
  type ComponentKind,
} from "@detent/domain/records";
import { findCurrentSetup } from "@detent/domain/setup";
import { router } from "expo-router";
import { useField } from "formik";
import type { ReactNode } from "react";
import { object } from "yup";

import { InitialServiceFields } from "@/components/service/initial-service-fields";
import {
  createInitialServiceSchema,
  INITIAL_SERVICE_VALUES,
  readInitialService,
  type InitialServiceValues,
} from "@/components/service/initial-service-form";
import { CheckboxRow } from "@/components/ui/checkbox-row";
import { navigateBack } from "@/components/ui/navigation";
import { installComponent } from "@/data/actions/bike-actions";
import { useAdapters } from "@/hooks/use-app";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { AdjusterStepFields } from "./adjuster-list-card";
import {
  buildEmptyComponentValues,
  componentFormSchema,
  hasUnknownDamper,
  readComponentFields,
  type ComponentFormValues,
} from "./component-form";
import { NewComponentFields } from "./new-component-fields";
import { StepForm, type FormStep } from "./step-form";

interface InstallValues {
  component: ComponentFormValues;
  service: InitialServiceValues;
  isOriginal: boolean;
}

function OriginalComponentField() {
  const [{ value }, , { setValue }] = useField<boolean>("isOriginal");
  return (
    <CheckboxRow
      label="It came with the bike"
      description="The rides you’ve already logged count towards its service."
      isChecked={value}
      onChange={(isChecked) => void setValue(isChecked)}
    />
  );
}

interface InstallComponentFormProps {
  records: BikeRecords;
  kind: ComponentKind;
  title: string;
  /** Shown above the fields of the first step. */
  introduction?: ReactNode;
}

/** Adds a component, in place of the installed one of its kind. A fork or shock leads to its baseline. */
export function InstallComponentForm({
  records,
  kind,
  title,
  introduction,
}: InstallComponentFormProps) {
  const { store } = useSession();
  const { getNow } = useAdapters();
  const { showToast } = useToast();
  const { id: bikeId, year: bikeYear } = records.bike;
  const isFirstOfKind = !records.components.some((component) => component.kind === kind);

  const steps: FormStep<InstallValues>[] = [
    {
      section: "Details",
      title: `Which ${kind}?`,
      schema: object({ component: componentFormSchema }),
      renderFields: () => (
        <>
          {introduction}
          <NewComponentFields name="component" bikeYear={bikeYear} />
        </>
      ),
    },
    {
      section: "Details",
      title: "Which knobs?",
      isSkipped: ({ component }) => !hasUnknownDamper(readComponentFields(component, bikeYear)),
      renderFields: () => <AdjusterStepFields name="component" bikeYear={bikeYear} />,
    },
    {
      section: "Service",
      title: "Track its service",
      schema: object({ service: createInitialServiceSchema(getNow) }),
      renderFields: ({ component }) => (
        <>
          <InitialServiceFields
            name="service"
            component={readComponentFields(component, bikeYear)}
          />
          {isFirstOfKind && <OriginalComponentField />}
        </>
      ),
    },
  ];

  async function saveComponent({ component, service, isOriginal }: InstallValues) {
    const componentId = await installComponent(store, records, {
      fields: readComponentFields(component, bikeYear),
      service: readInitialService(service),
      isOriginal,
    });
    if (isSuspensionKind(kind)) {
      // Without a setup, the other end needs a baseline too.
      const query = findCurrentSetup(records) ? `?componentId=${componentId}` : "";
      router.replace(`/bikes/${bikeId}/baseline${query}`);
    } else {
      showToast({ text: `${COMPONENT_KIND_LABELS[kind]} saved`, tone: "success" });
      navigateBack();
    }
  }

  return (
    <StepForm
      title={title}
      steps={steps}
      initialValues={{
        component: buildEmptyComponentValues(kind),
        service: INITIAL_SERVICE_VALUES,
        isOriginal: false,
      }}
      submitLabel={`Save ${kind}`}
      onSubmit={saveComponent}
    />
  );
}
