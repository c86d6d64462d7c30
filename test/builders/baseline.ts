import type { BaselineContext, ComponentBaseline } from "@detent/domain/baseline";
import { buildAdjusters } from "@detent/domain/catalog";
import type { Component } from "@detent/domain/records";

/** An 80 kg trail rider on mixed terrain, with the catalogue's adjusters on `component`. */
export function buildBaselineContext(
  component: Component,
  overrides: Partial<BaselineContext> = {},
): BaselineContext {
  const components = [{ ...component, adjusters: buildAdjusters(component) }];
  return { riderWeightKg: 80, style: "trail", terrain: "mixed", components, ...overrides };
}

export function getBaselineValues(baselines: ComponentBaseline[]): Record<string, number> {
  return Object.fromEntries(
    baselines.flatMap(({ values }) => values.map(({ adjuster, value }) => [adjuster, value])),
  );
}
