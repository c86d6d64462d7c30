import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { ColorName } from "@/constants/tokens";
import { useIsLargeText } from "@/hooks/use-font-scale";

import { Icon } from "./icon";
import { Text } from "./text";
import { TextColumn } from "./text-column";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  titleColor?: ColorName;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = "muted",
  titleColor,
  trailing,
  onPress,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <View className="min-h-11 flex-row items-center gap-3">
      {icon && !isLargeText && (
        <View className="h-10 w-10 items-center justify-center rounded-xl bg-raised">
          <Icon icon={icon} color={iconColor} size={18} />
        </View>
      )}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <TextColumn minWidth={100}>
          <Text variant="strong" color={titleColor} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={4}>
              {subtitle}
            </Text>
          ) : null}
        </TextColumn>
        {trailing}
      </View>
      {trailing === undefined && onPress && <Icon icon={ChevronRight} color="muted" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:opacity-70">
      {content}
    </Pressable>
  );
}
