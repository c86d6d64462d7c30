import { removeUnstorableCharacters, TEXT_LIMITS } from "../records/index.ts";

const SENTENCE_BOUNDARY = /(?<=[.!?])\s+/;
const UNIT_FIGURE = /\d[\s-]?(psi|bar|kpa|kgs?|kilos?|kilograms?|lbs?|pounds?)\b/i;

/** Truncates before removing unstorable characters, because the cut can split a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return removeUnstorableCharacters(text.trim().slice(0, maxLength)).trim();
}

/**
 * Makes a model's prose storable and drops each sentence with a pressure or weight figure, which
 * may be in the wrong unit or differ from the validated value.
 */
export function sanitizeProse(text: string): string {
  return truncateText(text, TEXT_LIMITS.message)
    .split(SENTENCE_BOUNDARY)
    .filter((sentence) => !UNIT_FIGURE.test(sentence))
    .join(" ");
}
