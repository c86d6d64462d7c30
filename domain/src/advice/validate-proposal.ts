import type { Change } from "../records/index.ts";
import {
  findBlockingChange,
  findSetupValue,
  isSameAdjuster,
  resolveChange,
  type BlockedChange,
} from "../setup/index.ts";
import { sanitizeProse } from "./advice-text.ts";
import { MAX_CHANGE_COUNT, type AdviceContext, type ProposedChange } from "./model.ts";
import { limitChange } from "./steps.ts";

interface ValidatedProposal {
  changes: Change[];
  /** The blocked changes that the proposal repeated. */
  blockingChanges: BlockedChange[];
}

/** Reduces any model's proposal to the changes that are safe to show. */
export function validateProposal(
  context: Pick<AdviceContext, "components" | "currentValues" | "blockedChanges">,
  proposedChanges: readonly ProposedChange[],
): ValidatedProposal {
  const changes: Change[] = [];
  const blockingChanges: BlockedChange[] = [];

  for (const proposed of proposedChanges) {
    const from = findSetupValue(context.currentValues, proposed.componentId, proposed.adjuster);
    if (from === undefined || !Number.isFinite(proposed.to)) continue;
    const adjustment = resolveChange(context.components, { ...proposed, from });
    if (!adjustment || changes.some((change) => isSameAdjuster(change, proposed))) continue;

    const { component, adjuster } = adjustment;
    const to = limitChange(adjuster, from, proposed.to);
    if (to === from) continue;

    const blockingChange = findBlockingChange(context.blockedChanges, { ...adjustment, to });
    if (blockingChange) {
      blockingChanges.push(blockingChange);
      continue;
    }
    changes.push({
      componentId: component.id,
      adjuster: adjuster.name,
      from,
      to,
      reason: sanitizeProse(proposed.reason),
      isAtLimit: to === adjuster.min || to === adjuster.max,
    });
  }
  return { changes: changes.slice(0, MAX_CHANGE_COUNT), blockingChanges };
}
