import {
  ADJUSTER_ROLE_DETAILS,
  convertAdjusterValue,
  getOpenValue,
  isMainSpring,
  offsetValue,
} from "../adjusters/index.ts";
import { findCatalogDamper, findDampingChart, readChart } from "../catalog/index.ts";
import type { Adjuster, AdjusterRole, Component, RidingStyle, Terrain } from "../records/index.ts";
import { convertToDisplayUnit } from "../units/index.ts";
import { clampNumber } from "./ranges.ts";
import type { BaselineContext } from "./types.ts";

// The offsets and fractions here are shares of an adjuster's range: 0 is open and 1 is closed.
const STYLE_COMPRESSION_OFFSETS: Record<RidingStyle, number> = {
  xc: 0.05,
  trail: 0,
  enduro: 0.05,
  downhill: 0.05,
  park: 0.1,
};
const TERRAIN_COMPRESSION_OFFSETS: Record<Terrain, number> = {
  mixed: 0,
  flow: 0.05,
  rocky: -0.05,
  roots: -0.1,
  steep: 0.05,
  jumps: 0.1,
};
const REFERENCE_WEIGHT_KG = 80;
/** FOX's starting points are 3 of 8 and 6 of 16 clicks from open. */
const COMPRESSION_FRACTION = { reference: 0.375, perKg: 0.004 };
/** The rebound charts cross about half of a dial's range over 60 kg. */
const REBOUND_FRACTION = { reference: 0.5, perKg: 0.009 };
/** Leaves room to tune in both directions. */
const FRACTION_RANGE = { min: 0.1, max: 0.9 };

/** Returns clicks from closed for each role that the damper's chart or starting point covers. */
export function findPublishedClicks(
  component: Component,
  riderWeightKg: number,
  springValue: number,
): Map<AdjusterRole, number> {
  const clicksByRole = new Map<AdjusterRole, number>();
  for (const { role, initialValue } of findCatalogDamper(component)?.adjusters ?? []) {
    if (initialValue !== undefined) clicksByRole.set(role, initialValue);
  }

  const chart = findDampingChart(component);
  if (!chart) return clicksByRole;
  const isIndexedByWeight = chart.indexedBy === "weightLb";
  if (!isIndexedByWeight && chart.indexedBy !== component.adjusters.find(isMainSpring)?.role)
    return clicksByRole;

  const input = isIndexedByWeight ? convertToDisplayUnit(riderWeightKg, "lb") : springValue;
  for (const { role } of component.adjusters) {
    const clicks = chart.clicks[role];
    if (clicks) clicksByRole.set(role, readChart(chart, clicks, input));
  }
  return clicksByRole;
}

function addDamping(adjuster: Adjuster, value: number, fraction: number): number {
  return offsetValue(adjuster, value, "increase", fraction * (adjuster.max - adjuster.min));
}

function estimateFromWeight(
  adjuster: Adjuster,
  isCompression: boolean,
  riderWeightKg: number,
): number {
  const { reference, perKg } = isCompression ? COMPRESSION_FRACTION : REBOUND_FRACTION;
  const referenceFraction = adjuster.direction === "from center" ? 0.5 : reference;
  const fraction = referenceFraction + perKg * (riderWeightKg - REFERENCE_WEIGHT_KG);
  return addDamping(adjuster, getOpenValue(adjuster), clampNumber(fraction, FRACTION_RANGE));
}

/** Returns the unrounded value of a dial or lever. Every lever but a rebound lever starts open. */
export function calculateDampingValue(
  adjuster: Adjuster,
  publishedClicks: number | undefined,
  context: BaselineContext,
): number {
  const { group } = ADJUSTER_ROLE_DETAILS[adjuster.role];
  if (adjuster.role === "climbSwitch" || (adjuster.unit === "positions" && group !== "rebound"))
    return adjuster.min;

  const isCompression = group === "compression";
  const value =
    publishedClicks !== undefined && adjuster.unit === "clicks"
      ? convertAdjusterValue(publishedClicks, { ...adjuster, direction: "from closed" }, adjuster)
      : estimateFromWeight(adjuster, isCompression, context.riderWeightKg);
  if (!isCompression) return value;

  const offset =
    STYLE_COMPRESSION_OFFSETS[context.style] + TERRAIN_COMPRESSION_OFFSETS[context.terrain];
  return addDamping(adjuster, value, offset);
}
