import { COMPONENT_KIND_LABELS, type Adjuster, type Component } from "../records/index.ts";
import { formatCount, formatQuantity, type PressureUnit } from "../units/index.ts";
import { formatAdjusterSetting, formatAdjusterValue, lowercaseFirstWord } from "./formatting.ts";
import { ADJUSTER_ROLE_DETAILS } from "./roles.ts";
import { getChangeDirection } from "./values.ts";

/** A change of one adjuster, with its component and adjuster resolved. */
export interface Adjustment {
  component: Component;
  adjuster: Adjuster;
  from: number;
  to: number;
}

export function isRotaryAdjuster(adjuster: Adjuster): boolean {
  return adjuster.unit === "clicks" || adjuster.unit === "turns";
}

/** Rotation as seen when facing the adjuster. Clockwise closes it. */
export function getRotation({ adjuster, from, to }: Adjustment): "clockwise" | "anticlockwise" {
  return getChangeDirection(adjuster, from, to) === "increase" ? "clockwise" : "anticlockwise";
}

function formatPhysicalAction(adjustment: Adjustment, pressureUnit: PressureUnit): string {
  const { adjuster, from, to } = adjustment;
  const amount = Math.abs(to - from);
  switch (adjuster.unit) {
    case "clicks":
      return `${formatCount(amount, "click")} ${getRotation(adjustment)}`;
    case "turns":
      return `${formatCount(amount, "turn")} ${getRotation(adjustment)}`;
    case "psi":
      return `${to > from ? "Pump up" : "Let air out"} to ${formatQuantity(to, pressureUnit)}`;
    case "spacers":
      return `${to > from ? "Add" : "Remove"} ${formatCount(amount, "spacer")}`;
    case "lbs/in":
      return `Fit a ${formatAdjusterSetting(adjuster, to, pressureUnit)} spring`;
    case "positions": {
      const positionLabel = formatAdjusterValue(adjuster, to, pressureUnit);
      return adjuster.role === "springRate"
        ? `Fit the ${positionLabel} spring`
        : `Move it to ${positionLabel}`;
    }
  }
}

/** Returns the physical action and its effect: "2 clicks anticlockwise, softer". */
export function formatInstruction(adjustment: Adjustment, pressureUnit: PressureUnit): string {
  const { adjuster, from, to } = adjustment;
  const effect =
    ADJUSTER_ROLE_DETAILS[adjuster.role].effects[getChangeDirection(adjuster, from, to)];
  return `${formatPhysicalAction(adjustment, pressureUnit)}, ${effect}`;
}

/** Returns the warning that every spacer change carries, or null for other adjusters. */
export function getSafetyWarning({ adjuster, from, to }: Adjustment): string | null {
  if (adjuster.unit !== "spacers") return null;
  const releaseAirWarning = "Release all the air before you open it.";
  if (to > from && adjuster.isEstimate)
    return `${releaseAirWarning} Check the maker’s spacer limit first.`;
  return releaseAirWarning;
}

/** Returns a one-line summary: "Fork HSC 5 → 7" or "Fork 93 → 88 psi". */
export function formatAdjustmentSummary(
  adjustment: Adjustment,
  pressureUnit: PressureUnit,
): string {
  const { component, adjuster, from, to } = adjustment;
  const kindLabel = COMPONENT_KIND_LABELS[component.kind];
  const fromText = formatAdjusterValue(adjuster, from, pressureUnit);
  const toText = isRotaryAdjuster(adjuster)
    ? formatAdjusterValue(adjuster, to, pressureUnit)
    : formatAdjusterSetting(adjuster, to, pressureUnit);

  const isNamedByUnit = ["airPressure", "springRate", "spacers"].includes(adjuster.role);
  if (isNamedByUnit) return `${kindLabel} ${fromText} → ${toText}`;
  return `${kindLabel} ${lowercaseFirstWord(adjuster.name)} ${fromText} → ${toText}`;
}
