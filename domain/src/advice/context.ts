import {
  compareCreatedAt,
  compareTimestamps,
  listInstalledSuspension,
  type BikeRecords,
  type Component,
  type Ride,
  type TuneSession,
  type User,
} from "../records/index.ts";
import { listMeasuredSag } from "../sag/index.ts";
import { diffSetupFromParent, findCurrentSetup, listBlockedChanges } from "../setup/index.ts";
import { NOT_SURE_REPLY, type AdviceContext, type SetupSummary } from "./model.ts";

export const RECENT_SETUP_COUNT = 10;
export const RECENT_RIDE_COUNT = 5;

interface AdviceRequest extends Pick<AdviceContext, "end" | "messages"> {
  user: Pick<User, "riderWeightKg" | "style">;
  /**
   * Needs the latest activation, and the current, recent and worse-rated setups with their parents
   * and tune sessions. Older records may be left out.
   */
  records: BikeRecords;
  now: Date;
}

/** Prefers the symptom that the user chose when the rules did not recognize their own words. */
function getSessionSymptom(session: TuneSession | undefined): string | null {
  if (!session) return null;
  const reply = session.messages.find(
    ({ text }, index) =>
      session.messages[index - 1]?.questionId === "symptom" && text !== NOT_SURE_REPLY,
  );
  return reply?.text ?? session.symptom;
}

function summarizeRecentSetups(records: BikeRecords, components: Component[]): SetupSummary[] {
  return [...records.setups]
    .sort((left, right) => compareCreatedAt(right, left))
    .slice(0, RECENT_SETUP_COUNT)
    .map((setup) => ({
      source: setup.source,
      symptom: getSessionSymptom(records.tuneSessions.find(({ id }) => id === setup.tuneSessionId)),
      adjustments: diffSetupFromParent({ components, setups: records.setups }, setup),
      outcome: setup.outcome,
    }));
}

/** Keeps only the fields that the user enters, because the others may come from a provider. */
function listRecentRideFeedback(rides: readonly Ride[]): AdviceContext["recentRideFeedback"] {
  return rides
    .filter(({ feel, outcome, notes }) => feel !== null || outcome !== null || notes !== "")
    .sort((left, right) => compareTimestamps(right.startAt, left.startAt))
    .slice(0, RECENT_RIDE_COUNT)
    .map(({ feel, outcome, terrain, notes }) => ({ feel, outcome, terrain, notes }));
}

export function buildAdviceContext({
  user,
  records,
  end,
  messages,
  now,
}: AdviceRequest): AdviceContext {
  const { make, model, year, wheelSize } = records.bike;
  const components = listInstalledSuspension(records.components);
  const currentValues = (findCurrentSetup(records)?.values ?? []).filter(({ componentId }) =>
    components.some(({ id }) => id === componentId),
  );
  return {
    riderWeightKg: user.riderWeightKg,
    style: user.style,
    bike: { make, model, year, wheelSize },
    components,
    currentValues,
    recentSetups: summarizeRecentSetups(records, components),
    blockedChanges: listBlockedChanges(records),
    measuredSag: listMeasuredSag(records, currentValues, now),
    recentRideFeedback: listRecentRideFeedback(records.rides),
    end,
    messages,
  };
}
