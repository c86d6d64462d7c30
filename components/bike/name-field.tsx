import { TextField, type TextFieldProps } from "@/components/ui/form/text-field";

/** For brands and models, which autocorrect would turn into dictionary words. */
export function NameField(props: TextFieldProps) {
  return <TextField autoCapitalize="words" autoCorrect={false} autoComplete="off" {...props} />;
}
