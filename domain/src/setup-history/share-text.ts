import { formatAdjusterSetting, formatAdjusterTitle } from "../adjusters/index.ts";
import {
  COMPONENT_KIND_LABELS,
  formatBikeModel,
  formatSuspensionName,
  joinDetails,
  type BikeRecords,
  type Component,
  type Setup,
} from "../records/index.ts";
import { listAdjusterSettings } from "../setup/index.ts";
import type { PressureUnit } from "../units/index.ts";
import { listSetupComponents } from "./components.ts";

function formatComponentSection(
  component: Component,
  setup: Setup,
  pressureUnit: PressureUnit,
): string {
  const heading = `${COMPONENT_KIND_LABELS[component.kind]}: ${formatSuspensionName(component)}`;
  const settingLines = listAdjusterSettings(component, setup.values).map(
    ({ adjuster, value }) =>
      `${formatAdjusterTitle(adjuster)}: ${formatAdjusterSetting(adjuster, value, pressureUnit)}`,
  );
  return [heading, ...settingLines].join("\n");
}

/** Formats every value of a setup as plain text for a message. */
export function formatSetupShareText(
  { bike, components }: BikeRecords,
  setup: Setup,
  pressureUnit: PressureUnit,
): string {
  const sections = listSetupComponents(components, setup).map((component) =>
    formatComponentSection(component, setup, pressureUnit),
  );
  return [joinDetails([setup.name, formatBikeModel(bike) || bike.name]), ...sections].join("\n\n");
}
