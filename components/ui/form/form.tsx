import { ApiError } from "@detent/domain/api";
import {
  Formik,
  useFormikContext,
  type FormikConfig,
  type FormikHelpers,
  type FormikValues,
} from "formik";
import { View } from "react-native";

import { getErrorMessage } from "@/data/error-messages";

import { Button, type ButtonProps } from "../button";
import { mergeClassNames } from "../class-names";
import { Notice } from "../notice";
import { Text } from "../text";

interface FormProps<Values> extends Pick<
  FormikConfig<Values>,
  "initialValues" | "validationSchema" | "validate" | "children"
> {
  /** When it rejects, the form keeps its values and SubmitButton shows why. */
  onSubmit: (values: Values) => Promise<void>;
}

export function Form<Values extends FormikValues>({ onSubmit, ...formikProps }: FormProps<Values>) {
  async function submitValues(values: Values, helpers: FormikHelpers<Values>) {
    helpers.setStatus(undefined);
    try {
      await onSubmit(values);
      // The saved values become the initial ones, so that DiscardGuard lets the screen close.
      helpers.resetForm({ values });
    } catch (error) {
      if (error instanceof ApiError && error.field !== undefined && error.field in values) {
        helpers.setFieldError(error.field, getErrorMessage(error));
      } else {
        helpers.setStatus(getErrorMessage(error));
      }
    }
  }
  return <Formik {...formikProps} onSubmit={submitValues} />;
}

export function SubmitButton({
  className,
  ...buttonProps
}: Omit<ButtonProps, "onPress" | "isLoading">) {
  const form = useFormikContext();
  const submitError: unknown = form.status;
  return (
    <View className={mergeClassNames("gap-2", className)}>
      {typeof submitError === "string" && <Notice tone="danger" text={submitError} />}
      {form.submitCount > 0 && !form.isValid && (
        <Text variant="caption" color="danger" className="text-center">
          Check the fields marked above.
        </Text>
      )}
      <Button
        {...buttonProps}
        isLoading={form.isSubmitting}
        onPress={() => void form.submitForm()}
      />
    </View>
  );
}
