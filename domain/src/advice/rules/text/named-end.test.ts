import { expect, it } from "vitest";

import type { TuneEnd } from "../../../records/index.ts";
import { createEndResolver } from "./named-end.ts";
import { normalizeText } from "./normalize-text.ts";

function findHarshEnd(userText: string, selectedEnd: TuneEnd = "both") {
  const text = normalizeText(userText);
  return createEndResolver(text, selectedEnd)(text.indexOf("harsh"));
}

it.each([
  ["the back end is harsh", "shock"],
  ["harsh at the front", "fork"],
  ["my Lyrik is harsh", "fork"],
  ["fork dives and the rear is harsh", "shock"],
  ["fork is fine. harsh though", "shock"],
  ["harsher than the fork", null],
  ["front and rear are harsh", null],
  ["got back home, it was harsh", null],
])("reads the harsh end of %j as %s", (text, expectedEnd) => {
  expect(findHarshEnd(text)).toBe(expectedEnd);
});

it("continues with the last named end when selectedEnd is both", () => {
  expect(findHarshEnd("new shock. it is harsh")).toBe("shock");
});

it("ignores an end in an earlier clause when one end is selected", () => {
  expect(findHarshEnd("new shock. it is harsh", "fork")).toBeNull();
});
