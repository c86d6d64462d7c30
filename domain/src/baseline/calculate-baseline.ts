import { buildSetupValue, clampToRange, isMainSpring } from "../adjusters/index.ts";
import { findFactorySpacerCount } from "../catalog/index.ts";
import type { Adjuster, Component } from "../records/index.ts";
import { calculateSagMm, getTargetSagPercent } from "../sag/index.ts";
import { calculateDampingValue, findPublishedClicks } from "./damping.ts";
import { calculateForkSpring, calculateSecondaryPressureRatio } from "./fork-spring.ts";
import { clampToAllowedRange } from "./ranges.ts";
import { calculateShockSpring } from "./shock-spring.ts";
import type { BaselineContext, ComponentBaseline, SpringTarget } from "./types.ts";

const DEFAULT_SPACER_COUNT = 1;
const PRELOAD_TURNS = 1;

function resolveSpring(
  component: Component,
  context: BaselineContext,
  proposedValue?: number,
): Pick<SpringTarget, "value" | "basis"> {
  const adjuster = component.adjusters.find(isMainSpring);
  if (!adjuster) return { value: 0, basis: { kind: "riderWeight" } };

  const calculateSpring = component.kind === "fork" ? calculateForkSpring : calculateShockSpring;
  const target = calculateSpring(component, adjuster, context);
  const isOutOfRange =
    Math.abs(clampToRange(adjuster, target.value) - target.value) > adjuster.step / 2;
  return {
    value: clampToAllowedRange(
      adjuster,
      isOutOfRange ? target.value : (proposedValue ?? target.value),
      target.allowedRange,
    ),
    basis: isOutOfRange ? { kind: "rangeLimit" } : target.basis,
  };
}

/** `proposedSpringValue` replaces the calculated pressure or rate, as far as the basis allows. */
export function calculateComponentBaseline(
  component: Component,
  context: BaselineContext,
  proposedSpringValue?: number,
): ComponentBaseline {
  const spring = resolveSpring(component, context, proposedSpringValue);
  const publishedClicks = findPublishedClicks(component, context.riderWeightKg, spring.value);
  const factorySpacers = findFactorySpacerCount(component);
  const sagPercent = getTargetSagPercent(component.kind, context.style);

  function calculateValue(adjuster: Adjuster): number {
    if (adjuster.role === "secondaryPressure")
      return spring.value * calculateSecondaryPressureRatio(component, context.riderWeightKg);
    // A negative chamber starts at the main chamber's pressure.
    if (adjuster.unit === "psi" || adjuster.role === "springRate") return spring.value;
    if (adjuster.role === "spacers") return factorySpacers?.count ?? DEFAULT_SPACER_COUNT;
    if (adjuster.role === "preload") return PRELOAD_TURNS;
    return calculateDampingValue(adjuster, publishedClicks.get(adjuster.role), context);
  }

  return {
    componentId: component.id,
    values: component.adjusters.map((adjuster) =>
      buildSetupValue(component.id, adjuster, clampToRange(adjuster, calculateValue(adjuster))),
    ),
    sagPercent,
    sagMm: calculateSagMm(component, sagPercent),
    isEstimate: spring.basis.kind !== "chart",
    basis: spring.basis,
    needsSpacerCount:
      (factorySpacers?.isEstimate ?? true) &&
      component.adjusters.some(({ role }) => role === "spacers"),
  };
}

export function calculateBaseline(context: BaselineContext): ComponentBaseline[] {
  return context.components.map((component) => calculateComponentBaseline(component, context));
}
