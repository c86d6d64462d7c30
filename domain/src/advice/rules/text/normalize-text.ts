/** Each canonical word with its contractions, synonyms and common misspellings. */
const WORD_VARIANTS: Record<string, string> = {
  not: "dont doesnt dosent dosnt didnt isnt arent wasnt werent wont cant cannot couldnt wouldnt aint hasnt havent",
  and: "n",
  fork: "forks frok",
  shock: "shocks shok shox",
  front: "fronts frnt",
  rear: "rears backend rearend",
  back: "backs",
  sag: "sagg",
  travel: "travle trvel",
  tyre: "tyres tire tires",
  spacer: "spacers token tokens",
  dial: "dials knob knobs clicker clickers adjuster adjusters",
  stanchion: "stanchions stantion stantions stanchon stancion stansion",
  pressure: "pressures presure preasure pressue",
  rebound: "rebond reboud rebount lsr hsr",
  compression: "compresion comp lsc hsc",
  damping: "dampening",
  bottoming: "botoming bottomming bottomin bottiming bottomning",
  bottoms: "botoms bottems bottums",
  harsh: "harsch hrash harsg",
  stiff: "stif",
  bouncy: "bouncey bouncie bounsy",
  diving: "diveing divin",
  wallows: "wollows walows",
  chatter: "chater",
  braking: "breaking brakeing",
  brakes: "breaks",
  pedal: "peddle",
  pedals: "peddles",
  pedalling: "pedaling peddling",
  losing: "loosing",
  loses: "looses",
  leaking: "leeking",
  creaking: "creeking",
  disappears: "dissapears dissappears disapears",
  through: "thru",
  percent: "pct pc",
};

const CANONICAL_WORDS = new Map(
  Object.entries(WORD_VARIANTS).flatMap(([word, variants]) =>
    variants.split(" ").map((variant) => [variant, word]),
  ),
);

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
  [/\b(fork|front) (and |or )?(the )?(shock|rear)\b|\bfront (and|or) back\b/g, "both"],
  [/\b(shock|rear) (and|or) (the )?(fork|front)\b/g, "both"],
  [/\b(bottom|top|wash|nose)(out|div)/g, "$1 $2"],
  [/\block out\b/g, "lockout"],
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
    .replace(/[a-z]+/g, (word) => CANONICAL_WORDS.get(word) ?? word);
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    canonicalText,
  ).trim();
}
