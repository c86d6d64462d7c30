import { expect, it } from "vitest";

import { calculateImportStart } from "./time-ranges.ts";

const NOW = new Date("2026-06-01T00:00:00Z");

it("starts the first import 90 days ago", () => {
  expect(calculateImportStart(null, NOW)).toBe("2026-03-03T00:00:00.000Z");
});

it("starts a later import 30 days before lastSyncAt", () => {
  expect(calculateImportStart("2026-01-31T00:00:00.000Z", NOW)).toBe("2026-01-01T00:00:00.000Z");
});

it("starts 30 days ago when lastSyncAt is in the future", () => {
  expect(calculateImportStart("2030-01-01T00:00:00.000Z", NOW)).toBe("2026-05-02T00:00:00.000Z");
});
