import { expect, it } from "vitest";

import { sanitizeProse, truncateText } from "./advice-text.ts";

it.each(["Run 90 psi.", "Run 6.2 bar.", "At 80kg it is soft.", "Fit a 450-lb spring."])(
  "drops the sentence %j",
  (sentence) => {
    expect(sanitizeProse(`${sentence} It will ride higher.`)).toBe("It will ride higher.");
  },
);

it("keeps a figure without a pressure or weight unit", () => {
  expect(sanitizeProse("Aim for 20% sag.")).toBe("Aim for 20% sag.");
});

it("removes a surrogate that truncation splits", () => {
  expect(truncateText("ab🚵", 3)).toBe("ab");
});
