import type { Component, RidingStyle } from "../../../records/index.ts";
import { calculateSagPercent, getTargetSagPercent } from "../../../sag/index.ts";
import type { FactId } from "../observation-ids.ts";
import { compilePhrases, findMentions, type Mention } from "./phrases.ts";

/** A sag or travel figure in the user's text. */
interface Measurement {
  index: number;
  quantity: "sag" | "travelUsed" | "travelLeft";
  value: number;
  unit: "percent" | "mm";
}

/** Published sag ranges span about this many points either side of the targets. */
const SAG_RANGE_PERCENT = { fork: 5, shock: 4 };
const MAX_UNUSED_TRAVEL_PERCENT = 85;
const MIN_FULL_TRAVEL_PERCENT = 98;

const FIGURE = compilePhrases([
  /\d+ (ish )?(percent|mm)\b/,
  /(?<=\bsag (is |at |of |about |around |its |over |under |only |reads |shows ){0,3})\d+\b(?! (psi|bar|click|kg|lb))/,
]);
const TOPIC =
  /\b(?:(?<sag>sag(?:s|ging)?|sinks|settles)|us(?:e|es|ed|ing)|o ring|(?<=percent (?:\w+ ){0,2})(?:travel|stroke))\b/g;
const TARGET_PREFIX =
  /\b(?:should|wants?|recommend\w*|target|says|supposed|meant|aim\w*|instead of|out of|was|from)(?: \w+){0,2} $/;
const SPECIFICATION_SUFFIX = /^ (?:travel )?(?:fork|shock|stroke|bike|hardtail)\b/;
const REMAINDER_SUFFIX = /^(?: \w+){0,3} (?:left|unused|untouched|spare)\b/;

const SPRING_CHANGE =
  /\b(?:from|was|at|had|ran) (?<from>[4-9]\d|[1-7]\d\d)\b\D{0,24}\b(?:to|now|tried) \D{0,12}(?<to>[4-9]\d|[1-7]\d\d)\b(?! (?:mm|percent|kg|lb|fork|travel))/;

/** Returns whether the topic word nearest to the figure, in its sentence, is sag or travel. */
function findTopic(
  text: string,
  topics: readonly RegExpExecArray[],
  figure: Mention,
): "sag" | "travel" | undefined {
  const previous = topics.findLast(({ index }) => index < figure.index);
  const next = topics.find(({ index }) => index > figure.index);
  const textBefore = previous ? text.slice(previous.index + previous[0].length, figure.index) : "";
  const textAfter = text.slice(figure.index + figure.text.length, next?.index);

  const before = /\n| only /.test(textBefore) ? undefined : previous;
  const after = /\n|,| and | but /.test(textAfter) ? undefined : next;
  const nearest = textAfter.length < textBefore.length ? (after ?? before) : (before ?? after);
  if (!nearest) return undefined;
  return nearest.groups?.sag ? "sag" : "travel";
}

/** `text` is the result of `normalizeText`. Targets and specifications are not measurements. */
export function findMeasurements(text: string): Measurement[] {
  const topics = [...text.matchAll(TOPIC)];
  return findMentions(text, FIGURE).flatMap((mention): Measurement[] => {
    const { index, text: figure, status } = mention;
    const prefix = text.slice(0, index);
    const suffix = text.slice(index + figure.length);
    const unit = figure.endsWith("mm") ? "mm" : "percent";
    const topic = findTopic(text, topics, mention);
    if (!topic || TARGET_PREFIX.test(prefix)) return [];
    if (unit === "mm" && SPECIFICATION_SUFFIX.test(suffix)) return [];

    const value = Number.parseInt(figure, 10);
    if (topic === "sag")
      return status === "present" ? [{ index, quantity: "sag", value, unit }] : [];
    const isRemainder = REMAINDER_SUFFIX.test(suffix) || /\b(?:last|final) $/.test(prefix);
    return [{ index, quantity: isRemainder ? "travelLeft" : "travelUsed", value, unit }];
  });
}

/** Reads an old and a new pressure or spring rate: "went from 180 to 220". */
export function findSpringChange(text: string): { id: FactId; index: number } | undefined {
  const match = SPRING_CHANGE.exec(text);
  if (!match?.groups) return undefined;
  const isRaised = Number(match.groups.to) > Number(match.groups.from);
  return { id: isRaised ? "springRaised" : "springReduced", index: match.index };
}

export function getSagFact(component: Component, sagPercent: number, style: RidingStyle): FactId {
  const error = sagPercent - getTargetSagPercent(component.kind, style);
  if (Math.abs(error) <= SAG_RANGE_PERCENT[component.kind === "shock" ? "shock" : "fork"])
    return "sagCorrect";
  return error > 0 ? "sagDeep" : "sagShallow";
}

/** Returns undefined for millimetres that exceed the travel or stroke, or when that is unknown. */
export function classifyMeasurement(
  { quantity, value, unit }: Measurement,
  component: Component,
  style: RidingStyle,
): FactId | undefined {
  const percent = unit === "percent" ? value : calculateSagPercent(component, value);
  if (percent === null || percent > 100) return undefined;
  if (quantity === "sag") return getSagFact(component, percent, style);

  const usedPercent = quantity === "travelLeft" ? 100 - percent : percent;
  if (usedPercent <= MAX_UNUSED_TRAVEL_PERCENT) return "travelUnused";
  return usedPercent >= MIN_FULL_TRAVEL_PERCENT ? "travelFull" : "travelNearlyFull";
}
