import { NUMBER_LIMITS, TEXT_LIMITS } from "@detent/domain/records";
import {
  getEffectivePriorHours,
  isSameTask,
  type ServiceItemInput,
  type ServiceProgress,
} from "@detent/domain/service";
import { formatNumber, readNumberInput } from "@detent/domain/units";

import { createNumberInputSchema, createTextInputSchema } from "@/components/ui/form/input-schemas";

import { createPriorUsageSchema, readPriorUsage, type PriorUsageValues } from "./prior-usage-form";

export interface TaskFormValues extends PriorUsageValues {
  task: string;
  intervalHours: string;
  intervalDays: string;
}

/** Null and 0 both leave the field empty. */
function formatNumberInput(value: number | null): string {
  return value ? formatNumber(value, 2) : "";
}

export function formatTaskFields({
  task,
  intervalHours,
  intervalDays,
}: Pick<ServiceItemInput, "task" | "intervalHours" | "intervalDays">) {
  return {
    task,
    intervalHours: formatNumberInput(intervalHours),
    intervalDays: formatNumberInput(intervalDays),
  };
}

export function buildTaskFormValues(original: ServiceProgress | undefined): TaskFormValues {
  if (!original)
    return { task: "", intervalHours: "", intervalDays: "", lastServiceDate: null, priorHours: "" };
  const { serviceItem, lastDoneAt } = original;
  return {
    ...formatTaskFields(serviceItem),
    lastServiceDate:
      serviceItem.initialDoneAt === null ? null : new Date(serviceItem.initialDoneAt),
    priorHours: formatNumberInput(getEffectivePriorHours(serviceItem, lastDoneAt)),
  };
}

export function createTaskFormSchema(otherTasks: readonly string[], getNow: () => Date) {
  return createPriorUsageSchema(getNow).shape({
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
  });
}

export function readTaskForm(values: TaskFormValues): ServiceItemInput {
  return {
    ...readPriorUsage(values),
    task: values.task.trim(),
    intervalHours: readNumberInput(values.intervalHours),
    intervalDays: readNumberInput(values.intervalDays),
  };
}
