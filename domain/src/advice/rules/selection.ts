import type { BlockedChange } from "../../setup/index.ts";
import type { RankedChange } from "./ranking.ts";

/** Finds the best change for a second symptom, unless one of its two best uses the adjuster of `first`. */
function findSecondSymptomChange(
  first: RankedChange,
  ranking: readonly RankedChange[] = [],
): RankedChange | undefined {
  const sharesAdjuster = ranking
    .slice(0, 2)
    .some(
      ({ adjustment }) =>
        adjustment.component === first.adjustment.component &&
        adjustment.adjuster === first.adjustment.adjuster,
    );
  const [second] = ranking;
  // A main chamber cannot change without its second chamber, which would be a third change.
  const needsCompanion = second?.companion?.adjuster.role === "secondaryPressure";
  return sharesAdjuster || needsCompanion ? undefined : second;
}

/**
 * Selects the best permitted change and at most one more, which is the first there is of: its
 * companion, the same change at the other end, and the best change for a second symptom.
 */
export function selectChanges(rankings: readonly RankedChange[][]): RankedChange[] {
  const [firstRanking, secondRanking] = rankings
    .map((ranking) => ranking.filter(({ blockingChange }) => !blockingChange))
    .filter((ranking) => ranking.length > 0);
  const [first, ...alternatives] = firstRanking ?? [];
  if (!first) return [];
  if (first.companion) return [first, { ...first, adjustment: first.companion }];

  const second =
    alternatives.find(({ candidate }) => candidate === first.candidate) ??
    findSecondSymptomChange(first, secondRanking);
  return second ? [first, second] : [first];
}

/** Lists the blocked changes that rank above each symptom's best permitted change. */
export function listSkippedChanges(rankings: readonly RankedChange[][]): BlockedChange[] {
  return rankings.flatMap((ranking) => {
    const permitted = ranking.find(({ blockingChange }) => !blockingChange);
    const lastIndex = permitted
      ? ranking.findLastIndex(({ candidate }) => candidate === permitted.candidate)
      : ranking.length;
    return ranking.slice(0, lastIndex + 1).flatMap(({ blockingChange }) => blockingChange ?? []);
  });
}
