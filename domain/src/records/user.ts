import { boolean, number, object, string, type InferType } from "yup";

import {
  createEnumSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "./field-schemas.ts";
import { NUMBER_LIMITS, TEXT_LIMITS } from "./limits.ts";

export const RIDING_STYLES = ["xc", "trail", "enduro", "downhill", "park"] as const;
export type RidingStyle = (typeof RIDING_STYLES)[number];

/** The user fields that a device may write. */
export const userSettingsSchema = object({
  unitsPressure: createEnumSchema(["psi", "bar"]),
  unitsWeight: createEnumSchema(["kg", "lb"]),
  unitsDistance: createEnumSchema(["km", "mi"]),
  riderWeightKg: createNumberSchema(NUMBER_LIMITS.riderWeightKg).nullable(),
  style: createEnumSchema(RIDING_STYLES),
  /** The user's explicit choice. Read it through `findDefaultBike`. */
  defaultBikeId: idSchema.nullable(),
  /** Null until the user has been asked. */
  aiConsent: createEnumSchema(["granted", "declined"]).nullable(),
});
export type UserSettings = InferType<typeof userSettingsSchema>;

export const userSchema = userSettingsSchema.shape({
  id: idSchema,
  email: createTextSchema(TEXT_LIMITS.email),
  /** Read it through `hasActiveSubscription`, which also applies subscriptionExpiresAt. */
  isSubscriber: boolean().defined(),
  subscriptionExpiresAt: timestampSchema.nullable(),
  subscriptionStore: createEnumSchema(["appStore", "playStore"]).nullable(),
  /** Valid only while tuneCountMonth is the current UTC month. */
  tunesUsedThisMonth: number().integer().min(0).defined(),
  /** A UTC month in the format 2027-01. */
  tuneCountMonth: string().defined().nullable(),
  createdAt: timestampSchema,
});
export type User = InferType<typeof userSchema>;
