import type { User } from "../records/index.ts";

export type PressureUnit = User["unitsPressure"];
export type WeightUnit = User["unitsWeight"];
export type DistanceUnit = User["unitsDistance"];
export type DisplayUnit = PressureUnit | WeightUnit | DistanceUnit | "m" | "ft";

export const ELEVATION_UNITS: Record<DistanceUnit, DisplayUnit> = { km: "m", mi: "ft" };

/** `factor` is the size of the unit in its stored unit: psi, kg or metres. */
const DISPLAY_UNITS: Record<DisplayUnit, { factor: number; decimalCount: number }> = {
  psi: { factor: 1, decimalCount: 0 },
  // One decimal would show both 82 and 83 psi as 5.7 bar.
  bar: { factor: 14.503_773_8, decimalCount: 2 },
  kg: { factor: 1, decimalCount: 1 },
  lb: { factor: 0.453_592_37, decimalCount: 1 },
  km: { factor: 1000, decimalCount: 1 },
  mi: { factor: 1609.344, decimalCount: 1 },
  m: { factor: 1, decimalCount: 0 },
  ft: { factor: 0.3048, decimalCount: 0 },
};

export function convertToStoredUnit(displayValue: number, unit: DisplayUnit): number {
  return displayValue * DISPLAY_UNITS[unit].factor;
}

export function convertToDisplayUnit(storedValue: number, unit: DisplayUnit): number {
  return storedValue / DISPLAY_UNITS[unit].factor;
}

/** Rounds to at most `decimalCount` decimals, without trailing zeros. */
export function formatNumber(value: number, decimalCount: number): string {
  return String(Number(value.toFixed(decimalCount)));
}

/** Converts a stored value and formats it without its unit: "5.93". */
export function formatMagnitude(storedValue: number, unit: DisplayUnit): string {
  const displayValue = convertToDisplayUnit(storedValue, unit);
  const { decimalCount } = DISPLAY_UNITS[unit];
  return unit === "bar"
    ? displayValue.toFixed(decimalCount)
    : formatNumber(displayValue, decimalCount);
}

/** Converts a stored value and formats it with its unit: "5.93 bar". */
export function formatQuantity(storedValue: number, unit: DisplayUnit): string {
  return `${formatMagnitude(storedValue, unit)} ${unit}`;
}

/** Returns "1 click" or "2 clicks". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count, 2)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** Returns "1 h 30 min", "2 h" or "45 min". */
export function formatDuration(durationSec: number): string {
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
