import type { AdviceModel } from "@detent/domain/advice";
import { object, string } from "yup";

import { readOptionalEnvironment, urlSchema, type Environment } from "../environment.ts";
import { createLanguageModel } from "./language-model/language-model.ts";

const environmentSchema = object({
  LLM_BASE_URL: urlSchema.required().matches(/^https?:\/\//, "${path} must be an http(s) URL"),
  LLM_API_KEY: string().required(),
  LLM_MODEL: string().required(),
});

/** Returns null when no LLM_* variable is set, and throws when only some are. */
export function loadLanguageModel(environment: Environment): AdviceModel | null {
  const variables = readOptionalEnvironment(environmentSchema, environment);
  if (!variables) return null;
  return createLanguageModel({
    baseUrl: variables.LLM_BASE_URL,
    apiKey: variables.LLM_API_KEY,
    model: variables.LLM_MODEL,
  });
}
