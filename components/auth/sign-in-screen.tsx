import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

export function SignInScreen() {
  const { unverifiedEmail } = useLocalSearchParams<{ unverifiedEmail?: string }>();
  const [email, setEmail] = useState(unverifiedEmail ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      isOAuthFallback={unverifiedEmail !== undefined}
      onCodeSent={(sentEmail) => {
        setEmail(sentEmail);
        setIsCodeSent(true);
      }}
    />
  );
}
