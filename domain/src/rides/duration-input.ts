import { NUMBER_LIMITS } from "../records/index.ts";

const NUMBER = String.raw`(\d+\.?\d*|\.\d+)`;
const HOURS = `(?:${NUMBER} ?(?:h|hrs?|hours?))`;
/** Minutes may omit their unit, as in "1h30". */
const MINUTES = `(?:${NUMBER} ?(?:m|mins?|minutes?|['’′]|$))`;
const SECONDS = `(?:${NUMBER} ?(?:s|secs?|seconds?))`;
const SEPARATOR = String.raw`[.:]? ?(?:and )?`;

const BARE_NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
const MINUTES_SECONDS_PATTERN = /^\d+:[0-5]\d$/;
const CLOCK_PATTERN = /^(\d*)[: ]([0-5]?\d)(?::([0-5]\d))? ?(?:h|hrs?|hours?)?$/;
const UNITS_PATTERN = new RegExp(
  `^(?:${HOURS}${SEPARATOR})?(?:${MINUTES}${SEPARATOR})?${SECONDS}?$`,
);

const MAX_INPUT_LENGTH = 50;
/** "2" means hours and "20" means minutes. */
const MIN_BARE_MINUTES = 10;

/** Returns the seconds in "90", "1.5", "1:30", "1h30", "1,5 h" or "45 min", or null for other input. */
export function parseDurationInput(input: string): number | null {
  const text = input.normalize("NFKC").toLowerCase().replace(/,/g, ".").replace(/\s+/g, " ").trim();
  if (text === "" || text.length > MAX_INPUT_LENGTH) return null;

  if (BARE_NUMBER_PATTERN.test(text)) {
    const value = Number(text);
    const isMinutes = Number.isInteger(value) && value >= MIN_BARE_MINUTES;
    return Math.round(value * (isMinutes ? 60 : 3600));
  }

  const match = CLOCK_PATTERN.exec(text) ?? UNITS_PATTERN.exec(text);
  if (!match) return null;
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  const durationSec = Math.round(Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds));
  // A bike computer's "45:10" is too long as hours and minutes, so it is minutes and seconds.
  const isMinutesAndSeconds =
    durationSec > NUMBER_LIMITS.durationSec.max && MINUTES_SECONDS_PATTERN.test(text);
  return isMinutesAndSeconds ? durationSec / 60 : durationSec;
}
