import { array, boolean, object, type InferType } from "yup";

import { createEnumSchema, idSchema, nameSchema, timestampSchema } from "./field-schemas.ts";
import { rideSchema } from "./ride.ts";

const IMPORT_PROVIDERS = ["strava", "health"] as const;

const gearMappingSchema = object({
  gearId: nameSchema,
  name: nameSchema,
  /** Null assigns this gear's rides to the default bike. */
  bikeId: idSchema.nullable(),
  isIgnored: boolean().defined(),
});

export const integrationSchema = object({
  id: idSchema,
  provider: createEnumSchema(IMPORT_PROVIDERS),
  connected: boolean().defined(),
  /** The last successful import. */
  lastSyncAt: timestampSchema.nullable(),
  lastErrorCode: nameSchema.nullable(),
  gearMappings: array(gearMappingSchema).defined(),
});
export type Integration = InferType<typeof integrationSchema>;

/** A deleted, ignored or duplicate import. It stops the activity and its copies from being imported again. */
export const hiddenImportSchema = rideSchema
  .pick(["id", "gearId", "startAt", "durationSec"])
  .shape({
    source: createEnumSchema(IMPORT_PROVIDERS),
    externalId: nameSchema,
    reason: createEnumSchema(["deleted", "ignored", "duplicate"]),
  });
export type HiddenImport = InferType<typeof hiddenImportSchema>;

/** Ids are scoped to a user, who has at most one integration for each provider. */
export const INTEGRATION_IDS: Record<Integration["provider"], string> = {
  strava: "00000000-0000-4000-8000-000000000001",
  health: "00000000-0000-4000-8000-000000000002",
};
