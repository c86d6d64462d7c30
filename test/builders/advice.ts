import { getChangeDirection } from "@detent/domain/adjusters";
import {
  buildAdviceContext,
  NOT_SURE_REPLY,
  requestAdvice,
  ruleBasedAdviceModel,
  type AdviceContext,
} from "@detent/domain/advice";
import { calculateBaseline } from "@detent/domain/baseline";
import { buildAdjusters } from "@detent/domain/catalog";
import type { BikeRecords, Change, Component, SetupValue, TuneEnd } from "@detent/domain/records";
import { resolveChange } from "@detent/domain/setup";
import { appendUserMessage, buildConversation } from "@detent/domain/tune";

import { buildActivation, buildBikeRecords, buildSetup, buildUser } from "./records";
import { addTrial, buildBikeWithBaseline } from "./suspension";

/** Two weeks after the builders' CREATED_AT. */
const NOW = new Date("2026-01-15T00:00:00.000Z");

interface TuneOptions {
  records?: BikeRecords;
  end?: TuneEnd;
  /** By questionId. Any other question is answered with "Not sure". */
  replies?: Partial<Record<string, string>>;
}

/** Gives each component its catalogue adjusters, and the bike an 80 kg trail rider's baseline. */
export function buildCatalogBike(...componentDetails: Component[]): BikeRecords {
  const components = componentDetails.map((details) => ({
    ...details,
    adjusters: buildAdjusters(details),
  }));
  const baselines = calculateBaseline({
    riderWeightKg: 80,
    style: "trail",
    terrain: "mixed",
    components,
  });
  const setup = buildSetup({ values: baselines.flatMap(({ values }) => values) });
  return buildBikeRecords({
    components,
    setups: [setup],
    setupActivations: [buildActivation(setup)],
  });
}

/** Adds a trial of `values` that was rated worse and reverted, which blocks its changes. */
export function addRevertedTrial(records: BikeRecords, values: SetupValue[]): BikeRecords {
  // Blocks depend on setups alone, so leaving out the trial's activation equals a revert.
  return { ...records, setups: addTrial(records, { values, outcome: "worse" }).setups };
}

export function buildContext(
  symptom = "Harsh on small bumps",
  { records = buildBikeWithBaseline(), end = "fork" }: TuneOptions = {},
): AdviceContext {
  const messages = appendUserMessage([], symptom, NOW);
  return buildAdviceContext({ user: buildUser(), records, end, messages, now: NOW });
}

/** Returns "kind role direction" for each change, such as "fork hsc decrease". */
function summarizeChanges(components: readonly Component[], changes: readonly Change[]): string[] {
  return changes
    .flatMap((change) => resolveChange(components, change) ?? [])
    .map(
      ({ component, adjuster, from, to }) =>
        `${component.kind} ${adjuster.role} ${getChangeDirection(adjuster, from, to)}`,
    );
}

/** Runs a whole conversation with the rule-based model. */
export async function runRuleBasedTune(symptom: string, options: TuneOptions = {}) {
  let context = buildContext(symptom, options);
  // requestAdvice throws on a fourth question, which bounds the loop.
  for (;;) {
    const advice = await requestAdvice(ruleBasedAdviceModel, context, new AbortController().signal);
    if (advice.kind === "proposal")
      return {
        ...advice,
        changeSummaries: summarizeChanges(context.components, advice.result),
        questionIds: context.messages.flatMap(({ questionId }) => questionId ?? []),
      };

    const { messages } = buildConversation(context.messages, advice, NOW);
    const reply = options.replies?.[advice.questionId ?? ""] ?? NOT_SURE_REPLY;
    context = { ...context, messages: appendUserMessage(messages, reply, NOW) };
  }
}
