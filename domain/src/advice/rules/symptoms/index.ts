import type { Symptom } from "../types.ts";
import { FRONT_WASHOUT, LOW_GRIP, PITCHED_FORWARD } from "./balance.ts";
import { BUCKING, KICKBACK, POGO } from "./fast-rebound.ts";
import { SMALL_BUMP_HARSHNESS, SORE_HANDS, TOO_FIRM } from "./harshness.ts";
import { BIG_HIT_HARSHNESS, SQUARE_EDGE_KICK } from "./impacts.ts";
import { PEDAL_BOB, PEDAL_STRIKES } from "./pedaling.ts";
import { COLD_WEATHER, NO_POP, PACKING } from "./slow-rebound.ts";
import { BRAKE_DIVE, TOO_SOFT, WALLOW } from "./support.ts";
import { BOTTOMING, TOO_PROGRESSIVE, UNUSED_TRAVEL } from "./travel-use.ts";

/** In order of priority: what can cause a crash comes before comfort, and specific before vague. */
export const SYMPTOMS: readonly Symptom[] = [
  BUCKING,
  PACKING,
  COLD_WEATHER,
  BOTTOMING,
  KICKBACK,
  PEDAL_BOB,
  POGO,
  TOO_PROGRESSIVE,
  BRAKE_DIVE,
  PITCHED_FORWARD,
  FRONT_WASHOUT,
  PEDAL_STRIKES,
  WALLOW,
  SQUARE_EDGE_KICK,
  BIG_HIT_HARSHNESS,
  TOO_SOFT,
  SMALL_BUMP_HARSHNESS,
  SORE_HANDS,
  NO_POP,
  TOO_FIRM,
  UNUSED_TRAVEL,
  LOW_GRIP,
];
