import { COMPONENT_KIND_LABELS, type SuspensionKind } from "@detent/domain/records";
import { readNumberInput } from "@detent/domain/units";
import { useField } from "formik";
import { object } from "yup";

import { Card } from "@/components/ui/card";
import { CheckboxRow } from "@/components/ui/checkbox-row";
import { Field } from "@/components/ui/form/field";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";

import type { AddBikeValues } from "./add-bike-form";
import { AdjusterStepFields } from "./adjuster-list-card";
import { BikeDetailFields } from "./bike-detail-fields";
import { bikeFormSchema } from "./bike-form";
import {
  componentFormSchema,
  componentNamesSchema,
  hasUnknownDamper,
  readComponentFields,
} from "./component-form";
import { ComponentNameFields } from "./component-name-fields";
import { NewComponentFields } from "./new-component-fields";
import type { FormStep } from "./step-form";

const FRAME_OPTIONS = [
  { value: true, label: "Full suspension" },
  { value: false, label: "Hardtail" },
];
const OPTIONAL_KINDS = ["dropper", "brakes", "drivetrain"] as const;
type OptionalKind = (typeof OPTIONAL_KINDS)[number];

function FrameField() {
  const [{ name, value }, , { setValue }] = useField<boolean>("hasComponent.shock");
  return (
    <Field name={name} label="Frame">
      <SegmentedControl
        label="Frame"
        options={FRAME_OPTIONS}
        value={value}
        onChange={(hasShock) => void setValue(hasShock)}
      />
    </Field>
  );
}

function OptionalComponentCard({ kind }: { kind: OptionalKind }) {
  const [{ value: isSelected }, , { setValue }] = useField<boolean>(`hasComponent.${kind}`);
  return (
    <Card className="gap-1 py-3">
      <CheckboxRow
        label={COMPONENT_KIND_LABELS[kind]}
        isChecked={isSelected}
        onChange={(isChecked) => void setValue(isChecked)}
      />
      {isSelected && <ComponentNameFields name={kind} />}
    </Card>
  );
}

function createOptionalComponentSchema(kind: OptionalKind) {
  return object().when(`hasComponent.${kind}`, { is: true, then: () => componentNamesSchema });
}

function buildSuspensionSteps(kind: SuspensionKind): FormStep<AddBikeValues>[] {
  const section = COMPONENT_KIND_LABELS[kind];
  return [
    {
      section,
      title: `Which ${kind}?`,
      schema: object({ [kind]: componentFormSchema }),
      isSkipped: ({ hasComponent }) => !hasComponent[kind],
      renderFields: ({ year }) => (
        <NewComponentFields name={kind} bikeYear={readNumberInput(year)} />
      ),
    },
    {
      section,
      title: "Which knobs?",
      isSkipped: (values) =>
        !values.hasComponent[kind] ||
        !hasUnknownDamper(readComponentFields(values[kind], readNumberInput(values.year))),
      renderFields: ({ year }) => (
        <AdjusterStepFields name={kind} bikeYear={readNumberInput(year)} />
      ),
    },
  ];
}

export const ADD_BIKE_STEPS: FormStep<AddBikeValues>[] = [
  {
    section: "Bike",
    title: "What do you ride?",
    schema: bikeFormSchema,
    renderFields: () => (
      <>
        <BikeDetailFields />
        <FrameField />
      </>
    ),
  },
  ...buildSuspensionSteps("fork"),
  ...buildSuspensionSteps("shock"),
  {
    section: "Other parts",
    title: "Track anything else?",
    schema: object(
      Object.fromEntries(OPTIONAL_KINDS.map((kind) => [kind, createOptionalComponentSchema(kind)])),
    ),
    renderFields: () => (
      <>
        <Text color="muted">
          Your suspension gets service reminders. Tick other parts for theirs, or add them later.
        </Text>
        {OPTIONAL_KINDS.map((kind) => (
          <OptionalComponentCard key={kind} kind={kind} />
        ))}
      </>
    ),
  },
];
