import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildCatalogBike, buildContext, runRuleBasedTune } from "@/test/builders/advice";
import { addTrial, buildFork, buildShock } from "@/test/builders/suspension";
import { FakeAdviceModel } from "@/test/fakes/advice-model";

import { CATALOG_BRANDS, findCatalogDamper } from "../catalog/index.ts";
import {
  OUTCOMES,
  type Adjuster,
  type BikeRecords,
  type Change,
  type Component,
} from "../records/index.ts";
import { findCurrentSetup, findSetupValue } from "../setup/index.ts";
import { listSymptomLabels } from "../symptoms/index.ts";
import type { Advice } from "./model.ts";
import { requestAdvice } from "./request-advice.ts";
import { listQuestions } from "./rules/questions.ts";

const SEED = 20260115;

const DAMPER_CASES = CATALOG_BRANDS.flatMap((brand) =>
  brand.dampers.map((damper) => {
    const model = brand.models.find(({ damperIds }) => damperIds.includes(damper.id));
    const component = (damper.kind === "fork" ? buildFork : buildShock)({
      brand: brand.name,
      model: model?.name ?? "",
      year: damper.years?.[0] ?? damper.years?.[1] ?? model?.years?.[0] ?? null,
      damper: damper.name,
      springType: model?.springTypes[0] ?? "air",
    });
    return { title: `${brand.name} ${damper.id}`, damper, component };
  }),
).map((damperCase, index) => ({ ...damperCase, seed: SEED + index }));

function createValueArbitrary({ id: componentId, adjusters }: Component) {
  return fc.oneof(
    ...adjusters.map(({ name, min, max, step }) =>
      fc
        .integer({ min: Math.ceil(min / step), max: Math.floor(max / step) })
        .map((stepCount) => ({ componentId, adjuster: name, value: stepCount * step })),
    ),
  );
}

/** Up to 14 trials, which is more than the context's 10 recent setups. */
function createHistoryArbitrary(records: BikeRecords): fc.Arbitrary<BikeRecords> {
  const trial = fc.record({
    values: fc.array(fc.oneof(...records.components.map(createValueArbitrary)), {
      minLength: 1,
      maxLength: 2,
    }),
    outcome: fc.constantFrom(null, ...OUTCOMES),
  });
  return fc
    .array(trial, { maxLength: 14, size: "max" })
    .map((trials) => trials.reduce(addTrial, records));
}

/** One quick reply for each question that the rules can ask. */
function createRepliesArbitrary(records: BikeRecords) {
  const entries = listQuestions(buildContext("", { records })).map(
    ({ id, answers }) => [id, fc.constantFrom(...answers.map(({ label }) => label))] as const,
  );
  return fc.record(Object.fromEntries(entries));
}

function createAdviceArbitrary({ components }: BikeRecords): fc.Arbitrary<Advice> {
  const adjusterNames = components.flatMap(({ adjusters }) => adjusters.map(({ name }) => name));
  const change = fc.record({
    componentId: fc.constantFrom(...components.map(({ id }) => id), "unknown"),
    adjuster: fc.constantFrom(...adjusterNames, "Unknown"),
    to: fc.oneof(fc.integer({ min: -10, max: 30 }), fc.integer({ min: 0, max: 900 }), fc.double()),
    reason: fc.string(),
  });
  return fc.record({
    kind: fc.constant("changes"),
    changes: fc.array(change),
    expectedFeel: fc.string(),
    tradeOff: fc.string(),
  });
}

function getMaxStep({ unit }: Adjuster, from: number): number {
  return {
    clicks: 3,
    turns: 0.75,
    psi: Math.max(1, from / 10),
    spacers: 1,
    positions: 1,
    "lbs/in": 50,
  }[unit];
}

/** Reads the setups directly, so that it shares no code with listBlockedChanges. */
function repeatsWorseTrial(
  { setups }: BikeRecords,
  { componentId, adjuster, from, to }: Change,
): boolean {
  return setups.some(({ outcome, parentSetupId, values }) => {
    const parentValues = setups.find(({ id }) => id === parentSetupId)?.values ?? [];
    const trialFrom = findSetupValue(parentValues, componentId, adjuster);
    const trialTo = findSetupValue(values, componentId, adjuster);
    if (outcome !== "worse" || trialFrom === undefined || trialTo === undefined) return false;
    if (trialTo > trialFrom) return to > from && to > trialFrom;
    return trialTo < trialFrom && to < from && to < trialFrom;
  });
}

function expectSafeChanges(records: BikeRecords, changes: Change[]): void {
  expect(changes.length).toBeLessThanOrEqual(2);
  const currentValues = findCurrentSetup(records)?.values ?? [];
  for (const change of changes) {
    const adjuster = records.components
      .find(({ id }) => id === change.componentId)
      ?.adjusters.find(({ name }) => name === change.adjuster);
    expect.assert(adjuster, `adjuster ${change.adjuster} does not exist`);
    expect(change.from).toBe(findSetupValue(currentValues, change.componentId, change.adjuster));
    expect(change.to).not.toBe(change.from);
    expect(change.to).toBeGreaterThanOrEqual(adjuster.min);
    expect(change.to).toBeLessThanOrEqual(adjuster.max);
    expect(Number.isInteger(change.to / adjuster.step)).toBe(true);
    expect(Math.abs(change.to - change.from)).toBeLessThanOrEqual(
      getMaxStep(adjuster, change.from),
    );
    expect(repeatsWorseTrial(records, change)).toBe(false);
  }
}

it("has a component that resolves to each catalogue damper", () => {
  const unresolvedCases = DAMPER_CASES.filter(
    ({ component, damper }) => findCatalogDamper(component) !== damper,
  );

  expect(unresolvedCases.map(({ title }) => title)).toEqual([]);
});

describe.each(DAMPER_CASES)("$title", ({ component, damper, seed }) => {
  const bike = buildCatalogBike(component);
  const end = damper.kind;

  it("gets only safe changes from the rules, for every symptom", async () => {
    const property = fc.asyncProperty(
      createHistoryArbitrary(bike),
      createRepliesArbitrary(bike),
      async (records, replies) => {
        for (const symptom of listSymptomLabels(end)) {
          // A reported fault would end most conversations without a change to check.
          const options = { records, end, replies: { ...replies, fault: "None of these" } };
          expectSafeChanges(records, (await runRuleBasedTune(symptom, options)).result);
        }
      },
    );

    await fc.assert(property, { seed, numRuns: 2 });
  });

  it("gets only safe changes from a model that returns arbitrary ones", async () => {
    const adviceArbitrary = createAdviceArbitrary(bike);
    const property = fc.asyncProperty(
      createHistoryArbitrary(bike),
      adviceArbitrary,
      adviceArbitrary,
      async (records, firstReply, secondReply) => {
        const model = new FakeAdviceModel();
        model.setAdviceReplies(firstReply, secondReply);
        const context = buildContext("Too firm", { records, end });

        const advice = await requestAdvice(model, context, new AbortController().signal);

        expect.assert(advice.kind === "proposal");
        expectSafeChanges(records, advice.result);
      },
    );

    await fc.assert(property, { seed, numRuns: 25 });
  });
});
