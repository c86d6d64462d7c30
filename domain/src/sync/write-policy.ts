import { object, type AnyObjectSchema } from "yup";

import {
  bikeSchema,
  componentSchema,
  createEnumSchema,
  hiddenImportSchema,
  integrationSchema,
  rideSchema,
  sagMeasurementSchema,
  serviceItemSchema,
  serviceLogSchema,
  setupActivationSchema,
  setupSchema,
  userSettingsSchema,
  type RecordType,
} from "../records/index.ts";

interface WritePolicy {
  create?: AnyObjectSchema;
  update?: AnyObjectSchema;
  isDeletable?: boolean;
}

/** What a device may write. An operation or a field that is absent here is the server's alone. */
export const DEVICE_WRITE_POLICIES: Record<RecordType, WritePolicy> = {
  user: { update: userSettingsSchema.partial() },
  bike: {
    create: bikeSchema,
    update: bikeSchema.omit(["id", "createdAt"]).partial(),
    isDeletable: true,
  },
  component: {
    create: componentSchema,
    update: componentSchema.omit(["id", "bikeId", "kind", "createdAt"]).partial(),
  },
  setup: {
    create: setupSchema,
    update: setupSchema.pick(["name", "outcome", "ratedAt", "unblockedChanges"]).partial(),
  },
  setupActivation: { create: setupActivationSchema },
  sagMeasurement: { create: sagMeasurementSchema },
  tuneSession: { update: object({ state: createEnumSchema(["applied", "dismissed"]) }) },
  ride: {
    create: rideSchema.shape({ source: createEnumSchema(["manual", "health"]) }),
    update: rideSchema.omit(["id", "source", "externalId", "gearId"]).partial(),
    isDeletable: true,
  },
  serviceItem: {
    create: serviceItemSchema,
    update: serviceItemSchema.omit(["id", "bikeId", "componentId", "createdAt"]).partial(),
  },
  serviceLog: {
    create: serviceLogSchema,
    update: serviceLogSchema.omit(["id", "bikeId", "serviceItemId", "visitId"]).partial(),
    isDeletable: true,
  },
  integration: {
    create: integrationSchema.shape({ provider: createEnumSchema(["health"]) }),
    update: integrationSchema
      .pick(["connected", "lastSyncAt", "lastErrorCode", "utcOffsetSec"])
      .partial(),
  },
  hiddenImport: { create: hiddenImportSchema },
};
