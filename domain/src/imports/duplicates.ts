import { TEXT_LIMITS, type HiddenImport, type Ride } from "../records/index.ts";
import { hasRatingOrNotes, isImportedRide, type ImportedRide } from "./imported-ride.ts";
import { groupByLocalDay, isOverlapping, pairSimilarRides, type TimeSpan } from "./matching.ts";
import type { RideLogDraft } from "./ride-log.ts";

function overlapsAny(span: TimeSpan, others: readonly TimeSpan[]): boolean {
  return others.some((other) => isOverlapping(span, other));
}

/** Returns `ride` with the rating, terrain and notes of `duplicate` added. */
function mergeUserInput<Kept extends Ride>(ride: Kept, duplicate: Ride): Kept {
  const notes = [...new Set([ride.notes, duplicate.notes])].filter(Boolean).join("\n\n");
  return {
    ...ride,
    terrain: ride.terrain ?? duplicate.terrain,
    feel: ride.feel ?? duplicate.feel,
    outcome: ride.outcome ?? (duplicate.bikeId === ride.bikeId ? duplicate.outcome : null),
    notes: notes.slice(0, TEXT_LIMITS.notes),
  };
}

/** Hides the other recordings of a hidden import. Returns the rides that remain. */
function hideCopiesOfHiddenImports(
  draft: RideLogDraft,
  rides: ImportedRide[],
  hiddenImports: HiddenImport[],
): ImportedRide[] {
  const removedImports = hiddenImports.filter(({ reason }) => reason !== "duplicate");
  const knownRides = rides.filter((ride) => draft.isKnownActivity(ride));
  for (const ride of rides) {
    if (hasRatingOrNotes(ride) || draft.isMovedByUser(ride)) continue;
    // A hidden duplicate must not hide the recording that was kept in its place.
    const blockingImports = overlapsAny(ride, knownRides) ? removedImports : hiddenImports;
    if (overlapsAny(ride, blockingImports)) draft.hideRide(ride, "duplicate");
  }
  return rides.filter(({ id }) => draft.rides.has(id));
}

/** Strava is preferred because it knows the bike and the moving time. */
function sortByPreference(draft: RideLogDraft, rides: ImportedRide[]): ImportedRide[] {
  return [...rides].sort(
    (left, right) =>
      Number(right.source === "strava") - Number(left.source === "strava") ||
      Number(draft.isStored(right)) - Number(draft.isStored(left)) ||
      right.durationSec - left.durationSec ||
      (left.externalId < right.externalId ? -1 : 1),
  );
}

/** The merged ride keeps the record that is stored and has more edits, so pending edits still apply. */
function mergeRecordings(
  draft: RideLogDraft,
  preferred: ImportedRide,
  duplicate: ImportedRide,
): ImportedRide {
  const rankRecord = (ride: Ride) =>
    draft.isStored(ride) ? 1 + Object.keys(draft.pickEditedFields(ride)).length : 0;
  const { id } = rankRecord(duplicate) > rankRecord(preferred) ? duplicate : preferred;
  const editedFields = {
    ...draft.pickEditedFields(duplicate),
    ...draft.pickEditedFields(preferred),
  };
  const mergedRide = mergeUserInput(
    { ...preferred, ...editedFields, id, outcome: preferred.outcome, notes: preferred.notes },
    duplicate,
  );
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

/** Pairs manual rides with the hidden imports that they replaced despite a different start time. */
function findReplacedImports(
  manualRides: Ride[],
  importedRides: ImportedRide[],
  hiddenImports: HiddenImport[],
  utcOffsetSec: number,
): Map<Ride, HiddenImport> {
  const ignoredImports = hiddenImports.filter(({ reason }) => reason === "ignored");
  const knownSpans = [...manualRides, ...importedRides, ...ignoredImports];
  const unmatchedImports: HiddenImport[] = [];
  for (const hidden of hiddenImports) {
    if (!overlapsAny(hidden, [...knownSpans, ...unmatchedImports])) unmatchedImports.push(hidden);
  }
  return pairSimilarRides(manualRides, unmatchedImports, utcOffsetSec);
}

/** Hides the imports that the user also logged. The manual ride stays, without any provider's field. */
function mergeIntoManualRides(
  draft: RideLogDraft,
  manualRides: Ride[],
  importedRides: ImportedRide[],
  hiddenImports: HiddenImport[],
): void {
  const { utcOffsetSec } = draft.log;
  if (utcOffsetSec === null || manualRides.length === 0) return;
  const mergeRide = (manualRide: Ride, importedRide: ImportedRide) => {
    draft.setRide(mergeUserInput(draft.rides.get(manualRide.id) ?? manualRide, importedRide));
    draft.hideRide(importedRide, "duplicate");
  };

  // A replaced import has the true time of its manual ride, whose typed time is only approximate.
  const replacedImports = findReplacedImports(
    manualRides,
    importedRides,
    hiddenImports,
    utcOffsetSec,
  );
  for (const importedRide of importedRides) {
    const manualRide = manualRides.find((ride) =>
      isOverlapping(replacedImports.get(ride) ?? ride, importedRide),
    );
    if (manualRide) mergeRide(manualRide, importedRide);
  }

  const unmatchedRides = manualRides.filter(
    (ride) =>
      !replacedImports.has(ride) && !overlapsAny(ride, [...importedRides, ...hiddenImports]),
  );
  const remainingImports = importedRides.filter(({ id }) => draft.rides.has(id));
  for (const [manualRide, importedRide] of pairSimilarRides(
    unmatchedRides,
    remainingImports,
    utcOffsetSec,
  )) {
    mergeRide(manualRide, importedRide);
  }
}

/** Leaves one ride for each ride that was recorded more than once. A second call changes nothing. */
export function removeDuplicates(draft: RideLogDraft): void {
  const entries = [...draft.rides.values(), ...draft.hiddenImports.values()];
  for (const group of groupByLocalDay(entries, draft.log.utcOffsetSec ?? 0)) {
    const hiddenImports = group.filter((entry) => "reason" in entry);
    const rides = group.filter((entry) => "bikeId" in entry);
    const manualRides = rides.filter(({ source }) => source === "manual");

    const visibleImports = hideCopiesOfHiddenImports(
      draft,
      rides.filter(isImportedRide),
      hiddenImports,
    );
    const distinctImports = mergeOverlappingImports(draft, visibleImports);
    mergeIntoManualRides(draft, manualRides, distinctImports, hiddenImports);
  }
}
