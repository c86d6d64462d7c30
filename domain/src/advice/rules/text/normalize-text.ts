import { convertToStoredUnit } from "../../../units/index.ts";
import { getCanonicalWord } from "./spelling.ts";

/** Applied in order, after the words are canonical. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\b(3\/4s?|three[ -]quarters?)\b/g, "75%"],
  [/\b(2\/3(rds)?|two[ -]thirds)\b/g, "67%"],
  [/\b1\/2\b/g, "half"],
  [/%|\bper cent\b/g, " percent "],
  [/(^| )[-−](?=\d+\s?(°|c\b|deg|here|out|today))/g, " minus "],
  [/&/g, " and "],
  [/(\d)[.,]\d+/g, "$1"],
  [/(\d)([a-z])/g, "$1 $2"],
  [/(\d) pounds?\b/g, "$1 lb"],
  // "Less air?" proposes a change and does not report one.
  [
    /([.,!?] )((?:more|less|lower|faster|slower|softer|firmer) [a-z ]{0,24}\?)/g,
    "$1should i try $2",
  ],
  [/[.!?;]+/g, "\n"],
  [/[,:()–—]| - /g, " , "],
  [/[^a-z0-9,\n]+/g, " "],
  [/ ?\n ?/g, "\n"],
  [/\b(arse|ass|tail) end\b/g, "rear"],
  [/\b(o ?rings?|zip ?tie|(travel|sag|rubber) (ring|band)|travel indicator)\b/g, "o ring"],
  [/\bfront (shock|suspension)\b/g, "fork"],
  [/\b(fork|front) (and |or )?(the )?(shock|rear)\b|\bfront (and|or|to) (back|rear)\b/g, "both"],
  [/\b(shock|rear) (and|or) (the )?(fork|front)\b/g, "both"],
  [/\b(bottom|top|wash|nose)(out|div)/g, "$1 $2"],
  [/\block out\b/g, "lockout"],
  [/\bred (dial|one)\b/g, "rebound dial"],
  [/\bblue (dial|one)\b/g, "compression dial"],
  [
    /\b(is|are|its|was|sags?|feels?) (bang|dead) on\b(?! (the|jump|root|land|small))/g,
    "$1 spot on",
  ],
  [
    /\b(backwards? and forwards?|forwards? and back(wards?)?|fore (and )?aft|to and fro)\b/g,
    "back and forth",
  ],
  // A count from one end of a dial says that the dial is near that end only when it is small.
  [
    /\b([0-3]|one|two|three) (clicks? )?(\w+ )?from (fully? )?(?=closed|open|slow|fast)/g,
    "nearly ",
  ],
  [/\b(\d+|clicks) (\w+ )?from (fully? )?(closed|open|slow|fast)\w*/g, "$1"],
  [/\bno longer (?!work|mov)/g, "not "],
  [/\bno odds\b/g, "no difference"],
  [/\b(nowt|(sod|bugger|naff|f|fuck) all|sweet fa|zilch)\b/g, "nothing"],
  [/\bsuper (?!deluxe)/g, "really "],
  [
    /\b(actually|literally|basically|honestly|noticeably|definitely|def|slightly|generally|kinda|sorta|(kind|sort) of|(seems?|tends?) to) /g,
    "",
  ],
  [/\bnot (firm|stiff|hard|supportive) enough\b/g, "too soft"],
  [/\bnot (soft|plush) enough\b/g, "too firm"],
  [/\b(rebound (?:is )?)not fast enough\b/g, "$1too slow"],
  // "I wish it wouldn't dive" says that it does.
  [/\bwish (it|the \w+) not\b/g, "$1"],
  // "Tried less air but it dived" and "any softer and it dives" describe another setting.
  [
    /\b(?:tried|any) ((?:\w+ ){0,3}(?:air|pressure|psi|softer|firmer))(?: \w+){0,3}(?: ,)? (?:and|but) (?:then )?(it|its)(?: just)?\b/g,
    "if i go $1 $2",
  ],
  // "The dive has gone" denies the symptom.
  [
    /\b((?:div|bottom|bob|buck|harsh|chatter|wallow|bounc|pack)\w*) (?:is |has )?(?:gone|stopped)\b/g,
    "no $1",
  ],
  // "Never bottoms on the flat" does not deny that it bottoms elsewhere.
  [/\bnot bottom\w* (out )?(?=on |in |before)/g, "fine "],
  // "no oil, leaks or noises" is one negated list.
  [/\b(no \w+) , (?=\w+ or )/g, "$1 or "],
  // "20 percent front 30 percent rear" is two clauses.
  [
    /(\d (?:percent )?(?:front|rear|fork|shock)) (?=\d+ (?:percent )?(?:front|rear|fork|shock))/g,
    "$1 , ",
  ],
];

/** Converts bar to psi and cm to mm, which are the units of the phrase tables. */
function convertUnits(text: string): string {
  return text.replace(/\b(\d+(?:[.,]\d+)?) ?(bar|cm)\b/g, (_match, digits: string, unit) => {
    const value = Number(digits.replace(",", "."));
    return unit === "bar"
      ? `${Math.round(convertToStoredUnit(value, "bar"))} psi`
      : `${Math.round(value * 10)} mm`;
  });
}

/**
 * Returns lowercase words separated by single spaces, with one sentence a line and "," as a word.
 * Every negative contraction becomes "not", and numbers lose their decimals.
 */
export function normalizeText(text: string): string {
  const canonicalText = text
    .toLowerCase()
    .normalize("NFD")
    .replace(/['‘’`´\u0300-\u036f]/g, "")
    .replace(/\brock ?shox\b/g, "rockshox")
    .replace(/[a-z]+/g, getCanonicalWord);
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    convertUnits(canonicalText),
  ).trim();
}
