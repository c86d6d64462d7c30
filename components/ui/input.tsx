import type { LucideIcon } from "lucide-react-native";
import { useState, type Ref } from "react";
import { Pressable, TextInput, View, type TextInputProps } from "react-native";

import { MAX_FONT_SCALE } from "@/constants/tokens";
import { useThemeColors } from "@/hooks/use-theme";

import { mergeClassNames } from "./class-names";
import { Icon } from "./icon";
import { Text } from "./text";

export const INPUT_FRAME_CLASS_NAME =
  "min-h-[50px] flex-row items-center gap-2 rounded-xl border border-border bg-surface px-3.5";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Muted text after the value: "kg". */
  unit?: string;
  isInvalid?: boolean;
}

export function Input({
  unit,
  isInvalid = false,
  className,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}: InputProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={mergeClassNames(
        INPUT_FRAME_CLASS_NAME,
        isFocused && "border-accent-text",
        isInvalid && "border-danger",
      )}
    >
      <TextInput
        className={mergeClassNames(
          "min-w-0 flex-1 py-3 font-body text-[16px] text-foreground",
          props.multiline && "min-h-20",
          className,
        )}
        // The frame's border shows focus.
        style={{ outlineStyle: "solid", outlineWidth: 0 }}
        textAlignVertical={props.multiline ? "top" : "center"}
        placeholderTextColor={colors.muted}
        cursorColor={colors["accent-text"]}
        selectionHandleColor={colors["accent-text"]}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // Android selects all again at the next layout, so that typing would replace the first digits.
        selectTextOnFocus={selectTextOnFocus && !isFocused}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {unit ? <Text color="muted">{unit}</Text> : null}
    </View>
  );
}

interface InputButtonProps {
  label: string;
  text: string;
  icon: LucideIcon;
  isPlaceholder?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function InputButton({
  label,
  text,
  icon,
  isPlaceholder = false,
  onPress,
}: InputButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      className={mergeClassNames(INPUT_FRAME_CLASS_NAME, "active:opacity-70")}
    >
      <Text color={isPlaceholder ? "muted" : "foreground"} className="flex-1 py-2">
        {text}
      </Text>
      <Icon icon={icon} color="muted" size={18} />
    </Pressable>
  );
}
