import type { Fact } from "../types.ts";
import { FEEL_FACTS } from "./feel.ts";
import { HINT_FACTS } from "./hints.ts";
import { SETTING_FACTS } from "./settings.ts";
import { WARNING_SIGN_FACTS } from "./warning-signs.ts";

export { BIKE_FACTS } from "./bike.ts";

/** Facts that hold at the end which their clause names. */
export const COMPONENT_FACTS: readonly Fact[] = [
  ...FEEL_FACTS,
  ...SETTING_FACTS,
  ...HINT_FACTS,
  ...WARNING_SIGN_FACTS,
];
