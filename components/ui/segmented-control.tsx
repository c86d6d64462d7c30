import { Pressable, View } from "react-native";

import { mergeClassNames } from "./class-names";
import type { SelectionProps } from "./options";
import { Text } from "./text";

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-xl bg-raised p-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              "min-h-11 min-w-11 grow items-center justify-center rounded-[9px] px-2 active:opacity-70",
              isSelected ? "bg-foreground" : "bg-raised",
            )}
          >
            <Text
              variant="strong"
              color={isSelected ? "background" : "muted"}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
