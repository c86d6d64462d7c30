import { offsetValue, type Adjustment } from "../../adjusters/index.ts";
import type { AdjusterRole, Component } from "../../records/index.ts";
import { findSetupValue } from "../../setup/index.ts";
import type { AdviceContext } from "../model.ts";
import { calculateStep, limitChange } from "../steps.ts";
import { CHANGE_TYPES } from "./change-types.ts";
import type { CandidateChange } from "./types.ts";

export interface ExplainedAdjustment extends Adjustment {
  reason: string;
}

export function findSetting(context: AdviceContext, component: Component, role: AdjusterRole) {
  const adjuster = component.adjusters.find((candidate) => candidate.role === role);
  const from = adjuster && findSetupValue(context.currentValues, component.id, adjuster.name);
  return adjuster && from !== undefined ? { component, adjuster, from } : undefined;
}

/** The last position of a compression lever is a lockout, which is no setting to descend in. */
function isLockout({ adjuster, to }: Adjustment): boolean {
  return adjuster.role === "lsc" && adjuster.unit === "positions" && to === adjuster.max;
}

/** A second air chamber works only above the main chamber's pressure. */
function dropsBelowMainChamber(
  context: AdviceContext,
  { component, adjuster, from, to }: Adjustment,
): boolean {
  const mainPressurePsi = findSetting(context, component, "airPressure")?.from ?? 0;
  return adjuster.role === "secondaryPressure" && to < from && to <= mainPressurePsi;
}

/** Returns undefined when `component` lacks the adjuster, or the adjuster is at its limit. */
export function buildAdjustment(
  context: AdviceContext,
  component: Component,
  { type, stepSize = "default", reason }: CandidateChange,
): ExplainedAdjustment | undefined {
  const { roles, direction } = CHANGE_TYPES[type];
  const setting = roles.map((role) => findSetting(context, component, role)).find(Boolean);
  if (!setting) return undefined;

  const { adjuster, from } = setting;
  const step = calculateStep(adjuster, from, stepSize);
  const to = limitChange(adjuster, from, offsetValue(adjuster, from, direction, step));
  const adjustment = { ...setting, to, reason };
  if (to === from || isLockout(adjustment) || dropsBelowMainChamber(context, adjustment))
    return undefined;
  return adjustment;
}

/** Scales a second air chamber with a change of the main one, which keeps the spring curve's shape. */
export function buildSecondChamberAdjustment(
  context: AdviceContext,
  mainAdjustment: Adjustment,
): ExplainedAdjustment | undefined {
  const setting = findSetting(context, mainAdjustment.component, "secondaryPressure");
  if (!setting || mainAdjustment.adjuster.role !== "airPressure") return undefined;

  const { adjuster, from } = setting;
  const to = limitChange(adjuster, from, (from * mainAdjustment.to) / mainAdjustment.from);
  const reason =
    "This keeps the two chambers in proportion. Set this one first, then the main chamber.";
  return to === from ? undefined : { ...setting, to, reason };
}
