import type { Adjuster, Component, SetupValue } from "../records/index.ts";
import { findAdjusterValue } from "./values.ts";

/** An adjuster with its value in one setup. */
export interface AdjusterSetting {
  adjuster: Adjuster;
  value: number;
}

/** Lists the component's adjusters that have a value, in the component's order. */
export function listAdjusterSettings(
  component: Component,
  values: readonly SetupValue[],
): AdjusterSetting[] {
  return component.adjusters.flatMap((adjuster) => {
    const value = findAdjusterValue(values, component.id, adjuster);
    return value === undefined ? [] : [{ adjuster, value }];
  });
}

/** Returns the air pressure or the coil's spring rate. */
export function findSpringSetting(
  component: Component,
  values: readonly SetupValue[],
): AdjusterSetting | undefined {
  return listAdjusterSettings(component, values).find(
    ({ adjuster }) => adjuster.role === "airPressure" || adjuster.role === "springRate",
  );
}
