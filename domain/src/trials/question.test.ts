import { expect, it } from "vitest";

import { FORK_ID, SHOCK_ID } from "@/test/builders/records";
import { buildBikeOnTrial, getSetup } from "@/test/builders/setup-history";
import { buildSetupValues } from "@/test/builders/suspension";

import { formatTrialQuestion } from "./question.ts";

const softerFork = buildSetupValues(FORK_ID, { HSC: 7 });
const slowerShock = buildSetupValues(SHOCK_ID, { Rebound: 6 });

it.each([
  ["How was the softer fork?", softerFork],
  ["How was the firmer fork?", buildSetupValues(FORK_ID, { "Air pressure": 90, LSR: 5 })],
  ["How was the slower shock rebound?", slowerShock],
  ["How was the fork tune?", buildSetupValues(FORK_ID, { "Volume spacers": 2 })],
  ["How was the last tune?", [...softerFork, ...slowerShock]],
])("returns %j", (expectedQuestion, values) => {
  const records = buildBikeOnTrial({ values });

  expect(formatTrialQuestion(records, getSetup(records, 1))).toBe(expectedQuestion);
});
