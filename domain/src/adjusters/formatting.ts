import { COMPONENT_KIND_LABELS, type Adjuster, type Component } from "../records/index.ts";
import { formatMagnitude, formatNumber, type PressureUnit } from "../units/index.ts";
import { ADJUSTER_ROLE_DETAILS } from "./roles.ts";

const ABBREVIATED_NAMES = ["LSC", "HSC", "LSR", "HSR", "HBO"];

/** Spells out an abbreviated name: "High-speed compression" for "HSC". */
export function formatAdjusterTitle(adjuster: Adjuster): string {
  return ABBREVIATED_NAMES.includes(adjuster.name)
    ? ADJUSTER_ROLE_DETAILS[adjuster.role].title
    : adjuster.name;
}

/** Returns "Fork high-speed compression". */
export function formatAdjusterLabel({ kind }: Component, adjuster: Adjuster): string {
  return `${COMPONENT_KIND_LABELS[kind]} ${lowercaseFirstWord(formatAdjusterTitle(adjuster))}`;
}

/** Formats a value without its unit: "7", "+2", "5.93" or "Firm". */
export function formatAdjusterValue(
  adjuster: Adjuster,
  value: number,
  pressureUnit: PressureUnit,
): string {
  if (adjuster.unit === "psi") return formatMagnitude(value, pressureUnit);
  if (adjuster.unit === "positions") return adjuster.positionLabels?.[value] ?? String(value + 1);

  const magnitude = formatNumber(Math.abs(value), 2);
  if (value < 0) return `−${magnitude}`;
  return adjuster.direction === "from center" && value > 0 ? `+${magnitude}` : magnitude;
}

/** Returns where a dial's count starts: "from closed". */
export function formatCountingOrigin({ role, direction }: Adjuster): string {
  if (role === "preload") return "from zero";
  return direction === "from center" ? "from centre" : direction;
}

/** Returns the text that follows a value: "psi", "from closed", "turns from open", or "" for a lever. */
export function formatAdjusterUnit(
  adjuster: Adjuster,
  value: number,
  pressureUnit: PressureUnit,
): string {
  const origin = formatCountingOrigin(adjuster);
  switch (adjuster.unit) {
    case "psi":
      return pressureUnit;
    case "lbs/in":
      return "lb/in";
    case "spacers":
      return value === 1 ? "spacer" : "spacers";
    case "clicks":
      return origin;
    case "turns":
      return `${value === 1 ? "turn" : "turns"} ${origin}`;
    case "positions":
      return adjuster.role === "springRate" ? "spring" : "";
  }
}

/** Formats a value with its unit: "7 from closed", "86 psi" or "Firm". */
export function formatAdjusterSetting(
  adjuster: Adjuster,
  value: number,
  pressureUnit: PressureUnit,
): string {
  const unit = formatAdjusterUnit(adjuster, value, pressureUnit);
  return `${formatAdjusterValue(adjuster, value, pressureUnit)} ${unit}`.trim();
}

/** Prepares a name for the middle of a sentence. An abbreviation such as "HSC" stays as it is. */
export function lowercaseFirstWord(name: string): string {
  return name.replace(/^[A-Z](?=[a-z])/, (firstLetter) => firstLetter.toLowerCase());
}
