import {
  COMPONENT_KIND_LABELS,
  joinDetails,
  listInstalledSuspension,
  RIDING_STYLE_LABELS,
  type BikeRecords,
  type Component,
  type Setup,
} from "@detent/domain/records";
import {
  calculateSagMm,
  evaluateSag,
  getSagReferenceMm,
  getTargetSagPercent,
  type SagReading,
} from "@detent/domain/sag";
import { buildComponentPath } from "@detent/domain/service";
import { readNumberInput } from "@detent/domain/units";
import { router } from "expo-router";
import Ruler from "lucide-react-native/icons/ruler";

import { Button } from "@/components/ui/button";
import { Columns } from "@/components/ui/columns";
import { DiscardGuard } from "@/components/ui/form/discard-guard";
import { Field } from "@/components/ui/form/field";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { findNumberInputError } from "@/components/ui/form/input-schemas";
import { NumberField } from "@/components/ui/form/text-field";
import { StackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { saveSagMeasurements } from "@/data/actions/sag-actions";
import { useUser } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";

import { SagStepsCard } from "./sag-steps-card";
import { SpringReminder } from "./spring-reminder";

/** The typed millimetres by component kind. */
type SagInputs = Partial<Record<Component["kind"], string>>;

/** One measurement is enough, so a field is required only while all are empty. */
function validateInputs(components: readonly Component[], inputs: SagInputs): SagInputs {
  const isEmpty = Object.values(inputs).every((input) => input.trim() === "");
  const errors: SagInputs = {};
  for (const component of components) {
    const referenceMm = getSagReferenceMm(component);
    if (referenceMm === null) continue;
    const error = findNumberInputError(inputs[component.kind] ?? "", {
      range: { min: 0, max: referenceMm },
      unitLabel: "mm",
      requiredMessage: isEmpty ? "Enter a measurement" : undefined,
    });
    if (error) errors[component.kind] = error;
  }
  return errors;
}

function SagField({ component }: { component: Component }) {
  const { kind } = component;
  const fieldProps = {
    name: kind,
    label: `${COMPONENT_KIND_LABELS[kind]} sag`,
    className: "flex-1",
  };
  const targetPercent = getTargetSagPercent(kind, useUser().style);
  const targetMm = calculateSagMm(component, targetPercent);
  if (targetMm !== null) {
    const hint = `Aim for ${Math.round(targetMm)} mm, ${targetPercent}%`;
    return <NumberField {...fieldProps} unit="mm" hint={hint} />;
  }

  const lengthName = kind === "shock" ? "stroke" : "travel";
  return (
    <Field {...fieldProps} hint={`Sag is a share of its ${lengthName}.`}>
      <Button
        label={`Add ${lengthName}`}
        variant="secondary"
        onPress={() => router.push(`${buildComponentPath(component)}/edit`)}
      />
    </Field>
  );
}

interface MeasurementStepProps {
  records: BikeRecords;
  setup: Setup;
  onSaved: (readings: SagReading[]) => void;
}

export function MeasurementStep({ records, setup, onSaved }: MeasurementStepProps) {
  const { store } = useSession();
  const { style } = useUser();
  const components = listInstalledSuspension(records.components);

  async function saveInputs(inputs: SagInputs) {
    const readings = components.flatMap((component) => {
      const sagMm = readNumberInput(inputs[component.kind] ?? "");
      return sagMm === null ? [] : (evaluateSag(component, sagMm, setup.values, style) ?? []);
    });
    await saveSagMeasurements(store, setup, readings);
    onSaved(readings);
  }

  return (
    <Form<SagInputs>
      initialValues={{ fork: "", shock: "" }}
      validate={(inputs) => validateInputs(components, inputs)}
      onSubmit={saveInputs}
    >
      <Screen
        header={
          <StackHeader
            title="Sag check"
            subtitle={joinDetails([records.bike.name, RIDING_STYLE_LABELS[style]])}
          />
        }
        footer={<SubmitButton label="See my sag" icon={Ruler} />}
      >
        <SpringReminder components={components} values={setup.values} />
        <SagStepsCard
          hasCoilShock={components.some(
            ({ kind, springType }) => kind === "shock" && springType === "coil",
          )}
        />
        <Columns>
          {components.map((component) => (
            <SagField key={component.id} component={component} />
          ))}
        </Columns>
        <DiscardGuard />
      </Screen>
    </Form>
  );
}
