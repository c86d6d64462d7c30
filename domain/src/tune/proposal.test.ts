import { randomUUID } from "node:crypto";

import { expect, it } from "vitest";

import { CREATED_AT, FORK_ID } from "@/test/builders/records";
import {
  addTrial,
  buildAdjuster,
  buildBikeWithBaseline,
  buildFork,
  buildSetupValues,
} from "@/test/builders/suspension";
import { addProposal, buildConclusion } from "@/test/builders/tune";

import type { BikeRecords } from "../records/index.ts";
import { findCurrentSetup, mergeSetupValues } from "../setup/index.ts";
import { buildApplyProposalPatches } from "./proposal.ts";
import { calculateTuneStatus } from "./status.ts";

const PATCH_CONTEXT = { now: new Date("2026-06-01T09:00:00.000Z"), createId: randomUUID };
const PROPOSED_VALUES = buildSetupValues(FORK_ID, { HSC: 7 });

it("creates and activates a child of the base setup with the proposed value", () => {
  const { records, session } = addProposal(buildBikeWithBaseline());
  const values = mergeSetupValues(findCurrentSetup(records)?.values ?? [], PROPOSED_VALUES);

  const patches = buildApplyProposalPatches(records, session, PATCH_CONTEXT);

  expect(patches).toMatchObject([
    { type: "setup", fields: { source: "tune", parentSetupId: session.baseSetupId, values } },
    { type: "setupActivation", fields: { setupId: session.id, reason: "apply" } },
    { type: "tuneSession", fields: { state: "applied" } },
  ]);
});

it("builds no patch when the session's setup exists", () => {
  const { records, session } = addProposal(buildBikeWithBaseline());
  const appliedRecords = addTrial(records, { tuneSessionId: session.id, values: PROPOSED_VALUES });

  expect(buildApplyProposalPatches(appliedRecords, session, PATCH_CONTEXT)).toEqual([]);
});

it.each<[string, (records: BikeRecords) => Partial<BikeRecords>]>([
  ["the current setup differs", (records) => addTrial(records, { values: [] })],
  ["the fork was removed", () => ({ components: [buildFork({ removedAt: CREATED_AT })] })],
  ["the adjuster was removed", () => ({ components: [buildFork({ adjusters: [] })] })],
  [
    "the corrected range excludes the value",
    () => ({ components: [buildFork({ adjusters: [buildAdjuster({ name: "HSC", max: 6 })] })] }),
  ],
])("refuses a proposal as outdated when %s", (_description, changeRecords) => {
  const { records, session } = addProposal(buildBikeWithBaseline());

  const changedRecords = { ...records, ...changeRecords(records) };

  expect(calculateTuneStatus(changedRecords, session)).toBe("outdated");
  expect(() => buildApplyProposalPatches(changedRecords, session, PATCH_CONTEXT)).toThrow(
    /does not fit the current setup/,
  );
});

it("reports applied for a dismissed session whose setup exists", () => {
  const { records, session } = addProposal(buildBikeWithBaseline(), { state: "dismissed" });
  const appliedRecords = addTrial(records, { tuneSessionId: session.id, values: PROPOSED_VALUES });

  expect(calculateTuneStatus(appliedRecords, session)).toBe("applied");
});

it.each(["service", "none"] as const)("reports the conclusion %s as the status", (kind) => {
  const conclusion = buildConclusion({ kind });
  const { records, session } = addProposal(buildBikeWithBaseline(), { result: [], conclusion });

  expect(calculateTuneStatus(records, session)).toBe(kind);
});
