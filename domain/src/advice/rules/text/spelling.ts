/** Each canonical word with its contractions, synonyms and phonetic misspellings. */
const WORD_VARIANTS: Record<string, string> = {
  not: "dont doesnt dosent dosnt didnt isnt arent wasnt werent wont cant cannot couldnt wouldnt aint hasnt havent never",
  hardly: "barely rarely scarcely seldom",
  until: "til till",
  anything: "owt",
  "want to": "wanna",
  ok: "okay",
  dialled: "dialed",
  fast: "quick quickly",
  faster: "quicker",
  and: "n",
  really:
    "realy rly stupidly insanely horribly extremely ridiculously crazy proper mega quite incredibly seriously massively",
  fork: "forks frok",
  shock: "shocks shok shox",
  front: "fronts frnt",
  rear: "rears backend rearend",
  back: "backs",
  bars: "handlebar handlebars",
  ground: "floor deck",
  saddle: "seat",
  kerb: "kerbs curb curbs",
  tortoise: "turtle",
  clunk: "clonk clank clang thunk",
  clunks: "clonks clanks clangs thunks",
  clunked: "clonked clanked clanged thunked",
  clunking: "clonking clanking clanging thunking",
  sag: "sagg",
  lockout: "propedal poploc twinloc",
  tyre: "tyres tire tires",
  spacer: "spacers token tokens reducer reducers",
  dial: "dials knob knobs clicker clickers adjuster adjusters",
  stanchion: "stanchions stantion stantions stancion stansion uppers",
  pressure: "pressures preasure",
  rebound: "rebounds rebount lsr hsr",
  compression: "comp lsc hsc",
  damping: "dampening",
  bottoming: "bottiming bottomning botomming",
  bottoms: "bottems bottums",
  harsh: "harsch",
  stiff: "stif",
  bouncy: "bouncey bouncie bounsy",
  diving: "diveing",
  springs: "sprang",
  wallows: "wollows",
  braking: "breaking brakeing",
  brakes: "breaks anchors stoppers",
  pedal: "peddle",
  pedals: "peddles",
  pedalling: "peddling",
  losing: "loosing",
  loses: "looses",
  leaking: "leeking",
  creaking: "creeking",
  disappears: "dissapears",
  through: "thru thro",
  kg: "kgs kilo kilos",
  lb: "lbs",
  year: "yr",
  years: "yrs",
  percent: "pct pc",
};

/** The words whose typing errors are corrected. None is one such error away from a common word. */
const KEYWORDS = `
  shock front travel rebound compression pressure damping stanchion preload lockout headset bushing
  harsh harshness stiff chatter chattery bumps small little bottom bottoms bottoming bottomed
  bouncy bouncing dives diving braking wallows wallowy wallowing bucks bucking bobbing packs pedalling
  strikes washes spikes sluggish traction disappears landing landings jumps corners
  leaking leaks creaking creaks knocking knocks clunking squelch squelching losing
`;

/** Omitting a letter of a shorter word often gives another word: "shock" and "sock". */
const MIN_OMISSION_WORD_LENGTH = 6;

/** Lists `word` with one letter after the first doubled, swapped with the next, or omitted. */
function listTypingErrors(word: string): string[] {
  return Array.from(word).flatMap((letter, index) => {
    if (index === 0) return [];
    const prefix = word.slice(0, index);
    const suffix = word.slice(index + 1);
    return [
      prefix + letter + letter + suffix,
      prefix + suffix.charAt(0) + letter + suffix.slice(1),
      word.length >= MIN_OMISSION_WORD_LENGTH ? prefix + suffix : word,
    ];
  });
}

function buildCanonicalWords(): Map<string, string> {
  const canonicalWords = new Map<string, string>();
  const keywords = KEYWORDS.trim().split(/\s+/);
  for (const keyword of keywords) {
    for (const variant of listTypingErrors(keyword)) {
      const isWord = keywords.includes(variant) || `${variant}s` === keyword;
      if (!isWord) canonicalWords.set(variant, keyword);
    }
  }
  for (const [word, variants] of Object.entries(WORD_VARIANTS)) {
    for (const variant of variants.split(" ")) canonicalWords.set(variant, word);
  }
  return canonicalWords;
}

const CANONICAL_WORDS = buildCanonicalWords();

/** `word` is lowercase and has no apostrophe. */
export function getCanonicalWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}
