import { expect, it } from "vitest";

import { addRevertedTrial, buildContext } from "@/test/builders/advice";
import { buildRide, CREATED_AT, FORK_ID } from "@/test/builders/records";
import {
  addTrial,
  buildBikeWithBaseline,
  buildFork,
  buildSetupValues,
  buildShock,
} from "@/test/builders/suspension";

import type { BikeRecords } from "../records/index.ts";

function addPressureTrials(records: BikeRecords, pressuresPsi: number[]): BikeRecords {
  return pressuresPsi.reduce(
    (result, psi) =>
      addTrial(result, { values: buildSetupValues(FORK_ID, { "Air pressure": psi }) }),
    records,
  );
}

const ELEVEN_PRESSURES_PSI = [70, 71, 72, 73, 74, 75, 76, 77, 78, 79, 80];

it("lists the last 10 setups, newest first", () => {
  const records = addPressureTrials(buildBikeWithBaseline(), ELEVEN_PRESSURES_PSI);

  const { recentSetups } = buildContext("Harsh", { records });

  expect(recentSetups.map(({ adjustments }) => adjustments[0]?.to)).toEqual([
    80, 79, 78, 77, 76, 75, 74, 73, 72, 71,
  ]);
});

it("keeps a blocked change that is older than the last 10 setups", () => {
  const revertedRecords = addRevertedTrial(
    buildBikeWithBaseline(),
    buildSetupValues(FORK_ID, { HSC: 7 }),
  );
  const records = addPressureTrials(revertedRecords, ELEVEN_PRESSURES_PSI);

  expect(buildContext("Harsh", { records }).blockedChanges).toMatchObject([{ from: 5, to: 7 }]);
});

it("leaves out the values of a removed component", () => {
  const records = buildBikeWithBaseline({
    components: [buildFork(), buildShock({ removedAt: CREATED_AT })],
  });

  const { currentValues } = buildContext("Harsh", { records });

  expect(new Set(currentValues.map(({ componentId }) => componentId))).toEqual(new Set([FORK_ID]));
});

it("leaves out a ride without feedback", () => {
  const records = buildBikeWithBaseline({ rides: [buildRide(), buildRide({ feel: 2 })] });

  expect(buildContext("Harsh", { records }).recentRideFeedback).toMatchObject([{ feel: 2 }]);
});
