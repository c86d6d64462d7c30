import type { Fault } from "../types.ts";
import { FAILURES } from "./failures.ts";
import { WEAR_FAULTS } from "./wear.ts";

/** The most dangerous fault comes first. */
export const FAULTS: readonly Fault[] = [...FAILURES, ...WEAR_FAULTS];
