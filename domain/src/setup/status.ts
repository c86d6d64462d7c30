import type { Setup, SetupActivation } from "../records/index.ts";
import { findCurrentSetup, sortActivations, type SetupHistory } from "./activations.ts";

export type SetupStatus = "active" | "trial" | "kept" | "reverted" | "superseded";

/** `sortedActivations` is the result of `sortActivations` for the setup's bike. */
export function calculateSetupStatus(
  setup: Pick<Setup, "id" | "source" | "outcome">,
  sortedActivations: readonly SetupActivation[],
): SetupStatus {
  const activationIndex = sortedActivations.findLastIndex(
    (activation) => activation.setupId === setup.id,
  );
  const activation = sortedActivations[activationIndex];
  if (!activation) return "superseded";

  const nextActivation = sortedActivations[activationIndex + 1];
  if (nextActivation?.reason === "revert") return "reverted";
  if (nextActivation) return setup.outcome === "better" ? "kept" : "superseded";

  const isAppliedTune = setup.source === "tune" && activation.reason === "apply";
  if (!isAppliedTune) return "active";
  return setup.outcome === "better" ? "kept" : "trial";
}

/** Returns the current setup while its status is trial. */
export function findOpenTrial(history: SetupHistory): Setup | undefined {
  const currentSetup = findCurrentSetup(history);
  if (!currentSetup) return undefined;
  const status = calculateSetupStatus(currentSetup, sortActivations(history.setupActivations));
  return status === "trial" ? currentSetup : undefined;
}
