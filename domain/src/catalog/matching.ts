import { CATALOG_BRANDS } from "./brands/index.ts";
import { calculateYearDistance, filterByMinimum } from "./intervals.ts";
import {
  createSearchKey,
  listNames,
  scoreNameMatch,
  tokenizeNames,
  tokenizeText,
} from "./tokens.ts";
import type { CatalogBrand, CatalogDamper, CatalogModel, ComponentDetails, Trim } from "./types.ts";

const BRANDS_BY_SEARCH_KEY = new Map(
  CATALOG_BRANDS.flatMap((brand) => listNames(brand).map((name) => [createSearchKey(name), brand])),
);

function filterBestMatches<Row>(rows: Row[], getScore: (row: Row) => number): Row[] {
  const scores = rows.map(getScore);
  const bestScore = Math.max(1, ...scores);
  return rows.filter((_, index) => scores[index] === bestScore);
}

function matchModels(brand: CatalogBrand, details: ComponentDetails): CatalogModel[] {
  const tokens = tokenizeText(details.model);
  if (tokens.length === 0) return [];
  // springType completes a name: "Helm" with a coil is the Helm Coil.
  const hasSpringToken = tokens.includes("air") || tokens.includes("coil");
  const impliedTokens = hasSpringToken ? [] : [details.springType ?? "air"];
  // A fork's name may be followed by its damper's. A shock's damper is named after a shock.
  const dampers =
    details.kind === "fork" ? brand.dampers.filter(({ kind }) => kind === "fork") : [];
  const optionalTokens = [...tokenizeNames(brand).flat(), ...impliedTokens];
  const damperTokens = dampers
    .flatMap(tokenizeNames)
    .filter((nameTokens) => nameTokens.every((token) => tokens.includes(token)))
    .flat();

  return filterBestMatches(
    brand.models.filter(({ kind }) => kind === details.kind),
    (model) =>
      scoreNameMatch(
        model,
        [...tokens, ...impliedTokens],
        [...optionalTokens, ...damperTokens, ...model.springTypes],
      ),
  );
}

/** Matches `details.brand`. When that is blank, the brand is the one that has `details.model`. */
export function findCatalogBrand(details: ComponentDetails): CatalogBrand | undefined {
  const brandKey = createSearchKey(details.brand);
  if (brandKey === "")
    return CATALOG_BRANDS.find((brand) => matchModels(brand, details).length > 0);
  return BRANDS_BY_SEARCH_KEY.get(brandKey);
}

/** Returns every generation of the model that `details` names. */
export function listModelGenerations(details: ComponentDetails): CatalogModel[] {
  const brand = findCatalogBrand(details);
  return brand ? matchModels(brand, details) : [];
}

/** Matches free text such as "36 Float Factory" to the generation nearest to `details.year`. */
export function findCatalogModel(details: ComponentDetails): CatalogModel | undefined {
  return filterByMinimum(listModelGenerations(details), (model) =>
    calculateYearDistance(model, details.year),
  )[0];
}

function matchDampers(
  brand: CatalogBrand,
  details: ComponentDetails,
  text: string,
  model?: CatalogModel,
): CatalogDamper[] {
  const tokens = tokenizeText(text);
  const optionalTokens = (model ? [brand, model] : [brand]).flatMap(tokenizeNames).flat();
  return filterBestMatches(
    brand.dampers.filter(({ kind }) => kind === details.kind),
    (damper) =>
      scoreNameMatch(damper, tokens, [...optionalTokens, ...tokenizeNames(damper).flat()]),
  );
}

/** Matches a cartridge that is named with its own brand, such as "MRP Lift" in a FOX fork. */
function matchAftermarketDampers(details: ComponentDetails, text: string): CatalogDamper[] {
  const searchKey = createSearchKey(text);
  const brand = CATALOG_BRANDS.find(({ name }) => searchKey.startsWith(createSearchKey(name)));
  return brand ? matchDampers(brand, details, text) : [];
}

function listDamperCandidates(details: ComponentDetails, model?: CatalogModel): CatalogDamper[] {
  const brand = findCatalogBrand(details);
  const damperText = details.damper?.trim();
  if (damperText) {
    const dampers = brand ? matchDampers(brand, details, damperText) : [];
    return dampers.length > 0 ? dampers : matchAftermarketDampers(details, damperText);
  }
  if (!brand) return [];
  if (model?.damperIds.length === 1)
    return brand.dampers.filter(({ id }) => model.damperIds.includes(id));
  return matchDampers(brand, details, details.model, model);
}

/**
 * Returns the damper's row, with model and year selecting the generation. Without
 * `details.damper`, it is the model's only damper or the one named in `details.model`.
 */
export function findCatalogDamper(details: ComponentDetails): CatalogDamper | undefined {
  const model = findCatalogModel(details);
  const dampers = filterByMinimum(listDamperCandidates(details, model), ({ id }) =>
    model?.damperIds.includes(id) ? 0 : 1,
  );
  return filterByMinimum(dampers, (damper) => calculateYearDistance(damper, details.year))[0];
}

export function findTrim({ model, damper }: ComponentDetails): Trim | undefined {
  const tokens = tokenizeText(`${model} ${damper ?? ""}`);
  if (tokens.includes("elite")) return "Performance Elite";
  return tokens.includes("performance") ? "Performance" : undefined;
}
