import { format } from "date-fns/format";
import { set } from "date-fns/set";

import type { DateTimePickerProps } from "@/platform/date-time-picker";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDateTimePicker({ mode, value, maximumDate, onChange }: DateTimePickerProps) {
  /** The input reports the picked fields as UTC. */
  function mergePickedFields(picked: Date): Date {
    if (mode === "time")
      return set(value, { hours: picked.getUTCHours(), minutes: picked.getUTCMinutes() });
    return set(value, {
      year: picked.getUTCFullYear(),
      month: picked.getUTCMonth(),
      date: picked.getUTCDate(),
    });
  }

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      max={maximumDate && format(maximumDate, INPUT_FORMATS[mode])}
      onChange={({ target }) => {
        if (target.valueAsDate) onChange(mergePickedFields(target.valueAsDate));
      }}
      style={{
        padding: 12,
        border: "1px solid gray",
        borderRadius: 12,
        font: "20px Barlow-Regular",
      }}
    />
  );
}
