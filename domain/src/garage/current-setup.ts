import { listInstalledSuspension, type BikeRecords, type Component } from "../records/index.ts";
import {
  calculateSetupStatus,
  findCurrentSetup,
  findSpringSetting,
  listAdjusterSettings,
  sortActivations,
  type AdjusterSetting,
  type SetupStatus,
} from "../setup/index.ts";

export interface SuspensionSummary {
  component: Component;
  /** Empty while the component has no value in the current setup. */
  settings: AdjusterSetting[];
  springSetting: AdjusterSetting | undefined;
}

export interface CurrentSetupSummary {
  /** Null while no installed component has a value, so that the bike needs a baseline. */
  status: SetupStatus | null;
  name: string | null;
  /** The installed fork, then the installed shock. */
  suspension: SuspensionSummary[];
}

export function summarizeCurrentSetup(records: BikeRecords): CurrentSetupSummary {
  const setup = findCurrentSetup(records);
  const values = setup?.values ?? [];
  const suspension = listInstalledSuspension(records.components).map((component) => ({
    component,
    settings: listAdjusterSettings(component, values),
    springSetting: findSpringSetting(component, values),
  }));
  if (!setup || suspension.every(({ settings }) => settings.length === 0))
    return { status: null, name: null, suspension };

  const status = calculateSetupStatus(setup, sortActivations(records.setupActivations));
  return { status, name: setup.name, suspension };
}
