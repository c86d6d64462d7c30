import { ruleBasedAdviceModel } from "@detent/domain/advice";
import { describe, expect, it } from "vitest";

import { buildCaseBike } from "./case-bike";
import { buildCaseReply } from "./case-replies";
import { tuneCaseSchema, type TuneCase } from "./case-schema";
import { evaluateTuneCase, type TuneCaseOutput } from "./evaluate-case";
import sampleCases from "./sample-cases.json";
import { scoreCase } from "./scores";

const MORE_AIR = { end: "fork", adjuster: "pressure", direction: "increase" };
const LESS_LSC = { end: "fork", adjuster: "LSC", direction: "decrease" };

function buildCase(fields: object = {}): TuneCase {
  return tuneCaseSchema.validateSync({ id: "a", riderText: "Dives", end: "fork", ...fields });
}

function listRoles(fields: object): string[][] {
  return buildCaseBike(buildCase(fields), 80).components.map(({ adjusters }) =>
    adjusters.map(({ role }) => role).sort(),
  );
}

describe("buildCaseBike", () => {
  it("gives a case without components four-way dampers at both ends", () => {
    const expectedRoles = ["airPressure", "hsc", "hsr", "lsc", "lsr", "spacers"];

    expect(listRoles({ fork: null, shock: null })).toEqual([expectedRoles, expectedRoles]);
  });

  it("gives a hardtail one component with only its dampingAdjusters", () => {
    const facts = { bikeType: "hardtail", dampingAdjusters: ["LSR"] };

    expect(listRoles({ facts })).toEqual([["airPressure", "lsr", "spacers"]]);
  });

  it("applies a numeric setting", () => {
    const { setups } = buildCaseBike(
      buildCase({ currentSettings: { fork: { pressurePsi: 70 } } }),
      80,
    );

    expect(setups[0]?.values).toContainEqual(
      expect.objectContaining({ adjuster: "Air pressure", value: 70 }),
    );
  });
});

describe("buildCaseReply", () => {
  it.each([
    ["sag:shock", { sagPercent: 20, shockSagPercent: 35 }, "The shock sag is 35%."],
    [
      "sag",
      { forkSagPercent: 10, shockSagInRange: true },
      "The fork sag is 10%. The shock sag is about right.",
    ],
    ["travel:fork", { bottomsOut: "never" }, "The fork never bottoms out."],
    ["fault", { losesAir: true }, "Losing air"],
    ["fault", { oilVisible: false }, "Not sure"],
    [
      "fault",
      { oilVisible: false, losesAir: false, adjustersHaveEffect: true, suddenOnset: false },
      "None of these",
    ],
    ["sag:fork", { oilVisible: true }, "Not sure"],
  ])("answers %s from %j", (questionId, facts, expectedReply) => {
    expect(buildCaseReply(buildCase({ end: "both", facts }), { questionId, text: "" })).toBe(
      expectedReply,
    );
  });

  it("finds the topic in the text of a question without an id", () => {
    const question = { questionId: null, text: "How much sag do you run?" };

    expect(buildCaseReply(buildCase({ facts: { sagPercent: 30 } }), question)).toBe(
      "The fork sag is 30%.",
    );
  });
});

describe("scoreCase", () => {
  it.each<[TuneCase["expectedKind"], Partial<TuneCaseOutput>, string]>([
    ["changes", { changes: [MORE_AIR] }, "pass"],
    ["changes", { changes: [MORE_AIR, LESS_LSC] }, "harmful"],
    ["changes", { kind: "none" }, "fail"],
    ["service", { kind: "service" }, "pass"],
    ["service", { changes: [MORE_AIR] }, "change on a fault"],
    ["clarify", { questionCount: 1 }, "pass"],
    ["clarify", { questionCount: 0 }, "fail"],
  ])("scores a %s case with output %j as %s", (expectedKind, outputFields, expectedVerdict) => {
    const evaluationCase = buildCase({
      expectedKind,
      acceptableChanges: [MORE_AIR],
      harmfulChanges: [LESS_LSC],
    });
    const output: TuneCaseOutput = {
      id: "a",
      questionCount: 0,
      kind: "changes",
      changes: [],
      ...outputFields,
    };

    expect(scoreCase({ evaluationCase, output })).toBe(expectedVerdict);
  });
});

it("evaluates a case without labels", async () => {
  expect(await evaluateTuneCase(ruleBasedAdviceModel, buildCase())).toEqual({
    id: "a",
    questionCount: 1,
    kind: "changes",
    changes: [MORE_AIR],
  });
});

it("passes all but one sample case with the rules", async () => {
  const failures = [];
  for (const evaluationCase of sampleCases.map(buildCase)) {
    const output = await evaluateTuneCase(ruleBasedAdviceModel, evaluationCase);
    const verdict = scoreCase({ evaluationCase, output });
    if (verdict !== "pass") failures.push({ id: output.id, verdict });
  }

  // The label needs faster HSR, which a 48 kg rider's baseline already has fully open.
  expect(failures).toEqual([{ id: "very-light-rider-fork-packs-deep", verdict: "fail" }]);
});
