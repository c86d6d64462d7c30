import { usePreventRemove } from "expo-router/react-navigation";
import { setNestedObjectValues, useFormikContext, type FormikValues } from "formik";
import Check from "lucide-react-native/icons/check";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { AnyObjectSchema } from "yup";

import { Button } from "@/components/ui/button";
import { mergeClassNames } from "@/components/ui/class-names";
import { DiscardGuard } from "@/components/ui/form/discard-guard";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { AccentTitle, StackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

export interface FormStep<Values> {
  /** Consecutive steps of one section count once in the progress bar. */
  section: string;
  title: string;
  schema?: AnyObjectSchema;
  isSkipped?: (values: Values) => boolean;
  renderFields: (values: Values) => ReactNode;
}

function SectionProgress({ index, count }: { index: number; count: number }) {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: count }, (_, barIndex) => (
        <View
          key={barIndex}
          className={mergeClassNames(
            "h-1.5 w-5 rounded-full",
            barIndex <= index ? "bg-accent-text" : "bg-border",
          )}
        />
      ))}
    </View>
  );
}

/** Validates without submitting, because a submission would reset `dirty`. */
function NextButton({ onValid }: { onValid: () => void }) {
  const { isValid, validateForm, setTouched } = useFormikContext();
  const [hasFailed, setHasFailed] = useState(false);

  async function validateStep() {
    const errors = await validateForm();
    await setTouched(setNestedObjectValues(errors, true), false);
    if (Object.keys(errors).length === 0) onValid();
    else setHasFailed(true);
  }

  return (
    <>
      {hasFailed && !isValid && (
        <Text variant="caption" color="danger" className="text-center">
          Check the fields marked above.
        </Text>
      )}
      <Button label="Next" onPress={() => void validateStep()} />
    </>
  );
}

function StepBackHandler({ onBack }: { onBack: () => void }) {
  usePreventRemove(!useFormikContext().isSubmitting, onBack);
  return null;
}

interface StepFormProps<Values> {
  title: string;
  steps: readonly FormStep<Values>[];
  initialValues: Values;
  submitLabel: string;
  onSubmit: (values: Values) => Promise<void>;
}

/** One form shown a step at a time. Back returns to the previous step, and asks before discarding on the first. */
export function StepForm<Values extends FormikValues>({
  title,
  steps,
  initialValues,
  submitLabel,
  onSubmit,
}: StepFormProps<Values>) {
  const [visitedIndexes, setVisitedIndexes] = useState([0]);
  const [isSaved, setIsSaved] = useState(false);
  const stepIndex = visitedIndexes.at(-1) ?? 0;
  const step = steps[stepIndex];
  if (!step) throw new Error(`steps has no element at index ${stepIndex}`);
  const showPreviousStep =
    stepIndex > 0 && !isSaved ? () => setVisitedIndexes(visitedIndexes.slice(0, -1)) : undefined;

  async function submitValues(values: Values) {
    await onSubmit(values);
    setIsSaved(true);
  }

  return (
    <Form initialValues={initialValues} validationSchema={step.schema} onSubmit={submitValues}>
      {({ values }) => {
        const shownSteps = steps.filter(({ isSkipped }) => !isSkipped?.(values));
        const nextIndex = steps.findIndex(
          (other, index) => index > stepIndex && shownSteps.includes(other),
        );
        const sections = [...new Set(shownSteps.map(({ section }) => section))];
        const sectionIndex = sections.indexOf(step.section);
        return (
          <>
            <Screen
              key={stepIndex}
              header={
                <StackHeader
                  title={title}
                  subtitle={`Step ${sectionIndex + 1} of ${sections.length} · ${step.section}`}
                  onBack={showPreviousStep}
                >
                  <SectionProgress index={sectionIndex} count={sections.length} />
                </StackHeader>
              }
              footer={
                nextIndex === -1 ? (
                  <SubmitButton label={submitLabel} icon={Check} isDisabled={isSaved} />
                ) : (
                  <NextButton onValid={() => setVisitedIndexes([...visitedIndexes, nextIndex])} />
                )
              }
            >
              <AccentTitle title={step.title} />
              {step.renderFields(values)}
            </Screen>
            {showPreviousStep ? <StepBackHandler onBack={showPreviousStep} /> : <DiscardGuard />}
          </>
        );
      }}
    </Form>
  );
}
