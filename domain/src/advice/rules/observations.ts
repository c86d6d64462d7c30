import type { Component, SuspensionKind, TuneEnd } from "../../records/index.ts";
import type { AdviceContext } from "../model.ts";
import type { ObservationId } from "./observation-ids.ts";
import type { Observation } from "./types.ts";

export const ENDS: readonly SuspensionKind[] = ["fork", "shock"];

/** Only the latest observation of each group holds. */
const EXCLUSIVE_GROUPS: readonly (readonly ObservationId[])[] = [
  ["sagDeep", "sagCorrect", "sagShallow"],
  ["travelUnused", "travelNearlyFull", "travelFull"],
  ["bottoming", "neverBottoms"],
  ["tiresSuspected", "tiresChecked"],
];

export function findComponent(context: AdviceContext, end: SuspensionKind): Component | undefined {
  return context.components.find(({ kind }) => kind === end);
}

export function listInstalledEnds(context: AdviceContext): SuspensionKind[] {
  return ENDS.filter((end) => findComponent(context, end));
}

/** Returns the installed ends that the user selected, or every installed end when none of them is. */
export function listSelectedEnds(context: AdviceContext): SuspensionKind[] {
  const installedEnds = listInstalledEnds(context);
  const selectedEnd = installedEnds.find((end) => end === context.end);
  return selectedEnd ? [selectedEnd] : installedEnds;
}

/** Returns "both" only when both ends are selected and installed. */
export function getSelectedEnd(context: AdviceContext): TuneEnd {
  const [firstEnd, secondEnd] = listSelectedEnds(context);
  return firstEnd && !secondEnd ? firstEnd : "both";
}

/** Returns what holds at `end`, or anywhere on the bike when `end` is null. */
export function collectConditions(
  observations: readonly Observation[],
  end: SuspensionKind | null,
): Set<ObservationId> {
  const conditions = new Set<ObservationId>();
  for (const observation of observations) {
    if (end && observation.end && observation.end !== end) continue;
    const exclusiveIds = EXCLUSIVE_GROUPS.find((group) => group.includes(observation.id)) ?? [];
    for (const id of exclusiveIds) conditions.delete(id);
    conditions.add(observation.id);
  }
  return conditions;
}

export function hasAny(
  conditions: ReadonlySet<ObservationId>,
  ids: readonly ObservationId[] = [],
): boolean {
  return ids.some((id) => conditions.has(id));
}

export function hasAnyCombination(
  conditions: ReadonlySet<ObservationId>,
  combinations: readonly (readonly ObservationId[])[] = [],
): boolean {
  return combinations.some((ids) => ids.every((id) => conditions.has(id)));
}
