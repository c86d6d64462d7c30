import { isValidEmail, normalizeEmail, requestCodeEndpoint } from "@detent/domain/api";
import { object, string } from "yup";

import { Form, SubmitButton } from "@/components/ui/form/form";
import { TextField } from "@/components/ui/form/text-field";
import { AccentTitle, StackHeader } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useApp } from "@/hooks/use-app";

const emailFormSchema = object({
  email: string().test("email", "Enter an email address like name@example.com", (email) =>
    isValidEmail(email ?? ""),
  ),
});

interface EmailStepProps {
  initialEmail: string;
  /** True after Apple or Google did not prove the address. */
  isOAuthFallback: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isOAuthFallback, onCodeSent }: EmailStepProps) {
  const { publicApi } = useApp();

  async function requestCode({ email }: { email: string }) {
    await publicApi.callEndpoint(requestCodeEndpoint, { email });
    onCodeSent(normalizeEmail(email));
  }

  return (
    <Form
      initialValues={{ email: initialEmail }}
      validationSchema={emailFormSchema}
      onSubmit={requestCode}
    >
      {({ submitForm }) => (
        <Screen
          header={<StackHeader title="Sign in" />}
          footer={<SubmitButton label="Send code" />}
        >
          <AccentTitle title="What’s your email?" />
          <Text color="muted">
            We’ll send you a six-digit code. New here? The same code creates your account.
          </Text>
          {isOAuthFallback && (
            <Notice text="That account couldn’t confirm your email address, so we’ll check it with a code." />
          )}
          <TextField
            name="email"
            label="Email"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            returnKeyType="send"
            onSubmitEditing={() => void submitForm()}
          />
        </Screen>
      )}
    </Form>
  );
}
