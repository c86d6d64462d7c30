import type { BikeRecords, TuneSession } from "../records/index.ts";
import { canApplyProposal, findAppliedSetup } from "./proposal.ts";

/** Splits the state "proposed" by conclusion, so that the status "proposed" can always be applied. */
export type TuneStatus = TuneSession["state"] | "outdated" | "service" | "none";

export function calculateTuneStatus(records: BikeRecords, session: TuneSession): TuneStatus {
  // The setup decides, because another device may have dismissed the session after it was applied.
  if (findAppliedSetup(records, session)) return "applied";
  if (session.conclusion && session.conclusion.kind !== "changes") return session.conclusion.kind;
  if (session.state !== "proposed") return session.state;
  return canApplyProposal(records, session) ? "proposed" : "outdated";
}
