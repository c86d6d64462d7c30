import { clampToRange } from "../adjusters/index.ts";
import type { Adjuster } from "../records/index.ts";

interface StepSize {
  pressureFraction: number;
  springRateStepCount: number;
  /** For clicks and turns: the share of the adjuster's range, up to maxRotaryStepCount. */
  rangeFraction: number;
  maxRotaryStepCount: number;
}

const STEP_SIZES = {
  minimum: { pressureFraction: 0, springRateStepCount: 1, rangeFraction: 0, maxRotaryStepCount: 1 },
  default: {
    pressureFraction: 0.06,
    springRateStepCount: 1,
    rangeFraction: 0.14,
    maxRotaryStepCount: 2,
  },
  maximum: {
    pressureFraction: 0.1,
    springRateStepCount: 2,
    rangeFraction: 0.25,
    maxRotaryStepCount: 3,
  },
} satisfies Record<string, StepSize>;
export type StepSizeName = keyof typeof STEP_SIZES;

const MAX_SPRING_RATE_CHANGE = 50;

function countSteps(adjuster: Adjuster, from: number, size: StepSize): number {
  switch (adjuster.unit) {
    case "psi":
      return Math.floor((from * size.pressureFraction) / adjuster.step);
    case "lbs/in":
      return Math.min(size.springRateStepCount, Math.floor(MAX_SPRING_RATE_CHANGE / adjuster.step));
    case "clicks":
    case "turns": {
      const rangeStepCount = (adjuster.max - adjuster.min) / adjuster.step;
      return Math.min(size.maxRotaryStepCount, Math.round(rangeStepCount * size.rangeFraction));
    }
    case "spacers":
    case "positions":
      return 1;
  }
}

/** Returns the size of one tune's change in the adjuster's unit. It is at least `adjuster.step`. */
export function calculateStep(adjuster: Adjuster, from: number, sizeName: StepSizeName): number {
  return Math.max(1, countSteps(adjuster, from, STEP_SIZES[sizeName])) * adjuster.step;
}

/**
 * Returns the valid value nearest to `to` that is within the maximum step of `from`. Returns `from`
 * when there is none in the requested direction, which includes a `from` far outside the range.
 */
export function limitChange(adjuster: Adjuster, from: number, to: number): number {
  const maxStep = calculateStep(adjuster, from, "maximum");
  const lowerBound = Math.ceil((from - maxStep) / adjuster.step) * adjuster.step;
  const upperBound = Math.floor((from + maxStep) / adjuster.step) * adjuster.step;
  const value = clampToRange(adjuster, Math.min(upperBound, Math.max(lowerBound, to)));
  const isValid =
    Math.sign(value - from) === Math.sign(to - from) && Math.abs(value - from) <= maxStep;
  return isValid ? value : from;
}
