import { offsetValue, type ChangeDirection } from "../../adjusters/index.ts";
import type { AdjusterRole, Component } from "../../records/index.ts";
import type { AdviceContext } from "../model.ts";
import { findSetting } from "./adjustments.ts";
import { ENDS, findComponent } from "./observations.ts";
import { getSagFact } from "./text/measurements.ts";
import type { FactId, Observation } from "./types.ts";

/** The fact that holds when an adjuster cannot move further in `direction`. */
const LIMIT_FACTS: readonly { role: AdjusterRole; direction: ChangeDirection; id: FactId }[] = [
  { role: "lsc", direction: "increase", id: "compressionClosed" },
  { role: "lsr", direction: "increase", id: "reboundSlow" },
  { role: "lsr", direction: "decrease", id: "reboundFast" },
  { role: "spacers", direction: "increase", id: "manySpacers" },
  { role: "preload", direction: "increase", id: "highPreload" },
];

function listComponentFacts(context: AdviceContext, component: Component): FactId[] {
  const limitFacts = LIMIT_FACTS.filter(({ role, direction }) => {
    const setting = findSetting(context, component, role);
    if (!setting) return false;
    const { adjuster, from } = setting;
    const nextValue = offsetValue(adjuster, from, direction, adjuster.step);
    return nextValue < adjuster.min || nextValue > adjuster.max;
  }).map(({ id }) => id);

  const measured = context.measuredSag.find(({ componentId }) => componentId === component.id);
  return measured
    ? [...limitFacts, getSagFact(component, measured.sagPercent, context.style)]
    : limitFacts;
}

/** Returns the facts that follow from the current setup and its measured sag. */
export function readSetup(context: AdviceContext): Observation[] {
  return ENDS.flatMap((end) => {
    const component = findComponent(context, end);
    return component ? listComponentFacts(context, component).map((id) => ({ id, end })) : [];
  });
}
