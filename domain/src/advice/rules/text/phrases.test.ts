import { describe, expect, it } from "vitest";

import { normalizeText } from "./normalize-text.ts";
import { compilePhrases, findMentions } from "./phrases.ts";

function listStatuses(text: string, pattern = /bottom/): string[] {
  return findMentions(normalizeText(text), compilePhrases([pattern])).map(({ status }) => status);
}

describe("compilePhrases", () => {
  it("matches only from the start of a word", () => {
    expect(listStatuses("coil", /oil/)).toEqual([]);
  });

  it("expands a word class", () => {
    expect(listStatuses("my wrists hurt", /ARMS hurt/)).toEqual(["present"]);
  });

  it("throws on an unknown word class", () => {
    expect(() => compilePhrases([/LEGS hurt/])).toThrow("no class named LEGS");
  });

  it.each([
    { text: "oil is now slowly leaking", matchCount: 1 },
    { text: "oil was changed last week, tyre leaks", matchCount: 0 },
    { text: "oil is not leaking", matchCount: 0 },
  ])("matches a gap $matchCount times in $text", ({ text, matchCount }) => {
    expect(listStatuses(text, /oil ~ leak/)).toHaveLength(matchCount);
  });
});

describe("findMentions", () => {
  it.each([
    "it bottoms",
    "it won't stop bottoming",
    "not harsh, but it bottoms",
    "no matter what I do it bottoms",
    "I don't like how it bottoms",
    "how to stop it bottoming",
    "tried more air but it still bottoms",
    "it was bottoming and still does now",
  ])("reads %j as present", (text) => {
    expect(listStatuses(text)).toEqual(["present"]);
  });

  it.each([
    "never bottoms",
    "doesn't dive or bottom",
    "it's not like it bottoms",
    "bottom out is fine",
    "the bottoming has gone",
    "a token cured the bottoming",
  ])("reads %j as absent", (text) => {
    expect(listStatuses(text)).toEqual(["absent"]);
  });

  it.each([
    "I don't want it to bottom",
    "added air to stop it bottoming",
    "I don't like bottoming",
    "reviews say this frame bottoms",
    "my last bike bottomed",
    "any softer and it bottoms",
    "it was bottoming, now it's harsh",
  ])("reads %j as hypothetical", (text) => {
    expect(listStatuses(text)).toEqual(["hypothetical"]);
  });

  it("reads a long run of conjunctions without exponential backtracking", () => {
    expect(listStatuses(`no ${"or ".repeat(300)}a b c d bottom`)).toEqual(["present"]);
  });
});
