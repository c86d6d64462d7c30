import { cva, type VariantProps } from "class-variance-authority";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { MAX_FONT_SCALE, type ColorName } from "@/constants/tokens";
import { useThemeColors } from "@/hooks/use-theme";

import { mergeClassNames } from "./class-names";

const textVariants = cva("", {
  variants: {
    variant: {
      hero: "font-display text-[48px] leading-[52px]",
      title: "font-display text-[34px] leading-[40px]",
      number: "font-display text-[30px] leading-[36px]",
      smallNumber: "font-display text-[24px] leading-[30px]",
      heading: "font-display text-[21px] leading-[26px]",
      body: "font-body text-[16px] leading-[22px]",
      strong: "font-strong text-[16px] leading-[22px]",
      caption: "font-body text-[13px] leading-[18px]",
      label: "font-strong text-[13px] leading-[18px]",
    },
  },
});

export type TextVariant = NonNullable<VariantProps<typeof textVariants>["variant"]>;

/** Display sizes are large already, so they scale less than running text. */
const DISPLAY_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  title: 1.3,
  number: 1.4,
  smallNumber: 1.5,
  heading: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to muted for a caption and to foreground otherwise. */
  color?: ColorName;
}

export function Text({ variant = "body", color, className, style, ...props }: TextProps) {
  const colors = useThemeColors();
  const colorName = color ?? (variant === "caption" ? "muted" : "foreground");
  return (
    <NativeText
      className={mergeClassNames(textVariants({ variant }), className)}
      style={[{ color: colors[colorName] }, style]}
      maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
    />
  );
}
