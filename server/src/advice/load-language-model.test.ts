import { expect, it } from "vitest";

import { loadLanguageModel } from "./load-language-model.ts";

const ENVIRONMENT = {
  LLM_BASE_URL: "https://llm.invalid/v1",
  LLM_API_KEY: "key",
  LLM_MODEL: "model",
};

it("returns null when no LLM_* variable is set", () => {
  expect(loadLanguageModel({})).toBeNull();
});

it.each([
  ["LLM_MODEL", undefined],
  ["LLM_BASE_URL", "llm.invalid"],
])("names %s when it is %s", (name, value) => {
  expect(() => loadLanguageModel({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
