import {
  ADJUSTER_RANGE_LIMITS,
  applyLimits,
  applyPositionLabels,
  applyRotaryCount,
  getRotaryCount,
  isCountableAdjuster,
} from "@detent/domain/bikes";
import type { Adjuster } from "@detent/domain/records";
import {
  convertToStoredUnit,
  formatMagnitude,
  readNumberInput,
  type PressureUnit,
} from "@detent/domain/units";
import { lazy, object, string, type AnyObjectSchema } from "yup";

import {
  convertRangeToDisplayUnit,
  createNumberInputSchema,
} from "@/components/ui/form/input-schemas";

export interface RangeFormValues extends Pick<Adjuster, "unit" | "direction"> {
  min: string;
  /** For clicks and turns, the count from end to end. */
  max: string;
  /** Separated by commas or slashes. */
  positionLabels: string;
}

const MAX_POSITION_LABEL_LENGTH = 16;

export function buildRangeFormValues(
  adjuster: Adjuster,
  pressureUnit: PressureUnit,
): RangeFormValues {
  const { unit, direction } = adjuster;
  const formatLimit = (value: number) =>
    unit === "psi" ? formatMagnitude(value, pressureUnit) : String(value);
  // An unknown count starts empty, so that it cannot be confirmed without counting.
  const isLever = unit === "positions";
  const count = adjuster.isEstimate || isLever ? "" : String(getRotaryCount(adjuster));
  return {
    unit,
    direction,
    min: formatLimit(adjuster.min),
    max: isCountableAdjuster(adjuster) || isLever ? count : formatLimit(adjuster.max),
    positionLabels: adjuster.positionLabels?.join(", ") ?? "",
  };
}

function splitPositionLabels(input = ""): string[] {
  // The slash of a fraction such as 1/2 is not a separator.
  return input
    .split(/[,;]|\/(?!\d)/)
    .map((label) => label.trim())
    .filter(Boolean);
}

const { positions: POSITION_COUNT_RANGE } = ADJUSTER_RANGE_LIMITS;
const positionLabelsSchema = string()
  .test(
    "count",
    `Name ${POSITION_COUNT_RANGE.min} to ${POSITION_COUNT_RANGE.max} positions, with commas between them`,
    (input) => {
      const { length } = splitPositionLabels(input);
      return length >= POSITION_COUNT_RANGE.min && length <= POSITION_COUNT_RANGE.max;
    },
  )
  .test("length", `Keep each name to ${MAX_POSITION_LABEL_LENGTH} characters`, (input) =>
    splitPositionLabels(input).every(({ length }) => length <= MAX_POSITION_LABEL_LENGTH),
  );

function createUnitSchema(unit: Adjuster["unit"], pressureUnit: PressureUnit): AnyObjectSchema {
  if (unit === "positions") return object({ positionLabels: positionLabelsSchema });

  const range = ADJUSTER_RANGE_LIMITS[unit];
  const limitSchema = createNumberInputSchema({
    range: unit === "psi" ? convertRangeToDisplayUnit(range, pressureUnit) : range,
    unitLabel: formatUnitLabel(unit, pressureUnit),
    requiredMessage: "Enter a number",
    isInteger: unit === "clicks" || unit === "spacers",
  });
  if (!hasEditableMin(unit)) return object({ max: limitSchema });
  return object({
    min: limitSchema,
    max: limitSchema.test("order", "Enter more than the lowest", (input = "", context) => {
      const { min = "" } = context.parent as Partial<RangeFormValues>;
      return (readNumberInput(input) ?? Infinity) > (readNumberInput(min) ?? 0);
    }),
  });
}

export function createRangeFormSchema(pressureUnit: PressureUnit) {
  return lazy(({ unit }: RangeFormValues) => createUnitSchema(unit, pressureUnit));
}

export function hasEditableMin(unit: Adjuster["unit"]): boolean {
  return unit === "psi" || unit === "lbs/in";
}

export function formatUnitLabel(unit: Adjuster["unit"], pressureUnit: PressureUnit): string {
  if (unit === "psi") return pressureUnit;
  return unit === "lbs/in" ? "lb/in" : unit;
}

/** Returns `adjuster` with the validated range, no longer marked as an estimate. */
export function readRangeFormValues(
  adjuster: Adjuster,
  { unit, direction, ...inputs }: RangeFormValues,
  pressureUnit: PressureUnit,
): Adjuster {
  if (unit === "positions")
    return applyPositionLabels(adjuster, splitPositionLabels(inputs.positionLabels));

  const readLimit = (input: string) => {
    const value = readNumberInput(input) ?? 0;
    return unit === "psi" ? convertToStoredUnit(value, pressureUnit) : value;
  };
  if (unit === "clicks" || unit === "turns")
    return applyRotaryCount(adjuster, { unit, direction }, readLimit(inputs.max));
  return applyLimits(adjuster, { min: readLimit(inputs.min), max: readLimit(inputs.max) });
}
