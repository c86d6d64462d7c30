import type { ComponentKind } from "../records/index.ts";
import { CATALOG_BRANDS } from "./brands/index.ts";
import { calculateYearDistance, filterByMinimum, isInInterval } from "./intervals.ts";
import { findCatalogBrand, listModelGenerations } from "./matching.ts";
import { createSearchKey, listNames } from "./tokens.ts";
import type { CatalogBrand, CatalogModel, ComponentDetails, Interval } from "./types.ts";

/** Returns the distinct names of the rows that contain `query`, prefix matches first. */
function searchNames(rows: Pick<CatalogModel, "name" | "aliases">[], query: string): string[] {
  const queryKey = createSearchKey(query);
  const names = rows
    .filter((row) => listNames(row).some((name) => createSearchKey(name).includes(queryKey)))
    .map(({ name }) => name);
  const prefixMatches = names.filter((name) => createSearchKey(name).startsWith(queryKey));
  return [...new Set([...prefixMatches, ...names])];
}

/** Keeps the rows of `year`, or the nearest rows when it has none. An unknown year keeps all. */
function filterByYear<Row extends { years?: Interval }>(rows: Row[], year?: number | null): Row[] {
  return year ? filterByMinimum(rows, (row) => calculateYearDistance(row, year)) : rows;
}

function listModels(brand: CatalogBrand | undefined, kind: ComponentKind): CatalogModel[] {
  return brand?.models.filter((model) => model.kind === kind) ?? [];
}

export function suggestBrands(kind: ComponentKind, query: string): string[] {
  return searchNames(
    CATALOG_BRANDS.filter((brand) => listModels(brand, kind).length > 0),
    query,
  );
}

/** Suggests the brand's models for the partly typed `details.model`, those of `details.year` first. */
export function suggestModels(details: ComponentDetails): string[] {
  const models = listModels(findCatalogBrand(details), details.kind);
  const modelsOfYear = models.filter(({ years }) => isInInterval(years, details.year));
  const names = searchNames([...modelsOfYear, ...models], details.model);
  return names.length > 0 ? names : searchNames(listModelGenerations(details), "");
}

/** Suggests the model's dampers, or else the brand's, for the partly typed `details.damper`. */
export function suggestDampers(details: ComponentDetails): string[] {
  const damperIds = filterByYear(listModelGenerations(details), details.year).flatMap(
    (model) => model.damperIds,
  );
  const dampers = (findCatalogBrand(details)?.dampers ?? []).filter(({ id, kind }) =>
    damperIds.length > 0 ? damperIds.includes(id) : kind === details.kind,
  );
  return searchNames(filterByYear(dampers, details.year), details.damper ?? "");
}

/** Returns a fork's travels in ascending order. It is empty for a shock or an unknown fork. */
export function suggestTravelsMm(details: ComponentDetails): number[] {
  const travelsMm = filterByYear(listModelGenerations(details), details.year).flatMap(
    (model) => model.travelsMm ?? [],
  );
  return [...new Set(travelsMm)].sort((left, right) => left - right);
}
