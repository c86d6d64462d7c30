import type { BikeRecords, Component } from "../records/index.ts";
import { listBlockedChanges } from "../setup/index.ts";
import type { Patch } from "../sync/index.ts";
import { buildUnblockPatches } from "../tune/index.ts";
import { hasSameScale } from "./adjuster-ranges.ts";

/**
 * Unblocks the changes of each adjuster whose scale differs in `correctedComponents`. 8 → 10 is
 * less damping from closed and more from open, so the block would apply to the opposite change.
 */
export function buildRescaledUnblockPatches(
  records: BikeRecords,
  correctedComponents: readonly Component[],
): Patch[] {
  const rescaledChanges = listBlockedChanges(records).filter(({ component, adjuster }) =>
    correctedComponents
      .find(({ id }) => id === component.id)
      ?.adjusters.some((other) => other.name === adjuster.name && !hasSameScale(other, adjuster)),
  );
  return buildUnblockPatches(records, rescaledChanges);
}
