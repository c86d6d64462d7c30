import type { ComponentBaseline } from "../baseline/index.ts";
import type { Adjuster, Component, NumberRange, SetupValue } from "../records/index.ts";
import { findAdjusterValue } from "../setup/index.ts";
import { ADJUSTER_RANGE_LIMITS } from "./adjuster-ranges.ts";
import { listComponentSettings, type ComponentSetting } from "./settings.ts";

/** Lists the baseline's settings. Where its spacer count is a guess, the current count stays. */
export function listBaselineSettings(
  component: Component,
  { values, needsSpacerCount }: Pick<ComponentBaseline, "values" | "needsSpacerCount">,
  currentValues: readonly SetupValue[],
): ComponentSetting[] {
  return listComponentSettings(component, values).map((setting) => {
    if (!needsSpacerCount || setting.adjuster.role !== "spacers") return setting;
    const fittedCount = findAdjusterValue(currentValues, component.id, setting.adjuster);
    return { ...setting, value: fittedCount ?? setting.value };
  });
}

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
