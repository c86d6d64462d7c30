import { NUMBER_LIMITS, TEXT_LIMITS } from "@detent/domain/records";
import {
  convertToDisplayHours,
  getTotalHoursInput,
  isSameTask,
  sumTaskRideSeconds,
  type ServiceProgress,
  type TaskInput,
  type TaskTarget,
} from "@detent/domain/service";
import { formatNumber, readNumberInput } from "@detent/domain/units";
import { object, string } from "yup";

import { createNumberInputSchema, createTextInputSchema } from "@/components/ui/form/input-schemas";

import { createServiceDateSchema } from "./service-date-schema";

export interface TaskFormValues {
  task: string;
  intervalHours: string;
  intervalDays: string;
  lastServiceDate: Date | null;
  totalHours: string;
}

function formatNumberInput(value: number | null): string {
  return value === null ? "" : formatNumber(value, 2);
}

/** Returns the lowest valid totalHours: the hours of the stored rides. */
export function calculateMinTotalHours(
  target: TaskTarget,
  lastServiceDate: Date | null,
  now: Date,
): number {
  return convertToDisplayHours(sumTaskRideSeconds(target, lastServiceDate, now));
}

export function formatTaskFields({
  task,
  intervalHours,
  intervalDays,
}: Pick<TaskInput, "task" | "intervalHours" | "intervalDays">) {
  return {
    task,
    intervalHours: formatNumberInput(intervalHours),
    intervalDays: formatNumberInput(intervalDays),
  };
}

export function buildTaskFormValues(original: ServiceProgress | undefined): TaskFormValues {
  if (!original)
    return { task: "", intervalHours: "", intervalDays: "", lastServiceDate: null, totalHours: "" };
  const { serviceItem } = original;
  return {
    ...formatTaskFields(serviceItem),
    lastServiceDate:
      serviceItem.initialDoneAt === null ? null : new Date(serviceItem.initialDoneAt),
    totalHours: formatNumberInput(getTotalHoursInput(original)),
  };
}

export function createTaskFormSchema(
  target: TaskTarget,
  otherTasks: readonly string[],
  getNow: () => Date,
) {
  return object({
    task: createTextInputSchema(TEXT_LIMITS.name)
      .test(
        "unique",
        "This part already has that task",
        (task) => !otherTasks.some((otherTask) => isSameTask(otherTask, task ?? "")),
      )
      .required("Name the task"),
    intervalHours: createNumberInputSchema({
      range: NUMBER_LIMITS.intervalHours,
      unitLabel: "hours",
    }).when("intervalDays", {
      is: (intervalDays?: string) => !intervalDays?.trim(),
      then: (schema) => schema.trim().required("Enter hours, days or both"),
    }),
    intervalDays: createNumberInputSchema({
      range: NUMBER_LIMITS.intervalDays,
      unitLabel: "days",
      isInteger: true,
    }),
    lastServiceDate: createServiceDateSchema(getNow),
    totalHours: string().when("lastServiceDate", ([lastServiceDate]: (Date | null)[]) =>
      createNumberInputSchema({
        range: {
          min: calculateMinTotalHours(target, lastServiceDate ?? null, getNow()),
          max: NUMBER_LIMITS.priorHours.max,
        },
        unitLabel: "hours",
      }),
    ),
  });
}

export function readTaskForm(values: TaskFormValues): TaskInput {
  return {
    task: values.task.trim(),
    intervalHours: readNumberInput(values.intervalHours),
    intervalDays: readNumberInput(values.intervalDays),
    lastServiceDate: values.lastServiceDate,
    totalHours: readNumberInput(values.totalHours),
  };
}
