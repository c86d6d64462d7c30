import { clampToRange, isMainSpring, type Adjustment } from "../adjusters/index.ts";
import type { Adjuster, Component, SetupValue } from "../records/index.ts";
import { findSetupValue } from "../setup/index.ts";
import { classifySag } from "./targets.ts";

export type SagCorrection =
  | { kind: "onTarget" }
  /** The current setup has no pressure or spring rate to correct. */
  | { kind: "missingValue" }
  /** The spring is already at the end of its range. */
  | { kind: "atLimit"; adjuster: Adjuster }
  /** `isPartial`: the step limit or the range cut the change short of the target. */
  | { kind: "change"; adjustment: Adjustment; isPartial: boolean; isAtLimit: boolean };

/** Sag is only roughly inverse to stiffness, and a larger step can overshoot. */
const MAX_CORRECTION_FRACTION = 0.15;

function countSteps(adjuster: Adjuster, value: number, sagRatio: number) {
  // A fork coil's value is a grade index, which is not proportional to its rate.
  if (adjuster.unit === "positions") return { requiredStepCount: 1, maxStepCount: 1 };
  const valueInSteps = value / adjuster.step;
  return {
    requiredStepCount: Math.max(1, Math.round(valueInSteps * Math.abs(sagRatio - 1))),
    maxStepCount: Math.max(1, Math.floor(valueInSteps * MAX_CORRECTION_FRACTION)),
  };
}

/** Scales the pressure or spring rate by `sagPercent / targetPercent`, by 15 % at most. */
export function calculateSagCorrection(
  component: Component,
  currentValues: readonly SetupValue[],
  sagPercent: number,
  targetPercent: number,
): SagCorrection {
  const verdict = classifySag(sagPercent, targetPercent);
  if (verdict === "onTarget") return { kind: "onTarget" };

  const adjuster = component.adjusters.find(isMainSpring);
  const from = adjuster && findSetupValue(currentValues, component.id, adjuster.name);
  if (!adjuster || from === undefined) return { kind: "missingValue" };

  const sign = verdict === "tooMuch" ? 1 : -1;
  const { requiredStepCount, maxStepCount } = countSteps(
    adjuster,
    from,
    sagPercent / targetPercent,
  );
  const unclampedValue = from + sign * Math.min(requiredStepCount, maxStepCount) * adjuster.step;
  const to = clampToRange(adjuster, unclampedValue);
  if (Math.sign(to - from) !== sign) return { kind: "atLimit", adjuster };

  const isAtLimit = unclampedValue < adjuster.min || unclampedValue > adjuster.max;
  return {
    kind: "change",
    adjustment: { component, adjuster, from, to },
    isPartial: isAtLimit || requiredStepCount > maxStepCount,
    isAtLimit,
  };
}
