import type { Adjuster, NumberRange } from "../records/index.ts";
import { ADJUSTER_RANGE_LIMITS } from "./adjuster-ranges.ts";
import type { ComponentSetting } from "./settings.ts";

/** An estimated max does not limit the count that is already fitted. */
export function getFittedSpacerRange({ min, max, isEstimate }: Adjuster): NumberRange {
  return { min, max: isEstimate ? ADJUSTER_RANGE_LIMITS.spacers.max : max };
}

/** Sets the value to `count`, and raises the adjuster's max to include it. */
export function applyFittedSpacerCount(setting: ComponentSetting, count: number): ComponentSetting {
  const { adjuster } = setting;
  return {
    ...setting,
    value: count,
    adjuster: { ...adjuster, max: Math.max(adjuster.max, count) },
  };
}
