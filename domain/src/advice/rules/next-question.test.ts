import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { buildCatalogBike, buildContext, runRuleBasedTune } from "@/test/builders/advice";
import { BIKE_ID, CREATED_AT, FORK_ID } from "@/test/builders/records";
import { buildBikeWithBaseline, buildFork } from "@/test/builders/suspension";

import { listSymptomLabels } from "../../symptoms/index.ts";
import { requestAdvice } from "../request-advice.ts";
import { ruleBasedAdviceModel } from "./rule-based-model.ts";

const { signal } = new AbortController();

describe("for text without a known symptom", () => {
  it("offers every symptom chip", async () => {
    const context = buildContext("feels off", { end: "both" });

    const advice = await requestAdvice(ruleBasedAdviceModel, context, signal);

    expect(advice).toMatchObject({ quickReplies: [...listSymptomLabels("both"), "Not sure"] });
  });

  it("continues with the chosen chip", async () => {
    const { changeSummaries } = await runRuleBasedTune("feels off", {
      replies: { symptom: "Packs down" },
    });

    expect(changeSummaries).toEqual(["fork lsr decrease"]);
  });

  it("proposes nothing after three replies of Not sure", async () => {
    expect(await runRuleBasedTune("feels off")).toMatchObject({
      questionIds: ["symptom", "fault", "sag:fork"],
      conclusion: { kind: "none" },
    });
  });
});

it("asks nothing when no answer would change the advice", async () => {
  expect((await runRuleBasedTune("Packs down")).questionIds).toEqual([]);
});

it("asks about faults first for a description longer than five words", async () => {
  const { questionIds } = await runRuleBasedTune("it packs down on my local trails");

  expect(questionIds).toEqual(["fault"]);
});

it("does not offer Losing air for a coil spring", async () => {
  const records = buildCatalogBike(buildFork({ springType: "coil" }));

  const advice = await requestAdvice(
    ruleBasedAdviceModel,
    buildContext("Bouncy", { records }),
    signal,
  );

  expect.assert(advice.kind === "question");
  expect(advice.questionId).toBe("fault");
  expect(advice.quickReplies).not.toContain("Losing air");
});

it("skips the sag question after a recent measurement", async () => {
  const records = buildBikeWithBaseline();
  records.sagMeasurements = records.setups.map(({ id: setupId }) => ({
    id: randomUUID(),
    bikeId: BIKE_ID,
    componentId: FORK_ID,
    setupId,
    measuredAt: CREATED_AT,
    sagMm: 32,
  }));

  expect(await runRuleBasedTune("Dives under braking", { records })).toMatchObject({
    questionIds: [],
    changeSummaries: ["fork lsc increase"],
  });
});

it.each([
  ["About right", "fork lsc increase"],
  ["more or less spot on", "fork lsc increase"],
  ["32mm", "fork lsc increase"],
  ["More than that", "fork airPressure increase"],
  ["about 30%", "fork airPressure increase"],
])("reads the sag reply %j", async (reply, expectedChange) => {
  const { changeSummaries } = await runRuleBasedTune("Dives under braking", {
    replies: { "sag:fork": reply },
  });

  expect(changeSummaries).toEqual([expectedChange]);
});

describe("when sag matters at both ends", () => {
  it("asks one question", async () => {
    const { questionIds } = await runRuleBasedTune("Not using travel", { end: "both" });

    expect(questionIds).toEqual(["sag"]);
  });

  it.each(["Shock has less", "20% front 18% rear", "less at the rear"])(
    "assigns the reply %j to the shock",
    async (reply) => {
      const { changeSummaries } = await runRuleBasedTune("Not using travel", {
        end: "both",
        replies: { sag: reply },
      });

      expect(changeSummaries).toEqual(["shock airPressure decrease"]);
    },
  );
});

it("points to the tyres when they are harder than usual", async () => {
  const { result, conclusion } = await runRuleBasedTune("Skips and loses grip", {
    replies: { tires: "Higher than usual" },
  });

  expect(result).toEqual([]);
  expect(conclusion.text).toContain("Start with the tyres");
});
