import { useWindowDimensions, View } from "react-native";

import { BrandDial } from "@/components/suspension/brand-dial";
import { AccentTitle } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

import { SignInButtons } from "./sign-in-buttons";

const COMPACT_HEIGHT = 700;

export function WelcomeScreen() {
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <Screen footer={<SignInButtons />}>
      <View className="grow justify-center gap-3 pt-5">
        <View className={isCompact ? "items-center" : "mb-6 items-center"}>
          <BrandDial size={isCompact ? 130 : 200} />
        </View>
        <AccentTitle
          variant={isCompact ? "title" : "hero"}
          title={"Say how it felt.\nGet the clicks."}
        />
        <Text color="muted">
          Detent tunes your own fork and shock, remembers what you tried, and tells you when service
          is due.
        </Text>
      </View>
    </Screen>
  );
}
