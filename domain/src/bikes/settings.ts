import { clampToRange } from "../adjusters/index.ts";
import { calculateBaseline } from "../baseline/index.ts";
import {
  listInstalledSuspension,
  type BikeRecords,
  type Component,
  type SetupValue,
  type User,
} from "../records/index.ts";
import {
  buildApplySetupPatches,
  findCurrentSetup,
  findSetupValue,
  listAdjusterSettings,
  mergeSetupValues,
  type AdjusterSetting,
} from "../setup/index.ts";
import { buildChangedFieldPatches, type Patch, type PatchContext } from "../sync/index.ts";
import { hasSameScale } from "./adjuster-ranges.ts";
import { buildRescaledUnblockPatches } from "./rescaled-adjusters.ts";

export interface ComponentSetting extends AdjusterSetting {
  componentId: string;
}

const DEFAULT_RIDER_WEIGHT_KG = 80;

/** Lists the component's adjusters that have a value in `values`. */
export function listComponentSettings(
  component: Component,
  values: readonly SetupValue[],
): ComponentSetting[] {
  return listAdjusterSettings(component, values).map((setting) => ({
    ...setting,
    componentId: component.id,
  }));
}

/** Lists every adjuster with an in-range value: that of `values`, or else the calculated baseline's. */
export function listEditableSettings(
  component: Component,
  values: readonly SetupValue[],
  user: User,
): ComponentSetting[] {
  const defaultValues = calculateBaseline({
    riderWeightKg: user.riderWeightKg ?? DEFAULT_RIDER_WEIGHT_KG,
    style: user.style,
    terrain: "mixed",
    components: [component],
  }).flatMap((baseline) => baseline.values);
  return listComponentSettings(component, mergeSetupValues(defaultValues, values)).map(
    (setting) => ({ ...setting, value: clampToRange(setting.adjuster, setting.value) }),
  );
}

/**
 * Lists a replacement for each value of the current setup that is missing, out of range or on
 * another scale once `original` becomes `corrected`. A component that is removed or has no values needs none.
 */
export function listReplacementSettings(
  records: BikeRecords,
  user: User,
  original: Component,
  corrected: Component,
): ComponentSetting[] {
  const settings = listComponentSettings(original, findCurrentSetup(records)?.values ?? []);
  if (settings.length === 0 || original.removedAt !== null) return [];

  const retainedValues = settings
    .filter(({ adjuster }) =>
      corrected.adjusters.some(
        (other) => other.name === adjuster.name && hasSameScale(other, adjuster),
      ),
    )
    .map(convertToSetupValue);
  return listEditableSettings(corrected, retainedValues, user).filter((setting) =>
    isValueChanged(setting, retainedValues),
  );
}

function isValueChanged(setting: ComponentSetting, values: readonly SetupValue[]): boolean {
  return setting.value !== findSetupValue(values, setting.componentId, setting.adjuster.name);
}

export function convertToSetupValue({
  componentId,
  adjuster,
  value,
}: ComponentSetting): SetupValue {
  return { componentId, adjuster: adjuster.name, value };
}

/**
 * Applies a child of the current setup with `settings` on top of its values. Values of removed
 * components and adjusters are left out. A manual setup that changes no value is not created.
 */
export function buildChildSetupPatches(
  records: BikeRecords,
  source: "baseline" | "manual",
  settings: readonly ComponentSetting[],
  context: PatchContext,
): Patch[] {
  const currentValues = findCurrentSetup(records)?.values ?? [];
  if (source === "manual" && !settings.some((setting) => isValueChanged(setting, currentValues)))
    return [];

  const mergedValues = mergeSetupValues(currentValues, settings.map(convertToSetupValue));
  const values = listInstalledSuspension(records.components)
    .flatMap((component) => listComponentSettings(component, mergedValues))
    .map(convertToSetupValue);
  return buildApplySetupPatches(records, { source, values }, context);
}

function replaceAdjusters(component: Component, settings: readonly ComponentSetting[]): Component {
  const adjusters = component.adjusters.map(
    (adjuster) =>
      settings.find(
        (setting) =>
          setting.componentId === component.id && setting.adjuster.name === adjuster.name,
      )?.adjuster ?? adjuster,
  );
  return { ...component, adjusters };
}

/** Stores the ranges that `settings` correct, and applies a child setup with their values. */
export function buildApplySettingsPatches(
  records: BikeRecords,
  source: "baseline" | "manual",
  settings: readonly ComponentSetting[],
  context: PatchContext,
): Patch[] {
  const components = listInstalledSuspension(records.components);
  return [
    ...components.flatMap((component) =>
      buildChangedFieldPatches("component", component, replaceAdjusters(component, settings)),
    ),
    ...buildRescaledUnblockPatches(
      records,
      components.map((component) => replaceAdjusters(component, settings)),
    ),
    ...buildChildSetupPatches(records, source, settings, context),
  ];
}
