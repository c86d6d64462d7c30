import {
  findCatalogBrand,
  findCatalogDamper,
  findCatalogModel,
  listModelGenerations,
} from "./matching.ts";
import { tokenizeText } from "./tokens.ts";
import type { ComponentDetails, SpringType } from "./types.ts";

const SPRING_TYPES: SpringType[] = ["air", "coil"];

/** Unlike a search key, this keeps sizes and symbols, so that no typed detail is lost. */
function removeFormatting(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f\s-]/g, "")
    .toLowerCase();
}

function applySpelling(text: string, row: { name: string } | undefined): string {
  return row && removeFormatting(row.name) === removeFormatting(text) ? row.name : text.trim();
}

function inferSpringType(details: ComponentDetails): SpringType {
  if (tokenizeText(details.model).includes("coil")) return "coil";
  const catalogSpringType = SPRING_TYPES.find((springType) =>
    listModelGenerations({ ...details, springType }).some(({ springTypes }) =>
      springTypes.includes(springType),
    ),
  );
  return catalogSpringType ?? "air";
}

/**
 * Applies the catalogue's spelling ("rock shox" becomes "RockShox"), and fills an absent damper or
 * springType with the one that the model implies. Other text, such as a trim level, stays as typed.
 */
export function completeDetails<Details extends ComponentDetails>(details: Details): Details {
  const damper = findCatalogDamper(details);
  return {
    ...details,
    brand: applySpelling(details.brand, findCatalogBrand(details)),
    model: applySpelling(details.model, findCatalogModel(details)),
    damper: applySpelling(details.damper ?? "", damper) || (damper?.name ?? null),
    springType: details.springType ?? inferSpringType(details),
  };
}
