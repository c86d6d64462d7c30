import { Picker as NativePicker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Platform, View } from "react-native";

import { FONT_FAMILIES } from "@/constants/tokens";
import { useThemeColors } from "@/hooks/use-theme";

import { Button } from "./button";
import { mergeClassNames } from "./class-names";
import { INPUT_FRAME_CLASS_NAME, InputButton } from "./input";
import type { Option, SelectionProps } from "./options";
import { Sheet } from "./sheet";

function renderItems(options: readonly Option<string>[]) {
  return options.map((option) => <NativePicker.Item key={option.value} {...option} />);
}

function WheelPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const colors = useThemeColors();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? "";
  return (
    <>
      <InputButton
        label={label}
        text={selectedLabel}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <NativePicker
            accessibilityLabel={label}
            selectedValue={value ?? undefined}
            onValueChange={(selectedValue) => onChange(selectedValue)}
            itemStyle={{ color: colors.foreground, fontFamily: FONT_FAMILIES.body }}
          >
            {renderItems(options)}
          </NativePicker>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

function DropdownPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  const colors = useThemeColors();
  return (
    <View className={mergeClassNames(INPUT_FRAME_CLASS_NAME, "overflow-hidden px-2.5")}>
      <NativePicker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value ?? undefined}
        onValueChange={(selectedValue) => onChange(selectedValue)}
        dropdownIconColor={colors.muted}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 48,
          color: colors.foreground,
          backgroundColor: colors.surface,
          fontFamily: FONT_FAMILIES.body,
          fontSize: 16,
        }}
      >
        {renderItems(options)}
      </NativePicker>
    </View>
  );
}

/** The platform's picker. It always shows a selection, so "none" has to be one of the options. */
export const Picker = Platform.OS === "ios" ? WheelPicker : DropdownPicker;
