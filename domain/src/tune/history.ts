import {
  compareCreatedAt,
  compareTimestamps,
  type BikeRecords,
  type Setup,
  type TuneSession,
} from "../records/index.ts";
import { findCurrentSetup, listBlockedChanges, type BlockedChange } from "../setup/index.ts";
import { isConversationOpen } from "./conversation.ts";
import { calculateTuneStatus } from "./status.ts";

export const TUNE_HISTORY_SECTIONS = ["trials", "blockedChanges", "sessions"] as const;
export type TuneHistorySection = (typeof TUNE_HISTORY_SECTIONS)[number];

export type TuneHistoryEntry = { key: string } & (
  | { kind: "trial"; setup: Setup }
  | { kind: "blockedChange"; blockedChange: BlockedChange }
  | { kind: "session"; session: TuneSession }
);

/** Each section is newest first. `sessions` has those that are neither applied nor resumable. */
interface TuneHistory extends Record<TuneHistorySection, TuneHistoryEntry[]> {
  /** The latest session, while it waits for the user and the setup has not changed. */
  resumableSession: TuneSession | undefined;
}

function isResumable(records: BikeRecords, session: TuneSession): boolean {
  if (isConversationOpen(session)) return session.baseSetupId === findCurrentSetup(records)?.id;
  return calculateTuneStatus(records, session) === "proposed";
}

export function buildTuneHistory(records: BikeRecords): TuneHistory {
  const trials = records.setups
    .filter(({ source }) => source === "tune")
    .sort((left, right) => compareCreatedAt(right, left));
  const blockedChanges = listBlockedChanges(records).sort((left, right) =>
    compareTimestamps(right.ratedAt, left.ratedAt),
  );
  const sessions = [...records.tuneSessions].sort((left, right) => compareCreatedAt(right, left));
  const [latestSession] = sessions;
  const resumableSession =
    latestSession && isResumable(records, latestSession) ? latestSession : undefined;
  const appliedSessionIds = new Set(trials.map(({ tuneSessionId }) => tuneSessionId));

  return {
    resumableSession,
    trials: trials.map((setup) => ({ kind: "trial", key: setup.id, setup })),
    blockedChanges: blockedChanges.map((blockedChange) => ({
      kind: "blockedChange",
      key: [blockedChange.setupId, blockedChange.component.id, blockedChange.adjuster.name].join(),
      blockedChange,
    })),
    sessions: sessions
      .filter((session) => session !== resumableSession && !appliedSessionIds.has(session.id))
      .map((session) => ({ kind: "session", key: session.id, session })),
  };
}
