import { formatRelativeDate, formatTime } from "@detent/domain/units";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Platform, View } from "react-native";

import { useAdapters } from "@/hooks/use-app";

import { Button } from "./button";
import { InputButton } from "./input";
import { Sheet } from "./sheet";

interface DateTimeInputProps {
  label: string;
  /** A date picker keeps the time of `value`, and a time picker keeps its date. */
  mode: "date" | "time";
  value: Date | null;
  placeholder?: string;
  onChange: (value: Date) => void;
}

/** Picks a time, or a date up to today, with the platform's picker. */
export function DateTimeInput({
  label,
  mode,
  value,
  placeholder = "Not set",
  onChange,
}: DateTimeInputProps) {
  const { DateTimePicker, getNow } = useAdapters();
  // Null while the picker is closed.
  const [draftValue, setDraftValue] = useState<Date | null>(null);
  const closePicker = () => setDraftValue(null);
  const confirmValue = (pickedValue: Date) => {
    closePicker();
    onChange(pickedValue);
  };
  const formatValue = (date: Date) =>
    mode === "date" ? formatRelativeDate(date, getNow()) : formatTime(date);
  const pickerProps = {
    mode,
    maximumDate: mode === "date" ? getNow() : undefined,
    onDismiss: closePicker,
  };

  return (
    <>
      <InputButton
        label={label}
        text={value ? formatValue(value) : placeholder}
        isPlaceholder={!value}
        icon={mode === "date" ? Calendar : Clock}
        onPress={() => setDraftValue(value ?? getNow())}
      />
      {draftValue && Platform.OS === "android" && (
        <DateTimePicker {...pickerProps} value={draftValue} onChange={confirmValue} />
      )}
      {draftValue && Platform.OS !== "android" && (
        <Sheet title={label} onClose={closePicker}>
          <View className="items-center">
            <DateTimePicker {...pickerProps} value={draftValue} onChange={setDraftValue} />
          </View>
          <Button label="Done" onPress={() => confirmValue(draftValue)} />
        </Sheet>
      )}
    </>
  );
}
