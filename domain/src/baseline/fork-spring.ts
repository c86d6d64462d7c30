import {
  CATALOG_BRANDS,
  findCatalogBrand,
  findCatalogModel,
  findPressureChart,
  isInInterval,
  type PressureChart,
} from "../catalog/index.ts";
import type { Adjuster, Component, NumberRange, RidingStyle, Terrain } from "../records/index.ts";
import { convertToDisplayUnit } from "../units/index.ts";
import { getWeightRangeLb, readPressurePsi } from "./chart-pressure.ts";
import { clampNumber, createToleranceRange, ESTIMATE_TOLERANCE } from "./ranges.ts";
import type { BaselineBasis, BaselineContext, SpringTarget } from "./types.ts";
import { estimateForkPressurePsi } from "./uncharted-fork.ts";

/** Fractions of the chart pressure. The style offsets follow the sag targets. */
const STYLE_PRESSURE_OFFSETS: Record<RidingStyle, number> = {
  xc: 0.03,
  trail: 0,
  enduro: 0,
  downhill: -0.03,
  park: 0.03,
};
const TERRAIN_PRESSURE_OFFSETS: Record<Terrain, number> = {
  mixed: 0,
  flow: 0.01,
  rocky: -0.01,
  roots: -0.02,
  steep: 0.03,
  jumps: 0.03,
};
const CHART_TOLERANCE = 0.05;

/** Charts print 120 lb as 54 kg, which is 119 lb. */
const WEIGHT_TOLERANCE_LB = 1;
const DEFAULT_TRAVEL_MM = 140;
/** The ratio in the EXT and Manitou charts. */
const DEFAULT_SECONDARY_PRESSURE_RATIO = 1.5;
/** The estimated rider weights at which the Soft, Medium, Firm and Extra firm coils start. */
const COIL_GRADE_THRESHOLDS_KG = [54, 68, 82, 96];

function classifyChart(
  chart: PressureChart,
  brand: string,
  fork: Component,
  weightLb: number,
): BaselineBasis {
  if (chart.isEstimate) return { kind: "unverifiedChart" };
  if (chart.years && !isInInterval(chart.years, fork.year)) {
    const [firstYear, lastYear] = chart.years;
    const isOlderThanChart = fork.year !== null && fork.year < firstYear;
    return {
      kind: "otherYearChart",
      brand,
      year: isOlderThanChart ? firstYear : (lastYear ?? firstYear),
    };
  }
  if (!isInInterval(chart.travelMm, fork.travelMm)) return { kind: "otherTravelChart", brand };

  const excessWeightLb = Math.abs(weightLb - clampNumber(weightLb, getWeightRangeLb(chart)));
  return { kind: excessWeightLb > WEIGHT_TOLERANCE_LB ? "extrapolatedChart" : "chart", brand };
}

/** Returns the pressure for trail style on mixed terrain. */
function calculateNeutralPressure(
  fork: Component,
  weightLb: number,
): Pick<SpringTarget, "value" | "basis"> {
  const brandName = findCatalogBrand(fork)?.name;
  const chart = findPressureChart(fork);
  if (chart && brandName)
    return {
      value: readPressurePsi(chart, weightLb),
      basis: classifyChart(chart, brandName, fork, weightLb),
    };

  const psiPerLb = findCatalogModel(fork)?.psiPerLb;
  if (psiPerLb) return { value: psiPerLb * weightLb, basis: { kind: "riderWeight" } };

  const unchartedFork = {
    brandName,
    travelMm: fork.travelMm ?? DEFAULT_TRAVEL_MM,
    hasSecondaryPressure: fork.adjusters.some(({ role }) => role === "secondaryPressure"),
  };
  return {
    value: estimateForkPressurePsi(unchartedFork, weightLb, CATALOG_BRANDS),
    basis: { kind: "similarForks" },
  };
}

function calculateAllowedRange(
  neutralPsi: number,
  basis: BaselineBasis,
  { style, terrain }: BaselineContext,
): NumberRange {
  if (basis.kind !== "chart") return createToleranceRange(neutralPsi, ESTIMATE_TOLERANCE);
  if (style === "trail" && terrain === "mixed") return { min: neutralPsi, max: neutralPsi };

  // An interpolated pressure has decimals. CHART_TOLERANCE also applies to its whole-psi figure.
  const roundedPsi = Math.round(neutralPsi);
  return {
    min: Math.max(neutralPsi, roundedPsi) * (1 - CHART_TOLERANCE),
    max: Math.min(neutralPsi, roundedPsi) * (1 + CHART_TOLERANCE),
  };
}

export function calculateForkSpring(
  fork: Component,
  adjuster: Adjuster,
  context: BaselineContext,
): SpringTarget {
  if (adjuster.role === "springRate") {
    const gradeIndex = COIL_GRADE_THRESHOLDS_KG.filter((kg) => kg <= context.riderWeightKg).length;
    return {
      value: gradeIndex,
      allowedRange: { min: gradeIndex, max: gradeIndex },
      basis: { kind: "riderWeight" },
    };
  }

  const { value, basis } = calculateNeutralPressure(
    fork,
    convertToDisplayUnit(context.riderWeightKg, "lb"),
  );
  const offset = STYLE_PRESSURE_OFFSETS[context.style] + TERRAIN_PRESSURE_OFFSETS[context.terrain];
  return {
    value: clampNumber(value * (1 + offset), createToleranceRange(value, CHART_TOLERANCE)),
    allowedRange: calculateAllowedRange(value, basis, context),
    basis,
  };
}

/** Returns second chamber pressure over main pressure, from the model's chart or else the brand's. */
export function calculateSecondaryPressureRatio(
  component: Component,
  riderWeightKg: number,
): number {
  const chart = findPressureChart(component) ?? findCatalogBrand(component)?.pressureCharts[0];
  if (!chart?.secondaryPressuresPsi) return DEFAULT_SECONDARY_PRESSURE_RATIO;
  const weightLb = clampNumber(convertToDisplayUnit(riderWeightKg, "lb"), getWeightRangeLb(chart));
  return (
    readPressurePsi(chart, weightLb, chart.secondaryPressuresPsi) / readPressurePsi(chart, weightLb)
  );
}
