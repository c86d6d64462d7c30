import { expect, it } from "vitest";

import { CATALOG_BRANDS, type CatalogBrand, type PressureChart } from "../catalog/index.ts";
import { readPressurePsi } from "./chart-pressure.ts";
import { estimateForkPressurePsi } from "./uncharted-fork.ts";

const WEIGHTS_LB = [145, 175, 195];

/** Removes the model's charts, and other models' charts that have the same pressures. */
function omitModel(omittedChart: PressureChart): CatalogBrand[] {
  return CATALOG_BRANDS.map((brand) => ({
    ...brand,
    pressureCharts: brand.pressureCharts.filter(
      ({ model, pressuresPsi }) =>
        model !== omittedChart.model && pressuresPsi.join() !== omittedChart.pressuresPsi.join(),
    ),
  }));
}

function listRelativeErrors(brand: CatalogBrand, chart: PressureChart): number[] {
  const travelsMm = brand.models.find(({ name }) => name === chart.model)?.travelsMm;
  if (!travelsMm || chart.isEstimate) return [];
  const fork = {
    brandName: brand.name,
    travelMm: chart.travelMm?.[1] ?? Math.max(...travelsMm),
    hasSecondaryPressure: chart.secondaryPressuresPsi !== undefined,
  };
  return WEIGHTS_LB.map((weightLb) => {
    const estimatedPsi = estimateForkPressurePsi(fork, weightLb, omitModel(chart));
    return Math.abs(estimatedPsi / readPressurePsi(chart, weightLb) - 1);
  });
}

it("has a leave-one-out median error under 8% and a mean error under 13%", () => {
  const errors = CATALOG_BRANDS.flatMap((brand) =>
    brand.pressureCharts.flatMap((chart) => listRelativeErrors(brand, chart)),
  ).sort((left, right) => left - right);

  expect(errors[Math.floor(errors.length / 2)]).toBeLessThan(0.08);
  expect(errors.reduce((sum, error) => sum + error) / errors.length).toBeLessThan(0.13);
});
