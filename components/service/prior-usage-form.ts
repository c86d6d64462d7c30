import { NUMBER_LIMITS } from "@detent/domain/records";
import type { PriorUsage } from "@detent/domain/service";
import { readNumberInput } from "@detent/domain/units";
import { endOfDay } from "date-fns/endOfDay";
import { date, object } from "yup";

import { createNumberInputSchema } from "@/components/ui/form/input-schemas";

export interface PriorUsageValues {
  lastServiceDate: Date | null;
  priorHours: string;
}

export function createServiceDateSchema(getNow: () => Date) {
  return date()
    .nullable()
    .test(
      "past",
      "Pick today or an earlier date",
      (value) => !value || value <= endOfDay(getNow()),
    );
}

export function createPriorUsageSchema(getNow: () => Date) {
  return object({
    lastServiceDate: createServiceDateSchema(getNow),
    priorHours: createNumberInputSchema({ range: NUMBER_LIMITS.priorHours, unitLabel: "hours" }),
  });
}

export function readPriorUsage({ lastServiceDate, priorHours }: PriorUsageValues): PriorUsage {
  return { lastServiceDate, priorHours: readNumberInput(priorHours) ?? 0 };
}
