import type { BikeRecords, Setup, SetupActivation } from "../records/index.ts";
import { formatSetupTitle } from "../setup-history/index.ts";
import { calculateSetupStatus, sortActivations, type SetupStatus } from "../setup/index.ts";
import type { PressureUnit } from "../units/index.ts";

const SOURCE_DETAILS: Record<Setup["source"], string> = {
  baseline: "From your weight and style",
  tune: "From a tune",
  manual: "Set by you",
};

interface SetupChangeSummary {
  title: string;
  detail: string | null;
  /** The status while this activation is the latest, or a past tune's result. Null otherwise. */
  status: SetupStatus | null;
  isCurrent: boolean;
}

/** Oldest first. An apply, revert or restore that a second offline device repeated is listed once. */
export function listSetupChanges({ setupActivations }: BikeRecords): SetupActivation[] {
  return sortActivations(setupActivations).filter(
    ({ setupId }, index, activations) => setupId !== activations[index - 1]?.setupId,
  );
}

/** Describes one result of `listSetupChanges`. Returns undefined while its setup has not been received. */
export function summarizeSetupChange(
  records: BikeRecords,
  activation: SetupActivation,
  pressureUnit: PressureUnit,
): SetupChangeSummary | undefined {
  const activations = listSetupChanges(records);
  const activationIndex = activations.indexOf(activation);
  const setup = records.setups.find(({ id }) => id === activation.setupId);
  if (!setup) return undefined;

  const isCurrent = activationIndex === activations.length - 1;
  const isTrial = setup.source === "tune" && activation.reason === "apply";
  // Later activations are left out, so that restoring a setup does not rewrite how its trial ended.
  const setupStatus = calculateSetupStatus(setup, activations.slice(0, activationIndex + 2));
  const status = isCurrent || (isTrial && setupStatus !== "superseded") ? setupStatus : null;
  const setupTitle = formatSetupTitle(records, setup, pressureUnit);

  switch (activation.reason) {
    case "apply": {
      const symptom = records.tuneSessions.find(({ id }) => id === setup.tuneSessionId)?.symptom;
      return {
        title: setupTitle,
        detail: symptom ?? SOURCE_DETAILS[setup.source],
        status,
        isCurrent,
      };
    }
    case "restore":
      return { title: "Restored a setup", detail: setupTitle, status, isCurrent };
    case "revert": {
      const trialId = activations[activationIndex - 1]?.setupId;
      const trial = records.setups.find(({ id }) => id === trialId);
      const detail = trial ? `Undid ${formatSetupTitle(records, trial, pressureUnit)}` : null;
      return { title: "Went back a step", detail, status, isCurrent };
    }
  }
}
