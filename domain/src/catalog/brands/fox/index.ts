import type { CatalogBrand } from "../../types.ts";
import { DAMPING_CHARTS } from "./damping-charts.ts";
import { FORK_DAMPERS } from "./fork-dampers.ts";
import { LONG_TRAVEL_FORKS } from "./long-travel-forks.ts";
import { PRESSURE_CHARTS } from "./pressure-charts.ts";
import { SHOCK_DAMPERS } from "./shock-dampers.ts";
import { SHOCKS } from "./shocks.ts";
import { SHORT_TRAVEL_FORKS } from "./short-travel-forks.ts";
import { X2_SHOCK_DAMPERS } from "./x2-shock-dampers.ts";

export const FOX: CatalogBrand = {
  name: "FOX",
  aliases: ["Fox Racing Shox", "Fox Racing", "Fox Factory", "Fox Shox"],
  models: [...SHORT_TRAVEL_FORKS, ...LONG_TRAVEL_FORKS, ...SHOCKS],
  dampers: [...FORK_DAMPERS, ...SHOCK_DAMPERS, ...X2_SHOCK_DAMPERS],
  pressureCharts: PRESSURE_CHARTS,
  dampingCharts: DAMPING_CHARTS,
};
