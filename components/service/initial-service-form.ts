import { OPTIONAL_PRESET_TASKS, type InitialServiceInput } from "@detent/domain/service";
import { array, string } from "yup";

import { createPriorUsageSchema, readPriorUsage, type PriorUsageValues } from "./prior-usage-form";

export interface InitialServiceValues extends PriorUsageValues {
  /** The deselected presets, so that the selection holds while brand and model are still being typed. */
  excludedTasks: readonly string[];
}

export const INITIAL_SERVICE_VALUES: InitialServiceValues = {
  excludedTasks: OPTIONAL_PRESET_TASKS,
  lastServiceDate: null,
  priorHours: "",
};

export function createInitialServiceSchema(getNow: () => Date) {
  return createPriorUsageSchema(getNow).shape({ excludedTasks: array(string()) });
}

export function readInitialService(values: InitialServiceValues): InitialServiceInput {
  return { ...readPriorUsage(values), excludedTasks: values.excludedTasks };
}
