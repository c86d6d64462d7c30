import { clampToRange, convertAdjusterValue } from "@detent/domain/adjusters";
import { listEditableSettings, type ComponentSetting } from "@detent/domain/bikes";
import {
  listInstalledSuspension,
  type Adjuster,
  type BikeRecords,
  type User,
} from "@detent/domain/records";
import { findCurrentSetup, findSetupValue } from "@detent/domain/setup";
import { formatMagnitude, type PressureUnit } from "@detent/domain/units";
import { array, lazy, object } from "yup";

import {
  createNumberInputSchema,
  formatQuantityInput,
  readQuantityInput,
} from "@/components/ui/form/input-schemas";

export interface SettingInput extends ComponentSetting {
  /** Replaces `value` for a pressure, which is typed in the user's unit. */
  pressureInput: string;
  /** The current setup's value when the form opened. */
  storedValue: number | null;
  isRangeEdited: boolean;
}

export interface SetupFormValues {
  settings: SettingInput[];
}

/** An adjuster without a stored value starts at the baseline's, and a pressure starts empty. */
export function buildSetupFormValues(records: BikeRecords, user: User): SetupFormValues {
  const values = findCurrentSetup(records)?.values ?? [];
  const settings = listInstalledSuspension(records.components)
    .flatMap((component) => listEditableSettings(component, values, user))
    .map((setting) => {
      const { componentId, adjuster } = setting;
      const storedValue = findSetupValue(values, componentId, adjuster.name) ?? null;
      const pressureInput =
        adjuster.unit === "psi" ? formatQuantityInput(storedValue, user.unitsPressure) : "";
      return { ...setting, pressureInput, storedValue, isRangeEdited: false };
    });
  return { settings };
}

function createSettingSchema({ unit, min, max }: Adjuster, pressureUnit: PressureUnit) {
  if (unit !== "psi") return object();
  // The limits are rounded as they are displayed, so that a pressure at its limit is valid in bar.
  const convertLimit = (psi: number) => Number(formatMagnitude(psi, pressureUnit));
  return object({
    pressureInput: createNumberInputSchema({
      range: { min: convertLimit(min), max: convertLimit(max) },
      unitLabel: pressureUnit,
      requiredMessage: "Enter what your shock pump shows",
    }),
  });
}

export function createSetupFormSchema(pressureUnit: PressureUnit) {
  return object({
    settings: array(
      lazy(({ adjuster }: SettingInput) => createSettingSchema(adjuster, pressureUnit)),
    ),
  });
}

export function replaceAdjuster(setting: SettingInput, adjuster: Adjuster): SettingInput {
  const value = convertAdjusterValue(setting.value, setting.adjuster, adjuster);
  return { ...setting, adjuster, value, isRangeEdited: true };
}

export function readSettingValue(setting: SettingInput, pressureUnit: PressureUnit): number {
  const { adjuster, pressureInput, storedValue, value } = setting;
  if (adjuster.unit !== "psi") return value;
  return clampToRange(
    adjuster,
    readQuantityInput(pressureInput, pressureUnit, storedValue) ?? value,
  );
}

/** Leaves out untouched settings, so that they never overwrite another device's edit. */
export function listEditedSettings(
  { settings }: SetupFormValues,
  pressureUnit: PressureUnit,
): ComponentSetting[] {
  return settings
    .map((setting) => ({ ...setting, value: readSettingValue(setting, pressureUnit) }))
    .filter(({ value, storedValue, isRangeEdited }) => isRangeEdited || value !== storedValue);
}
