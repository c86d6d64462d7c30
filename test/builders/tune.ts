import { randomUUID } from "node:crypto";

import type { Advice } from "@detent/domain/advice";
import type { StartTuneRequest } from "@detent/domain/api";
import type {
  BikeRecords,
  Change,
  TuneConclusion,
  TuneSession,
  User,
} from "@detent/domain/records";
import { findCurrentSetup } from "@detent/domain/setup";
import { formatUtcMonth } from "@detent/domain/tune";

import { BIKE_ID, buildTuneSession, FORK_ID } from "./records";

export function buildTuneCount(tunesUsedThisMonth: number, now = new Date()): Partial<User> {
  return { tunesUsedThisMonth, tuneCountMonth: formatUtcMonth(now) };
}

export function buildStartRequest(overrides: Partial<StartTuneRequest> = {}): StartTuneRequest {
  return {
    id: randomUUID(),
    bikeId: BIKE_ID,
    symptom: "Harsh on small bumps",
    end: "fork",
    ...overrides,
  };
}

/** A valid change for the bike of `buildBikeWithBaseline`. */
export function buildChange(overrides: Partial<Change> = {}): Change {
  return {
    componentId: FORK_ID,
    adjuster: "HSC",
    from: 5,
    to: 7,
    reason: "The damper opens sooner on roots.",
    isAtLimit: false,
    ...overrides,
  };
}

export function buildChangeAdvice(overrides: Partial<Change> = {}): Advice {
  return {
    kind: "changes",
    changes: [buildChange(overrides)],
    expectedFeel: "Feel for calmer hands.",
    tradeOff: "Watch for bottoming on drops.",
  };
}

export function buildQuestionAdvice(): Advice {
  return { kind: "question", questionId: null, text: "Does it bottom?", quickReplies: ["No"] };
}

export function buildConclusion(overrides: Partial<TuneConclusion> = {}): TuneConclusion {
  return {
    kind: "changes",
    text: "Feel for calmer hands.",
    tradeOff: "Watch for bottoming on drops.",
    componentId: null,
    excludedChanges: [],
    ...overrides,
  };
}

/** Adds a session that proposes `buildChange()` from the current setup. */
export function addProposal(records: BikeRecords, overrides: Partial<TuneSession> = {}) {
  const baseSetup = findCurrentSetup(records);
  if (!baseSetup) throw new Error("records must have a current setup");
  const session = buildTuneSession(baseSetup, {
    state: "proposed",
    result: [buildChange()],
    conclusion: buildConclusion(),
    ...overrides,
  });
  return { session, records: { ...records, tuneSessions: [...records.tuneSessions, session] } };
}
