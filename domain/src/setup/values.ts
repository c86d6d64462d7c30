import { readSetupValue, type Adjustment } from "../adjusters/index.ts";
import type {
  Adjuster,
  AdjusterReference,
  BikeRecords,
  Change,
  Component,
  Setup,
  SetupValue,
} from "../records/index.ts";

export function isSameAdjuster(left: AdjusterReference, right: AdjusterReference): boolean {
  return left.componentId === right.componentId && left.adjuster === right.adjuster;
}

export function findSetupValue(
  values: readonly SetupValue[],
  componentId: string,
  adjusterName: string,
): number | undefined {
  return values.find((value) => isSameAdjuster(value, { componentId, adjuster: adjusterName }))
    ?.value;
}

/** Returns the value on the adjuster's current scale, which a correction may have changed since. */
export function findAdjusterValue(
  values: readonly SetupValue[],
  componentId: string,
  adjuster: Adjuster,
): number | undefined {
  const reference = { componentId, adjuster: adjuster.name };
  const setupValue = values.find((value) => isSameAdjuster(value, reference));
  return setupValue && readSetupValue(adjuster, setupValue);
}

/** Returns `values` with each of `replacements` overwriting the value of its adjuster, or added. */
export function mergeSetupValues(
  values: readonly SetupValue[],
  replacements: readonly SetupValue[],
): SetupValue[] {
  const unchangedValues = values.filter(
    (value) => !replacements.some((replacement) => isSameAdjuster(value, replacement)),
  );
  return [...unchangedValues, ...replacements];
}

/** Returns undefined when the change names a component or an adjuster that does not exist. */
export function resolveChange(
  components: readonly Component[],
  change: Pick<Change, "componentId" | "adjuster" | "from" | "to">,
): Adjustment | undefined {
  const component = components.find(({ id }) => id === change.componentId);
  const adjuster = component?.adjusters.find(({ name }) => name === change.adjuster);
  if (!component || !adjuster) return undefined;
  return { component, adjuster, from: change.from, to: change.to };
}

/** Lists the forks, then the shocks, retired ones included. */
export function listSuspension(components: readonly Component[]): Component[] {
  return [
    ...components.filter(({ kind }) => kind === "fork"),
    ...components.filter(({ kind }) => kind === "shock"),
  ];
}

/** Lists the adjusters that have a value in both setups and differ, fork first. */
export function diffSetupValues(
  components: readonly Component[],
  fromValues: readonly SetupValue[],
  toValues: readonly SetupValue[],
): Adjustment[] {
  const adjustments: Adjustment[] = [];
  for (const component of listSuspension(components)) {
    for (const adjuster of component.adjusters) {
      const from = findAdjusterValue(fromValues, component.id, adjuster);
      const to = findAdjusterValue(toValues, component.id, adjuster);
      if (from !== undefined && to !== undefined && from !== to)
        adjustments.push({ component, adjuster, from, to });
    }
  }
  return adjustments;
}

/** Lists what `setup` changed from its parent. A setup without a parent changed nothing. */
export function diffSetupFromParent(
  records: Pick<BikeRecords, "components" | "setups">,
  setup: Setup,
): Adjustment[] {
  const parentSetup = records.setups.find(({ id }) => id === setup.parentSetupId);
  return parentSetup ? diffSetupValues(records.components, parentSetup.values, setup.values) : [];
}
