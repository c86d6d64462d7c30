import { buildSetupValue, clampToRange, retainPreviousScales } from "../adjusters/index.ts";
import { calculateBaseline } from "../baseline/index.ts";
import {
  listInstalledSuspension,
  type Adjuster,
  type BikeRecords,
  type Component,
  type SetupValue,
  type User,
} from "../records/index.ts";
import {
  buildApplySetupPatches,
  findAdjusterValue,
  findCurrentSetup,
  isSameAdjuster,
  listAdjusterSettings,
  mergeSetupValues,
  type AdjusterSetting,
} from "../setup/index.ts";
import { buildChangedFieldPatches, type Patch, type PatchContext } from "../sync/index.ts";
import type { ComponentFields } from "./fields.ts";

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

/** Returns `original` with `fields`. Each adjuster keeps the scales that its stored values are on. */
export function applyCorrection(original: Component, fields: ComponentFields): Component {
  const adjusters = fields.adjusters.map((adjuster) => {
    const originalAdjuster = original.adjusters.find(({ name }) => name === adjuster.name);
    return originalAdjuster ? retainPreviousScales(originalAdjuster, adjuster) : adjuster;
  });
  return { ...original, ...fields, adjusters };
}

/**
 * Lists a replacement for each value of the current setup that is missing, out of range or on a
 * previous scale of `corrected`. A component that is removed or has no values needs none.
 */
export function listReplacementSettings(
  records: BikeRecords,
  user: User,
  corrected: Component,
): ComponentSetting[] {
  const values = findCurrentSetup(records)?.values ?? [];
  const hasValues = values.some(({ componentId }) => componentId === corrected.id);
  if (!hasValues || corrected.removedAt !== null) return [];
  return listEditableSettings(corrected, values, user).filter((setting) =>
    isValueChanged(convertToSetupValue(setting), values),
  );
}

/** A new scale counts as a change, so that the current setup is always on the current scales. */
function isValueChanged(newValue: SetupValue, values: readonly SetupValue[]): boolean {
  const storedValue = values.find((value) => isSameAdjuster(value, newValue));
  return storedValue?.value !== newValue.value || storedValue.scaleIndex !== newValue.scaleIndex;
}

export function convertToSetupValue(setting: ComponentSetting): SetupValue {
  return buildSetupValue(setting.componentId, setting.adjuster, setting.value);
}

function findSetting(
  settings: readonly ComponentSetting[],
  { id }: Component,
  { name }: Adjuster,
): ComponentSetting | undefined {
  return settings.find(({ componentId, adjuster }) => componentId === id && adjuster.name === name);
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
  const values = listInstalledSuspension(records.components).flatMap((component) =>
    component.adjusters.flatMap((adjuster) => {
      const value =
        findSetting(settings, component, adjuster)?.value ??
        findAdjusterValue(currentValues, component.id, adjuster);
      return value === undefined ? [] : buildSetupValue(component.id, adjuster, value);
    }),
  );
  if (source === "manual" && !values.some((value) => isValueChanged(value, currentValues)))
    return [];
  return buildApplySetupPatches(records, { source, values }, context);
}

function replaceAdjusters(component: Component, settings: readonly ComponentSetting[]): Component {
  const adjusters = component.adjusters.map(
    (adjuster) => findSetting(settings, component, adjuster)?.adjuster ?? adjuster,
  );
  return applyCorrection(component, { ...component, adjusters });
}

/** Stores the ranges that `settings` correct, and applies a child setup with their values. */
export function buildApplySettingsPatches(
  records: BikeRecords,
  source: "baseline" | "manual",
  settings: readonly ComponentSetting[],
  context: PatchContext,
): Patch[] {
  const components = records.components.map((component) => replaceAdjusters(component, settings));
  return [
    ...records.components.flatMap((component) =>
      buildChangedFieldPatches("component", component, replaceAdjusters(component, settings)),
    ),
    ...buildChildSetupPatches({ ...records, components }, source, settings, context),
  ];
}
