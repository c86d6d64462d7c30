import { CATALOG_BRANDS } from "./brands/index.ts";

interface NamedRow {
  name: string;
  aliases?: string[];
}

/** Trim levels and options, which never select a different chassis or air spring. */
const TRIM_TOKENS = `
  factory performance elite series kashima float evol fit ultimate select plus base gold silver
  debonair solo buttercups flight attendant r rc rl tk remote boost trunnion metric
  fork shock damper suspension racing mm er inch in with w`
  .trim()
  .split(/\s+/);

/** A wheel size, a fork offset, a travel or a year. */
const DIMENSION_PATTERN = /^(26|27\.5|29|37|42|44|51|[12]\d\d|20\d\d)$/;
/** Eye-to-eye length by stroke, such as 210x55. */
const SHOCK_SIZE_PATTERN = /\b[12]\d\d ?[x×] ?\d\d(\.\d)?/g;

function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(SHOCK_SIZE_PATTERN, " ")
    .replace(/(\d),(\d)/g, "$1.$2")
    .replaceAll("+", " plus ");
  // "rc2" is one word, because Charger RC2 and Charger 2 RC are different dampers.
  return normalizedText.match(/rc2|\p{L}+|\d+(\.\d+)?/gu) ?? [];
}

/** Removes case, accents, spaces and punctuation: "Rock Shox" and "RockShox" have one key. */
export function createSearchKey(text: string): string {
  return splitWords(text).join("");
}

export function listNames(row: NamedRow): string[] {
  return [row.name, ...(row.aliases ?? [])];
}

function createVocabularyPattern(): RegExp {
  const rows = CATALOG_BRANDS.flatMap((brand) => [brand, ...brand.models, ...brand.dampers]);
  const words = new Set([...rows.flatMap(listNames).flatMap(splitWords), ...TRIM_TOKENS]);
  const alphabeticWords = [...words].filter((word) => !/\d/.test(word));
  return new RegExp(alphabeticWords.sort((a, b) => b.length - a.length).join("|"), "g");
}

const VOCABULARY_PATTERN = createVocabularyPattern();

/** Splits text into words and numbers, and a compound such as "superdeluxe" into catalogue words. */
export function tokenizeText(text: string): string[] {
  return splitWords(text).flatMap((word) => {
    const segments = word.match(VOCABULARY_PATTERN);
    return segments?.join("") === word ? segments : [word];
  });
}

const nameTokensCache = new WeakMap<NamedRow, string[][]>();

/** Returns the tokens of the row's name, and of each alias. */
export function tokenizeNames(row: NamedRow): string[][] {
  const nameTokens = nameTokensCache.get(row) ?? listNames(row).map(tokenizeText);
  nameTokensCache.set(row, nameTokens);
  return nameTokens;
}

/**
 * Returns the token count of the row's longest name that `tokens` contain in any order, or 0.
 * Every other token must be a trim level, a dimension or one of `optionalTokens`, so that
 * "Pike DJ" is not a Pike and "Super Deluxe" is not a Deluxe.
 */
export function scoreNameMatch(row: NamedRow, tokens: string[], optionalTokens: string[]): number {
  const isOptional = (token: string) =>
    TRIM_TOKENS.includes(token) || optionalTokens.includes(token) || DIMENSION_PATTERN.test(token);
  const scores = tokenizeNames(row)
    .filter((nameTokens) => nameTokens.every((token) => tokens.includes(token)))
    .filter((nameTokens) =>
      tokens.every((token) => nameTokens.includes(token) || isOptional(token)),
    )
    .map((nameTokens) => nameTokens.length);
  return Math.max(0, ...scores);
}
