import type { CatalogBrand } from "../../types.ts";
import { CHARGER_DAMPERS } from "./charger-dampers.ts";
import { CHARGER_RC2_DAMPERS } from "./charger-rc2-dampers.ts";
import { ENTRY_LEVEL_FORK_DAMPERS } from "./entry-level-fork-dampers.ts";
import { INLINE_SHOCK_DAMPERS } from "./inline-shock-dampers.ts";
import { LONG_TRAVEL_FORKS } from "./long-travel-forks.ts";
import { MID_TRAVEL_FORKS } from "./mid-travel-forks.ts";
import { PRESSURE_CHARTS } from "./pressure-charts.ts";
import { RESERVOIR_SHOCK_DAMPERS } from "./reservoir-shock-dampers.ts";
import { SHOCKS } from "./shocks.ts";
import { SHORT_TRAVEL_FORKS } from "./short-travel-forks.ts";
import { UNVERIFIED_PRESSURE_CHARTS } from "./unverified-pressure-charts.ts";

export const ROCKSHOX: CatalogBrand = {
  name: "RockShox",
  aliases: ["Rock Shox", "Rock Shocks", "Rock Shock", "SRAM RockShox", "RS"],
  models: [...MID_TRAVEL_FORKS, ...LONG_TRAVEL_FORKS, ...SHORT_TRAVEL_FORKS, ...SHOCKS],
  dampers: [
    ...CHARGER_RC2_DAMPERS,
    ...CHARGER_DAMPERS,
    ...ENTRY_LEVEL_FORK_DAMPERS,
    ...RESERVOIR_SHOCK_DAMPERS,
    ...INLINE_SHOCK_DAMPERS,
  ],
  pressureCharts: [...PRESSURE_CHARTS, ...UNVERIFIED_PRESSURE_CHARTS],
  dampingCharts: [],
};
