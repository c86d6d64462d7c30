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
  [/[.!?;]+/g, "\n"],
  [/[,:()–—]| - /g, " , "],
  [/[^a-z0-9,\n]+/g, " "],
  [/ ?\n ?/g, "\n"],
  [/\b(arse|ass|tail) end\b/g, "rear"],
  [/\b(oring|zip ?tie|(travel|sag|rubber) (ring|band)|travel indicator)\b/g, "o ring"],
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
  [/\bno odds\b/g, "no difference"],
  [/\bsuper (?!deluxe)/g, "really "],
  [/\b(actually|literally|basically|honestly|kinda|sorta|(kind|sort) of|(seems?|tends?) to) /g, ""],
  // "I wish it wouldn't dive" says that it does.
  [/\bwish (it|the \w+) not\b/g, "$1"],
  // "no oil, leaks or noises" is one negated list.
  [/\b(no \w+) , (?=\w+ or )/g, "$1 or "],
  // "20 percent front 30 percent rear" is two clauses.
  [
    /(\d (?:percent )?(?:front|rear|fork|shock)) (?=\d+ (?:percent )?(?:front|rear|fork|shock))/g,
    "$1 , ",
  ],
];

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
    canonicalText,
  ).trim();
}
