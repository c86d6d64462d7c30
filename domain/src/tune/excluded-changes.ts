import {
  ADJUSTER_ROLE_DETAILS,
  formatAdjusterTitle,
  getChangeDirection,
  lowercaseFirstWord,
  type Adjustment,
} from "../adjusters/index.ts";
import type { BikeRecords, TuneConclusion } from "../records/index.ts";
import { diffSetupFromParent, type BlockedChange } from "../setup/index.ts";
import { buildUpdatePatch, type Patch } from "../sync/index.ts";

function formatDirection({ adjuster, from, to }: Adjustment): string {
  const direction = getChangeDirection(adjuster, from, to);
  const { group, effects } = ADJUSTER_ROLE_DETAILS[adjuster.role];
  const title = lowercaseFirstWord(formatAdjusterTitle(adjuster));
  if (adjuster.role === "springRate") return `a ${effects[direction]} spring`;
  if (group === "rebound") return `${effects[direction]} ${title}`;
  if (direction === "increase") return `more ${title}`;
  return `${adjuster.unit === "spacers" ? "fewer" : "less"} ${title}`;
}

/** Describes a change without its values: "less air pressure in the fork". */
export function formatChangeDirection(adjustment: Adjustment): string {
  return `${formatDirection(adjustment)} in the ${adjustment.component.kind}`;
}

/** Lists what a conclusion left out, whether or not the user has unblocked it since. */
export function resolveExcludedChanges(
  records: BikeRecords,
  conclusion: TuneConclusion,
): BlockedChange[] {
  return conclusion.excludedChanges.flatMap((excluded) => {
    const setup = records.setups.find(({ id }) => id === excluded.setupId);
    if (!setup) return [];
    const ratedAt = setup.ratedAt ?? setup.createdAt;
    return diffSetupFromParent(records, setup)
      .filter(
        ({ component, adjuster }) =>
          component.id === excluded.componentId && adjuster.name === excluded.adjuster,
      )
      .map((adjustment) => ({ ...adjustment, setupId: setup.id, ratedAt }));
  });
}

/** Permits `blockedChanges` in later advice. Each setup keeps its outcome and its other blocks. */
export function buildUnblockPatches(
  records: BikeRecords,
  blockedChanges: readonly BlockedChange[],
): Patch[] {
  return records.setups.flatMap((setup) => {
    const references = blockedChanges
      .filter(({ setupId }) => setupId === setup.id)
      .map(({ component, adjuster }) => ({ componentId: component.id, adjuster: adjuster.name }));
    if (references.length === 0) return [];
    const unblockedChanges = [...setup.unblockedChanges, ...references];
    return buildUpdatePatch("setup", setup.id, { unblockedChanges });
  });
}
