import { joinDetails } from "@detent/domain/records";

const NO_BREAK_SPACE = "\u00a0";

/** Joins short details so that a line breaks only between them, never between a number and its unit. */
export function joinRowDetails(details: readonly (string | null)[]): string {
  return joinDetails(details.map((detail) => detail?.replaceAll(" ", NO_BREAK_SPACE)));
}
