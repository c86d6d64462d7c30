import type { TuneMessage } from "@detent/domain/records";
import { ActivityIndicator, View } from "react-native";

import { mergeClassNames } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import { useThemeColors } from "@/hooks/use-theme";

const BUBBLE_CLASS_NAMES: Record<TuneMessage["role"], string> = {
  user: "max-w-[85%] self-end rounded-2xl rounded-br bg-foreground px-3.5 py-2.5",
  assistant: "max-w-[85%] self-start rounded-2xl rounded-bl bg-raised px-3.5 py-2.5",
};

export function MessageBubble({ message: { role, text } }: { message: TuneMessage }) {
  return (
    <View
      accessible
      aria-label={`${role === "user" ? "You" : "Detent"}: ${text}`}
      className={BUBBLE_CLASS_NAMES[role]}
    >
      <Text selectable color={role === "user" ? "background" : "foreground"}>
        {text}
      </Text>
    </View>
  );
}

export function LoadingBubble() {
  const colors = useThemeColors();
  return (
    <View
      accessible
      aria-busy
      className={mergeClassNames(BUBBLE_CLASS_NAMES.assistant, "flex-row items-center gap-2.5")}
    >
      <ActivityIndicator color={colors["accent-text"]} />
      <Text color="muted" className="shrink">
        Working it out…
      </Text>
    </View>
  );
}
