import { expect, it } from "vitest";

import { formatDuration } from "../units/index.ts";
import { parseDurationInput } from "./duration-input.ts";

it.each([
  ["90", 90],
  ["10", 10],
  ["2", 120],
  ["1.5", 90],
  ["1,5", 90],
  [".5", 30],
  ["1:30", 90],
  ["01:05", 65],
  [":45", 45],
  ["1:30 h", 90],
  ["1:30:30", 90.5],
  ["45:30", 45.5],
  ["24:00", 1440],
  ["1 30", 90],
  ["1h30", 90],
  ["1H 30M", 90],
  ["1,5 h", 90],
  ["2hrs", 120],
  ["1 hr. 5 min.", 65],
  ["1 hour and 30 minutes", 90],
  ["2 hours, 15 mins", 135],
  ["45 min", 45],
  ["5m", 5],
  ["45’", 45],
  ["45m 30s", 45.5],
  ["  1\u00a0h ", 60],
  ["１：３０", 90],
])("parses %j as %d minutes", (input, expectedMinutes) => {
  expect(parseDurationInput(input)).toBe(expectedMinutes * 60);
});

it.each(["", " ", "h", ".", "ages", "-30", "1:75", "1e3", "1.2.3", "20 km", "30 min 1 h"])(
  "returns null for %j",
  (input) => {
    expect(parseDurationInput(input)).toBeNull();
  },
);

it("returns null for oversized input", () => {
  expect(parseDurationInput(`${"1".repeat(100_000)}x`)).toBeNull();
});

it.each([60, 540, 3600, 3660, 86_400])("parses the output of formatDuration(%d)", (durationSec) => {
  expect(parseDurationInput(formatDuration(durationSec))).toBe(durationSec);
});
