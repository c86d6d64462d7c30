import type { Adjustment } from "../adjusters/index.ts";
import { ApiError } from "../api/index.ts";
import {
  listInstalledSuspension,
  type BikeRecords,
  type Change,
  type Component,
  type Setup,
  type TuneSession,
} from "../records/index.ts";
import {
  buildApplySetupPatches,
  findCurrentSetup,
  mergeSetupValues,
  resolveChange,
} from "../setup/index.ts";
import { buildUpdatePatch, type Patch, type PatchContext } from "../sync/index.ts";
import { listEndComponents } from "./ends.ts";

type ProposedAdjustment = Adjustment & Pick<Change, "reason" | "isAtLimit">;

/** Resolves the session's changes, without those whose adjuster is not among `components`. */
export function listProposedAdjustments(
  components: readonly Component[],
  session: TuneSession,
): ProposedAdjustment[] {
  return (session.result ?? []).flatMap((change) => {
    const adjustment = resolveChange(components, change);
    return adjustment ? { ...adjustment, reason: change.reason, isAtLimit: change.isAtLimit } : [];
  });
}

/** Lists the components that the advice names, or those of the session's end when it names none. */
export function listAdvisedComponents(records: BikeRecords, session: TuneSession): Component[] {
  const namedComponents = records.components.filter(
    ({ id }) =>
      id === session.conclusion?.componentId ||
      session.result?.some(({ componentId }) => componentId === id),
  );
  if (namedComponents.length > 0) return namedComponents;
  return listEndComponents(records.components, session.end);
}

export function findAppliedSetup(records: BikeRecords, session: TuneSession): Setup | undefined {
  return records.setups.find(({ tuneSessionId }) => tuneSessionId === session.id);
}

/** False once the current setup differs from the base, or a change no longer fits the components. */
export function canApplyProposal(records: BikeRecords, session: TuneSession): boolean {
  const adjustments = listProposedAdjustments(listInstalledSuspension(records.components), session);
  return (
    adjustments.length > 0 &&
    adjustments.length === session.result?.length &&
    adjustments.every(({ adjuster, to }) => to >= adjuster.min && to <= adjuster.max) &&
    findCurrentSetup(records)?.id === session.baseSetupId
  );
}

/** Creates the trial. Builds no patch for an applied session, and throws for an outdated one. */
export function buildApplyProposalPatches(
  records: BikeRecords,
  session: TuneSession,
  context: PatchContext,
): Patch[] {
  if (findAppliedSetup(records, session)) return [];
  const baseSetup = findCurrentSetup(records);
  if (!baseSetup || !session.result || !canApplyProposal(records, session))
    throw new ApiError("invalid_state", `tuneSession ${session.id} does not fit the current setup`);

  const values = mergeSetupValues(
    baseSetup.values,
    session.result.map(({ componentId, adjuster, to }) => ({ componentId, adjuster, value: to })),
  );
  const newSetup = { source: "tune", values, tuneSessionId: session.id } as const;
  return [
    ...buildApplySetupPatches(records, newSetup, context),
    buildUpdatePatch("tuneSession", session.id, { state: "applied" }),
  ];
}
