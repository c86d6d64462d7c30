import { expect, it } from "vitest";

import { CREATED_AT } from "@/test/builders/records";
import { NEW_FORK_ID } from "@/test/builders/setup-history";
import { buildBikeWithBaseline, buildFork, buildShock } from "@/test/builders/suspension";

import { hasCurrentSettings, listTuneEnds } from "./index.ts";

it("offers every end with a fork and a shock", () => {
  expect(listTuneEnds([buildFork(), buildShock()])).toEqual(["fork", "shock", "both"]);
});

it("offers only the fork without an installed shock", () => {
  expect(listTuneEnds([buildFork(), buildShock({ removedAt: CREATED_AT })])).toEqual(["fork"]);
});

it("has no current settings for a replacement fork, and keeps the shock's", () => {
  const records = buildBikeWithBaseline({
    components: [buildFork({ id: NEW_FORK_ID }), buildShock()],
  });

  expect(hasCurrentSettings(records, "fork")).toBe(false);
  expect(hasCurrentSettings(records, "shock")).toBe(true);
});
