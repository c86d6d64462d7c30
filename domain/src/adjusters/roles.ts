import type { Adjuster, AdjusterRole } from "../records/index.ts";

export type AdjusterGroup = "spring" | "compression" | "rebound";

interface AdjusterRoleDetails {
  group: AdjusterGroup;
  title: string;
  /** The plain-language meaning of the title. */
  explanation: string;
  /** The effect of more, and of less, damping or spring. */
  effects: { increase: string; decrease: string };
}

const FIRMNESS = { increase: "firmer", decrease: "softer" };
const RETURN_SPEED = { increase: "slower", decrease: "faster" };
const PROGRESSION = { increase: "harder to bottom", decrease: "easier to use full travel" };

export const ADJUSTER_ROLE_DETAILS: Record<AdjusterRole, AdjusterRoleDetails> = {
  airPressure: {
    group: "spring",
    title: "Air pressure",
    explanation: "The spring that holds you up",
    effects: FIRMNESS,
  },
  secondaryPressure: {
    group: "spring",
    title: "Second air chamber",
    explanation: "Support deeper in the travel",
    effects: PROGRESSION,
  },
  springRate: {
    group: "spring",
    title: "Spring rate",
    explanation: "How stiff the coil is",
    effects: FIRMNESS,
  },
  preload: {
    group: "spring",
    title: "Preload",
    explanation: "How high the coil holds you",
    effects: { increase: "less sag", decrease: "more sag" },
  },
  spacers: {
    group: "spring",
    title: "Volume spacers",
    explanation: "How hard the last part of the travel is to reach",
    effects: PROGRESSION,
  },
  rampControl: {
    group: "spring",
    title: "Ramp control",
    explanation: "How hard the last part of the travel is to reach",
    effects: PROGRESSION,
  },
  lsc: {
    group: "compression",
    title: "Low-speed compression",
    explanation: "Support when you brake, corner and pedal",
    effects: FIRMNESS,
  },
  hsc: {
    group: "compression",
    title: "High-speed compression",
    explanation: "How it takes sharp hits and landings",
    effects: FIRMNESS,
  },
  lsr: {
    group: "rebound",
    title: "Low-speed rebound",
    explanation: "How fast it returns after most bumps",
    effects: RETURN_SPEED,
  },
  hsr: {
    group: "rebound",
    title: "High-speed rebound",
    explanation: "How fast it returns from deep in the travel",
    effects: RETURN_SPEED,
  },
  hbo: {
    group: "compression",
    title: "Hydraulic bottom-out",
    explanation: "The cushion at the very end of the travel",
    effects: PROGRESSION,
  },
  climbSwitch: {
    group: "compression",
    title: "Climb switch",
    explanation: "Firms it up for pedalling",
    effects: FIRMNESS,
  },
  other: {
    group: "spring",
    title: "Other adjuster",
    explanation: "See the maker’s manual",
    effects: { increase: "more", decrease: "less" },
  },
};

/** True for the air pressure and for a coil's spring rate. */
export function isMainSpring({ role }: Adjuster): boolean {
  return role === "airPressure" || role === "springRate";
}
