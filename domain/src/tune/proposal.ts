import { buildSetupValue, readSetupValue, type Adjustment } from "../adjusters/index.ts";
import { ApiError } from "../api/index.ts";
import {
  type BikeRecords,
  type Change,
  type Component,
  type Setup,
  type TuneSession,
} from "../records/index.ts";
import {
  buildApplySetupPatches,
  findCurrentSetup,
  isSameAdjuster,
  mergeSetupValues,
  resolveChange,
} from "../setup/index.ts";
import { buildUpdatePatch, type Patch, type PatchContext } from "../sync/index.ts";
import { listEndComponents } from "./ends.ts";

type ProposedAdjustment = Adjustment & Pick<Change, "reason" | "isAtLimit">;

/** Resolves the session's changes on the current scales, without those whose adjuster no longer exists. */
export function listProposedAdjustments(
  records: BikeRecords,
  session: TuneSession,
): ProposedAdjustment[] {
  const baseValues = records.setups.find(({ id }) => id === session.baseSetupId)?.values ?? [];
  return (session.result ?? []).flatMap((change) => {
    const adjustment = resolveChange(records.components, change);
    if (!adjustment) return [];
    const scaleIndex = baseValues.find((value) => isSameAdjuster(value, change))?.scaleIndex;
    return {
      ...adjustment,
      from: readSetupValue(adjustment.adjuster, { value: change.from, scaleIndex }),
      to: readSetupValue(adjustment.adjuster, { value: change.to, scaleIndex }),
      reason: change.reason,
      isAtLimit: change.isAtLimit,
    };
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
  if (findCurrentSetup(records)?.id !== session.baseSetupId) return false;
  const adjustments = listProposedAdjustments(records, session);
  return (
    adjustments.length > 0 &&
    adjustments.length === session.result?.length &&
    adjustments.every(
      ({ component, adjuster, to }) =>
        component.removedAt === null && to >= adjuster.min && to <= adjuster.max,
    )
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
  if (!baseSetup || !canApplyProposal(records, session))
    throw new ApiError("invalid_state", `tuneSession ${session.id} does not fit the current setup`);

  const values = mergeSetupValues(
    baseSetup.values,
    listProposedAdjustments(records, session).map(({ component, adjuster, to }) =>
      buildSetupValue(component.id, adjuster, to),
    ),
  );
  const newSetup = { source: "tune", values, tuneSessionId: session.id } as const;
  return [
    ...buildApplySetupPatches(records, newSetup, context),
    buildUpdatePatch("tuneSession", session.id, { state: "applied" }),
  ];
}
