import type { Adjuster, AdjusterScale } from "../records/index.ts";

/** More or less of what the adjuster controls: damping, air, spring rate or spacers. */
export type ChangeDirection = "increase" | "decrease";

/** Returns the sign of the value change that moves `adjuster` in `direction`. */
function getValueSign(adjuster: AdjusterScale, direction: ChangeDirection): number {
  const increaseSign = adjuster.direction === "from closed" ? -1 : 1;
  return direction === "increase" ? increaseSign : -increaseSign;
}

/** Moves `value` by `amount` units of the adjuster in `direction`. The result is not clamped. */
export function offsetValue(
  adjuster: AdjusterScale,
  value: number,
  direction: ChangeDirection,
  amount: number,
): number {
  return value + getValueSign(adjuster, direction) * amount;
}

/** Returns the value with the least damping or spring. */
export function getOpenValue(adjuster: AdjusterScale): number {
  return adjuster.direction === "from closed" ? adjuster.max : adjuster.min;
}

export function getChangeDirection(adjuster: Adjuster, from: number, to: number): ChangeDirection {
  return Math.sign(to - from) === getValueSign(adjuster, "increase") ? "increase" : "decrease";
}

/** Rounds `value` to a multiple of the adjuster's step, then clamps it to min and max. */
export function clampToRange(adjuster: Adjuster, value: number): number {
  // Adding 0 turns -0 into 0.
  const roundedValue = Math.round(value / adjuster.step) * adjuster.step + 0;
  return Math.min(adjuster.max, Math.max(adjuster.min, roundedValue));
}
