import { bikeSchema } from "./bike.ts";
import { componentSchema } from "./component.ts";
import { hiddenImportSchema, integrationSchema } from "./integration.ts";
import type { RecordType } from "./record-types.ts";
import { rideSchema } from "./ride.ts";
import { serviceItemSchema, serviceLogSchema } from "./service.ts";
import { sagMeasurementSchema, setupActivationSchema, setupSchema } from "./setup.ts";
import { tuneSessionSchema } from "./tune-session.ts";
import { userSchema } from "./user.ts";

export const RECORD_SCHEMAS = {
  user: userSchema,
  bike: bikeSchema,
  component: componentSchema,
  setup: setupSchema,
  setupActivation: setupActivationSchema,
  sagMeasurement: sagMeasurementSchema,
  tuneSession: tuneSessionSchema,
  ride: rideSchema,
  serviceItem: serviceItemSchema,
  serviceLog: serviceLogSchema,
  integration: integrationSchema,
  hiddenImport: hiddenImportSchema,
} satisfies Record<RecordType, unknown>;

export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** The types that have a bikeId and are deleted with their bike. */
export const BIKE_CHILD_TYPES = [
  "component",
  "setup",
  "setupActivation",
  "sagMeasurement",
  "tuneSession",
  "ride",
  "serviceItem",
  "serviceLog",
] as const satisfies RecordType[];
