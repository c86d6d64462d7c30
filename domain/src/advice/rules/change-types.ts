import type { ChangeDirection } from "../../adjusters/index.ts";
import type { AdjusterRole } from "../../records/index.ts";
import type { ObservationId } from "./observation-ids.ts";
import type { ChangeTypeId } from "./types.ts";

interface ChangeType {
  /** The change uses the first of these roles that the component has. */
  roles: readonly AdjusterRole[];
  direction: ChangeDirection;
  /** What the change makes worse, or contradicts, at the same end. */
  contraindications: readonly ObservationId[];
  tradeOff: string;
}

const SPRING_ROLES = ["airPressure", "springRate", "preload"] as const;
const PROGRESSION_ROLES = ["rampControl", "secondaryPressure", "spacers"] as const;
export const FAST_REBOUND = ["pogo", "kickback", "bucking"] as const;
export const LOW_SUPPORT = [
  "bottoming",
  "brakeDive",
  "wallow",
  "tooSoft",
  "pedalStrikes",
  "pitchedForward",
] as const;
const HARSHNESS = [
  "smallBumpHarshness",
  "bigHitHarshness",
  "squareEdgeKick",
  "soreHands",
  "coldWeather",
] as const;

export const CHANGE_TYPES: Record<ChangeTypeId, ChangeType> = {
  firmerSpring: {
    roles: SPRING_ROLES,
    direction: "increase",
    contraindications: ["sagShallow", "refusesFirmerSpring", "springRaised", "kickback"],
    tradeOff: "You’ll feel a little more of the small bumps.",
  },
  softerSpring: {
    roles: SPRING_ROLES,
    direction: "decrease",
    contraindications: [
      "sagDeep",
      "travelFull",
      "refusesSofterSpring",
      "springReduced",
      "givesWay",
      "sinks",
      "highPreload",
      "repeatedHits",
      "packing",
      "pedalBob",
      ...LOW_SUPPORT,
    ],
    tradeOff: "It will sit lower and bottom more easily.",
  },
  lessPreload: {
    roles: ["preload"],
    direction: "decrease",
    contraindications: ["sagDeep"],
    tradeOff: "It will sit lower. Keep enough preload to hold the spring snug.",
  },
  moreProgression: {
    roles: PROGRESSION_ROLES,
    direction: "increase",
    contraindications: [
      "travelUnused",
      "neverBottoms",
      "bigHitHarshness",
      "tooProgressive",
      "manySpacers",
    ],
    tradeOff: "The last of the travel will be harder to reach.",
  },
  lessProgression: {
    roles: PROGRESSION_ROLES,
    direction: "decrease",
    contraindications: ["travelFull", "bottoming", "fewSpacers"],
    tradeOff: "Watch for bottoming on your biggest hits.",
  },
  moreLsc: {
    roles: ["lsc"],
    direction: "increase",
    contraindications: HARSHNESS,
    tradeOff: "You may lose a little comfort and grip on small bumps.",
  },
  lessLsc: {
    roles: ["lsc"],
    direction: "decrease",
    contraindications: ["packing", "pedalBob", ...LOW_SUPPORT],
    tradeOff: "It will move more when you brake, pump and pedal.",
  },
  // A lone compression dial also shifts the damping on fast hits, so it substitutes for HSC.
  moreHsc: {
    roles: ["hsc", "lsc"],
    direction: "increase",
    contraindications: ["travelUnused", ...HARSHNESS],
    tradeOff: "Sharp hits may feel firmer.",
  },
  lessHsc: {
    roles: ["hsc", "lsc"],
    direction: "decrease",
    contraindications: ["bottoming"],
    tradeOff: "Watch for bottoming on drops.",
  },
  moreHbo: {
    roles: ["hbo"],
    direction: "increase",
    contraindications: ["travelUnused"],
    tradeOff: "You’ll see full travel less often.",
  },
  lessHbo: {
    roles: ["hbo"],
    direction: "decrease",
    contraindications: ["travelFull", "bottoming"],
    tradeOff: "A real bottom-out will be less cushioned.",
  },
  slowerLsr: {
    roles: ["lsr"],
    direction: "increase",
    contraindications: ["packing", "noPop", "coldWeather"],
    tradeOff: "Too slow and it packs down over repeated hits.",
  },
  fasterLsr: {
    roles: ["lsr"],
    direction: "decrease",
    contraindications: [...FAST_REBOUND, "reboundFast"],
    tradeOff: "Too fast and it starts to bounce, so roll your first jump with care.",
  },
  slowerHsr: {
    roles: ["hsr"],
    direction: "increase",
    contraindications: ["packing", "coldWeather"],
    tradeOff: "It may stay low through a run of big hits.",
  },
  fasterHsr: {
    roles: ["hsr"],
    direction: "decrease",
    contraindications: FAST_REBOUND,
    tradeOff: "It will push back harder off lips and landings.",
  },
  closeClimbSwitch: {
    roles: ["climbSwitch"],
    direction: "increase",
    contraindications: [],
    tradeOff: "Open it again before every descent.",
  },
  openClimbSwitch: {
    roles: ["climbSwitch"],
    direction: "decrease",
    contraindications: [],
    tradeOff: "It will bob more, so firm it up again for long climbs.",
  },
};
