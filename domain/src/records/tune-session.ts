import { array, boolean, object, type InferType } from "yup";

import {
  createEnumSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "./field-schemas.ts";
import { NUMBER_LIMITS, TEXT_LIMITS } from "./limits.ts";
import { adjusterReferenceSchema } from "./setup.ts";

export const TUNE_ENDS = ["fork", "shock", "both"] as const;
export type TuneEnd = (typeof TUNE_ENDS)[number];

const messageTextSchema = createTextSchema(TEXT_LIMITS.message);

const tuneMessageSchema = object({
  role: createEnumSchema(["user", "assistant"]),
  text: messageTextSchema,
  at: timestampSchema,
  /** Identifies a question of the rule-based model. Null on every other message. */
  questionId: nameSchema.nullable(),
  quickReplies: array(nameSchema).defined(),
});
export type TuneMessage = InferType<typeof tuneMessageSchema>;

const changeSchema = adjusterReferenceSchema.shape({
  from: createNumberSchema(NUMBER_LIMITS.adjusterValue),
  to: createNumberSchema(NUMBER_LIMITS.adjusterValue),
  reason: messageTextSchema,
  isAtLimit: boolean().defined(),
});
export type Change = InferType<typeof changeSchema>;

/** What the user reads beside the result. It has no pressure or weight figures, so it suits any units. */
const tuneConclusionSchema = object({
  kind: createEnumSchema(["changes", "service", "none"]),
  /** For "changes", what to feel for. Otherwise, the finding and what to do next. */
  text: messageTextSchema,
  tradeOff: messageTextSchema.nullable(),
  /** For "service", the component that needs a mechanic, when known. */
  componentId: idSchema.nullable(),
  /** Blocked changes that would otherwise have been proposed, each with the setup rated worse. */
  excludedChanges: array(adjusterReferenceSchema.shape({ setupId: idSchema })).defined(),
});
export type TuneConclusion = InferType<typeof tuneConclusionSchema>;

export const tuneSessionSchema = object({
  id: idSchema,
  bikeId: idSchema,
  /** The setup that `result` starts from. The proposal applies only while it is current. */
  baseSetupId: idSchema,
  symptom: messageTextSchema.min(1),
  end: createEnumSchema(TUNE_ENDS),
  /** The first message is the symptom. Questions and answers alternate after it. */
  messages: array(tuneMessageSchema).defined(),
  result: array(changeSchema).defined().nullable(),
  conclusion: tuneConclusionSchema.defined().nullable(),
  state: createEnumSchema(["asking", "proposed", "applied", "dismissed", "failed"]),
  adviceSource: createEnumSchema(["rules", "languageModel"]),
  createdAt: timestampSchema,
});
export type TuneSession = InferType<typeof tuneSessionSchema>;
export type AdviceSource = TuneSession["adviceSource"];
