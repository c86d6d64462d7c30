import type {
  AdjusterReference,
  Change,
  Outcome,
  Setup,
  SetupActivation,
  SetupValue,
  TuneConclusion,
  TuneMessage,
  TuneSession,
} from "@detent/domain/records";
import type { SetupStatus } from "@detent/domain/setup";
import {
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
  type PgTableExtraConfigValue,
} from "drizzle-orm/pg-core";

import { isoTimestamp } from "../columns.ts";
import { defineSameBikeForeignKey } from "../record-columns.ts";
import { components, defineBikeChildColumns, defineBikeChildKeys } from "./bikes.ts";

export const setups = pgTable(
  "setups",
  {
    ...defineBikeChildColumns(),
    createdAt: isoTimestamp().notNull(),
    source: text().$type<Setup["source"]>().notNull(),
    values: jsonb().$type<SetupValue[]>().notNull(),
    parentSetupId: uuid(),
    tuneSessionId: uuid(),
    name: text(),
    outcome: text().$type<Outcome>(),
    ratedAt: isoTimestamp(),
    unblockedChanges: jsonb().$type<AdjusterReference[]>().notNull(),
    /** Set by refreshDerivedColumns. */
    status: text().$type<SetupStatus>().notNull().default("superseded"),
  },
  (table): PgTableExtraConfigValue[] => [
    ...defineBikeChildKeys("setups", table),
    defineSameBikeForeignKey("setups_parent_fk", table, table.parentSetupId, table),
    defineSameBikeForeignKey("setups_session_fk", table, table.tuneSessionId, tuneSessions),
    index("setups_created_index").on(table.userId, table.bikeId, table.createdAt, table.id),
  ],
);

export const setupActivations = pgTable(
  "setup_activations",
  {
    ...defineBikeChildColumns(),
    setupId: uuid().notNull(),
    activatedAt: isoTimestamp().notNull(),
    reason: text().$type<SetupActivation["reason"]>().notNull(),
  },
  (table) => [
    ...defineBikeChildKeys("setup_activations", table),
    defineSameBikeForeignKey("setup_activations_setup_fk", table, table.setupId, setups),
    index("setup_activations_time_index").on(
      table.userId,
      table.bikeId,
      table.activatedAt,
      table.id,
    ),
  ],
);

export const sagMeasurements = pgTable(
  "sag_measurements",
  {
    ...defineBikeChildColumns(),
    componentId: uuid().notNull(),
    setupId: uuid().notNull(),
    measuredAt: isoTimestamp().notNull(),
    sagMm: doublePrecision().notNull(),
  },
  (table) => [
    ...defineBikeChildKeys("sag_measurements", table),
    defineSameBikeForeignKey("sag_measurements_component_fk", table, table.componentId, components),
    defineSameBikeForeignKey("sag_measurements_setup_fk", table, table.setupId, setups),
  ],
);

export const tuneSessions = pgTable(
  "tune_sessions",
  {
    ...defineBikeChildColumns(),
    baseSetupId: uuid().notNull(),
    symptom: text().notNull(),
    end: text().$type<TuneSession["end"]>().notNull(),
    messages: jsonb().$type<TuneMessage[]>().notNull(),
    result: jsonb().$type<Change[]>(),
    conclusion: jsonb().$type<TuneConclusion>(),
    state: text().$type<TuneSession["state"]>().notNull(),
    adviceSource: text().$type<TuneSession["adviceSource"]>().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    ...defineBikeChildKeys("tune_sessions", table),
    defineSameBikeForeignKey("tune_sessions_setup_fk", table, table.baseSetupId, setups),
  ],
);
