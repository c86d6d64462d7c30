import {
  formatAdjusterSetting,
  formatAdjusterValue,
  hasSameCounting,
  hasSameScale,
  isRotaryAdjuster,
} from "../adjusters/index.ts";
import type { Adjuster, NumberRange } from "../records/index.ts";
import { formatCount, type PressureUnit } from "../units/index.ts";

type RotaryUnit = Extract<Adjuster["unit"], "clicks" | "turns">;

/** What a user can enter as an adjuster's count or limits, in stored units. */
export const ADJUSTER_RANGE_LIMITS: Record<Adjuster["unit"], NumberRange> = {
  clicks: { min: 1, max: 60 },
  turns: { min: 0.25, max: 20 },
  positions: { min: 2, max: 8 },
  spacers: { min: 1, max: 12 },
  psi: { min: 10, max: 600 },
  "lbs/in": { min: 100, max: 1000 },
};

const ROTARY_STEPS: Record<RotaryUnit, number> = { clicks: 1, turns: 0.25 };

export function hasSameRange(left: Adjuster, right: Adjuster): boolean {
  return hasSameScale(left, right) && left.min === right.min && left.max === right.max;
}

/** False for preload: its limit is the manufacturer's, and turning it to a stop can bind the coil. */
export function isCountableAdjuster(adjuster: Adjuster): boolean {
  return isRotaryAdjuster(adjuster) && adjuster.role !== "preload";
}

/** Returns the clicks or turns from end to end. */
export function getRotaryCount({ direction, min, max }: Adjuster): number {
  return direction === "from center" ? max - min : max;
}

/** Confirms a dial's range from the clicks or turns that the user counted from end to end. */
export function applyRotaryCount(
  adjuster: Adjuster,
  scale: { unit: RotaryUnit; direction: Adjuster["direction"] },
  count: number,
): Adjuster {
  const step = ROTARY_STEPS[scale.unit];
  const stepCount = Math.floor(count / step);
  const confirmed = { ...adjuster, ...scale, step, positionLabels: null, isEstimate: false };
  if (scale.direction === "from center") {
    const max = Math.ceil(stepCount / 2) * step;
    return { ...confirmed, min: max - stepCount * step, max };
  }
  // A min above 0 leaves out a closed position that locks the damper.
  const min = hasSameCounting(adjuster, scale) ? adjuster.min : 0;
  return { ...confirmed, min, max: stepCount * step };
}

/** Confirms a lever's positions. `positionLabels` are ordered most open first. */
export function applyPositionLabels(adjuster: Adjuster, positionLabels: string[]): Adjuster {
  return {
    ...adjuster,
    unit: "positions",
    direction: "from open",
    min: 0,
    max: positionLabels.length - 1,
    step: 1,
    positionLabels,
    isEstimate: false,
  };
}

/** Confirms the limits of a pressure, a spring rate, preload or spacers, rounded to the adjuster's step. */
export function applyLimits(adjuster: Adjuster, { min, max }: NumberRange): Adjuster {
  const roundToStep = (value: number) => Math.round(value / adjuster.step) * adjuster.step;
  return { ...adjuster, min: roundToStep(min), max: roundToStep(max), isEstimate: false };
}

/** Returns "16 clicks", "−7 to +7", "3 positions", "Up to 6 spacers" or "20 to 120 psi". */
export function formatAdjusterRange(adjuster: Adjuster, pressureUnit: PressureUnit): string {
  const { unit, min, max } = adjuster;
  const minText = formatAdjusterValue(adjuster, min, pressureUnit);
  if (unit === "positions")
    return formatCount(max + 1, adjuster.role === "springRate" ? "grade" : "position");
  if (adjuster.direction === "from center")
    return `${minText} to ${formatAdjusterValue(adjuster, max, pressureUnit)}`;
  if (unit === "clicks") return formatCount(max, "click");
  if (unit === "turns") return formatCount(max, "turn");
  if (unit === "spacers") return `Up to ${formatCount(max, "spacer")}`;
  return `${minText} to ${formatAdjusterSetting(adjuster, max, pressureUnit)}`;
}
