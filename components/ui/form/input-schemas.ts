import type { NumberRange } from "@detent/domain/records";
import {
  convertToDisplayUnit,
  convertToStoredUnit,
  formatMagnitude,
  formatNumber,
  parseNumberInput,
  readNumberInput,
  type DisplayUnit,
} from "@detent/domain/units";
import { string } from "yup";

interface NumberInputRules {
  /** In the unit that the user types. */
  range: NumberRange;
  unitLabel?: string;
  /** Makes the field required: its error while it is empty. */
  requiredMessage?: string;
  isInteger?: boolean;
}

/** The decimal reading is rounded to two places, because a third would be ambiguous again. */
function formatAmbiguityError(input: string): string {
  const integerValue = Number(input.normalize("NFKC").replace(/\D/g, ""));
  return `Is that ${integerValue} or ${formatNumber(integerValue / 1000, 2)}? Type it that way`;
}

export function findNumberInputError(input: string, rules: NumberInputRules): string | undefined {
  const parsedInput = parseNumberInput(input);
  switch (parsedInput.kind) {
    case "empty":
      return rules.requiredMessage;
    case "invalid":
      return "Enter a number";
    case "ambiguous":
      return formatAmbiguityError(input);
    case "number": {
      const { min, max } = rules.range;
      if (parsedInput.value < min || parsedInput.value > max)
        return `Enter ${min} to ${max} ${rules.unitLabel ?? ""}`.trim();
      return rules.isInteger && !Number.isInteger(parsedInput.value)
        ? "Enter a whole number"
        : undefined;
    }
  }
}

export function createNumberInputSchema(rules: NumberInputRules) {
  return string().test("number", (input, context) => {
    const message = findNumberInputError(input ?? "", rules);
    return message === undefined || context.createError({ message });
  });
}

/** A length error and not `maxLength`, which would cut pasted text without notice. */
export function createTextInputSchema(maxLength: number) {
  return string().trim().max(maxLength, `Keep it to ${maxLength} characters`);
}

/** Converts a stored range to `unit`, rounded inwards to two decimals for bar and to whole numbers otherwise. */
export function convertRangeToDisplayUnit(range: NumberRange, unit: DisplayUnit): NumberRange {
  const scale = unit === "bar" ? 100 : 1;
  return {
    min: Math.ceil(convertToDisplayUnit(range.min, unit) * scale) / scale,
    max: Math.floor(convertToDisplayUnit(range.max, unit) * scale) / scale,
  };
}

export function formatQuantityInput(storedValue: number | null, unit: DisplayUnit): string {
  return storedValue === null ? "" : formatMagnitude(storedValue, unit);
}

/** Converts validated input to its stored unit. Untouched input returns `initialValue`, so that saving never drifts. */
export function readQuantityInput(
  input: string,
  unit: DisplayUnit,
  initialValue: number | null,
): number | null {
  if (input === formatQuantityInput(initialValue, unit)) return initialValue;
  const displayValue = readNumberInput(input);
  return displayValue === null ? null : convertToStoredUnit(displayValue, unit);
}
