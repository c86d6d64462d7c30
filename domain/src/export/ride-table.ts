import { formatISO9075 } from "date-fns/formatISO9075";

import { formatAdjusterSetting } from "../adjusters/index.ts";
import { RIDE_SOURCE_LABELS } from "../imports/index.ts";
import {
  compareTimestamps,
  formatComponentName,
  OUTCOME_LABELS,
  TERRAIN_LABELS,
  type AccountRecords,
  type BikeRecords,
  type Component,
  type Ride,
  type Setup,
} from "../records/index.ts";
import { listRideComponents } from "../setup-history/index.ts";
import { findSetupIdAt, listAdjusterSettings, sortActivations } from "../setup/index.ts";
import {
  ELEVATION_UNITS,
  formatMagnitude,
  formatNumber,
  type PressureUnit,
} from "../units/index.ts";
import type { ExportTable } from "./table.ts";

interface RideEntry {
  ride: Ride;
  bikeName: string;
  settingsByKind: Partial<Record<Component["kind"], string>>;
}

/** Returns "FOX 36: Air pressure 86 psi, LSC 10 from closed". */
function formatSettings(component: Component, setup: Setup, pressureUnit: PressureUnit): string {
  const settings = listAdjusterSettings(component, setup.values).map(
    ({ adjuster, value }) =>
      `${adjuster.name} ${formatAdjusterSetting(adjuster, value, pressureUnit)}`,
  );
  return `${formatComponentName(component)}: ${settings.join(", ")}`;
}

function listRideEntries(records: BikeRecords, pressureUnit: PressureUnit): RideEntry[] {
  const activations = sortActivations(records.setupActivations);
  const setupsById = new Map<string | null, Setup>(
    records.setups.map((setup) => [setup.id, setup]),
  );
  // Many rides share a setup, so its text is formatted once.
  const settingsCache = new Map<string, string>();

  return records.rides.map((ride) => {
    const entry: RideEntry = { ride, bikeName: records.bike.name, settingsByKind: {} };
    const setup = setupsById.get(findSetupIdAt(activations, ride.startAt));
    if (!setup) return entry;
    for (const component of listRideComponents(records.components, setup, ride.startAt)) {
      const cacheKey = setup.id + component.id;
      const settings =
        settingsCache.get(cacheKey) ?? formatSettings(component, setup, pressureUnit);
      settingsCache.set(cacheKey, settings);
      entry.settingsByKind[component.kind] = settings;
    }
    return entry;
  });
}

/** Lists the rides of every bike, newest first, in local time and the user's units. */
export function buildRideTable({ user, bikes }: AccountRecords): ExportTable {
  const elevationUnit = ELEVATION_UNITS[user.unitsDistance];
  const entries = bikes
    .flatMap((records) => listRideEntries(records, user.unitsPressure))
    .sort((left, right) => compareTimestamps(right.ride.startAt, left.ride.startAt));

  return {
    header: [
      "Start",
      "Bike",
      "Title",
      "Duration (min)",
      `Distance (${user.unitsDistance})`,
      `Elevation (${elevationUnit})`,
      "Terrain",
      "Feel (1-5)",
      "Outcome",
      "Notes",
      "Source",
      "Fork",
      "Shock",
    ],
    rows: entries.map(({ ride, bikeName, settingsByKind }) => [
      formatISO9075(ride.startAt),
      bikeName,
      ride.title,
      formatNumber(ride.durationSec / 60, 1),
      ride.distanceM === null ? null : formatMagnitude(ride.distanceM, user.unitsDistance),
      ride.elevationM === null ? null : formatMagnitude(ride.elevationM, elevationUnit),
      ride.terrain && TERRAIN_LABELS[ride.terrain],
      ride.feel,
      ride.outcome && OUTCOME_LABELS[ride.outcome],
      ride.notes,
      RIDE_SOURCE_LABELS[ride.source],
      settingsByKind.fork ?? null,
      settingsByKind.shock ?? null,
    ]),
  };
}
