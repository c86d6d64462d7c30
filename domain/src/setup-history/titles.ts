import { formatAdjustmentSummary } from "../adjusters/index.ts";
import type { BikeRecords, Setup } from "../records/index.ts";
import { diffSetupFromParent } from "../setup/index.ts";
import type { PressureUnit } from "../units/index.ts";

type TitleRecords = Pick<BikeRecords, "components" | "setups">;

const MAX_LISTED_CHANGE_COUNT = 2;

/** Returns what `setup` changed from its parent in one line, or null when no adjuster differs. */
export function formatSetupChanges(
  records: TitleRecords,
  setup: Setup,
  pressureUnit: PressureUnit,
): string | null {
  const summaries = diffSetupFromParent(records, setup).map((adjustment) =>
    formatAdjustmentSummary(adjustment, pressureUnit),
  );
  const [firstSummary] = summaries;
  if (firstSummary === undefined) return null;
  if (summaries.length <= MAX_LISTED_CHANGE_COUNT) return summaries.join(", ");
  return `${firstSummary} and ${summaries.length - 1} more`;
}

/** Returns the setup's name, or otherwise "Baseline" or its changes: "Fork HSC 5 → 7". */
export function formatSetupTitle(
  records: TitleRecords,
  setup: Setup,
  pressureUnit: PressureUnit,
): string {
  if (setup.name) return setup.name;
  if (setup.source === "baseline") return "Baseline";
  if (setup.parentSetupId === null) return "Starting setup";
  return formatSetupChanges(records, setup, pressureUnit) ?? "New settings";
}
