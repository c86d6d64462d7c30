import type { Component, RidingStyle, SetupValue } from "../records/index.ts";
import { calculateSagCorrection, type SagCorrection } from "./correction.ts";
import { calculateSagPercent, getTargetSagPercent } from "./targets.ts";

/** One measurement, compared with its target. */
export interface SagReading {
  component: Component;
  sagMm: number;
  sagPercent: number;
  targetPercent: number;
  correction: SagCorrection;
}

/** Returns null when the travel or stroke is unknown, or `sagMm` is outside it. */
export function evaluateSag(
  component: Component,
  sagMm: number,
  currentValues: readonly SetupValue[],
  style: RidingStyle,
): SagReading | null {
  const sagPercent = calculateSagPercent(component, sagMm);
  if (sagPercent === null) return null;
  const targetPercent = getTargetSagPercent(component.kind, style);
  const correction = calculateSagCorrection(component, currentValues, sagPercent, targetPercent);
  return { component, sagMm, sagPercent, targetPercent, correction };
}
