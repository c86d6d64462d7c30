import { calculateDistance, type CatalogBrand } from "../catalog/index.ts";
import { readPressurePsi } from "./chart-pressure.ts";

interface UnchartedFork {
  /** The catalogue's name of the brand, when it has one. */
  brandName: string | undefined;
  travelMm: number;
  hasSecondaryPressure: boolean;
}

interface PressureSample {
  pressurePsi: number;
  similarity: number;
}

// These constants are tuned on the leave-one-out error that uncharted-fork.test.ts measures.
const TRAVEL_DECAY_MM = 30;
const SAME_BRAND_FACTOR = 10;
const SAME_CHAMBER_COUNT_FACTOR = 20;

function listPressureSamples(
  brand: CatalogBrand,
  fork: UnchartedFork,
  weightLb: number,
): PressureSample[] {
  return brand.pressureCharts.flatMap((chart) => {
    const travelsMm = brand.models.find(({ name }) => name === chart.model)?.travelsMm;
    // Only forks have travelsMm.
    if (!travelsMm) return [];

    const minTravelMm = chart.travelMm?.[0] ?? Math.min(...travelsMm);
    const maxTravelMm = chart.travelMm?.[1] ?? Math.max(...travelsMm);
    const hasSecondaryPressure = chart.secondaryPressuresPsi !== undefined;
    return {
      // A shorter fork needs more pressure for the same sag percentage.
      pressurePsi: readPressurePsi(chart, weightLb) * Math.sqrt(maxTravelMm / fork.travelMm),
      similarity:
        Math.exp(-calculateDistance([minTravelMm, maxTravelMm], fork.travelMm) / TRAVEL_DECAY_MM) *
        (brand.name === fork.brandName ? SAME_BRAND_FACTOR : 1) *
        (hasSecondaryPressure === fork.hasSecondaryPressure ? SAME_CHAMBER_COUNT_FACTOR : 1),
    };
  });
}

/** Returns the median pressure in the fork charts of `brands`, weighted by similarity to `fork`. */
export function estimateForkPressurePsi(
  fork: UnchartedFork,
  weightLb: number,
  brands: readonly CatalogBrand[],
): number {
  const samples = brands
    .flatMap((brand) => listPressureSamples(brand, fork, weightLb))
    .sort((left, right) => left.pressurePsi - right.pressurePsi);

  let remainingSimilarity = samples.reduce((sum, { similarity }) => sum + similarity, 0) / 2;
  for (const { pressurePsi, similarity } of samples) {
    remainingSimilarity -= similarity;
    if (remainingSimilarity <= 0) return pressurePsi;
  }
  throw new Error("brands must contain a fork pressure chart");
}
