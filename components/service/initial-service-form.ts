import { NUMBER_LIMITS } from "@detent/domain/records";
import { OPTIONAL_PRESET_TASKS, type InitialServiceInput } from "@detent/domain/service";
import { readNumberInput } from "@detent/domain/units";
import { array, object, string } from "yup";

import { createNumberInputSchema } from "@/components/ui/form/input-schemas";

import { createServiceDateSchema } from "./service-date-schema";

export interface InitialServiceValues {
  /** The deselected presets, so that the selection holds while brand and model are still being typed. */
  excludedTasks: readonly string[];
  lastServiceDate: Date | null;
  priorHours: string;
}

export const INITIAL_SERVICE_VALUES: InitialServiceValues = {
  excludedTasks: OPTIONAL_PRESET_TASKS,
  lastServiceDate: null,
  priorHours: "",
};

export function createInitialServiceSchema(getNow: () => Date) {
  return object({
    excludedTasks: array(string()),
    lastServiceDate: createServiceDateSchema(getNow),
    priorHours: createNumberInputSchema({ range: NUMBER_LIMITS.priorHours, unitLabel: "hours" }),
  });
}

export function readInitialService(values: InitialServiceValues): InitialServiceInput {
  return { ...values, priorHours: readNumberInput(values.priorHours) ?? 0 };
}
