import { useField } from "formik";
import { KeyboardController } from "react-native-keyboard-controller";

import { Input, type InputProps } from "../input";
import { Field, type FieldProps } from "./field";

export type TextFieldProps = FieldProps & Omit<InputProps, "value">;

const FOCUS_NEXT_PROPS: InputProps = {
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
};

/** With `returnKeyType="next"`, the return key moves to the next field. */
export function TextField({
  name,
  label,
  hint,
  className,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  return (
    <Field name={name} label={label} hint={hint} className={className}>
      <Input
        aria-label={label}
        value={value}
        isInvalid={touched && error !== undefined}
        returnKeyType={inputProps.multiline ? "default" : "done"}
        onChangeText={(text) => {
          void setValue(text);
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          // An empty field gets its error on submit, so that leaving it does not move the layout under a tap.
          if (value !== "") void setTouched(true, false);
          onBlur?.(event);
        }}
        {...(inputProps.returnKeyType === "next" ? FOCUS_NEXT_PROPS : undefined)}
        {...inputProps}
      />
    </Field>
  );
}

/** Its value stays text. Validate it with `createNumberInputSchema`. */
export function NumberField(props: TextFieldProps) {
  return <TextField inputMode="decimal" autoCorrect={false} selectTextOnFocus {...props} />;
}
