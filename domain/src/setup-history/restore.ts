import { buildSetupValue, type Adjustment } from "../adjusters/index.ts";
import {
  listInstalledSuspension,
  type BikeRecords,
  type Component,
  type Setup,
  type SetupValue,
} from "../records/index.ts";
import {
  buildActivationPatch,
  buildApplySetupPatches,
  diffSetupValues,
  findCurrentSetup,
  isSameAdjuster,
  listAdjusterSettings,
  mergeSetupValues,
} from "../setup/index.ts";
import type { Patch, PatchContext } from "../sync/index.ts";
import { findRevertOffer } from "../trials/index.ts";
import { listSetupComponents } from "./components.ts";

export interface RestorePlan {
  /** From the current values to the restored ones. */
  adjustments: Adjustment[];
  /** The setup's components that are no longer installed. Their values are not restored. */
  retiredComponents: Component[];
  /** The values of the installed components after the restore. */
  values: SetupValue[];
  /** True when the setup fits the installed components as it is, so it can be activated again. */
  isExact: boolean;
  /** False when a restore would change nothing. */
  canRestore: boolean;
}

/** Lists the values of the components' present adjusters, limited to ranges that may have been corrected since. */
function listApplicableValues(components: readonly Component[], setup: Setup): SetupValue[] {
  return components.flatMap((component) =>
    listAdjusterSettings(component, setup.values).map(({ adjuster, value }) =>
      buildSetupValue(
        component.id,
        adjuster,
        Math.min(adjuster.max, Math.max(adjuster.min, value)),
      ),
    ),
  );
}

/** Compares `setup` with the current setup. An adjuster that `setup` has no value for keeps its current one. */
export function planRestore(records: BikeRecords, setup: Setup): RestorePlan {
  const installedComponents = listInstalledSuspension(records.components);
  const currentSetup = findCurrentSetup(records) ?? setup;
  const values = mergeSetupValues(
    listApplicableValues(installedComponents, currentSetup),
    listApplicableValues(installedComponents, setup),
  );
  const adjustments = diffSetupValues(installedComponents, currentSetup.values, values);
  const retiredComponents = listSetupComponents(records.components, setup).filter(
    (component) => !installedComponents.includes(component),
  );
  const isExact =
    retiredComponents.length === 0 &&
    values.every((restored) =>
      setup.values.some(
        (stored) =>
          isSameAdjuster(stored, restored) &&
          stored.value === restored.value &&
          stored.scaleIndex === restored.scaleIndex,
      ),
    );
  const canRestore = setup.id !== currentSetup.id && (isExact || adjustments.length > 0);
  return { adjustments, retiredComponents, values, isExact, canRestore };
}

/**
 * Activates `setup` again, or creates a manual setup from the values that still apply. Restoring
 * the setup that a standing revert offer leads to accepts that offer.
 */
export function buildRestorePatches(
  records: BikeRecords,
  setup: Setup,
  context: PatchContext,
): Patch[] {
  const { values, isExact, canRestore } = planRestore(records, setup);
  if (!canRestore) return [];
  if (!isExact) return buildApplySetupPatches(records, { source: "manual", values }, context);

  const reason = findRevertOffer(records)?.parentSetupId === setup.id ? "revert" : "restore";
  return [buildActivationPatch(records, { setupId: setup.id, reason }, context)];
}
