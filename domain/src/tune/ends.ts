import {
  listInstalledSuspension,
  TUNE_ENDS,
  type BikeRecords,
  type Component,
  type TuneEnd,
} from "../records/index.ts";
import { findCurrentSetup, listAdjusterSettings } from "../setup/index.ts";

export const TUNE_END_LABELS: Record<TuneEnd, string> = {
  fork: "Fork",
  shock: "Shock",
  both: "Both",
};

/** Lists the installed components that `end` covers, fork first. */
export function listEndComponents(components: readonly Component[], end: TuneEnd): Component[] {
  return listInstalledSuspension(components).filter(({ kind }) => end === "both" || kind === end);
}

/** Lists the ends that the user can choose. A hardtail has only "fork". */
export function listTuneEnds(components: readonly Component[]): TuneEnd[] {
  const kinds = listInstalledSuspension(components).map(({ kind }) => kind);
  return TUNE_ENDS.filter((end) => (end === "both" ? kinds.length > 1 : kinds.includes(end)));
}

/** False without a setup, and for a replacement component that has no values yet. */
export function hasCurrentSettings(records: BikeRecords, end: TuneEnd): boolean {
  const values = findCurrentSetup(records)?.values ?? [];
  return listEndComponents(records.components, end).some(
    (component) => listAdjusterSettings(component, values).length > 0,
  );
}
