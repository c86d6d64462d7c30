import type { CatalogBrand } from "../../types.ts";
import { PRESSURE_CHARTS } from "./charts.ts";
import { DAMPERS } from "./dampers.ts";
import { MODELS } from "./models.ts";

export const SR_SUNTOUR: CatalogBrand = {
  name: "SR Suntour",
  aliases: ["Suntour"],
  models: MODELS,
  dampers: DAMPERS,
  pressureCharts: PRESSURE_CHARTS,
  dampingCharts: [],
};
