import type { CandidateChange } from "../types.ts";

export const CORRECT_DEEP_SAG: CandidateChange = {
  type: "firmerSpring",
  when: ["sagDeep"],
  unless: ["refusesFirmerSpring"],
  stepSize: "maximum",
  reason: "With that much sag it starts too deep in its travel. Fix that before anything else.",
  // A spring that is 10% firmer needs about one more click of rebound damping.
  companion: {
    type: "slowerLsr",
    when: ["bottoming", "pogo", "bucking", "pedalBob"],
    unless: ["packing", "noPop", "brakeDive", "harshness", "soreHands", "reboundSlow"],
    stepSize: "minimum",
    reason: "A firmer spring pushes back faster, so the rebound slows to match.",
  },
};

export const KEEP_BOTTOMING_RESISTANCE: CandidateChange = {
  type: "moreProgression",
  when: ["needsSupport"],
  unless: ["travelUnused", "neverBottoms", "manySpacers"],
  reason: "More ramp at the end stops the softer spring from running through its travel.",
};

export const CORRECT_SHALLOW_SAG: CandidateChange = {
  type: "softerSpring",
  when: ["sagShallow"],
  unless: ["bottoming", "refusesSofterSpring"],
  stepSize: "maximum",
  reason: "With so little sag the spring is too firm for you. Fix that before anything else.",
  companion: KEEP_BOTTOMING_RESISTANCE,
};

export const OPEN_CLIMB_SWITCH: CandidateChange = {
  type: "openClimbSwitch",
  reason: "Your setup has the lever firmed up for climbing, which chokes it on the way down.",
};

/** What to rule out first when a component feels harsh. */
export const HARSHNESS_CAUSES: readonly CandidateChange[] = [
  OPEN_CLIMB_SWITCH,
  CORRECT_DEEP_SAG,
  CORRECT_SHALLOW_SAG,
  {
    type: "lessLsc",
    when: ["compressionClosed"],
    unless: ["bigHits"],
    reason: "With compression wound in, the damper passes bumps on instead of absorbing them.",
  },
  {
    type: "lessHsc",
    when: ["compressionClosed"],
    reason: "With compression wound in, the damper can’t open for a fast hit.",
  },
  {
    type: "fasterLsr",
    when: ["reboundSlow"],
    reason: "Rebound that slow keeps it down in the firm part of its travel.",
  },
];
