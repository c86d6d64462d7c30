import { array, boolean, object, type InferType } from "yup";

import {
  createEnumSchema,
  createNumberSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from "./field-schemas.ts";
import { MAX_ADJUSTERS_PER_COMPONENT, NUMBER_LIMITS } from "./limits.ts";

export const COMPONENT_KINDS = ["fork", "shock", "dropper", "brakes", "drivetrain"] as const;
export type ComponentKind = (typeof COMPONENT_KINDS)[number];
export type SuspensionKind = Extract<ComponentKind, "fork" | "shock">;

/** What an adjuster does. A lone compression or rebound adjuster has the role lsc or lsr. */
export const ADJUSTER_ROLES = [
  "airPressure",
  "secondaryPressure",
  "springRate",
  "preload",
  "spacers",
  "rampControl",
  "lsc",
  "hsc",
  "lsr",
  "hsr",
  "hbo",
  "climbSwitch",
  "other",
] as const;
export type AdjusterRole = (typeof ADJUSTER_ROLES)[number];

const MAX_POSITION_COUNT = 12;
const MAX_PREVIOUS_SCALE_COUNT = 50;

const adjusterScaleSchema = object({
  unit: createEnumSchema(["clicks", "psi", "spacers", "lbs/in", "turns", "positions"]),
  min: createNumberSchema(NUMBER_LIMITS.adjusterValue),
  max: createNumberSchema(NUMBER_LIMITS.adjusterValue),
  /** The smallest change: 1 click, 1 psi, 25 lbs/in or 0.25 turns. */
  step: createNumberSchema({ min: 0.25, max: 50 }),
  /** A larger value is less damping when "from closed", and more damping, air or spacers otherwise. */
  direction: createEnumSchema(["from closed", "from open", "from center"]),
  /** For the unit "positions": the lever's labels, most open first. The value is an index. */
  positionLabels: array(nameSchema).max(MAX_POSITION_COUNT).defined().nullable(),
});
export type AdjusterScale = InferType<typeof adjusterScaleSchema>;

const adjusterSchema = adjusterScaleSchema
  .shape({
    /** Unique within a component. Setup values and changes refer to it. */
    name: nameSchema.min(1),
    role: createEnumSchema(ADJUSTER_ROLES),
    /** The scales that corrections replaced, oldest first. Older setups hold values on them. */
    previousScales: array(adjusterScaleSchema).max(MAX_PREVIOUS_SCALE_COUNT),
    /** A sentence for the user, such as "Outer blue dial, top of the right leg." */
    location: nameSchema.nullable(),
    /** True while neither a source nor the user has confirmed min and max. */
    isEstimate: boolean().defined(),
  })
  .test("range", "${path}.min must not exceed max", (adjuster) => adjuster.min <= adjuster.max);
export type Adjuster = InferType<typeof adjusterSchema>;

export const componentSchema = object({
  id: idSchema,
  bikeId: idSchema,
  kind: createEnumSchema(COMPONENT_KINDS),
  brand: nameSchema,
  model: nameSchema,
  year: createNumberSchema(NUMBER_LIMITS.year).integer().nullable(),
  damper: nameSchema.nullable(),
  /** Fork travel, or rear wheel travel for a shock. */
  travelMm: createNumberSchema(NUMBER_LIMITS.travelMm).integer().nullable(),
  strokeMm: createNumberSchema(NUMBER_LIMITS.strokeMm).nullable(),
  springType: createEnumSchema(["air", "coil"]).nullable(),
  adjusters: array(adjusterSchema).max(MAX_ADJUSTERS_PER_COMPONENT).defined(),
  /** Null for a component that came with the bike. */
  installedAt: timestampSchema.nullable(),
  /** Components are retired and never deleted, so that old setups and logs still resolve. */
  removedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Component = InferType<typeof componentSchema>;
