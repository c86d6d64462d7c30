import { expect, it } from "vitest";

import { formatDefaultRideTitle } from "./default-title.ts";

it.each([
  [3, "Night ride"],
  [11, "Morning ride"],
  [12, "Afternoon ride"],
  [17, "Evening ride"],
  [21, "Night ride"],
])("titles a start at local hour %d %j", (hour, expectedTitle) => {
  expect(formatDefaultRideTitle(new Date(2026, 5, 1, hour).toISOString())).toBe(expectedTitle);
});
