import { TEXT_LIMITS, type HiddenImport, type Ride } from "../records/index.ts";
import { hasRatingOrNotes, isImportedRide, type ImportedRide } from "./imported-ride.ts";
import { isOverlapping, overlapsAny, pairSimilarRides } from "./matching.ts";
import type { RideLogDraft } from "./ride-log.ts";

/** Returns the rating, terrain and notes of `ride`, completed with those of `duplicate`. It is idempotent. */
export function mergeUserInput(ride: Ride, duplicate: Ride) {
  const addedNotes = ride.notes.endsWith(duplicate.notes) ? "" : duplicate.notes;
  const notes = [ride.notes, addedNotes].filter(Boolean).join("\n\n");
  return {
    terrain: ride.terrain ?? duplicate.terrain,
    feel: ride.feel ?? duplicate.feel,
    outcome: ride.outcome ?? (duplicate.bikeId === ride.bikeId ? duplicate.outcome : null),
    notes: notes.slice(0, TEXT_LIMITS.notes),
  };
}

/**
 * Hides the other recordings of a deleted, ignored or replaced import, and returns the rides that
 * remain. A hidden duplicate hides nothing, because the recording that was kept represents it.
 */
function hideCopiesOfHiddenImports(
  draft: RideLogDraft,
  rides: ImportedRide[],
  hiddenImports: HiddenImport[],
): ImportedRide[] {
  const blockingImports = hiddenImports.filter(({ reason }) => reason !== "duplicate");
  for (const ride of rides) {
    if (hasRatingOrNotes(ride) || draft.isMovedByUser(ride)) continue;
    if (overlapsAny(ride, blockingImports)) draft.hideRide(ride, "duplicate");
  }
  return rides.filter(({ id }) => draft.rides.has(id));
}

/**
 * Strava is first, because it knows the bike and the moving time. A stored workout is next, because
 * a device cannot change a ride's externalId. Then the longer recording is first.
 */
function sortByPreference(draft: RideLogDraft, rides: ImportedRide[]): ImportedRide[] {
  const getRank = (ride: ImportedRide) => {
    if (ride.source === "strava") return 0;
    return draft.isStored(ride) ? 1 : 2;
  };
  return [...rides].sort(
    (left, right) =>
      getRank(left) - getRank(right) ||
      right.durationSec - left.durationSec ||
      left.externalId.localeCompare(right.externalId),
  );
}

/** Selects the stored record with more edited fields, because the server tracks edits by record id. */
function selectRecordId(draft: RideLogDraft, preferred: Ride, duplicate: Ride): string {
  if (!draft.isStored(duplicate)) return preferred.id;
  if (!draft.isStored(preferred)) return duplicate.id;
  const countEdits = (ride: Ride) => Object.keys(draft.pickEditedFields(ride)).length;
  return countEdits(duplicate) > countEdits(preferred) ? duplicate.id : preferred.id;
}

/** Leaves one ride with the provider's fields of `preferred` and the user's edits of both. */
function mergeRecordings(
  draft: RideLogDraft,
  preferred: ImportedRide,
  duplicate: ImportedRide,
): ImportedRide {
  const { terrain, feel, outcome, notes, ...editedDetails } = draft.pickEditedFields(duplicate);
  const editedRide = { ...preferred, ...editedDetails, ...draft.pickEditedFields(preferred) };
  const mergedRide = {
    ...editedRide,
    ...mergeUserInput(editedRide, duplicate),
    id: selectRecordId(draft, preferred, duplicate),
  };
  draft.hideRide(duplicate, "duplicate");
  draft.rides.delete(preferred.id);
  draft.setRide(mergedRide);
  return mergedRide;
}

/** Merges imports that overlap each other. Returns the rides that remain. */
function mergeOverlappingImports(draft: RideLogDraft, rides: ImportedRide[]): ImportedRide[] {
  const keptRides: ImportedRide[] = [];
  for (const ride of sortByPreference(draft, rides)) {
    const index = keptRides.findIndex((keptRide) => isOverlapping(keptRide, ride));
    const preferred = keptRides[index];
    if (preferred) keptRides[index] = mergeRecordings(draft, preferred, ride);
    else keptRides.push(ride);
  }
  return keptRides;
}

/** Hides the imports that the user also logged. The manual ride stays, without any provider's field. */
function mergeIntoManualRides(
  draft: RideLogDraft,
  manualRides: Ride[],
  importedRides: ImportedRide[],
  hiddenImports: HiddenImport[],
): void {
  const { utcOffsetSec } = draft.log;
  const replacedImports = hiddenImports.filter(({ reason }) => reason === "replaced");
  const mergeRide = (manualRide: Ride, importedRide: ImportedRide) => {
    const currentRide = draft.rides.get(manualRide.id) ?? manualRide;
    draft.setRide({ ...currentRide, ...mergeUserInput(currentRide, importedRide) });
    draft.hideRide(importedRide, "replaced");
  };

  // A replaced import has the true time of its manual ride, whose typed time is only approximate.
  const earlierPairs = pairSimilarRides(manualRides, replacedImports, utcOffsetSec);
  for (const importedRide of importedRides) {
    const manualRide = manualRides.find((ride) =>
      isOverlapping(earlierPairs.get(ride) ?? ride, importedRide),
    );
    if (manualRide) mergeRide(manualRide, importedRide);
  }

  const unmatchedRides = manualRides.filter(
    (ride) => !earlierPairs.has(ride) && !overlapsAny(ride, [...importedRides, ...replacedImports]),
  );
  const remainingImports = importedRides.filter(({ id }) => draft.rides.has(id));
  const newPairs = pairSimilarRides(unmatchedRides, remainingImports, utcOffsetSec);
  for (const [manualRide, importedRide] of newPairs) mergeRide(manualRide, importedRide);
}

/**
 * Leaves one ride for each ride that was recorded more than once. It compares only the days of the
 * records `changedIds`: after the user travels, another utcOffsetSec would join earlier days wrongly.
 */
export function removeDuplicates(draft: RideLogDraft, changedIds: ReadonlySet<string>): void {
  for (const { rides, hiddenImports } of draft.groupByDay()) {
    if (![...rides, ...hiddenImports].some(({ id }) => changedIds.has(id))) continue;
    const manualRides = rides.filter(({ source }) => source === "manual");
    const importedRides = rides.filter(isImportedRide);

    const visibleImports = hideCopiesOfHiddenImports(draft, importedRides, hiddenImports);
    const distinctImports = mergeOverlappingImports(draft, visibleImports);
    mergeIntoManualRides(draft, manualRides, distinctImports, hiddenImports);
  }
}
