import type { SuspensionKind } from "../../records/index.ts";
import type { AdviceContext } from "../model.ts";
import {
  collectConditions,
  ENDS,
  hasAny,
  hasAnyCombination,
  listSelectedEnds,
} from "./observations.ts";
import { SYMPTOMS } from "./symptoms/index.ts";
import { INFERRED_SYMPTOMS } from "./symptoms/inferred.ts";
import type { ObservationId } from "./observation-ids.ts";
import type { Observation, Symptom } from "./types.ts";

export interface Diagnosis {
  /** In order of priority, each with the ends that have it. */
  symptoms: { symptom: Symptom; ends: SuspensionKind[] }[];
  /** The facts and symptoms that hold at each end. */
  conditions: Record<SuspensionKind, ReadonlySet<ObservationId>>;
  /** False when `symptoms` is empty or comes from INFERRED_SYMPTOMS. */
  isRecognized: boolean;
}

function listPossibleSymptoms(end: SuspensionKind): Symptom[] {
  return SYMPTOMS.filter((symptom) => (symptom.end ?? end) === end);
}

/** Assigns a symptom to the ends that can have it. Other observations pass through. */
function assignEnds(
  observation: Observation,
  selectedEnds: readonly SuspensionKind[],
): Observation[] {
  const symptom = SYMPTOMS.find(({ id }) => id === observation.id);
  if (!symptom) return [observation];

  const ends = observation.end ? [observation.end] : selectedEnds;
  if (!symptom.end) return ends.map((end) => ({ id: symptom.id, end }));
  const { otherEndSymptom } = symptom;
  if (ends.includes(symptom.end) || !otherEndSymptom) return [{ id: symptom.id, end: symptom.end }];
  return ends.map((end) => ({ id: otherEndSymptom, end }));
}

function resolveConditions(
  observations: readonly Observation[],
  end: SuspensionKind,
  selectedEnds: readonly SuspensionKind[],
): Set<ObservationId> {
  // What names no end is about the selected ends.
  const conditions = collectConditions(
    observations.filter((observation) => observation.end !== null || selectedEnds.includes(end)),
    end,
  );
  // The fact still holds after another symptom supersedes the symptom.
  if (conditions.has("unusedTravel")) conditions.add("travelUnused");
  const impliedSymptoms = listPossibleSymptoms(end).filter(({ impliedBy }) =>
    hasAnyCombination(conditions, impliedBy),
  );
  for (const { id } of impliedSymptoms) conditions.add(id);

  const supersededSymptoms = SYMPTOMS.filter(({ supersededBy }) =>
    hasAny(conditions, supersededBy),
  );
  for (const { id } of supersededSymptoms) conditions.delete(id);
  return conditions;
}

function listSymptoms(conditions: Diagnosis["conditions"]): Diagnosis["symptoms"] {
  return SYMPTOMS.map((symptom) => ({
    symptom,
    ends: ENDS.filter((end) => conditions[end].has(symptom.id)),
  })).filter(({ ends }) => ends.length > 0);
}

function addInferredSymptom(conditions: Set<ObservationId>, end: SuspensionKind): void {
  const inferred = INFERRED_SYMPTOMS.find(
    ({ facts, id }) =>
      facts.every((fact) => conditions.has(fact)) &&
      listPossibleSymptoms(end).some(
        (symptom) => symptom.id === id && !hasAny(conditions, symptom.contradictedBy),
      ),
  );
  if (inferred) conditions.add(inferred.id);
}

export function buildDiagnosis(
  context: AdviceContext,
  observations: readonly Observation[],
): Diagnosis {
  const selectedEnds = listSelectedEnds(context);
  const assignedObservations = observations.flatMap((observation) =>
    assignEnds(observation, selectedEnds),
  );
  const conditions = {
    fork: resolveConditions(assignedObservations, "fork", selectedEnds),
    shock: resolveConditions(assignedObservations, "shock", selectedEnds),
  };

  const isRecognized = listSymptoms(conditions).length > 0;
  if (!isRecognized) for (const end of selectedEnds) addInferredSymptom(conditions[end], end);
  return { symptoms: listSymptoms(conditions), conditions, isRecognized };
}
