import Check from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";

import { mergeClassNames } from "./class-names";
import { Icon } from "./icon";
import { Text } from "./text";

interface CheckboxRowProps {
  label: string;
  /** A muted line below the label. */
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, description, isChecked, onChange }: CheckboxRowProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-3 py-1 active:opacity-70"
    >
      <View
        className={mergeClassNames(
          "h-6 w-6 items-center justify-center rounded-md border",
          isChecked ? "border-accent-text bg-accent" : "border-muted bg-surface",
        )}
      >
        {isChecked && <Icon icon={Check} color="on-accent" size={16} />}
      </View>
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
    </Pressable>
  );
}
