import { boolean, object, type InferType } from "yup";

import { createNumberSchema, idSchema, nameSchema, timestampSchema } from "./field-schemas.ts";
import { NUMBER_LIMITS } from "./limits.ts";

export const bikeSchema = object({
  id: idSchema,
  name: nameSchema.min(1),
  make: nameSchema,
  model: nameSchema,
  year: createNumberSchema(NUMBER_LIMITS.year).integer().nullable(),
  wheelSize: nameSchema,
  archived: boolean().defined(),
  createdAt: timestampSchema,
});
export type Bike = InferType<typeof bikeSchema>;
