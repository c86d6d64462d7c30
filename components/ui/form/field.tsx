import { useField } from "formik";
import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClassNames } from "../class-names";
import { ErrorText } from "../error-text";
import { Text } from "../text";

export interface FieldProps {
  /** The path of the value in the form. */
  name: string;
  label: string;
  hint?: string;
  className?: string;
}

/** A form control with its label above it, and its error or hint below. */
export function Field({
  name,
  label,
  hint,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  const [, { touched, error }] = useField(name);
  const visibleError = touched ? error : undefined;
  return (
    <View className={mergeClassNames("gap-1.5", className)}>
      <Text variant="caption">{label}</Text>
      {children}
      {visibleError ? <ErrorText text={visibleError} /> : null}
      {hint && !visibleError ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
