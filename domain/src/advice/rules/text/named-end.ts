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

const OPPOSITE_ENDS: Record<TuneEnd, TuneEnd> = { fork: "shock", shock: "fork", both: "both" };
const COMPARISON_PREFIX = /\b(?:than|unlike|match|matches|compared (?:to|with)|vs) (?:the |my )?$/;
const SUBJECT_BOUNDARY = /\n|,|\b(?:but|while|whereas|and (?=it|the|i|my|fork|front|rear|shock))/g;

interface NamedEnd {
  end: TuneEnd;
  index: number;
  isPraised: boolean;
}

/** Returns the end that the text at `index` is about, or null when that is both or unknown. */
export type EndResolver = (index: number) => SuspensionKind | null;

function listNamedEnds(text: string): NamedEnd[] {
  return END_PHRASES.flatMap(([end, phrases]) =>
    [...text.matchAll(phrases)]
      .filter(({ index }) => !COMPARISON_PREFIX.test(text.slice(0, index)))
      .map(({ index, 0: name }) => ({
        end,
        index,
        isPraised: isPraised(text, index, index + name.length),
      })),
  ).sort((left, right) => left.index - right.index);
}

/**
 * A clause is about the end that it names. When `selectedEnd` is "both", a clause that names none
 * continues with the last end named before it, or else is about the end that was not praised.
 * `defaultEnd` applies where that gives no single end.
 */
export function createEndResolver(
  text: string,
  selectedEnd: TuneEnd,
  defaultEnd: SuspensionKind | null = null,
): EndResolver {
  const boundaries = [...text.matchAll(SUBJECT_BOUNDARY)].map(({ index }) => index);
  const namedEnds = listNamedEnds(text);
  const subjects = namedEnds.filter((named) => !named.isPraised);
  const unpraisedEnd = OPPOSITE_ENDS[namedEnds.find((named) => named.isPraised)?.end ?? "both"];

  return (index) => {
    const clauseStart = boundaries.findLast((boundary) => boundary < index) ?? 0;
    const clauseEnd = boundaries.find((boundary) => boundary > index) ?? text.length;
    const previous = subjects.findLast((named) => named.index <= index);
    const next = subjects.find((named) => named.index > index && named.index < clauseEnd);
    const inClause = previous && previous.index >= clauseStart ? previous : next;
    const impliedEnd = selectedEnd === "both" ? (previous?.end ?? unpraisedEnd) : "both";
    const end = inClause?.end ?? impliedEnd;
    return end === "both" ? defaultEnd : end;
  };
}
