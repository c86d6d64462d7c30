import { WORD_CLASSES } from "./word-classes.ts";

const NEGATOR = "(?:not|no|nor|neither|hardly|zero|nothing|stopped|cured|fixed|solved)";
const WORD_GAP = String.raw`\w*(?: (?!(?:not|no|but)\b)\w+){0,4}? `;
const PRAISE =
  "(?:fine|ok|good|great|perfect|lovely|amazing|brilliant|mint|ace|plush|supple|smooth|nice|nicely|sorted|unreal|superb|excellent|awesome|dialled|spot on|happy|loves? it|no problem|not (?:an|a|the) (?:issue|problem))";

const CLAUSE_BOUNDARY = /\n|,|\b(?:but|and|so|because|then|now|yet|though|just|only|when|until)\b/;
/** A negator reaches three words ahead, but not past a preposition: "no grip on small bumps". */
const NEGATION = new RegExp(
  String.raw`\b(?:${NEGATOR}|rather than|instead of|far from|nowhere near)(?: (?!(?:on|over|in|under|through|after|off)\b)\w+){0,3}(?: or(?: \w+)?){0,3} $`,
);
/** Negators that leave the statement true: "won't stop bottoming". */
const FALSE_NEGATION =
  /\b(?:not (?:\w+ ){0,3}(?:stop|fix|cure|rid|why|without)|(?<!its )not like (?:how|that|the|it|my)|no (?:matter|idea)|not used? to|nothing (?:stops|fixes|helps))\b|\bstill $/;
const FEAR =
  /\b(?:not (?:want|fancy)|rather not|scared|afraid|worried|avoid|risk|in case|(?:hate|not like) (?!how|that|the|it|my))|\bwithout(?: \w+){0,3} $/;
/** "Added air to stop it bottoming" reports a solved problem, but "how to stop it bottoming" does not. */
const PURPOSE =
  /(?<!\b(?:how|want|need|try|trying|like|way|do|change|adjust|tips) )\bto (?:stop|prevent|fix|cure|keep \w+ (?:off|from))(?: \w+){0,3} $/;
/** A change that the user only considers, or what such a change would cause. */
const SUPPOSITION =
  /\b(?:(?:should|shall) i (?!be )|do i need|thinking (?:of|about)|if i (?:\w+ ){0,4}(?:soft|firm|air|pressure|psi|pump it))/;
/** What is said of another bike, or by people who have not ridden this one. */
const HEARSAY =
  /\b(?:(?:everyone|people|reviews?|forums?) (?:says?|said|reckons?)|been told|(?<!than my |to my )(?:last|previous|other) (?:fork|shock|bike)|(?:came|coming) from an?)\b/;
/** In "it was harsh, now it dives", the first symptom belongs to an earlier setting. */
const PAST_PREFIX = /\b(?:was|were|used to|old (?:fork|shock|bike|one))(?: \w+){0,2} $/;
const PRESENT_SUFFIX = /^(?![^]*\b(?:still|too$|as well|worse)\b)[^]*\b(?:now|this one)\b/;
const PRAISE_BEFORE = new RegExp(
  String.raw`\b(?:${PRAISE}(?: enough)? (?:on|over|in|at|through|with|for)(?: \w+){0,2}|(?:soaks|eats|tracks|handles)(?: up)?(?: the)?|used to(?: be)?) $`,
);
const PREFERENCE =
  /\b(?:i like|want|prefer|run|keep) (?:it|them|things|a|(?:the|my) \w+)(?: (?:really|quite|fairly|a bit))? $/;
const PRAISE_AFTER = new RegExp(
  String.raw`^\w* (?:(?:end|out|stuff|bumps|hits|is|are|was|its|feels?|seems?|all|really|pretty|totally) ){0,3}${PRAISE}\b`,
);

export interface Mention {
  index: number;
  text: string;
  /**
   * "absent" covers negation ("never bottoms"), praise ("fine on chatter") and taste ("I like it
   * firm"). "hypothetical" covers what the user fears, and what happens at another setting.
   */
  status: "present" | "absent" | "hypothetical";
}

function expandWordClasses(source: string): string {
  return source.replace(/[A-Z]{3,}/g, (name) => {
    const wordClass = WORD_CLASSES[name];
    if (!wordClass) throw new Error(`WORD_CLASSES has no class named ${name}`);
    return `(?:${wordClass.source})`;
  });
}

/**
 * Joins patterns for normalized text into one. A pattern matches from the start of a word and may
 * end inside one. " ~ " stands for the rest of a word and up to four more words that are not negators.
 */
export function compilePhrases(patterns: readonly RegExp[]): RegExp {
  const alternatives = patterns.map(({ source }) =>
    expandWordClasses(source).replaceAll(" ~ ", WORD_GAP),
  );
  return new RegExp(String.raw`\b(?:${alternatives.join("|")})`, "gm");
}

function getClausePrefix(text: string, index: number): string {
  return text.slice(0, index).split(CLAUSE_BOUNDARY).at(-1) ?? "";
}

export function isPraised(text: string, startIndex: number, endIndex: number): boolean {
  return (
    PRAISE_BEFORE.test(getClausePrefix(text, startIndex)) || PRAISE_AFTER.test(text.slice(endIndex))
  );
}

function getMentionStatus(text: string, startIndex: number, endIndex: number): Mention["status"] {
  const clausePrefix = getClausePrefix(text, startIndex);
  if (FALSE_NEGATION.test(clausePrefix)) return "present";
  if ([FEAR, PURPOSE, SUPPOSITION, HEARSAY].some((pattern) => pattern.test(clausePrefix)))
    return "hypothetical";
  if (PAST_PREFIX.test(clausePrefix) && PRESENT_SUFFIX.test(text.slice(endIndex)))
    return "hypothetical";
  // Negated praise is a complaint: "not great on small bumps".
  const isNegated = NEGATION.test(clausePrefix);
  if (isNegated && PRAISE_BEFORE.test(clausePrefix)) return "present";
  return isNegated || PREFERENCE.test(clausePrefix) || isPraised(text, startIndex, endIndex)
    ? "absent"
    : "present";
}

/** `text` is the result of `normalizeText`, and `phrases` of `compilePhrases`. */
export function findMentions(text: string, phrases: RegExp): Mention[] {
  // Most patterns do not match, and matchAll first copies the pattern.
  if (text.search(phrases) === -1) return [];
  return [...text.matchAll(phrases)].map((match) => ({
    index: match.index,
    text: match[0],
    status: getMentionStatus(text, match.index, match.index + match[0].length),
  }));
}
