import { formatAdjustmentSummary } from "../adjusters/index.ts";
import { COMPONENT_KIND_LABELS, type BikeRecords, type Setup } from "../records/index.ts";
import { diffSetupFromParent } from "../setup/index.ts";
import type { PressureUnit } from "../units/index.ts";

type TitleRecords = Pick<BikeRecords, "components" | "setups">;

/** Returns what `setup` changed from its parent in one line, or null when no adjuster differs. */
export function formatSetupChanges(
  records: TitleRecords,
  setup: Setup,
  pressureUnit: PressureUnit,
): string | null {
  const [first, second, ...others] = diffSetupFromParent(records, setup);
  if (!first) return null;
  const firstSummary = formatAdjustmentSummary(first, pressureUnit);
  if (!second) return firstSummary;
  if (others.length > 0) return `${firstSummary} and ${others.length + 1} more`;

  const repeatedLabel = new RegExp(`^${COMPONENT_KIND_LABELS[first.component.kind]} `);
  const secondSummary = formatAdjustmentSummary(second, pressureUnit).replace(repeatedLabel, "");
  return `${firstSummary}, ${secondSummary}`;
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
