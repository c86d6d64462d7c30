import { router } from "expo-router";
import Mail from "lucide-react-native/icons/mail";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { LegalLinks } from "@/components/ui/legal-links";
import { useOAuthSignIn } from "@/hooks/use-oauth-sign-in";
import { useServerConfig } from "@/hooks/use-server-config";

import { ProviderButton } from "./provider-button";

/** The providers come first, so that the email button does not move when their list arrives. */
export function SignInButtons() {
  const providers = useServerConfig().data?.oauthProviders ?? [];
  const signInAction = useOAuthSignIn();
  return (
    <>
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          isLoading={signInAction.isPending && signInAction.variables === provider}
          isDisabled={signInAction.isPending}
          onPress={() => signInAction.mutate(provider)}
        />
      ))}
      <View className="-mb-3">
        <Button
          label="Continue with email"
          icon={Mail}
          isDisabled={signInAction.isPending}
          onPress={() => router.push("/sign-in")}
        />
        <LegalLinks />
      </View>
    </>
  );
}
