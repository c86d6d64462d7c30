import {
  createMonotonicTimestamp,
  type BikeRecords,
  type Setup,
  type SetupActivation,
} from "../records/index.ts";
import { buildCreatePatch, type Patch, type PatchContext } from "../sync/index.ts";
import { findLatestActivation } from "./activations.ts";

type ActivationRecords = Pick<BikeRecords, "bike" | "setupActivations">;

/** Makes `setupId` the bike's current setup, also on a clock that is behind the latest activation. */
export function buildActivationPatch(
  records: ActivationRecords,
  { setupId, reason }: Pick<SetupActivation, "setupId" | "reason">,
  { now, createId }: PatchContext,
): Patch {
  const latestActivatedAt = findLatestActivation(records.setupActivations)?.activatedAt ?? null;
  const activatedAt = createMonotonicTimestamp(now, latestActivatedAt);
  return buildCreatePatch("setupActivation", {
    id: createId(),
    bikeId: records.bike.id,
    setupId,
    activatedAt,
    reason,
  });
}

/** Creates a child of the current setup and makes it current. */
export function buildApplySetupPatches(
  records: ActivationRecords,
  newSetup: Pick<Setup, "source" | "values"> & { tuneSessionId?: string },
  context: PatchContext,
): Patch[] {
  // A tune's setup has the id of its session, so applying it twice or on two devices creates one setup.
  const setupId = newSetup.tuneSessionId ?? context.createId();
  return [
    buildCreatePatch("setup", {
      id: setupId,
      bikeId: records.bike.id,
      createdAt: context.now.toISOString(),
      source: newSetup.source,
      values: newSetup.values,
      parentSetupId: findLatestActivation(records.setupActivations)?.setupId ?? null,
      tuneSessionId: newSetup.tuneSessionId ?? null,
      name: null,
      outcome: null,
      ratedAt: null,
      unblockedChanges: [],
    }),
    buildActivationPatch(records, { setupId, reason: "apply" }, context),
  ];
}
