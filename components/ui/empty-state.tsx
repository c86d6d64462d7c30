import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  text: string;
  /** Buttons below the text. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-6">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-raised">
        <Icon icon={icon} color="accent-text" size={28} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-[300px] text-center">
        {text}
      </Text>
      {children ? <View className="mt-3 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}
