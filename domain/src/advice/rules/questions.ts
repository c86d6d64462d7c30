import type { SuspensionKind } from "../../records/index.ts";
import { getTargetSagPercent } from "../../sag/index.ts";
import { listSymptomLabels } from "../../symptoms/index.ts";
import type { AdviceContext } from "../model.ts";
import { listInstalledEnds, listSelectedEnds } from "./observations.ts";
import { compilePhrases } from "./text/phrases.ts";
import type { ObservationId, QuestionTopic } from "./types.ts";

interface Answer {
  label: string;
  observationId?: ObservationId;
  /** Typed replies that mean this answer only as a reply to this question. */
  phrases?: RegExp;
}

export interface Question {
  /** Stored in the message's questionId. */
  id: string;
  topic: QuestionTopic;
  /** The end that the answer describes. */
  end: SuspensionKind | null;
  text: string;
  answers: readonly Answer[];
  /** The word that gives a bare figure its meaning: "25%" is read as "sag 25%". */
  figurePrefix?: string;
}

function createAnswer(label: string, observationId: ObservationId, pattern: RegExp): Answer {
  return { label, observationId, phrases: compilePhrases([pattern]) };
}

const FIXED_QUESTIONS: readonly Omit<Question, "id">[] = [
  {
    topic: "fault",
    end: null,
    text: "Let’s rule out a fault. Have you noticed any of these?",
    answers: [
      createAnswer("None of these", "faultsExcluded", /^(no|nope|nah|nothing|all good)$|^none\b/),
      createAnswer("Leaking oil", "oilLeak", /oil|wet/),
      createAnswer("Losing air", "airLoss", /^(the )?air/),
      createAnswer("Knocking or play", "play", /play\b/),
      { label: "Creaking", observationId: "creak" },
      { label: "Squelching", observationId: "squelch" },
      createAnswer("Stuck down", "stuckDown", /stuck/),
      createAnswer("Dials do nothing", "noDamping", /^(the )?dial$/),
      createAnswer("It changed suddenly", "suddenChange", /sudden|overnight/),
    ],
  },
  {
    topic: "hitSequence",
    end: null,
    text: "Is it bad on the first hit, or does it build up over several?",
    answers: [
      { label: "On the first hit" },
      createAnswer("It builds up", "repeatedHits", /build|later|several|worse|after a/),
    ],
  },
  {
    topic: "dive",
    end: "fork",
    text: "Does the fork also dive under braking or on steeps?",
    answers: [
      createAnswer("Yes, it dives", "brakeDive", /^(yes|yeah|yep|yup|a bit|a little|sometimes)/),
      createAnswer("No, it stays up", "holdsHeight", /^(no|nope|nah|not really|never)\b/),
    ],
  },
  {
    topic: "pitchTerrain",
    end: null,
    text: "Where does it pitch you forward?",
    answers: [{ label: "On steeps" }, createAnswer("Off jumps", "jumps", /air\b|drops/)],
  },
  {
    topic: "tires",
    end: null,
    text: "Tyres can feel just like this. Are yours at your usual pressures?",
    answers: [
      createAnswer("Yes, checked", "tiresChecked", /^(yes|yeah|yep|yup)|fine|same|checked/),
      createAnswer("Higher than usual", "tiresSuspected", /hard|high|^no$|^nope/),
      createAnswer("Lower than usual", "tiresSuspected", /soft|low/),
    ],
  },
];

const SAG_ANSWERS = [
  createAnswer(
    "About right",
    "sagCorrect",
    /right|correct|fine|ok|good|(spot|bang) on|more or less/,
  ),
  createAnswer("More than that", "sagDeep", /more|over|above|too much|deep|loads/),
  createAnswer("Less than that", "sagShallow", /less|under|below|too little|not enough|hardly any/),
];

const TRAVEL_ANSWERS = [
  createAnswer("About half", "travelUnused", /half|not much/),
  createAnswer("About three quarters", "travelUnused", /not (all|enough)/),
  createAnswer("Nearly all of it", "travelNearlyFull", /nearly|almost|most|not quite/),
  createAnswer("All of it", "travelFull", /all\b|full|everything|the lot|bottoms/),
];

/** Lists every question that the rules can ask about this bike. */
export function listQuestions(context: AdviceContext): Question[] {
  const [selectedEnd = "both", secondEnd] = listSelectedEnds(context);
  const symptomQuestion: Omit<Question, "id"> = {
    topic: "symptom",
    end: null,
    text: "I don’t want to guess. Which of these is closest to what you feel?",
    answers: listSymptomLabels(secondEnd ? "both" : selectedEnd).map((label) => ({ label })),
  };
  const componentQuestions = listInstalledEnds(context).flatMap((end): Omit<Question, "id">[] => [
    {
      topic: "sag",
      end,
      text: `How much sag does the ${end} have? For your riding it should be about ${getTargetSagPercent(end, context.style)}%.`,
      answers: SAG_ANSWERS,
      figurePrefix: "sag",
    },
    {
      topic: "travel",
      end,
      text: `How much of the ${end}’s travel do you use on a normal ride?`,
      answers: TRAVEL_ANSWERS,
      figurePrefix: "using",
    },
  ]);
  return [symptomQuestion, ...FIXED_QUESTIONS, ...componentQuestions].map((question) => ({
    ...question,
    id: question.end ? `${question.topic}:${question.end}` : question.topic,
  }));
}
