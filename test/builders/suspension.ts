import type { Adjuster, BikeRecords, Component, Setup, SetupValue } from "@detent/domain/records";
import { findCurrentSetup, mergeSetupValues } from "@detent/domain/setup";

import {
  BIKE_ID,
  buildActivation,
  buildBikeRecords,
  buildSetup,
  CREATED_AT,
  FORK_ID,
  SHOCK_ID,
} from "./records";

export function buildAdjuster(overrides: Partial<Adjuster> = {}): Adjuster {
  return {
    name: "LSC",
    role: "lsc",
    unit: "clicks",
    min: 0,
    max: 16,
    step: 1,
    direction: "from closed",
    positionLabels: null,
    location: null,
    isEstimate: false,
    ...overrides,
  };
}

export function buildAirAdjuster(overrides: Partial<Adjuster> = {}): Adjuster {
  return buildAdjuster({
    name: "Air pressure",
    role: "airPressure",
    unit: "psi",
    min: 40,
    max: 120,
    direction: "from open",
    ...overrides,
  });
}

export function buildSpacerAdjuster(overrides: Partial<Adjuster> = {}): Adjuster {
  return buildAdjuster({
    name: "Volume spacers",
    role: "spacers",
    unit: "spacers",
    max: 6,
    direction: "from open",
    ...overrides,
  });
}

export function buildFork(overrides: Partial<Component> = {}): Component {
  return {
    id: FORK_ID,
    bikeId: BIKE_ID,
    kind: "fork",
    brand: "FOX",
    model: "36",
    year: 2023,
    damper: "GRIP2",
    travelMm: 160,
    strokeMm: null,
    springType: "air",
    adjusters: [
      buildAirAdjuster(),
      buildSpacerAdjuster(),
      buildAdjuster(),
      buildAdjuster({ name: "HSC", role: "hsc", max: 8 }),
      buildAdjuster({ name: "LSR", role: "lsr" }),
      buildAdjuster({ name: "HSR", role: "hsr", max: 8 }),
    ],
    installedAt: null,
    removedAt: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildShock(overrides: Partial<Component> = {}): Component {
  return buildFork({
    id: SHOCK_ID,
    kind: "shock",
    model: "Float X",
    damper: "Float X",
    travelMm: 150,
    strokeMm: 55,
    adjusters: [
      buildAirAdjuster({ max: 350 }),
      buildSpacerAdjuster({ max: 3 }),
      buildAdjuster({ max: 10 }),
      buildAdjuster({ name: "Rebound", role: "lsr" }),
    ],
    ...overrides,
  });
}

export function buildSetupValues(
  componentId: string,
  valuesByAdjuster: Record<string, number>,
): SetupValue[] {
  return Object.entries(valuesByAdjuster).map(([adjuster, value]) => ({
    componentId,
    adjuster,
    value,
  }));
}

/** A full-suspension bike whose current setup is a baseline. */
export function buildBikeWithBaseline(overrides: Partial<BikeRecords> = {}): BikeRecords {
  const baseline = buildSetup({
    values: [
      ...buildSetupValues(FORK_ID, {
        "Air pressure": 86,
        "Volume spacers": 1,
        LSC: 10,
        HSC: 5,
        LSR: 6,
        HSR: 5,
      }),
      ...buildSetupValues(SHOCK_ID, {
        "Air pressure": 176,
        "Volume spacers": 1,
        LSC: 6,
        Rebound: 8,
      }),
    ],
  });
  return buildBikeRecords({
    components: [buildFork(), buildShock()],
    setups: [baseline],
    setupActivations: [buildActivation(baseline)],
    ...overrides,
  });
}

/** Returns `records` with a tune applied one day after the current setup. `trial.values` holds only what changed. */
export function addTrial(
  records: BikeRecords,
  trial: Partial<Setup> & Pick<Setup, "values">,
): BikeRecords {
  const parentSetup = findCurrentSetup(records);
  if (!parentSetup) throw new Error("records must have a current setup");
  const setup = buildSetup({
    bikeId: records.bike.id,
    source: "tune",
    parentSetupId: parentSetup.id,
    createdAt: new Date(Date.parse(parentSetup.createdAt) + 86_400_000).toISOString(),
    ...trial,
    values: mergeSetupValues(parentSetup.values, trial.values),
  });
  return {
    ...records,
    setups: [...records.setups, setup],
    setupActivations: [...records.setupActivations, buildActivation(setup)],
  };
}
