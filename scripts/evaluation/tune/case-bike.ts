import { clampToRange } from "@detent/domain/adjusters";
import { calculateBaseline } from "@detent/domain/baseline";
import { ADJUSTER_TEMPLATES, buildAdjusters } from "@detent/domain/catalog";
import type {
  Adjuster,
  AdjusterRole,
  BikeRecords,
  Component,
  SetupValue,
  SuspensionKind,
} from "@detent/domain/records";
import { mergeSetupValues } from "@detent/domain/setup";

import { buildActivation, buildBike, buildBikeRecords, buildSetup } from "@/test/builders/records";
import { buildFork, buildShock } from "@/test/builders/suspension";

import { CASE_ADJUSTER_NAMES, listCaseEnds, type TuneCaseInput } from "./case-schema";

/** These supply the adjusters of a component that the case does not identify. */
const TYPICAL_FORK = { brand: "FOX", model: "36", year: 2023, damper: "GRIP2" };
const TYPICAL_SHOCK = { brand: "FOX", model: "Float X", year: 2023, damper: "Four-way" };
const TYPICAL_DAMPING_ADJUSTERS = ["LSC", "HSC", "LSR", "HSR"];
const DAMPING_ROLES: readonly AdjusterRole[] = ["lsc", "hsc", "lsr", "hsr", "hbo"];

/** The keys of currentSettings that differ from the adjuster's name in CASE_ADJUSTER_NAMES. */
const SETTING_KEYS: Partial<Record<AdjusterRole, RegExp>> = {
  airPressure: /^pressurePsi$/,
  spacers: /^spacerCount$/,
  springRate: /^springRate/,
  preload: /^preloadTurns$/,
};

function findNumericSetting(
  tuneCase: TuneCaseInput,
  kind: SuspensionKind,
  { role, unit }: Adjuster,
): number | undefined {
  // A case gives clicks and rates, which do not convert to a lever position or a coil grade.
  if (unit === "positions") return undefined;
  const [, value] =
    Object.entries(tuneCase.currentSettings?.[kind] ?? {}).find(([key]) =>
      DAMPING_ROLES.includes(role)
        ? key === CASE_ADJUSTER_NAMES[role]
        : SETTING_KEYS[role]?.test(key),
    ) ?? [];
  return typeof value === "number" ? value : undefined;
}

function buildCaseAdjusters(tuneCase: TuneCaseInput, component: Component): Adjuster[] {
  const listedNames = tuneCase.facts?.dampingAdjusters;
  const names: unknown[] = Array.isArray(listedNames) ? listedNames : TYPICAL_DAMPING_ADJUSTERS;
  const isListed = ({ role }: Adjuster) => names.includes(CASE_ADJUSTER_NAMES[role]);
  const templates = ADJUSTER_TEMPLATES.filter(
    (template) => DAMPING_ROLES.includes(template.role) && isListed(template),
  );
  const isIdentified = [component.brand, component.model, component.damper].some(Boolean);
  const typicalDetails = component.kind === "fork" ? TYPICAL_FORK : TYPICAL_SHOCK;
  const adjusters = buildAdjusters(
    isIdentified ? component : { ...component, ...typicalDetails },
    templates,
  );
  if (!Array.isArray(listedNames)) return adjusters;

  // dampingAdjusters takes precedence over the catalogue's damper.
  return [
    ...adjusters.filter(
      (adjuster) =>
        isListed(adjuster) || ![...DAMPING_ROLES, "climbSwitch"].includes(adjuster.role),
    ),
    ...templates.filter((template) => !adjusters.some(({ role }) => role === template.role)),
  ];
}

function buildCaseComponent(
  tuneCase: TuneCaseInput,
  kind: SuspensionKind,
): { component: Component; statedValues: SetupValue[] } {
  const details = tuneCase[kind];
  const component = (kind === "fork" ? buildFork : buildShock)({
    brand: details?.brand ?? "",
    model: details?.model ?? "",
    year: details?.year ?? null,
    damper: details?.damper ?? null,
    travelMm: details?.travelMm ?? (kind === "fork" ? 160 : 150),
    strokeMm: kind === "fork" ? null : (details?.strokeMm ?? 60),
    springType: details?.springType ?? "air",
  });

  const statedValues: SetupValue[] = [];
  const adjusters = buildCaseAdjusters(tuneCase, component).map((adjuster) => {
    const value = findNumericSetting(tuneCase, kind, adjuster);
    if (value === undefined) return adjuster;
    // A stated value beyond an estimated range corrects the range, as the user would.
    const corrected = adjuster.isEstimate
      ? { ...adjuster, min: Math.min(adjuster.min, value), max: Math.max(adjuster.max, value) }
      : adjuster;
    statedValues.push({
      componentId: component.id,
      adjuster: adjuster.name,
      value: clampToRange(corrected, value),
    });
    return corrected;
  });
  return { component: { ...component, adjusters }, statedValues };
}

/** Builds the case's bike at its baseline, with typical values for what the case leaves null. */
export function buildCaseBike(tuneCase: TuneCaseInput, riderWeightKg: number): BikeRecords {
  const caseComponents = listCaseEnds(tuneCase.facts).map((kind) =>
    buildCaseComponent(tuneCase, kind),
  );
  const components = caseComponents.map(({ component }) => component);

  const baselines = calculateBaseline({
    riderWeightKg,
    style: "trail",
    terrain: "mixed",
    components,
  });
  const setup = buildSetup({
    values: mergeSetupValues(
      baselines.flatMap(({ values }) => values),
      caseComponents.flatMap(({ statedValues }) => statedValues),
    ),
  });
  return buildBikeRecords({
    bike: buildBike({ make: "", model: "", year: null, wheelSize: "" }),
    components,
    setups: [setup],
    setupActivations: [buildActivation(setup)],
  });
}
