import { expect, it } from "vitest";

import {
  buildActivation,
  buildBikeRecords,
  buildSetup,
  buildTuneSession,
  FORK_ID,
} from "@/test/builders/records";
import { buildFork, buildSetupValues } from "@/test/builders/suspension";

import type { SetupActivation } from "../records/index.ts";
import { summarizeSetupChange } from "./setup-change.ts";

const baseline = buildSetup({ values: buildSetupValues(FORK_ID, { HSC: 5 }) });
const session = buildTuneSession(baseline, { symptom: "Harsh on small bumps" });
const trial = buildSetup({
  source: "tune",
  parentSetupId: baseline.id,
  tuneSessionId: session.id,
  values: buildSetupValues(FORK_ID, { HSC: 7 }),
});
const applyBaseline = buildActivation(baseline);
const applyTrial = buildActivation(trial, { activatedAt: "2026-02-01T09:00:00.000Z" });
const revertTrial = buildActivation(baseline, {
  activatedAt: "2026-03-01T09:00:00.000Z",
  reason: "revert",
});
const restoreTrial = buildActivation(trial, {
  activatedAt: "2026-04-01T09:00:00.000Z",
  reason: "restore",
});

function buildRecords(...laterActivations: SetupActivation[]) {
  return buildBikeRecords({
    components: [buildFork()],
    setups: [baseline, trial],
    tuneSessions: [session],
    setupActivations: [...laterActivations, applyTrial, applyBaseline],
  });
}

it("describes an open trial by its change and its symptom", () => {
  expect(summarizeSetupChange(buildRecords(), applyTrial, "psi")).toEqual({
    title: "Fork HSC 5 → 7",
    detail: "Harsh on small bumps",
    status: "trial",
    isCurrent: true,
  });
});

it("returns no status for a superseded baseline", () => {
  expect(summarizeSetupChange(buildRecords(), applyBaseline, "psi")).toMatchObject({
    title: "Baseline",
    status: null,
  });
});

it("names the change that a revert undid", () => {
  expect(summarizeSetupChange(buildRecords(revertTrial), revertTrial, "psi")).toMatchObject({
    detail: "Undid Fork HSC 5 → 7",
    status: "active",
  });
});

it("names the setup that a restore activated", () => {
  const records = buildRecords(revertTrial, restoreTrial);

  expect(summarizeSetupChange(records, restoreTrial, "psi")).toMatchObject({
    title: "Restored a setup",
    detail: "Fork HSC 5 → 7",
  });
});

it("keeps a trial's entry reverted after its setup is restored", () => {
  const records = buildRecords(revertTrial, restoreTrial);

  expect(summarizeSetupChange(records, applyTrial, "psi")?.status).toBe("reverted");
});
