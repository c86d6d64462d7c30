import { Pressable, View } from "react-native";

import { mergeClassNames } from "./class-names";
import type { SelectionProps } from "./options";
import { Text } from "./text";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts as a button, such as a suggestion or a quick reply. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps) {
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClassNames(
        "min-h-11 min-w-11 max-w-full items-center justify-center rounded-3xl border bg-surface px-4 py-2 active:opacity-70",
        isSelected ? "border-accent-text" : "border-border",
      )}
    >
      <Text
        variant={isSelected ? "strong" : "body"}
        color={isSelected ? "accent-text" : "foreground"}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function ChipGroup<Value>({ label, options, value, onChange }: SelectionProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
