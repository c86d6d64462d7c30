import type { CatalogBrand } from "../../types.ts";
import { DAMPING_CHARTS, PRESSURE_CHARTS } from "./charts.ts";
import { DAMPERS } from "./dampers.ts";
import { MODELS } from "./models.ts";

export const DVO: CatalogBrand = {
  name: "DVO",
  aliases: ["DVO Suspension"],
  models: MODELS,
  dampers: DAMPERS,
  pressureCharts: PRESSURE_CHARTS,
  dampingCharts: DAMPING_CHARTS,
};
