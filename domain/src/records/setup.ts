import { array, number, object, type InferType } from "yup";

import {
  createEnumSchema,
  createNumberSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "./field-schemas.ts";
import { MAX_ADJUSTERS_PER_COMPONENT, NUMBER_LIMITS } from "./limits.ts";

export const OUTCOMES = ["better", "same", "worse"] as const;
export type Outcome = (typeof OUTCOMES)[number];

const MAX_VALUES_PER_SETUP = 2 * MAX_ADJUSTERS_PER_COMPONENT;

export const adjusterReferenceSchema = object({
  componentId: idSchema,
  /** The adjuster's name. */
  adjuster: nameSchema.min(1),
});
export type AdjusterReference = InferType<typeof adjusterReferenceSchema>;

const setupValueSchema = adjusterReferenceSchema.shape({
  value: createNumberSchema(NUMBER_LIMITS.adjusterValue),
  /** The length of the adjuster's previousScales when the value was stored. Absent for 0. */
  scaleIndex: number().integer().min(1),
});
export type SetupValue = InferType<typeof setupValueSchema>;

export const setupSchema = object({
  id: idSchema,
  bikeId: idSchema,
  createdAt: timestampSchema,
  source: createEnumSchema(["baseline", "tune", "manual"]),
  /** Immutable: an edit creates a child setup. */
  values: array(setupValueSchema).max(MAX_VALUES_PER_SETUP).defined(),
  parentSetupId: idSchema.nullable(),
  tuneSessionId: idSchema.nullable(),
  name: nameSchema.nullable(),
  outcome: createEnumSchema(OUTCOMES).nullable(),
  ratedAt: timestampSchema.nullable(),
  /** The changes of this setup that the user unblocked after rating it worse. */
  unblockedChanges: array(adjusterReferenceSchema).max(MAX_VALUES_PER_SETUP).defined(),
});
export type Setup = InferType<typeof setupSchema>;

export const setupActivationSchema = object({
  id: idSchema,
  bikeId: idSchema,
  setupId: idSchema,
  activatedAt: timestampSchema,
  reason: createEnumSchema(["apply", "revert", "restore"]),
});
export type SetupActivation = InferType<typeof setupActivationSchema>;

export const sagMeasurementSchema = object({
  id: idSchema,
  bikeId: idSchema,
  componentId: idSchema,
  setupId: idSchema,
  measuredAt: timestampSchema,
  sagMm: createNumberSchema(NUMBER_LIMITS.sagMm),
});
export type SagMeasurement = InferType<typeof sagMeasurementSchema>;
