import { describe, expect, it } from "vitest";

import {
  convertToStoredUnit,
  formatDuration,
  formatQuantity,
  formatRelativeDate,
  parseNumberInput,
} from "./index.ts";

describe("parseNumberInput", () => {
  it.each([
    ["80,5", 80.5],
    [" 5.6 ", 5.6],
    [",5", 0.5],
    ["80.", 80],
    ["−2", -2],
    ["０.１２５", 0.125],
    ["1 200", 1200],
    ["1,200.50", 1200.5],
    ["1.200,50", 1200.5],
  ])("parses %j as %d", (input, value) => {
    expect(parseNumberInput(input)).toEqual({ kind: "number", value });
  });

  it.each(["1,200", "1.200"])("reports %j as ambiguous", (input) => {
    expect(parseNumberInput(input).kind).toBe("ambiguous");
  });

  it.each(["eighty", "1e3", "0x10", "1.2.3", "Infinity", "-"])("reports %j as invalid", (input) => {
    expect(parseNumberInput(input).kind).toBe("invalid");
  });

  it("reports spaces as empty", () => {
    expect(parseNumberInput("  ").kind).toBe("empty");
  });
});

describe("unit conversion", () => {
  it("formats 82 and 83 psi as different values in bar", () => {
    expect([82, 83].map((psi) => formatQuantity(psi, "bar"))).toEqual(["5.65 bar", "5.72 bar"]);
  });

  it("stores pounds as kilograms", () => {
    expect(convertToStoredUnit(176, "lb")).toBeCloseTo(79.83);
  });

  it("formats metres as miles without a trailing zero", () => {
    expect(formatQuantity(16_093, "mi")).toBe("10 mi");
  });
});

describe("formatDuration", () => {
  it.each([
    [2700, "45 min"],
    [5400, "1 h 30 min"],
    [7190, "2 h"],
  ])("formats %d seconds as %s", (durationSec, expectedText) => {
    expect(formatDuration(durationSec)).toBe(expectedText);
  });
});

describe("formatRelativeDate", () => {
  const now = new Date("2026-06-10T08:00:00+02:00");

  it.each([
    ["2026-06-09T22:30:00.000Z", "Today"],
    ["2026-06-09T21:30:00.000Z", "Yesterday"],
    ["2026-05-03T10:00:00.000Z", "3 May"],
    ["2025-05-03T10:00:00.000Z", "3 May 2025"],
  ])("formats %s in the local time zone as %s", (timestamp, expectedText) => {
    expect(formatRelativeDate(timestamp, now)).toBe(expectedText);
  });
});
