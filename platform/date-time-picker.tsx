import DateTimePicker from "@react-native-community/datetimepicker";
import type { ComponentType } from "react";
import { Platform } from "react-native";

export interface DateTimePickerProps {
  mode: "date" | "time";
  value: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;

const IOS_DISPLAYS = { date: "inline", time: "spinner" } as const;

/** Opens a dialog on Android and renders in place on iOS. */
export function NativeDateTimePicker({ onChange, ...props }: DateTimePickerProps) {
  return (
    <DateTimePicker
      {...props}
      display={Platform.OS === "ios" ? IOS_DISPLAYS[props.mode] : "default"}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
