import { boolean, object, string, type InferType } from "yup";

import {
  createEnumSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "./field-schemas.ts";
import { NUMBER_LIMITS, TEXT_LIMITS } from "./limits.ts";

export const serviceItemSchema = object({
  id: idSchema,
  bikeId: idSchema,
  componentId: idSchema,
  task: nameSchema.min(1),
  intervalHours: createNumberSchema(NUMBER_LIMITS.intervalHours).nullable(),
  intervalDays: createNumberSchema(NUMBER_LIMITS.intervalDays).integer().nullable(),
  /** True for a preset interval that has no source. */
  isTypical: boolean().defined(),
  /** A last service date that the user entered without a log. */
  initialDoneAt: timestampSchema.nullable(),
  /** Hours that no stored ride accounts for. They count until a service dated after priorHoursAt. */
  priorHours: createNumberSchema(NUMBER_LIMITS.priorHours),
  priorHoursAt: timestampSchema,
  /** Items are retired and never deleted, so that their logs stay in the history. */
  removedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type ServiceItem = InferType<typeof serviceItemSchema>;

export const serviceLogSchema = object({
  id: idSchema,
  bikeId: idSchema,
  serviceItemId: idSchema,
  /** Shared by the logs of one visit. Each repeats the visit's details, and its cost counts once. */
  visitId: idSchema,
  doneAt: timestampSchema,
  work: createTextSchema(TEXT_LIMITS.notes),
  by: createEnumSchema(["self", "shop"]),
  shopName: nameSchema.nullable(),
  cost: createNumberSchema(NUMBER_LIMITS.cost).nullable(),
  /** ISO 4217 code of cost. */
  currency: string()
    .matches(/^[A-Z]{3}$/)
    .defined()
    .nullable(),
});
export type ServiceLog = InferType<typeof serviceLogSchema>;
