import { array, boolean, number, object, type InferType } from "yup";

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

export const utcOffsetSchema = number().integer().min(-86_400).max(86_400).nullable();

export const integrationSchema = object({
  id: idSchema,
  provider: createEnumSchema(IMPORT_PROVIDERS),
  connected: boolean().defined(),
  /** The last successful import. */
  lastSyncAt: timestampSchema.nullable(),
  lastErrorCode: nameSchema.nullable(),
  /** The user's time zone at the latest import. It tells the server which rides share a local day. */
  utcOffsetSec: utcOffsetSchema.defined(),
  gearMappings: array(gearMappingSchema).defined(),
});
export type Integration = InferType<typeof integrationSchema>;

/** A deleted, ignored or duplicate import. It stops the activity and its copies from being imported again. */
export const hiddenImportSchema = rideSchema
  .pick(["id", "gearId", "startAt", "durationSec"])
  .shape({
    source: createEnumSchema(IMPORT_PROVIDERS),
    externalId: nameSchema,
    /** "duplicate" is a copy of another import. "replaced" is a duplicate of a manual ride. */
    reason: createEnumSchema(["deleted", "ignored", "duplicate", "replaced"]),
  });
export type HiddenImport = InferType<typeof hiddenImportSchema>;

/** Ids are scoped to a user, who has at most one integration for each provider. */
export const INTEGRATION_IDS: Record<Integration["provider"], string> = {
  strava: "00000000-0000-4000-8000-000000000001",
  health: "00000000-0000-4000-8000-000000000002",
};
