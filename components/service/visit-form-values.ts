import { NUMBER_LIMITS, TEXT_LIMITS } from "@detent/domain/records";
import {
  isOtherWorkItem,
  listPreselectedItemIds,
  listServiceVisits,
  listTaskProgress,
  type VisitInput,
  type VisitTarget,
} from "@detent/domain/service";
import { readNumberInput } from "@detent/domain/units";
import { array, object, string } from "yup";

import { createNumberInputSchema, createTextInputSchema } from "@/components/ui/form/input-schemas";

import { createServiceDateSchema } from "./service-date-schema";

const CURRENCY_ERROR = "Use a code like EUR";

export type VisitFormValues = Omit<VisitInput, "cost"> & { cost: string };

export function buildVisitFormValues(
  { records, component, originalVisit }: VisitTarget,
  now: Date,
  localCurrency: string,
): VisitFormValues {
  if (originalVisit) {
    const { serviceItems, doneAt, work, by, shopName, cost, currency } = originalVisit;
    return {
      serviceItemIds: serviceItems.filter((item) => !isOtherWorkItem(item)).map(({ id }) => id),
      hasOtherWork: serviceItems.some(isOtherWorkItem),
      date: new Date(doneAt),
      work,
      by,
      shopName: shopName ?? "",
      cost: cost?.toFixed(Number.isInteger(cost) ? 0 : 2) ?? "",
      currency: currency ?? localCurrency,
    };
  }
  const progressList = listTaskProgress(records, component.id, now);
  return {
    serviceItemIds: listPreselectedItemIds(progressList),
    hasOtherWork: progressList.length === 0,
    date: now,
    work: "",
    by: "self",
    shopName: listServiceVisits(records).find(({ shopName }) => shopName !== null)?.shopName ?? "",
    cost: "",
    currency: localCurrency,
  };
}

export function createVisitFormSchema(getNow: () => Date) {
  return object({
    serviceItemIds: array(string()).when("hasOtherWork", {
      is: false,
      then: (schema) => schema.min(1, "Tick what was done"),
    }),
    date: createServiceDateSchema(getNow),
    work: createTextInputSchema(TEXT_LIMITS.notes).when("hasOtherWork", {
      is: true,
      then: (schema) => schema.required("Say what was done"),
    }),
    shopName: string().when("by", {
      is: "shop",
      then: () => createTextInputSchema(TEXT_LIMITS.name),
    }),
    cost: createNumberInputSchema({ range: NUMBER_LIMITS.cost }),
    currency: string().when("cost", {
      is: (cost?: string) => Boolean(cost?.trim()),
      then: (schema) =>
        schema
          .trim()
          .required(CURRENCY_ERROR)
          .matches(/^[a-z]{3}$/i, CURRENCY_ERROR),
    }),
  });
}

export function readVisitForm(values: VisitFormValues): VisitInput {
  return {
    ...values,
    work: values.work.trim(),
    shopName: values.shopName.trim(),
    cost: readNumberInput(values.cost),
    currency: values.currency.trim().toUpperCase(),
  };
}
