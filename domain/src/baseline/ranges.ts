import { clampToRange } from "../adjusters/index.ts";
import type { Adjuster, NumberRange } from "../records/index.ts";

/** How far an advice model may move an estimated pressure or spring rate. */
export const ESTIMATE_TOLERANCE = 0.15;

export function clampNumber(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

export function createToleranceRange(value: number, tolerance: number): NumberRange {
  return { min: value * (1 - tolerance), max: value * (1 + tolerance) };
}

/** Rounds `value` to a step inside `allowedRange`. The adjuster's own range takes precedence. */
export function clampToAllowedRange(
  adjuster: Adjuster,
  value: number,
  allowedRange: NumberRange,
): number {
  const min = Math.ceil(allowedRange.min / adjuster.step) * adjuster.step;
  const max = Math.floor(allowedRange.max / adjuster.step) * adjuster.step;
  return clampToRange(adjuster, clampNumber(value, min <= max ? { min, max } : allowedRange));
}
