import { describe, expect, it } from "vitest";

import { buildFork } from "@/test/builders/suspension";

import { componentSchema } from "../records/index.ts";
import {
  buildAdjusters,
  CATALOG_BRANDS,
  findCatalogDamper,
  findCatalogModel,
  findPressureChart,
} from "./index.ts";

function sortAscending(values: Iterable<number>): number[] {
  return [...values].sort((left, right) => left - right);
}

it("has 14 brands, at least 85 dampers and at least 100 models", () => {
  const modelNames = CATALOG_BRANDS.flatMap(({ models }) => [
    ...new Set(models.map(({ name }) => name)),
  ]);

  expect(CATALOG_BRANDS).toHaveLength(14);
  expect(CATALOG_BRANDS.flatMap(({ dampers }) => dampers).length).toBeGreaterThanOrEqual(85);
  expect(modelNames.length).toBeGreaterThanOrEqual(100);
});

describe.each(CATALOG_BRANDS)(
  "$name",
  ({ name: brand, models, dampers, pressureCharts, dampingCharts }) => {
    const damperIds = dampers.map(({ id }) => id);

    it("has unique damper ids", () => {
      expect(damperIds).toEqual([...new Set(damperIds)]);
    });

    it("references only its own dampers and models", () => {
      const referencedDamperIds = [
        ...models.flatMap((model) => model.damperIds),
        ...dampingCharts.flatMap((chart) => chart.damperId ?? []),
      ];
      const referencedModelNames = [...pressureCharts, ...dampingCharts].flatMap(
        (chart) => chart.model ?? [],
      );

      expect(damperIds).toEqual(expect.arrayContaining(referencedDamperIds));
      expect(models.map(({ name }) => name)).toEqual(expect.arrayContaining(referencedModelNames));
    });

    it("cites a source for every sourced row", () => {
      const rows = [...models, ...dampers, ...pressureCharts, ...dampingCharts];

      expect(
        rows.filter((row) => row.sourceType !== "unsourced" && row.sources.length === 0),
      ).toEqual([]);
    });

    it("flags every unsourced chart and range as an estimate", () => {
      const unsourcedRows = [
        ...pressureCharts.filter(({ sourceType }) => sourceType === "unsourced"),
        ...dampers
          .filter(({ sourceType }) => sourceType === "unsourced")
          .flatMap(({ adjusters }) =>
            adjusters.filter(({ count, positions }) => count ?? positions),
          ),
      ];

      expect(unsourcedRows.filter(({ isEstimate }) => !isEstimate)).toEqual([]);
    });

    it.each(models)("resolves $name $years and its dampers from their names", (model) => {
      const details = { kind: model.kind, brand, model: model.name, year: model.years?.[0] };
      const modelDampers = dampers.filter(({ id }) => model.damperIds.includes(id));

      const resolvedDampers = modelDampers.map(({ name, years }) => {
        const year = Math.max(details.year ?? 0, years?.[0] ?? 0);
        return findCatalogDamper({ ...details, year, damper: name });
      });

      expect(findCatalogModel(details)).toBe(model);
      expect(resolvedDampers).toEqual(modelDampers);
    });

    it.each(models)(
      "builds valid components for $name $years",
      ({ kind, name, years, travelsMm = [150], springTypes }) => {
        const components = springTypes
          .flatMap((springType) =>
            travelsMm.map((travelMm) => ({
              kind,
              brand,
              model: name,
              year: years?.[0] ?? null,
              travelMm,
              springType,
            })),
          )
          .map((details) => buildFork({ ...details, adjusters: buildAdjusters(details) }));

        expect(
          components.filter(
            (component) => !componentSchema.isValidSync(component, { strict: true }),
          ),
        ).toEqual([]);
      },
    );

    it.each(dampers)("builds valid adjusters with distinct roles and names for $id", (damper) => {
      const adjusters = buildAdjusters({
        kind: damper.kind,
        brand,
        model: models.find((model) => model.damperIds.includes(damper.id))?.name ?? "",
        year: damper.years?.[0],
        damper: damper.name,
      });

      expect(() =>
        componentSchema.validateSync(buildFork({ adjusters }), { strict: true }),
      ).not.toThrow();
      expect(adjusters.slice(-damper.adjusters.length).map(({ name }) => name)).toEqual(
        damper.adjusters.map(({ name }) => name),
      );
      expect(new Set(adjusters.map(({ name }) => name)).size).toBe(adjusters.length);
      expect(new Set(adjusters.map(({ role }) => role)).size).toBe(adjusters.length);
      expect(
        adjusters.filter(
          ({ min, max, step }) => min >= max || min % step !== 0 || max % step !== 0,
        ),
      ).toEqual([]);
    });

    it.each(pressureCharts)(
      "has pressures that rise with weight for $model $years $travelMm",
      (chart) => {
        const outputCount = chart.inputs.length - (chart.interpolation === "step" ? 1 : 0);

        expect(chart.inputs).toEqual(sortAscending(new Set(chart.inputs)));
        for (const pressuresPsi of [
          chart.pressuresPsi,
          chart.secondaryPressuresPsi ?? chart.pressuresPsi,
        ]) {
          expect(pressuresPsi).toEqual(sortAscending(new Set(pressuresPsi)));
          expect(pressuresPsi).toHaveLength(outputCount);
        }
      },
    );

    it.each(pressureCharts)(
      "selects the chart for $model $years $travelMm, within the maximum pressure",
      (chart) => {
        const kind = models.find(({ name }) => name === chart.model)?.kind ?? "fork";
        const details = {
          kind,
          brand,
          model: chart.model,
          year: chart.years?.[0],
          travelMm: chart.travelMm?.[0],
        };

        const [airPressure] = buildAdjusters(details);

        expect(findPressureChart(details)).toBe(chart);
        expect(airPressure?.max).toBeGreaterThanOrEqual(Math.max(...chart.pressuresPsi));
      },
    );

    it.each(dampingCharts)(
      "has damping that never falls with load for $model $damperId",
      (chart) => {
        expect(chart.inputs).toEqual(sortAscending(new Set(chart.inputs)));
        for (const clicks of Object.values(chart.clicks)) {
          expect(clicks).toEqual(sortAscending(clicks).reverse());
          expect(clicks).toHaveLength(chart.inputs.length);
        }
      },
    );
  },
);
