import { randomUUID } from "node:crypto";

import type {
  AccountRecords,
  Bike,
  BikeRecords,
  Ride,
  ServiceItem,
  ServiceLog,
  Setup,
  SetupActivation,
  TuneSession,
  User,
} from "@detent/domain/records";

export const BIKE_ID = "00000000-0000-4000-8000-0000000000b1";
export const FORK_ID = "00000000-0000-4000-8000-0000000000c1";
export const SHOCK_ID = "00000000-0000-4000-8000-0000000000c2";
export const CREATED_AT = "2026-01-01T00:00:00.000Z";

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: "rider@example.com",
    unitsPressure: "psi",
    unitsWeight: "kg",
    unitsDistance: "km",
    riderWeightKg: 80,
    style: "trail",
    defaultBikeId: null,
    aiConsent: null,
    isSubscriber: false,
    subscriptionExpiresAt: null,
    subscriptionStore: null,
    tunesUsedThisMonth: 0,
    tuneCountMonth: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildBike(overrides: Partial<Bike> = {}): Bike {
  return {
    id: BIKE_ID,
    name: "Trail bike",
    make: "Santa Cruz",
    model: "Hightower",
    year: 2023,
    wheelSize: "29″",
    archived: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSetup(overrides: Partial<Setup> = {}): Setup {
  return {
    id: randomUUID(),
    bikeId: BIKE_ID,
    createdAt: CREATED_AT,
    source: "baseline",
    values: [],
    parentSetupId: null,
    tuneSessionId: null,
    name: null,
    outcome: null,
    ratedAt: null,
    unblockedChanges: [],
    ...overrides,
  };
}

export function buildActivation(
  setup: Setup,
  overrides: Partial<SetupActivation> = {},
): SetupActivation {
  return {
    id: randomUUID(),
    bikeId: setup.bikeId,
    setupId: setup.id,
    activatedAt: setup.createdAt,
    reason: "apply",
    ...overrides,
  };
}

export function buildTuneSession(
  baseSetup: Setup,
  overrides: Partial<TuneSession> = {},
): TuneSession {
  const symptom = overrides.symptom ?? "Harsh on small bumps";
  return {
    id: randomUUID(),
    bikeId: baseSetup.bikeId,
    baseSetupId: baseSetup.id,
    symptom,
    end: "fork",
    messages: [{ role: "user", text: symptom, at: CREATED_AT, questionId: null, quickReplies: [] }],
    result: null,
    conclusion: null,
    state: "asking",
    adviceSource: "rules",
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildRide(overrides: Partial<Ride> = {}): Ride {
  return {
    id: randomUUID(),
    bikeId: BIKE_ID,
    source: "manual",
    externalId: null,
    gearId: null,
    startAt: "2026-06-01T09:00:00.000Z",
    durationSec: 3600,
    distanceM: null,
    elevationM: null,
    title: "Morning laps",
    terrain: null,
    feel: null,
    outcome: null,
    notes: "",
    ...overrides,
  };
}

export function buildServiceItem(overrides: Partial<ServiceItem> = {}): ServiceItem {
  return {
    id: randomUUID(),
    bikeId: BIKE_ID,
    componentId: FORK_ID,
    task: "Lower leg service",
    intervalHours: 50,
    intervalDays: null,
    isTypical: false,
    initialDoneAt: null,
    priorHours: 0,
    priorHoursAt: CREATED_AT,
    removedAt: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildServiceLog(
  serviceItem: ServiceItem,
  overrides: Partial<ServiceLog> = {},
): ServiceLog {
  return {
    id: randomUUID(),
    bikeId: serviceItem.bikeId,
    serviceItemId: serviceItem.id,
    visitId: randomUUID(),
    doneAt: "2026-03-01T12:00:00.000Z",
    work: "",
    by: "self",
    shopName: null,
    cost: null,
    currency: null,
    ...overrides,
  };
}

export function buildBikeRecords(overrides: Partial<BikeRecords> = {}): BikeRecords {
  return {
    bike: buildBike(),
    components: [],
    setups: [],
    setupActivations: [],
    sagMeasurements: [],
    tuneSessions: [],
    rides: [],
    serviceItems: [],
    serviceLogs: [],
    ...overrides,
  };
}

export function buildAccountRecords(overrides: Partial<AccountRecords> = {}): AccountRecords {
  return { user: buildUser(), bikes: [], integrations: [], hiddenImports: [], ...overrides };
}
