import { expect, it } from "vitest";

import { normalizeText } from "./normalize-text.ts";

it.each([
  ["splits sentences into lines", "HARSH!!! Dives, too", "harsh\ndives , too"],
  ["replaces a negative contraction", "it doesn’t dive", "it not dive"],
  ["replaces a synonym", "two tokens", "two spacer"],
  ["corrects swapped letters", "rebuond", "rebound"],
  ["corrects an omitted letter", "botoming", "bottoming"],
  ["keeps a short word that resembles a keyword", "sock", "sock"],
  ["converts bar with a decimal comma to psi", "5,9 bar", "86 psi"],
  ["converts centimetres to millimetres", "2.5cm", "25 mm"],
  ["converts a fraction to percent", "3/4 of it", "75 percent of it"],
  ["reads a small count from closed as nearly closed", "2 clicks from closed", "nearly closed"],
  ["drops the reference end of a larger count", "12 clicks from fully closed", "12"],
  ["reads front shock as the fork", "front shock", "fork"],
])("%s", (_description, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
