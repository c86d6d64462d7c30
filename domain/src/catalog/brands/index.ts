import type { CatalogBrand } from "../types.ts";
import { CANE_CREEK } from "./cane-creek/index.ts";
import { DT_SWISS } from "./dt-swiss.ts";
import { DVO } from "./dvo/index.ts";
import { EXT } from "./ext.ts";
import { FORMULA } from "./formula.ts";
import { FOX } from "./fox/index.ts";
import { MANITOU } from "./manitou/index.ts";
import { MARZOCCHI } from "./marzocchi/index.ts";
import { MRP } from "./mrp.ts";
import { OHLINS } from "./ohlins/index.ts";
import { PUSH } from "./push.ts";
import { ROCKSHOX } from "./rockshox/index.ts";
import { SR_SUNTOUR } from "./sr-suntour/index.ts";
import { X_FUSION } from "./x-fusion.ts";

/** In the order that suggestions are shown. */
export const CATALOG_BRANDS: readonly CatalogBrand[] = [
  FOX,
  ROCKSHOX,
  MARZOCCHI,
  OHLINS,
  CANE_CREEK,
  DVO,
  MANITOU,
  SR_SUNTOUR,
  X_FUSION,
  EXT,
  FORMULA,
  MRP,
  DT_SWISS,
  PUSH,
];
