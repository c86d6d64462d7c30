import type { AdviceModel } from "@detent/domain/advice";

import type { Environment } from "../environment.ts";

export function loadLanguageModel(environment: Environment): AdviceModel | null {
  return null;
}
