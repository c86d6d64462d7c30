import { TextInput } from "react-native";

import type { DateTimePickerProps } from "@/platform/date-time-picker";

export const DATE_TIME_PICKER_LABEL = "System picker";

/** Takes the picked value as a timestamp typed into a text input. */
export function FakeDateTimePicker({ onChange }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={DATE_TIME_PICKER_LABEL}
      onChangeText={(timestamp) => onChange(new Date(timestamp))}
    />
  );
}
