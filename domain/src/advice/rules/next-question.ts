import { findSetupValue } from "../../setup/index.ts";
import { countQuestions, MAX_QUESTION_COUNT, type AdviceContext } from "../model.ts";
import { buildConclusion, type Conclusion } from "./conclusion.ts";
import { buildDiagnosis } from "./diagnosis.ts";
import { collectConditions } from "./observations.ts";
import { listQuestions, type Question } from "./questions.ts";
import type { RatedTrial } from "./ranking.ts";
import { readText } from "./read-conversation.ts";
import type { Observation, QuestionTopic } from "./types.ts";

/** A longer description may hold a fault in words that the phrase table lacks. */
const MAX_SIMPLE_SYMPTOM_WORD_COUNT = 5;

function listQuestionTopics(
  context: AdviceContext,
  observations: readonly Observation[],
): QuestionTopic[] {
  const symptomText = context.messages[0]?.text ?? "";
  const initialObservations = readText(context, symptomText);
  const initialConditions = collectConditions(initialObservations, null);
  const { isRecognized } = buildDiagnosis(context, initialObservations);
  const mayDescribeFault =
    initialConditions.has("recentOnset") ||
    symptomText.split(/\s+/).length > MAX_SIMPLE_SYMPTOM_WORD_COUNT;

  const topics: QuestionTopic[] = [];
  if (initialConditions.has("tiresSuspected")) topics.push("tires");
  if (!isRecognized) topics.push("symptom");
  if (!isRecognized || mayDescribeFault) topics.push("fault");

  const diagnosis = buildDiagnosis(context, observations);
  if (!diagnosis.isRecognized) return [...topics, "sag", "travel"];
  return [...topics, ...diagnosis.symptoms.flatMap(({ symptom }) => symptom.questions)];
}

/** Reduces a conclusion to its kind, adjusters and directions, which is what a question must change. */
function summarizeConclusion(context: AdviceContext, conclusion: Conclusion): string {
  if (conclusion.kind !== "changes") return conclusion.kind;
  return conclusion.changes
    .map(({ componentId, adjuster, to }) => {
      const from = findSetupValue(context.currentValues, componentId, adjuster) ?? to;
      return `${componentId} ${adjuster} ${Math.sign(to - from)}`;
    })
    .join();
}

function isAnswered(question: Question, observations: readonly Observation[]): boolean {
  const conditions = collectConditions(observations, question.end);
  // The text can only raise a suspicion about the tyres, which the question then confirms.
  conditions.delete("tiresSuspected");
  return question.answers.some(
    ({ observationId }) => observationId && conditions.has(observationId),
  );
}

/** Asks about both ends at once only when the answer matters at each. */
function selectQuestion(
  topic: QuestionTopic,
  questions: readonly Question[],
): Question | undefined {
  if (topic !== "sag") return questions[0];
  const [first, second] = questions.filter(({ end }) => end !== null);
  return (second && questions.find(({ end }) => end === null)) ?? first;
}

/** Returns the first unanswered question that has an answer which would change the advice. */
export function findNextQuestion(
  context: AdviceContext,
  observations: readonly Observation[],
  trials: readonly RatedTrial[],
): Question | undefined {
  if (countQuestions(context.messages) >= MAX_QUESTION_COUNT) return undefined;
  const conclusion = buildConclusion(context, observations, trials);

  function canChangeConclusion({ topic, answers, end }: Question): boolean {
    if (topic === "symptom") return true;
    return answers.some(({ observationId: id }) => {
      if (!id) return false;
      const alternative = buildConclusion(context, [...observations, { id, end }], trials);
      return summarizeConclusion(context, alternative) !== summarizeConclusion(context, conclusion);
    });
  }

  const unaskedQuestions = listQuestions(context).filter(
    ({ id, topic }) =>
      !context.messages.some(({ questionId }) => questionId === id || questionId === topic),
  );
  const topics: QuestionTopic[] =
    conclusion.kind === "service" ? ["fault"] : listQuestionTopics(context, observations);
  for (const topic of topics) {
    const question = selectQuestion(
      topic,
      unaskedQuestions
        .filter((candidate) => candidate.topic === topic && !isAnswered(candidate, observations))
        .filter(canChangeConclusion),
    );
    if (question) return question;
  }
  return undefined;
}
