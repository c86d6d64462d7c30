import type { TaskTarget } from "@detent/domain/service";
import { useFormikContext } from "formik";

import { NumberField } from "@/components/ui/form/text-field";
import { useNow } from "@/hooks/use-now";

import { LastServiceField } from "./last-service-field";
import { calculateMinTotalHours, type TaskFormValues } from "./task-form-values";

/** When a task was last done, and the hours ridden since. */
export function TaskUsageFields({ target }: { target: TaskTarget }) {
  const { values } = useFormikContext<TaskFormValues>();
  const rideHours = calculateMinTotalHours(target, values.lastServiceDate, useNow());
  const { original } = target;
  // A date that comes from a log is edited in that log.
  const isLastDoneEditable =
    !original || original.lastDoneAt === original.serviceItem.initialDoneAt;
  return (
    <>
      {isLastDoneEditable && <LastServiceField name="lastServiceDate" />}
      <NumberField
        name="totalHours"
        label="Hours so far"
        unit="h"
        placeholder={String(rideHours)}
        hint={`Since the last service, or since new. Your rides in Detent add up to ${rideHours} h. If some are missing, enter the total.`}
      />
    </>
  );
}
