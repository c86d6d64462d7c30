import { subDays } from "date-fns/subDays";

import {
  compareTimestamps,
  listInstalledSuspension,
  type Adjuster,
  type BikeRecords,
  type Component,
  type SetupValue,
} from "../records/index.ts";
import { findSetupValue } from "../setup/index.ts";
import { calculateSagPercent } from "./targets.ts";

interface MeasuredSag {
  componentId: string;
  sagPercent: number;
}

/** Air loss, temperature and rider weight make an older measurement unreliable. */
const MAX_MEASUREMENT_AGE_DAYS = 60;

/** Spacers act late in the stroke and hardly change sag. */
function affectsSag({ role, unit }: Adjuster): boolean {
  return unit === "psi" || role === "springRate" || role === "preload";
}

function hasSameSpringValues(
  component: Component,
  leftValues: readonly SetupValue[],
  rightValues: readonly SetupValue[],
): boolean {
  return component.adjusters
    .filter(affectsSag)
    .every(
      ({ name }) =>
        findSetupValue(leftValues, component.id, name) ===
        findSetupValue(rightValues, component.id, name),
    );
}

/** Returns each installed component's latest recent measurement at its current spring setting. */
export function listMeasuredSag(
  records: Pick<BikeRecords, "components" | "setups" | "sagMeasurements">,
  currentValues: readonly SetupValue[],
  now: Date,
): MeasuredSag[] {
  const earliestMeasuredAt = subDays(now, MAX_MEASUREMENT_AGE_DAYS).toISOString();
  const recentMeasurements = records.sagMeasurements
    .filter(({ measuredAt }) => measuredAt >= earliestMeasuredAt)
    .sort((left, right) => compareTimestamps(right.measuredAt, left.measuredAt));

  return listInstalledSuspension(records.components).flatMap((component) => {
    const measurement = recentMeasurements.find(({ componentId, setupId }) => {
      if (componentId !== component.id) return false;
      const setup = records.setups.find(({ id }) => id === setupId);
      return setup !== undefined && hasSameSpringValues(component, setup.values, currentValues);
    });
    const sagPercent = measurement ? calculateSagPercent(component, measurement.sagMm) : null;
    return sagPercent === null ? [] : [{ componentId: component.id, sagPercent }];
  });
}
