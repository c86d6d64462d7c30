import type { SuspensionKind, TuneEnd } from "../../../records/index.ts";
import { compilePhrases, isPraised } from "./phrases.ts";

const END_PHRASES: readonly (readonly [TuneEnd, RegExp])[] = [
  [
    "fork",
    compilePhrases([
      /(fork|(?<!(over|off|out) the |land\w* on the )front|pike|lyrik|zeb|yari|boxxer|reba|mezzer|mattoc)\b/,
    ]),
  ],
  [
    "shock",
    compilePhrases([
      /((?<!\ba |the full )shock(?! pump| wave)|rear|tail|deluxe|monarch|vivid|dhx)\b/,
      /((?<=the |out |^|, |but )back(?! (home|to|then|when|off|down|and|of the)\b)|back (end|wheel|tyre))\b/,
    ]),
  ],
  ["both", compilePhrases([/(both|neither|each end|either end|whole bike)\b/])],
];

const COMPARISON_PREFIX = /\b(?:than|unlike|match|matches|compared (?:to|with)|vs) (?:the |my )?$/;
const SUBJECT_BOUNDARY = /\n|,|\b(?:but|while|whereas|and (?=it|the|i|my|fork|front|rear|shock))/g;

function listNamedEnds(text: string): { end: TuneEnd; index: number }[] {
  return END_PHRASES.flatMap(([end, phrases]) =>
    [...text.matchAll(phrases)]
      .filter(({ index, 0: name }) => !isPraised(text, index, index + name.length))
      .filter(({ index }) => !COMPARISON_PREFIX.test(text.slice(0, index)))
      .map(({ index }) => ({ end, index })),
  ).sort((left, right) => left.index - right.index);
}

/**
 * Returns the end that the clause around `index` names. When `selectedEnd` is "both", a clause
 * that names none continues with the last end named before it.
 */
export function findNamedEnd(
  text: string,
  index: number,
  selectedEnd: TuneEnd,
): SuspensionKind | null {
  const boundaries = [...text.matchAll(SUBJECT_BOUNDARY)];
  const clauseStart = boundaries.findLast((boundary) => boundary.index < index)?.index ?? 0;
  const clauseEnd = boundaries.find((boundary) => boundary.index > index)?.index ?? text.length;

  const namedEnds = listNamedEnds(text);
  const previous = namedEnds.findLast((named) => named.index <= index);
  const next = namedEnds.find((named) => named.index > index && named.index < clauseEnd);
  const inClause = previous && previous.index >= clauseStart ? previous : next;
  const end = (selectedEnd === "both" ? (inClause ?? previous) : inClause)?.end ?? "both";
  return end === "both" ? null : end;
}
