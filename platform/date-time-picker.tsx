import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ComponentType } from "react";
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

function InlinePicker({ onChange, ...props }: DateTimePickerProps) {
  return (
    <DateTimePicker
      {...props}
      display={IOS_DISPLAYS[props.mode]}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

/** Opens once. The library's component reopens on every render, which resets the user's selection. */
function DialogPicker({ mode, onChange, ...props }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...props,
      mode,
      onValueChange: (_event, value) => onChange(value),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const NativeDateTimePicker = Platform.OS === "android" ? DialogPicker : InlinePicker;
