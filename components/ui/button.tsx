import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, Pressable } from "react-native";

import type { ColorName } from "@/constants/tokens";
import { useIsLargeText } from "@/hooks/use-font-scale";
import { useThemeColors } from "@/hooks/use-theme";

import { mergeClassNames } from "./class-names";
import { Icon } from "./icon";
import { Text } from "./text";

const buttonVariants = cva(
  "flex-row items-center justify-center gap-2 rounded-xl active:opacity-70",
  {
    variants: {
      variant: {
        primary: "bg-accent",
        secondary: "bg-raised",
        outline: "border border-border",
        ghost: "",
        danger: "border border-danger/40",
      },
      size: {
        regular: "min-h-[50px] px-4 py-2",
        compact: "min-h-11 px-3 py-1.5",
        icon: "h-11 w-11",
      },
    },
  },
);

const CONTENT_COLORS = {
  primary: "on-accent",
  secondary: "foreground",
  outline: "foreground",
  ghost: "foreground",
  danger: "danger",
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  /** With "icon", the label is only read by screen readers. */
  size?: "regular" | "compact" | "icon";
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, where several buttons show the same text. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps) {
  const colors = useThemeColors();
  const hasRoomForIcon = !useIsLargeText() || size === "icon";
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={mergeClassNames(
        buttonVariants({ variant, size }),
        isDisabled && "opacity-40",
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && hasRoomForIcon && !isLoading && (
        <Icon icon={icon} color={contentColor} size={size === "icon" ? 22 : 18} />
      )}
      {size !== "icon" && (
        <Text variant="strong" color={contentColor} className="shrink text-center">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
