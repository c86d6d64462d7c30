import type { Adjustment } from "../adjusters/index.ts";
import type { BaselineContext } from "../baseline/index.ts";
import type {
  AdjusterReference,
  AdviceSource,
  Bike,
  Component,
  Outcome,
  Ride,
  RidingStyle,
  Setup,
  SetupValue,
  TuneEnd,
  TuneMessage,
} from "../records/index.ts";
import type { BlockedChange } from "../setup/index.ts";

export const MAX_QUESTION_COUNT = 3;
export const MAX_CHANGE_COUNT = 2;
export const NOT_SURE_REPLY = "Not sure";

/** One of the bike's last 10 setups. */
export interface SetupSummary {
  source: Setup["source"];
  /** The symptom of the tune session that created the setup. */
  symptom: string | null;
  adjustments: Adjustment[];
  outcome: Outcome | null;
}

/** Everything a model may know. It has no email address and no field imported from a provider. */
export interface AdviceContext {
  readonly riderWeightKg: number | null;
  readonly style: RidingStyle;
  readonly bike: Pick<Bike, "make" | "model" | "year" | "wheelSize">;
  /** The installed fork and shock. */
  readonly components: Component[];
  readonly currentValues: SetupValue[];
  /** Newest first. */
  readonly recentSetups: SetupSummary[];
  readonly blockedChanges: BlockedChange[];
  /** Recent measurements that were taken at the current spring setting. */
  readonly measuredSag: { componentId: string; sagPercent: number }[];
  readonly recentRideFeedback: Pick<Ride, "feel" | "outcome" | "terrain" | "notes">[];
  readonly end: TuneEnd;
  /** The symptom, then alternating questions and answers. */
  readonly messages: TuneMessage[];
}

export interface ProposedChange extends AdjusterReference {
  to: number;
  reason: string;
}

/** A model's reply before validation. */
export type Advice =
  | { kind: "changes"; changes: ProposedChange[]; expectedFeel: string; tradeOff: string }
  | { kind: "question"; questionId: string | null; text: string; quickReplies: string[] }
  | { kind: "service"; componentId: string | null; text: string }
  | { kind: "none"; text: string };

export interface AdviceOptions {
  signal: AbortSignal;
  /** On the single repeat: why validation rejected the first reply. */
  rejectionReason?: string;
}

export interface AdviceModel {
  source: AdviceSource;
  advise: (context: AdviceContext, options: AdviceOptions) => Promise<Advice>;
  /** Returns values before validation. */
  generateBaseline: (context: BaselineContext, options: AdviceOptions) => Promise<SetupValue[]>;
}

export function countQuestions(messages: readonly TuneMessage[]): number {
  return messages.filter(({ role }) => role === "assistant").length;
}
