import type { Adjustment } from "../adjusters/index.ts";
import { listInstalledSuspension, type BikeRecords } from "../records/index.ts";
import { diffSetupFromParent, isSameAdjuster } from "./values.ts";

/** An adjustment made by a trial that was rated worse. */
export interface BlockedChange extends Adjustment {
  setupId: string;
  ratedAt: string;
}

/** `records.setups` must include every setup rated worse and its parent. */
export function listBlockedChanges(
  records: Pick<BikeRecords, "components" | "setups">,
): BlockedChange[] {
  const components = listInstalledSuspension(records.components);
  const blockedChanges: BlockedChange[] = [];
  for (const setup of records.setups) {
    if (setup.outcome !== "worse") continue;
    for (const adjustment of diffSetupFromParent({ components, setups: records.setups }, setup)) {
      const reference = {
        componentId: adjustment.component.id,
        adjuster: adjustment.adjuster.name,
      };
      if (setup.unblockedChanges.some((unblocked) => isSameAdjuster(unblocked, reference)))
        continue;
      blockedChanges.push({
        ...adjustment,
        setupId: setup.id,
        ratedAt: setup.ratedAt ?? setup.createdAt,
      });
    }
  }
  return blockedChanges;
}

/**
 * Finds a blocked change of the same adjuster and direction whose `from` the adjustment ends beyond.
 * After 8 → 10 was rated worse, 8 → 9 and 8 → 11 are blocked; 3 → 5 and 8 → 6 are not.
 */
export function findBlockingChange(
  blockedChanges: readonly BlockedChange[],
  adjustment: Adjustment,
): BlockedChange | undefined {
  return blockedChanges.find((blocked) => {
    const blockedSign = Math.sign(blocked.to - blocked.from);
    return (
      blocked.component.id === adjustment.component.id &&
      blocked.adjuster.name === adjustment.adjuster.name &&
      Math.sign(adjustment.to - adjustment.from) === blockedSign &&
      Math.sign(adjustment.to - blocked.from) === blockedSign
    );
  });
}
