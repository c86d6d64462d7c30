import { beforeEach, describe, expect, it } from "vitest";

import { addRevertedTrial, buildContext } from "@/test/builders/advice";
import { FORK_ID } from "@/test/builders/records";
import { buildBikeWithBaseline, buildSetupValues } from "@/test/builders/suspension";
import { buildChange, buildChangeAdvice } from "@/test/builders/tune";
import { FakeAdviceModel } from "@/test/fakes/advice-model";

import type { Advice } from "./model.ts";
import { requestAdvice } from "./request-advice.ts";

const { signal } = new AbortController();
const model = new FakeAdviceModel();

beforeEach(() => model.setAdviceReplies(buildChangeAdvice()));

function buildQuestion(text: string, quickReplies: string[] = []): Advice {
  return { kind: "question", questionId: null, text, quickReplies };
}

it("calls the model once for a valid reply", async () => {
  await requestAdvice(model, buildContext(), signal);

  expect(model.adviceCalls).toHaveLength(1);
});

it("ends quickReplies with a single Not sure", async () => {
  model.setAdviceReplies(buildQuestion("Does it dive?", ["I’m not sure", "Yes", " ", "Yes"]));

  const advice = await requestAdvice(model, buildContext(), signal);

  expect(advice).toMatchObject({ quickReplies: ["Yes", "Not sure"] });
});

it("throws when the repeated reply is an empty question", async () => {
  model.setAdviceReplies(buildQuestion(" "));

  await expect(requestAdvice(model, buildContext(), signal)).rejects.toThrow("invalid question");
});

it("clears a service recommendation's unknown componentId", async () => {
  model.setAdviceReplies({ kind: "service", componentId: "dropper", text: "See a mechanic." });

  const advice = await requestAdvice(model, buildContext(), signal);

  expect(advice).toMatchObject({ result: [], conclusion: { kind: "service", componentId: null } });
});

describe("when HSC 5 to 7 is blocked", () => {
  const records = addRevertedTrial(buildBikeWithBaseline(), buildSetupValues(FORK_ID, { HSC: 7 }));
  const context = buildContext("Harsh", { records });

  it("repeats the request with a rejectionReason that names the change", async () => {
    model.setAdviceReplies(buildChangeAdvice({ adjuster: "HSC", to: 6 }));

    await requestAdvice(model, context, signal);

    expect(model.adviceCalls[1]?.rejectionReason).toContain("fork HSC 5 to 7");
  });

  it("keeps the permitted change of a repeated reply", async () => {
    const changes = [
      buildChange({ adjuster: "HSC", to: 6 }),
      buildChange({ adjuster: "LSC", to: 12 }),
    ];
    model.setAdviceReplies({ kind: "changes", changes, expectedFeel: "Calmer.", tradeOff: "" });

    const advice = await requestAdvice(model, context, signal);

    expect(advice).toMatchObject({
      result: [{ adjuster: "LSC" }],
      conclusion: { excludedChanges: [{ adjuster: "HSC" }] },
    });
  });
});
