import { formatTuneResetDate, FREE_TUNES_PER_MONTH } from "@detent/domain/tune";
import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";

import { Dial } from "@/components/suspension/dial";
import { AccentTitle } from "@/components/ui/header";
import { Text } from "@/components/ui/text";
import { useIsLargeText } from "@/hooks/use-font-scale";
import { useNow } from "@/hooks/use-now";

function buildIntro(reason: string | undefined, now: Date): { title: string; text: string } {
  if (reason === "tunes") {
    return {
      title: "Keep tuning",
      text: `You’ve used this month’s ${FREE_TUNES_PER_MONTH} free tunes. More arrive on ${formatTuneResetDate(now)}.`,
    };
  }
  if (reason === "import") {
    return { title: "Just ride", text: "With Detent Pro, your rides log themselves." };
  }
  return { title: "Get dialled", text: "Tune after every run, until the bike feels right." };
}

/** Says why the Paywall opened, from the route's `reason` parameter. */
export function PaywallIntro() {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { title, text } = buildIntro(reason, useNow());
  const isLargeText = useIsLargeText();
  return (
    <View className="grow flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        <AccentTitle title={title} />
        <Text color="muted">{text}</Text>
      </View>
      {!isLargeText && (
        <Dial
          size={96}
          color="accent-text"
          text="Pro"
          tickCount={17}
          tickIndex={11}
          fromTickIndex={0}
        />
      )}
    </View>
  );
}
