import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "./button";
import { navigateBack } from "./navigation";
import { Text } from "./text";

/** A header does not scroll, so its captions scale less than running text. */
const CAPTION_MAX_FONT_SCALE = 1.4;

interface AccentTitleProps {
  title: string;
  variant?: "hero" | "title";
}

/** A title whose first word takes the accent colour. */
export function AccentTitle({ title, variant = "title" }: AccentTitleProps) {
  const [firstWord = ""] = title.split(" ");
  return (
    <Text role="heading" variant={variant}>
      <Text variant={variant} color="accent-text">
        {firstWord}
      </Text>
      {title.slice(firstWord.length)}
    </Text>
  );
}

interface TabHeaderProps {
  title: string;
  /** Above the title: a caption, or a control. */
  overline: ReactNode;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function TabHeader({ title, overline, children }: TabHeaderProps) {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-3 pt-4">
      <View className="flex-1">
        {typeof overline === "string" ? (
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}>
            {overline}
          </Text>
        ) : (
          overline
        )}
        <AccentTitle title={title} />
      </View>
      {children}
    </View>
  );
}

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  onBack = navigateBack,
  children,
}: StackHeaderProps) {
  return (
    <View className="flex-row items-center gap-1 py-3 pl-2 pr-5">
      <Button label="Back" icon={ChevronLeft} variant="ghost" size="icon" onPress={onBack} />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
