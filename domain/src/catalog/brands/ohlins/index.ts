import type { CatalogBrand } from "../../types.ts";
import { PRESSURE_CHARTS } from "./charts.ts";
import { DAMPERS } from "./dampers.ts";
import { MODELS } from "./models.ts";

export const OHLINS: CatalogBrand = {
  name: "Öhlins",
  aliases: ["Oehlins", "Öhlins Racing"],
  models: MODELS,
  dampers: DAMPERS,
  pressureCharts: PRESSURE_CHARTS,
  dampingCharts: [],
};
