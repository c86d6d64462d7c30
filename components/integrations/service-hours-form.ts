import type { CarriedHours } from "@detent/domain/api";
import { calculateCarriedHours, type AffectedServiceItem } from "@detent/domain/imports";
import { NUMBER_LIMITS } from "@detent/domain/records";
import { formatNumber, readNumberInput } from "@detent/domain/units";
import { object } from "yup";

import { createNumberInputSchema } from "@/components/ui/form/input-schemas";

/** The typed hours, by service item id. */
export type ServiceHoursValues = Record<string, string>;

function formatHoursInput(hours: number): string {
  return formatNumber(hours, 1);
}

export function formatServiceHours(items: AffectedServiceItem[]): ServiceHoursValues {
  return Object.fromEntries(
    items.map((item) => [item.serviceItem.id, formatHoursInput(item.hoursSinceLast)]),
  );
}

export function createServiceHoursSchema(items: AffectedServiceItem[]) {
  const createHoursSchema = ({ remainingRideHours }: AffectedServiceItem) =>
    createNumberInputSchema({
      range: { ...NUMBER_LIMITS.priorHours, min: Number(formatHoursInput(remainingRideHours)) },
      unitLabel: "hours",
      requiredMessage: "Enter the hours so far",
    });
  return object(
    Object.fromEntries(items.map((item) => [item.serviceItem.id, createHoursSchema(item)])),
  );
}

/** Untouched input keeps the exact hours, so that rounding cannot change the item's status. */
export function readCarriedHours(
  items: AffectedServiceItem[],
  values: ServiceHoursValues,
): CarriedHours[] {
  return items.map((item) => {
    const input = values[item.serviceItem.id] ?? "";
    const typedHours =
      input === formatHoursInput(item.hoursSinceLast) ? null : readNumberInput(input);
    return calculateCarriedHours(item, typedHours ?? item.hoursSinceLast);
  });
}
