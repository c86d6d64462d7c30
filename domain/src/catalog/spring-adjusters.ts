import type { Adjuster } from "../records/index.ts";
import { isInInterval } from "./intervals.ts";
import { findCatalogBrand, findCatalogModel } from "./matching.ts";
import type { CatalogModel, ComponentDetails, SpacerCounts } from "./types.ts";

/** Without a known maximum, the brand's lowest applies up to `maxEstimate`, or else `defaultMax`. */
const FORK_PRESSURES_PSI = { min: 20, defaultMax: 120, maxEstimate: 150 };
const SHOCK_PRESSURES_PSI = { min: 50, defaultMax: 250, maxEstimate: 275 };
const DEFAULT_MAX_SPACER_COUNT = 3;

const SPRING_DEFAULTS = {
  min: 0,
  step: 1,
  direction: "from open",
  positionLabels: null,
  location: null,
  isEstimate: true,
} as const;

export const SECOND_CHAMBER: Adjuster = {
  ...SPRING_DEFAULTS,
  name: "Second air chamber",
  role: "secondaryPressure",
  unit: "psi",
  min: FORK_PRESSURES_PSI.min,
  max: 150,
};

const SECOND_CHAMBER_LOCATIONS = {
  "Ramp-up chamber": "Valve at the bottom of the spring leg. Set it before the main chamber.",
  IRT: "Valve at the top of the spring leg. Set it before the main chamber.",
  "++ chamber": "Valve marked ++, top of the spring leg. Set it before the + chamber.",
};

const SHOCK_SPRING_RATE: Adjuster = {
  ...SPRING_DEFAULTS,
  name: "Spring rate",
  role: "springRate",
  unit: "lbs/in",
  min: 200,
  max: 725,
  step: 25,
  location: "The rate is printed on the coil.",
};

/** Fork springs are sold as grades for weight bands, and most carry no rate in lb/in. */
const FORK_SPRING_RATE: Adjuster = {
  ...SPRING_DEFAULTS,
  name: "Spring rate",
  role: "springRate",
  unit: "positions",
  max: 4,
  positionLabels: ["Extra soft", "Soft", "Medium", "Firm", "Extra firm"],
  location: "The coil inside the spring leg.",
};

const PRELOAD: Adjuster = {
  ...SPRING_DEFAULTS,
  name: "Preload",
  role: "preload",
  unit: "turns",
  max: 2,
  step: 0.25,
};

function findSpacerCounts(
  model: CatalogModel | undefined,
  travelMm?: number | null,
): SpacerCounts | undefined {
  return model?.spacers?.find(
    (counts) => counts.travelMm === undefined || counts.travelMm === travelMm,
  );
}

function isSourced(
  field: "maxPressurePsi" | "spacers",
  details: ComponentDetails,
  model?: CatalogModel,
): boolean {
  if (model?.[field] === undefined || model.estimatedFields?.includes(field)) return false;
  return model.limitsYear
    ? details.year === model.limitsYear
    : isInInterval(model.years, details.year);
}

/** `isEstimate` is false only when a source gives the count for this model, year and travel. */
export function findFactorySpacerCount(
  details: ComponentDetails,
): { count: number; isEstimate: boolean } | undefined {
  const model = findCatalogModel(details);
  const count = findSpacerCounts(model, details.travelMm)?.factoryCount;
  if (count === undefined) return undefined;
  return { count, isEstimate: !isSourced("spacers", details, model) };
}

function buildAirPressure(details: ComponentDetails, model?: CatalogModel): Adjuster {
  const limits = details.kind === "fork" ? FORK_PRESSURES_PSI : SHOCK_PRESSURES_PSI;
  const { models = [], pressureCharts = [] } = findCatalogBrand(details) ?? {};
  const brandMaximaPsi = models
    .filter(({ kind }) => kind === details.kind)
    .flatMap(({ maxPressurePsi }) => maxPressurePsi ?? []);
  const conservativeMaxPsi =
    brandMaximaPsi.length > 0 ? Math.min(limits.maxEstimate, ...brandMaximaPsi) : limits.defaultMax;
  // A pressure in the chart for this year is within the manufacturer's limit.
  const chartPressuresPsi = pressureCharts
    .filter((chart) => chart.model === model?.name && isInInterval(chart.years, details.year))
    .flatMap((chart) => chart.pressuresPsi);
  const knownMaxPsi = isInInterval(model?.years, details.year) ? model?.maxPressurePsi : undefined;

  return {
    ...SPRING_DEFAULTS,
    name: "Air pressure",
    role: "airPressure",
    unit: "psi",
    min: limits.min,
    max: knownMaxPsi ?? Math.max(conservativeMaxPsi, ...chartPressuresPsi),
    isEstimate: !isSourced("maxPressurePsi", details, model),
  };
}

function buildSecondChamber(
  details: ComponentDetails,
  name: NonNullable<CatalogModel["secondChamber"]>,
  airPressure: Adjuster,
): Adjuster {
  // More negative pressure softens the spring, so the remedies for secondaryPressure do not apply.
  if (name === "Negative chamber")
    return { ...SECOND_CHAMBER, name, role: "other", max: airPressure.max };

  const charts = findCatalogBrand(details)?.pressureCharts ?? [];
  const chartPressuresPsi = charts.flatMap((chart) => chart.secondaryPressuresPsi ?? []);
  return {
    ...SECOND_CHAMBER,
    name,
    location: SECOND_CHAMBER_LOCATIONS[name],
    max: Math.max(SECOND_CHAMBER.max, ...chartPressuresPsi),
  };
}

function buildSpacers(details: ComponentDetails, model?: CatalogModel): Adjuster {
  const { maxCount, factoryCount = 0 } = findSpacerCounts(model, details.travelMm) ?? {};
  return {
    ...SPRING_DEFAULTS,
    name: "Volume spacers",
    role: "spacers",
    unit: "spacers",
    max: maxCount ?? Math.max(DEFAULT_MAX_SPACER_COUNT, factoryCount),
    isEstimate: maxCount === undefined || !isSourced("spacers", details, model),
  };
}

export function buildSpringAdjusters(details: ComponentDetails): Adjuster[] {
  const model = findCatalogModel(details);
  if ((details.springType ?? model?.springTypes[0]) === "coil")
    return [details.kind === "fork" ? FORK_SPRING_RATE : SHOCK_SPRING_RATE, PRELOAD];

  const airPressure = buildAirPressure(details, model);
  const adjusters = [airPressure];
  if (model?.secondChamber)
    adjusters.push(buildSecondChamber(details, model.secondChamber, airPressure));
  if (model?.spacers?.length !== 0) adjusters.push(buildSpacers(details, model));
  return adjusters;
}
