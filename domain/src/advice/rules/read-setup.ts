import { offsetValue, type ChangeDirection } from "../../adjusters/index.ts";
import type { AdjusterRole, Component } from "../../records/index.ts";
import type { AdviceContext } from "../model.ts";
import { findSetting } from "./adjustments.ts";
import { ENDS, findComponent } from "./observations.ts";
import { getSagFact } from "./text/measurements.ts";
import type { FactId } from "./observation-ids.ts";
import type { Observation } from "./types.ts";

/** The fact that holds when an adjuster cannot move further in `direction`. */
const LIMIT_FACTS: readonly { role: AdjusterRole; direction: ChangeDirection; id: FactId }[] = [
  { role: "lsc", direction: "increase", id: "compressionClosed" },
  { role: "lsr", direction: "increase", id: "reboundSlow" },
  { role: "lsr", direction: "decrease", id: "reboundFast" },
  { role: "preload", direction: "increase", id: "highPreload" },
];

/** Some air springs take only one spacer, which is then no sign of a steep ramp. */
function hasManySpacers(context: AdviceContext, component: Component): boolean {
  const setting = findSetting(context, component, "spacers");
  return setting !== undefined && setting.from > 1 && setting.from >= setting.adjuster.max;
}

function listComponentFacts(context: AdviceContext, component: Component): FactId[] {
  const facts = LIMIT_FACTS.filter(({ role, direction }) => {
    const setting = findSetting(context, component, role);
    if (!setting) return false;
    const { adjuster, from } = setting;
    const nextValue = offsetValue(adjuster, from, direction, adjuster.step);
    return nextValue < adjuster.min || nextValue > adjuster.max;
  }).map(({ id }) => id);
  if (hasManySpacers(context, component)) facts.push("manySpacers");

  const measured = context.measuredSag.find(({ componentId }) => componentId === component.id);
  if (measured) facts.push(getSagFact(component, measured.sagPercent, context.style));
  return facts;
}

/** Returns the facts that follow from the current setup and its measured sag. */
export function readSetup(context: AdviceContext): Observation[] {
  return ENDS.flatMap((end) => {
    const component = findComponent(context, end);
    return component ? listComponentFacts(context, component).map((id) => ({ id, end })) : [];
  });
}
