import type { Adjuster, AdjusterScale, SetupValue } from "../records/index.ts";
import { clampToRange, getOpenValue, offsetValue } from "./values.ts";

/** Where a count starts, as a share of the range from open. */
const ORIGIN_FRACTIONS: Record<Adjuster["direction"], number> = {
  "from open": 0,
  "from center": 0.5,
  "from closed": 1,
};

export function hasSameCounting(
  left: Pick<Adjuster, "unit" | "direction">,
  right: Pick<Adjuster, "unit" | "direction">,
): boolean {
  return left.unit === right.unit && left.direction === right.direction;
}

/** True when a value means the same position on both. A corrected min or max changes no meaning. */
export function hasSameScale(left: AdjusterScale, right: AdjusterScale): boolean {
  return (
    hasSameCounting(left, right) && left.positionLabels?.join() === right.positionLabels?.join()
  );
}

function calculateOffsetFromOpen(value: number, scale: AdjusterScale, adjuster: Adjuster): number {
  const span = adjuster.max - adjuster.min;
  // The user counted from the origin, so the count holds even where scale.max was wrong.
  if (scale.unit === adjuster.unit && scale.unit !== "positions")
    return offsetValue(scale, ORIGIN_FRACTIONS[scale.direction] * span, "increase", value);

  const labelIndex = adjuster.positionLabels?.indexOf(scale.positionLabels?.[value] ?? "") ?? -1;
  if (labelIndex >= 0) return labelIndex;
  const fraction =
    Math.abs(value - getOpenValue(scale)) / Math.max(scale.step, scale.max - scale.min);
  return fraction * span;
}

/**
 * Returns the in-range value of `adjuster` for the position that `value` has on `scale`. Between
 * units, the position is a share of the range.
 */
export function convertAdjusterValue(
  value: number,
  scale: AdjusterScale,
  adjuster: Adjuster,
): number {
  if (hasSameScale(scale, adjuster)) return clampToRange(adjuster, value);
  const offset = calculateOffsetFromOpen(value, scale, adjuster);
  return clampToRange(adjuster, offsetValue(adjuster, getOpenValue(adjuster), "increase", offset));
}

/** Returns `corrected` with the previousScales of `original`, and that adjuster's scale if it differs. */
export function retainPreviousScales(original: Adjuster, corrected: Adjuster): Adjuster {
  const { previousScales, unit, direction, min, max, step, positionLabels } = original;
  if (hasSameScale(original, corrected)) return { ...corrected, previousScales };
  const scale = { unit, direction, min, max, step, positionLabels };
  return { ...corrected, previousScales: [...(previousScales ?? []), scale] };
}

/** `value` is on the adjuster's current scale. */
export function buildSetupValue(
  componentId: string,
  adjuster: Adjuster,
  value: number,
): SetupValue {
  const scaleIndex = adjuster.previousScales?.length;
  return { componentId, adjuster: adjuster.name, value, ...(scaleIndex ? { scaleIndex } : {}) };
}

/** Returns a stored value on the adjuster's current scale. */
export function readSetupValue(
  adjuster: Adjuster,
  { value, scaleIndex = 0 }: Pick<SetupValue, "value" | "scaleIndex">,
): number {
  const previousScale = adjuster.previousScales?.[scaleIndex];
  return previousScale ? convertAdjusterValue(value, previousScale, adjuster) : value;
}
