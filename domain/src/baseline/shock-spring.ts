import { findCatalogModel, findPressureChart } from "../catalog/index.ts";
import type { Adjuster, Component } from "../records/index.ts";
import { getTargetSagPercent } from "../sag/index.ts";
import { convertToDisplayUnit } from "../units/index.ts";
import { readPressurePsi } from "./chart-pressure.ts";
import { clampNumber, createToleranceRange, ESTIMATE_TOLERANCE } from "./ranges.ts";
import type { BaselineContext, SpringTarget } from "./types.ts";

/** A manufacturer's starting pressure is assumed to give trail sag at this leverage ratio. */
const REFERENCE_LEVERAGE_RATIO = 2.5;
/** A ratio outside this range is more likely a mistyped travel or stroke than a real frame. */
const LEVERAGE_RATIO_RANGE = { min: 1.8, max: 3.5 };
const DEFAULT_STROKE_MM = 60;
const REAR_WEIGHT_FRACTION = 0.65;
const MM_PER_INCH = 25.4;

function calculatePressurePsi(
  shock: Component,
  weightLb: number,
  leverageRatio: number,
  sagPercent: number,
): number {
  const chart = findPressureChart(shock);
  const startingPressurePsi = chart
    ? readPressurePsi(chart, weightLb)
    : (findCatalogModel(shock)?.psiPerLb ?? 1) * weightLb;
  const sagFactor = getTargetSagPercent("shock", "trail") / sagPercent;
  return startingPressurePsi * (leverageRatio / REFERENCE_LEVERAGE_RATIO) * sagFactor;
}

/** Returns lb/in: the force on the spring over its compression at sag. */
function calculateSpringRate(
  shock: Component,
  weightLb: number,
  leverageRatio: number,
  sagPercent: number,
): number {
  const sagInches = ((shock.strokeMm ?? DEFAULT_STROKE_MM) / MM_PER_INCH) * (sagPercent / 100);
  return (weightLb * REAR_WEIGHT_FRACTION * leverageRatio) / sagInches;
}

export function calculateShockSpring(
  shock: Component,
  adjuster: Adjuster,
  context: BaselineContext,
): SpringTarget {
  const { travelMm, strokeMm } = shock;
  const isFrameKnown = travelMm !== null && strokeMm !== null;
  const leverageRatio = isFrameKnown
    ? clampNumber(travelMm / strokeMm, LEVERAGE_RATIO_RANGE)
    : REFERENCE_LEVERAGE_RATIO;
  const weightLb = convertToDisplayUnit(context.riderWeightKg, "lb");
  const sagPercent = getTargetSagPercent("shock", context.style);

  const calculateValue =
    adjuster.role === "springRate" ? calculateSpringRate : calculatePressurePsi;
  const value = calculateValue(shock, weightLb, leverageRatio, sagPercent);
  return {
    value,
    allowedRange: createToleranceRange(value, ESTIMATE_TOLERANCE),
    basis: { kind: isFrameKnown ? "frame" : "riderWeight" },
  };
}
