import type { BikeEvent, DefaultStart } from "@detent/domain/rides";
import { formatTime } from "@detent/domain/units";
import { isSameMinute } from "date-fns/isSameMinute";
import { useFormikContext } from "formik";
import { View } from "react-native";

import { Columns } from "@/components/ui/columns";
import { DateTimeInput } from "@/components/ui/date-time-input";
import { ErrorText } from "@/components/ui/error-text";
import { buildOptions } from "@/components/ui/options";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";

import type { RideFormValues } from "./ride-form-values";

const START_INPUTS = [
  { label: "Date", mode: "date", className: "flex-[3] gap-1.5" },
  { label: "Start time", mode: "time", className: "flex-[2] gap-1.5" },
] as const;
const ORDER_OPTIONS = buildOptions({ before: "Before", after: "After" });
const EVENT_LABELS: Record<BikeEvent["kind"], string> = {
  setupChange: "setup change",
  service: "service",
  installation: "part swap",
};

/** The start's date and time, and a before-or-after question for each event that a default start overlaps. */
export function RideStartFields({ startAt, questions }: DefaultStart) {
  const { errors, setFieldValue } = useFormikContext<RideFormValues>();

  function pickStart(start: Date) {
    // Confirming a picker unchanged must not drop the seconds that put a ride after a setup change.
    if (!isSameMinute(start, startAt)) void setFieldValue("pickedStart", start);
  }

  return (
    <>
      <View className="gap-1.5">
        <Columns>
          {START_INPUTS.map(({ className, ...input }) => (
            <View key={input.mode} className={className}>
              <Text variant="caption">{input.label}</Text>
              <DateTimeInput {...input} value={new Date(startAt)} onChange={pickStart} />
            </View>
          ))}
        </Columns>
        {errors.pickedStart ? <ErrorText text={errors.pickedStart} /> : null}
      </View>
      {questions.map(({ kind, at, rideOrder }, index) => {
        const label = `Did you ride before or after the ${EVENT_LABELS[kind]} at ${formatTime(at)}?`;
        const newerEventAt = questions[index - 1]?.at ?? null;
        return (
          <View key={at} className="gap-1.5">
            <Text variant="caption">{label}</Text>
            <SegmentedControl
              label={label}
              options={ORDER_OPTIONS}
              value={rideOrder}
              onChange={(order) =>
                void setFieldValue("beforeAt", order === "before" ? at : newerEventAt)
              }
            />
          </View>
        );
      })}
    </>
  );
}
