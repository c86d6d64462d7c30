import type { Adjustment } from "../adjusters/index.ts";
import { listInstalledSuspension, type BikeRecords } from "../records/index.ts";
import { buildActivationPatch, diffSetupValues, findOpenTrial } from "../setup/index.ts";
import type { Patch, PatchContext } from "../sync/index.ts";

export interface RevertOffer {
  parentSetupId: string;
  /** From the trial's values back to the parent's. */
  adjustments: Adjustment[];
}

/** The offer stands while the open trial is rated worse and a component that it changed is installed. */
export function findRevertOffer(records: BikeRecords): RevertOffer | undefined {
  const trial = findOpenTrial(records);
  if (trial?.outcome !== "worse") return undefined;
  const parentSetup = records.setups.find(({ id }) => id === trial.parentSetupId);
  if (!parentSetup) return undefined;

  const components = listInstalledSuspension(records.components);
  const adjustments = diffSetupValues(components, trial.values, parentSetup.values);
  return adjustments.length > 0 ? { parentSetupId: parentSetup.id, adjustments } : undefined;
}

/** Accepts the revert offer. Without one, such as after a revert on another device, it builds no patch. */
export function buildRevertPatches(records: BikeRecords, context: PatchContext): Patch[] {
  const offer = findRevertOffer(records);
  if (!offer) return [];
  return [
    buildActivationPatch(records, { setupId: offer.parentSetupId, reason: "revert" }, context),
  ];
}
