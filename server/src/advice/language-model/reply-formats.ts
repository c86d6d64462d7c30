import { array, number, object, string, type InferType, type Schema } from "yup";

/** `jsonSchema` constrains the model. `schema` validates its reply, because some providers ignore the first. */
export interface ReplyFormat<Reply> {
  name: string;
  jsonSchema: Record<string, unknown>;
  schema: Schema<Reply>;
}

const ADVICE_KINDS = ["question", "changes", "service", "none"] as const;
const COMPONENT_PROPERTY = { type: "string", enum: ["fork", "shock"] };

/** Strict mode requires every property and forbids others. Some providers also reject bounds. */
function createObjectJsonSchema(properties: Record<string, unknown>) {
  return {
    type: "object",
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

const tuneReplySchema = object({
  kind: string().oneOf(ADVICE_KINDS).required(),
  text: string().defined(),
  quickReplies: array(string().defined()).required(),
  changes: array(
    object({
      component: string().required(),
      adjuster: string().required(),
      to: number().required(),
      reason: string().defined(),
    }),
  ).required(),
  tradeOff: string().nullable().defined(),
  component: string().nullable().defined(),
});
export type TuneReply = InferType<typeof tuneReplySchema>;

export const TUNE_REPLY_FORMAT: ReplyFormat<TuneReply> = {
  name: "tune_advice",
  schema: tuneReplySchema,
  jsonSchema: createObjectJsonSchema({
    kind: { type: "string", enum: ADVICE_KINDS },
    text: { type: "string" },
    quickReplies: { type: "array", items: { type: "string" } },
    changes: {
      type: "array",
      items: createObjectJsonSchema({
        component: COMPONENT_PROPERTY,
        adjuster: { type: "string" },
        to: { type: "number" },
        reason: { type: "string" },
      }),
    },
    tradeOff: { type: ["string", "null"] },
    component: { anyOf: [COMPONENT_PROPERTY, { type: "null" }] },
  }),
};

const baselineReplySchema = object({
  values: array(
    object({
      component: string().required(),
      adjuster: string().required(),
      value: number().required(),
    }),
  ).required(),
});

export const BASELINE_REPLY_FORMAT: ReplyFormat<InferType<typeof baselineReplySchema>> = {
  name: "baseline_setup",
  schema: baselineReplySchema,
  jsonSchema: createObjectJsonSchema({
    values: {
      type: "array",
      items: createObjectJsonSchema({
        component: COMPONENT_PROPERTY,
        adjuster: { type: "string" },
        value: { type: "number" },
      }),
    },
  }),
};
