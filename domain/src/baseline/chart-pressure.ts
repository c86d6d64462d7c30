import {
  calculateDistance,
  readChart,
  type CatalogBrand,
  type PressureChart,
} from "../catalog/index.ts";
import type { NumberRange } from "../records/index.ts";
import { clampNumber } from "./ranges.ts";

interface UnchartedFork {
  /** The catalogue's name of the brand, when it has one. */
  brandName: string | undefined;
  travelMm: number;
  hasSecondaryPressure: boolean;
}

/** A chart's weight in the average falls by a factor of e for each such difference in travel. */
const TRAVEL_DECAY_MM = 30;
const SAME_BRAND_FACTOR = 10;
const SAME_CHAMBER_COUNT_FACTOR = 5;

export function getWeightRangeLb({ inputs }: PressureChart): NumberRange {
  return { min: Math.min(...inputs), max: Math.max(...inputs) };
}

/** Reads a pressure column. Beyond either end it continues along the column's mean slope. */
export function readPressurePsi(
  chart: PressureChart,
  weightLb: number,
  pressuresPsi = chart.pressuresPsi,
): number {
  const weightRange = getWeightRangeLb(chart);
  const psiPerLb =
    (Math.max(...pressuresPsi) - Math.min(...pressuresPsi)) / (weightRange.max - weightRange.min);
  const excessWeightLb = weightLb - clampNumber(weightLb, weightRange);
  return Math.max(1, readChart(chart, pressuresPsi, weightLb) + psiPerLb * excessWeightLb);
}

function calculateSimilarity(
  fork: UnchartedFork,
  brand: CatalogBrand,
  chart: PressureChart,
): number {
  const travelsMm = brand.models.find(({ name }) => name === chart.model)?.travelsMm;
  // Only forks have travelsMm.
  if (!travelsMm) return 0;

  const travelDistanceMm = calculateDistance(
    chart.travelMm ?? [Math.min(...travelsMm), Math.max(...travelsMm)],
    fork.travelMm,
  );
  const hasSecondaryPressure = chart.secondaryPressuresPsi !== undefined;
  return (
    Math.exp(-travelDistanceMm / TRAVEL_DECAY_MM) *
    (brand.name === fork.brandName ? SAME_BRAND_FACTOR : 1) *
    (hasSecondaryPressure === fork.hasSecondaryPressure ? SAME_CHAMBER_COUNT_FACTOR : 1)
  );
}

/** Returns the geometric mean of the fork charts of `brands`, weighted by similarity to `fork`. */
export function estimateForkPressurePsi(
  fork: UnchartedFork,
  weightLb: number,
  brands: readonly CatalogBrand[],
): number {
  let logPressureSum = 0;
  let similaritySum = 0;
  for (const brand of brands) {
    for (const chart of brand.pressureCharts) {
      const similarity = calculateSimilarity(fork, brand, chart);
      logPressureSum += similarity * Math.log(readPressurePsi(chart, weightLb));
      similaritySum += similarity;
    }
  }
  return Math.exp(logPressureSum / similaritySum);
}
