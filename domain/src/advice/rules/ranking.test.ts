import { describe, expect, it } from "vitest";

import { addRevertedTrial, runRuleBasedTune } from "@/test/builders/advice";
import { CREATED_AT, FORK_ID } from "@/test/builders/records";
import { addTrial, buildBikeWithBaseline, buildSetupValues } from "@/test/builders/suspension";
import { addProposal } from "@/test/builders/tune";

import type { BikeRecords, Outcome, TuneMessage } from "../../records/index.ts";

function buildRatedBike(
  symptom: string,
  forkValues: Record<string, number>,
  outcome: Outcome,
  messages: TuneMessage[] = [],
): BikeRecords {
  const { session, records } = addProposal(buildBikeWithBaseline(), { symptom, messages });
  return addTrial(records, {
    tuneSessionId: session.id,
    values: buildSetupValues(FORK_ID, forkValues),
    outcome,
  });
}

function buildBikeAt(forkValues: Record<string, number>): BikeRecords {
  return addTrial(buildBikeWithBaseline(), {
    source: "manual",
    values: buildSetupValues(FORK_ID, forkValues),
  });
}

it("ranks less air first for small-bump harshness without history", async () => {
  const { changeSummaries } = await runRuleBasedTune("Harsh on small bumps");

  expect(changeSummaries).toEqual(["fork airPressure decrease"]);
});

describe("after 78 to 72 psi was rated worse", () => {
  const records = addRevertedTrial(
    buildBikeAt({ "Air pressure": 78 }),
    buildSetupValues(FORK_ID, { "Air pressure": 72 }),
  );

  it("proposes the next candidate", async () => {
    const { changeSummaries } = await runRuleBasedTune("Harsh on small bumps", { records });

    expect(changeSummaries).toEqual(["fork lsc decrease"]);
  });

  it("lists the pressure in excludedChanges", async () => {
    const { conclusion } = await runRuleBasedTune("Harsh on small bumps", { records });

    expect(conclusion.excludedChanges).toMatchObject([{ adjuster: "Air pressure" }]);
  });

  it("lists no excluded change for an unrelated symptom", async () => {
    const { conclusion } = await runRuleBasedTune("Bouncy", { records });

    expect(conclusion.excludedChanges).toEqual([]);
  });
});

it("moves a candidate down after it was rated same", async () => {
  const records = buildRatedBike("Harsh on small bumps", { "Air pressure": 81 }, "same");

  const { changeSummaries } = await runRuleBasedTune("chattery", { records });

  expect(changeSummaries).toEqual(["fork lsc decrease"]);
});

it("moves a candidate up after it was rated better, and says so", async () => {
  const records = buildRatedBike("Harsh on small bumps", { LSR: 8 }, "better");

  const { result } = await runRuleBasedTune("chattery", { records });

  expect(result).toMatchObject([{ adjuster: "LSR", from: 8, to: 10 }]);
  expect(result[0]?.reason).toContain("helped last time");
});

it("learns from a tune whose symptom was chosen in a reply", async () => {
  const message = { at: CREATED_AT, questionId: null, quickReplies: [] };
  const records = buildRatedBike("feels wrong", { LSR: 8 }, "better", [
    { ...message, role: "assistant", text: "Which is closest?", questionId: "symptom" },
    { ...message, role: "user", text: "Harsh on small bumps" },
  ]);

  const { changeSummaries } = await runRuleBasedTune("chattery", { records });

  expect(changeSummaries).toEqual(["fork lsr decrease"]);
});

it("moves a candidate down after it was rated same in a tune without a symptom", async () => {
  const records = buildRatedBike("feels wrong", { "Air pressure": 81 }, "same");

  const { changeSummaries } = await runRuleBasedTune("chattery", { records });

  expect(changeSummaries).toEqual(["fork lsc decrease"]);
});

it("avoids undoing a change that was rated better for another symptom", async () => {
  const records = buildRatedBike("Dives under braking", { "Air pressure": 91 }, "better");

  const { changeSummaries } = await runRuleBasedTune("Harsh on small bumps", { records });

  expect(changeSummaries).toEqual(["fork lsc decrease"]);
});

it("skips an adjuster at its limit", async () => {
  const { changeSummaries } = await runRuleBasedTune("Harsh on big hits", {
    records: buildBikeAt({ HSC: 8 }),
  });

  expect(changeSummaries).toEqual(["fork spacers decrease"]);
});

it("recommends a service for bouncing with both rebound adjusters closed", async () => {
  const { conclusion } = await runRuleBasedTune("Bouncy", {
    records: buildBikeAt({ LSR: 0, HSR: 0 }),
  });

  expect(conclusion).toMatchObject({ kind: "service", componentId: FORK_ID });
});
