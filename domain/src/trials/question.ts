import { ADJUSTER_ROLE_DETAILS, getChangeDirection } from "../adjusters/index.ts";
import type { AdjusterRole, BikeRecords, Setup } from "../records/index.ts";
import { diffSetupFromParent } from "../setup/index.ts";

/** The roles whose effect, "softer" or "firmer", describes the whole component. */
const FIRMNESS_ROLES: AdjusterRole[] = ["airPressure", "springRate", "lsc", "hsc"];

/** Asks for the trial's outcome by the effect of its first change: "How was the softer fork?" */
export function formatTrialQuestion(records: BikeRecords, trial: Setup): string {
  const [adjustment, ...otherAdjustments] = diffSetupFromParent(records, trial);
  if (!adjustment || otherAdjustments.some(({ component }) => component !== adjustment.component))
    return "How was the last tune?";

  const { component, adjuster, from, to } = adjustment;
  const { group, effects } = ADJUSTER_ROLE_DETAILS[adjuster.role];
  const effect = effects[getChangeDirection(adjuster, from, to)];
  if (group === "rebound") return `How was the ${effect} ${component.kind} rebound?`;
  if (FIRMNESS_ROLES.includes(adjuster.role)) return `How was the ${effect} ${component.kind}?`;
  return `How was the ${component.kind} tune?`;
}
