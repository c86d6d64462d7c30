import {
  requestCodeEndpoint,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  verifyCodeEndpoint,
} from "@detent/domain/api";
import { object, string } from "yup";

import { Button } from "@/components/ui/button";
import { Form, SubmitButton } from "@/components/ui/form/form";
import { TextField } from "@/components/ui/form/text-field";
import { AccentTitle, StackHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useApp } from "@/hooks/use-app";
import { useStartSession } from "@/hooks/use-start-session";
import { useToast } from "@/hooks/use-toast";

/** A pasted code can carry spaces or a dash. */
function extractDigits(input: string): string {
  return input.replace(/\D/g, "");
}

const codeFormSchema = object({
  code: string().test(
    "code",
    "Enter the six digits from the email",
    (code) => extractDigits(code ?? "").length === SIGN_IN_CODE_LENGTH,
  ),
});

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps) {
  const { publicApi } = useApp();
  const { showToast } = useToast();
  const startSession = useStartSession();

  const resendAction = useAction(async () => {
    await publicApi.callEndpoint(requestCodeEndpoint, { email });
    showToast({ text: "New code sent", tone: "success" });
  });

  async function verifyCode({ code }: { code: string }) {
    await startSession(
      await publicApi.callEndpoint(verifyCodeEndpoint, { email, code: extractDigits(code) }),
    );
  }

  return (
    <Form initialValues={{ code: "" }} validationSchema={codeFormSchema} onSubmit={verifyCode}>
      {({ submitForm }) => (
        <Screen
          header={<StackHeader title="Sign in" onBack={onBack} />}
          footer={<SubmitButton label="Sign in" />}
        >
          <AccentTitle title="Check your inbox" />
          <Text color="muted">
            We sent a code to <Text variant="strong">{email}</Text>. It works for{" "}
            {SIGN_IN_CODE_TTL_MINUTES} minutes.
          </Text>
          <TextField
            name="code"
            label="Code"
            placeholder="Six digits"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={() => void submitForm()}
          />
          <Button
            label="Send a new code"
            variant="ghost"
            size="compact"
            isLoading={resendAction.isPending}
            onPress={resendAction.mutate}
          />
        </Screen>
      )}
    </Form>
  );
}
