import { object, type InferType } from "yup";

import {
  createEnumSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "./field-schemas.ts";
import { NUMBER_LIMITS, TEXT_LIMITS } from "./limits.ts";
import { OUTCOMES } from "./setup.ts";

export const TERRAINS = ["mixed", "flow", "rocky", "roots", "steep", "jumps"] as const;
export type Terrain = (typeof TERRAINS)[number];

export const rideSchema = object({
  id: idSchema,
  bikeId: idSchema,
  source: createEnumSchema(["manual", "strava", "health"]),
  externalId: nameSchema.nullable(),
  /** Strava's gear_id. */
  gearId: nameSchema.nullable(),
  startAt: timestampSchema,
  durationSec: createNumberSchema(NUMBER_LIMITS.durationSec).integer(),
  distanceM: createNumberSchema(NUMBER_LIMITS.distanceM).nullable(),
  elevationM: createNumberSchema(NUMBER_LIMITS.elevationM).nullable(),
  title: nameSchema,
  terrain: createEnumSchema(TERRAINS).nullable(),
  feel: createNumberSchema(NUMBER_LIMITS.feel).integer().nullable(),
  outcome: createEnumSchema(OUTCOMES).nullable(),
  notes: createTextSchema(TEXT_LIMITS.notes),
});
export type Ride = InferType<typeof rideSchema>;
