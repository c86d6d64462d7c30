import type { Fault } from "../types.ts";
import { FAILURES } from "./failures.ts";
import { SUSPECTED_FAULTS } from "./suspected.ts";
import { WEAR_FAULTS } from "./wear.ts";

/** The most dangerous fault comes first. */
export const FAULTS: readonly Fault[] = [...FAILURES, ...WEAR_FAULTS, ...SUSPECTED_FAULTS];
