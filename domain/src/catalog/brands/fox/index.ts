import type { CatalogBrand } from "../../types.ts";
import { DAMPING_CHARTS } from "./damping-charts.ts";
import { DHX_DAMPERS } from "./dhx-dampers.ts";
import { DIAL_FORK_DAMPERS } from "./dial-fork-dampers.ts";
import { FLOAT_DAMPERS } from "./float-dampers.ts";
import { FLOAT_X2_DAMPERS } from "./float-x2-dampers.ts";
import { LEVER_FORK_DAMPERS } from "./lever-fork-dampers.ts";
import { LONG_TRAVEL_FORKS } from "./long-travel-forks.ts";
import { PRESSURE_CHARTS } from "./pressure-charts.ts";
import { SHOCKS } from "./shocks.ts";
import { SHORT_TRAVEL_FORKS } from "./short-travel-forks.ts";

export const FOX: CatalogBrand = {
  name: "FOX",
  aliases: ["Fox Racing Shox", "Fox Racing", "Fox Factory", "Fox Shox"],
  models: [...SHORT_TRAVEL_FORKS, ...LONG_TRAVEL_FORKS, ...SHOCKS],
  dampers: [
    ...LEVER_FORK_DAMPERS,
    ...DIAL_FORK_DAMPERS,
    ...FLOAT_DAMPERS,
    ...DHX_DAMPERS,
    ...FLOAT_X2_DAMPERS,
  ],
  pressureCharts: PRESSURE_CHARTS,
  dampingCharts: DAMPING_CHARTS,
};
