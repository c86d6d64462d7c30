import { removeUnstorableCharacters, TEXT_LIMITS } from "@detent/domain/records";
import { Formik } from "formik";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { View } from "react-native";
import { object } from "yup";

import { Button } from "@/components/ui/button";
import { DiscardGuard } from "@/components/ui/form/discard-guard";
import { Field } from "@/components/ui/form/field";
import { createTextInputSchema } from "@/components/ui/form/input-schemas";
import { Input } from "@/components/ui/input";

const LABEL = "Your answer";

const answerFormSchema = object({
  text: createTextInputSchema(TEXT_LIMITS.message).required("Pick an answer, or type your own"),
});

interface AnswerFormProps {
  isDisabled: boolean;
  onSend: (text: string) => void;
}

export function AnswerForm({ isDisabled, onSend }: AnswerFormProps) {
  return (
    <Formik
      initialValues={{ text: "" }}
      validationSchema={answerFormSchema}
      onSubmit={({ text }) => onSend(removeUnstorableCharacters(text).trim())}
    >
      {({ values, setFieldValue, submitForm }) => (
        <Field name="text" label={LABEL}>
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <Input
                aria-label={LABEL}
                placeholder="Or type it here"
                value={values.text}
                returnKeyType="send"
                enablesReturnKeyAutomatically
                onChangeText={(text) => void setFieldValue("text", text)}
                onSubmitEditing={isDisabled ? undefined : () => void submitForm()}
              />
            </View>
            <Button
              label="Send"
              icon={ArrowUp}
              size="icon"
              className="h-[50px] w-[50px]"
              isDisabled={isDisabled}
              onPress={() => void submitForm()}
            />
          </View>
          <DiscardGuard />
        </Field>
      )}
    </Formik>
  );
}
