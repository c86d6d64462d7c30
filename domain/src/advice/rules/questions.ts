import type { RidingStyle, SuspensionKind } from "../../records/index.ts";
import { getTargetSagPercent } from "../../sag/index.ts";
import { listSymptomLabels } from "../../symptoms/index.ts";
import type { AdviceContext } from "../model.ts";
import {
  findComponent,
  getSelectedEnd,
  listInstalledEnds,
  listSelectedEnds,
} from "./observations.ts";
import { compilePhrases } from "./text/phrases.ts";
import type { ObservationId } from "./observation-ids.ts";
import type { QuestionTopic } from "./types.ts";

interface Answer {
  label: string;
  observationId?: ObservationId;
  /** The end that this answer describes, when the question is about both. */
  end?: SuspensionKind;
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

type QuestionContent = Omit<Question, "id">;

function createAnswer(label: string, observationId: ObservationId, pattern: RegExp): Answer {
  return { label, observationId, phrases: compilePhrases([pattern]) };
}

const FAULT_ANSWERS: readonly Answer[] = [
  createAnswer("None of these", "faultsExcluded", /^(no|nope|nah|nothing|all good)$|^none\b/),
  createAnswer("Leaking oil", "oilLeak", /oil|wet/),
  createAnswer("Losing air", "airLoss", /^(the )?air/),
  createAnswer("Knocking or play", "play", /play\b/),
  { label: "Creaking", observationId: "creak" },
  { label: "Squelching", observationId: "squelch" },
  createAnswer("Stuck down", "stuckDown", /stuck/),
  createAnswer("Dials do nothing", "noDamping", /^(the )?dial$/),
  createAnswer("It changed suddenly", "suddenChange", /sudden|overnight/),
];

const FIXED_QUESTIONS: readonly QuestionContent[] = [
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
      createAnswer("No, it stays up", "holdsHeight", /^(no|nope|nah|not)\b/),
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

const CORRECT_SAG_ANSWER = createAnswer(
  "About right",
  "sagCorrect",
  /right|correct|fine|ok|good|(spot|bang) on|more or less/,
);
const DEEP_SAG_ANSWER = createAnswer(
  "More than that",
  "sagDeep",
  /more(?! or less)|over|above|too much|deep|loads/,
);
const SHALLOW_SAG_ANSWER = createAnswer(
  "Less than that",
  "sagShallow",
  /(?<!more or )less|under|below|too little|not enough|hardly any/,
);

const BOTH_ENDS_SAG_ANSWERS: readonly Answer[] = [
  { ...CORRECT_SAG_ANSWER, label: "Both about right" },
  { label: "Fork has more", observationId: "sagDeep", end: "fork" },
  { label: "Fork has less", observationId: "sagShallow", end: "fork" },
  { label: "Shock has more", observationId: "sagDeep", end: "shock" },
  { label: "Shock has less", observationId: "sagShallow", end: "shock" },
  { ...DEEP_SAG_ANSWER, label: "Both have more" },
  { ...SHALLOW_SAG_ANSWER, label: "Both have less" },
];

const TRAVEL_ANSWERS = [
  createAnswer("About half", "travelUnused", /half|not much/),
  createAnswer("About three quarters", "travelUnused", /not (all|enough)/),
  createAnswer("Nearly all of it", "travelNearlyFull", /nearly|almost|most|not quite/),
  createAnswer("All of it", "travelFull", /all\b|full|everything|the lot|bottoms/),
];

function listComponentQuestions(end: SuspensionKind, style: RidingStyle): QuestionContent[] {
  return [
    {
      topic: "sag",
      end,
      text: `How much sag does the ${end} have? For your riding it should be about ${getTargetSagPercent(end, style)}%.`,
      answers: [CORRECT_SAG_ANSWER, DEEP_SAG_ANSWER, SHALLOW_SAG_ANSWER],
      figurePrefix: "sag",
    },
    {
      topic: "travel",
      end,
      text: `How much of the ${end}’s travel do you use on a normal ride?`,
      answers: TRAVEL_ANSWERS,
      figurePrefix: "using",
    },
  ];
}

function buildBothEndsSagQuestion(style: RidingStyle): QuestionContent {
  return {
    topic: "sag",
    end: null,
    text: `How much sag do you have? For your riding it should be about ${getTargetSagPercent("fork", style)}% at the fork and ${getTargetSagPercent("shock", style)}% at the shock.`,
    answers: BOTH_ENDS_SAG_ANSWERS,
    figurePrefix: "sag",
  };
}

function buildSymptomQuestion(context: AdviceContext): QuestionContent {
  return {
    topic: "symptom",
    end: null,
    text: "I don’t want to guess. Which of these is closest to what you feel?",
    answers: listSymptomLabels(getSelectedEnd(context)).map((label) => ({ label })),
  };
}

function buildFaultQuestion(context: AdviceContext): QuestionContent {
  const hasAirSpring = listSelectedEnds(context).some(
    (end) => findComponent(context, end)?.springType === "air",
  );
  return {
    topic: "fault",
    end: null,
    text: "Let’s rule out a fault. Have you noticed any of these?",
    answers: FAULT_ANSWERS.filter(
      ({ observationId }) => hasAirSpring || observationId !== "airLoss",
    ),
  };
}

/** Lists every question that the rules can ask about this bike. */
export function listQuestions(context: AdviceContext): Question[] {
  return [
    buildSymptomQuestion(context),
    buildFaultQuestion(context),
    ...FIXED_QUESTIONS,
    ...listInstalledEnds(context).flatMap((end) => listComponentQuestions(end, context.style)),
    buildBothEndsSagQuestion(context.style),
  ].map((question) => ({
    ...question,
    id: question.end ? `${question.topic}:${question.end}` : question.topic,
  }));
}
