import type { CatalogBrand } from "../../types.ts";
import { DAMPING_CHARTS, PRESSURE_CHARTS } from "./charts.ts";
import { DAMPERS } from "./dampers.ts";
import { MODELS } from "./models.ts";

export const MARZOCCHI: CatalogBrand = {
  name: "Marzocchi",
  aliases: [],
  models: MODELS,
  dampers: DAMPERS,
  pressureCharts: PRESSURE_CHARTS,
  dampingCharts: DAMPING_CHARTS,
};
