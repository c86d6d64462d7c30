import type { Bike } from "./bike.ts";
import type { Component } from "./component.ts";
import type { HiddenImport, Integration } from "./integration.ts";
import type { Ride } from "./ride.ts";
import type { ServiceItem, ServiceLog } from "./service.ts";
import type { SagMeasurement, Setup, SetupActivation } from "./setup.ts";
import type { TuneSession } from "./tune-session.ts";
import type { User } from "./user.ts";

/** Every record type that syncs between the server and a device. */
export interface RecordsByType {
  user: User;
  bike: Bike;
  component: Component;
  setup: Setup;
  setupActivation: SetupActivation;
  sagMeasurement: SagMeasurement;
  tuneSession: TuneSession;
  ride: Ride;
  serviceItem: ServiceItem;
  serviceLog: ServiceLog;
  integration: Integration;
  hiddenImport: HiddenImport;
}
export type RecordType = keyof RecordsByType;
export type SyncedRecord = RecordsByType[RecordType];

/** A bike with the records that belong to it. The arrays are in no particular order. */
export interface BikeRecords {
  bike: Bike;
  components: readonly Component[];
  setups: readonly Setup[];
  setupActivations: readonly SetupActivation[];
  sagMeasurements: readonly SagMeasurement[];
  tuneSessions: readonly TuneSession[];
  rides: readonly Ride[];
  serviceItems: readonly ServiceItem[];
  serviceLogs: readonly ServiceLog[];
}

/** All records of one user. */
export interface AccountRecords {
  user: User;
  /** Oldest first, archived bikes included. */
  bikes: readonly BikeRecords[];
  integrations: readonly Integration[];
  hiddenImports: readonly HiddenImport[];
}
