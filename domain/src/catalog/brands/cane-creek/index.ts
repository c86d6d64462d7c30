import type { CatalogBrand } from "../../types.ts";
import { DAMPERS } from "./dampers.ts";
import { MODELS } from "./models.ts";

export const CANE_CREEK: CatalogBrand = {
  name: "Cane Creek",
  aliases: [],
  models: MODELS,
  dampers: DAMPERS,
  pressureCharts: [],
  dampingCharts: [],
};
