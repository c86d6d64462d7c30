import { readChart, type PressureChart } from "../catalog/index.ts";
import type { NumberRange } from "../records/index.ts";
import { clampNumber } from "./ranges.ts";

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
