import { isMainSpring } from "../adjusters/index.ts";
import type { Adjuster, Component, NumberRange, SetupValue } from "../records/index.ts";
import { findSetupValue } from "../setup/index.ts";
import { calculateComponentBaseline } from "./calculate-baseline.ts";
import { clampToAllowedRange, createToleranceRange } from "./ranges.ts";
import type { BaselineContext, ComponentBaseline } from "./types.ts";

const SECOND_CHAMBER_TOLERANCE = 0.05;
/** A share of the dial's range. */
const DIAL_TOLERANCE = 0.25;

function getAllowedRange(adjuster: Adjuster, calculatedValue: number): NumberRange {
  // calculatedValue already includes the model's pressure or spring rate. The spacer count states
  // what is fitted, and a climb switch stays open.
  if (["airPressure", "springRate", "spacers", "climbSwitch"].includes(adjuster.role))
    return { min: calculatedValue, max: calculatedValue };
  if (adjuster.unit === "psi")
    return createToleranceRange(calculatedValue, SECOND_CHAMBER_TOLERANCE);

  const maxOffset = Math.max(adjuster.step, DIAL_TOLERANCE * (adjuster.max - adjuster.min));
  // The last position of a compression lever is a lockout.
  const isCompressionLever = adjuster.role === "lsc" && adjuster.unit === "positions";
  return {
    min: calculatedValue - maxOffset,
    max: Math.min(calculatedValue + maxOffset, isCompressionLever ? adjuster.max - 1 : Infinity),
  };
}

function validateComponentBaseline(
  component: Component,
  context: BaselineContext,
  modelValues: readonly SetupValue[],
): ComponentBaseline {
  const springAdjuster = component.adjusters.find(isMainSpring);
  const springValue =
    springAdjuster && findSetupValue(modelValues, component.id, springAdjuster.name);
  const baseline = calculateComponentBaseline(component, context, springValue);

  const values = baseline.values.map((calculated) => {
    const adjuster = component.adjusters.find(({ name }) => name === calculated.adjuster);
    const modelValue = findSetupValue(modelValues, component.id, calculated.adjuster);
    if (!adjuster || modelValue === undefined) return calculated;
    const allowedRange = getAllowedRange(adjuster, calculated.value);
    return { ...calculated, value: clampToAllowedRange(adjuster, modelValue, allowedRange) };
  });
  return { ...baseline, values };
}

/**
 * Makes any advice model's values safe. Values of unknown adjusters are dropped, missing values
 * are calculated, and the rest are rounded and kept in range and near the calculated baseline.
 */
export function validateBaseline(
  context: BaselineContext,
  modelValues: readonly SetupValue[],
): ComponentBaseline[] {
  const finiteValues = modelValues.filter(({ value }) => Number.isFinite(value));
  return context.components.map((component) =>
    validateComponentBaseline(component, context, finiteValues),
  );
}
