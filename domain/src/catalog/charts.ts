import {
  calculateDistance,
  calculateYearDistance,
  filterByMinimum,
  isInInterval,
} from "./intervals.ts";
import { findCatalogBrand, findCatalogDamper, findCatalogModel } from "./matching.ts";
import type { ChartAxis, ComponentDetails, DampingChart, PressureChart } from "./types.ts";

/** Returns the model's chart for this year and travel, or else the nearest one, preferably sourced. */
export function findPressureChart(details: ComponentDetails): PressureChart | undefined {
  const { year, travelMm } = details;
  const modelName = findCatalogModel(details)?.name;
  let charts =
    findCatalogBrand(details)?.pressureCharts.filter(({ model }) => model === modelName) ?? [];
  charts = filterByMinimum(charts, (chart) => (isInInterval(chart.years, year) ? 0 : 1));
  charts = filterByMinimum(charts, (chart) => (chart.isEstimate ? 1 : 0));
  charts = filterByMinimum(charts, (chart) => calculateYearDistance(chart, year));
  return filterByMinimum(charts, (chart) =>
    travelMm ? calculateDistance(chart.travelMm, travelMm) : 0,
  )[0];
}

/** Returns the chart for this damper, preferably in this model. */
export function findDampingChart(details: ComponentDetails): DampingChart | undefined {
  const modelName = findCatalogModel(details)?.name;
  const damperId = findCatalogDamper(details)?.id;
  const charts = findCatalogBrand(details)?.dampingCharts.filter((chart) =>
    chart.damperId ? chart.damperId === damperId : chart.model === modelName,
  );
  return charts?.find((chart) => chart.model === modelName) ?? charts?.[0];
}

/** Reads the column `outputs` at `input`. Beyond either end of the chart it returns the end value. */
export function readChart(
  { interpolation, inputs }: ChartAxis,
  outputs: number[],
  input: number,
): number {
  const lowerBoundCount = inputs.slice(0, outputs.length).filter((bound) => bound <= input).length;
  const index = Math.max(0, lowerBoundCount - 1);
  const [lowerInput, upperInput] = inputs.slice(index);
  const [lowerOutput, upperOutput] = outputs.slice(index);
  if (lowerInput === undefined || lowerOutput === undefined)
    throw new Error("inputs and outputs must not be empty");
  if (interpolation === "step" || upperInput === undefined || upperOutput === undefined)
    return lowerOutput;

  const fraction = Math.max(0, input - lowerInput) / (upperInput - lowerInput);
  return lowerOutput + fraction * (upperOutput - lowerOutput);
}
