import { TUNE_ENDS, type AdjusterRole, type SuspensionKind } from "@detent/domain/records";
import { array, mixed, number, object, string, type InferType } from "yup";

/** The name that cases use for each adjuster role. */
export const CASE_ADJUSTER_NAMES: Record<AdjusterRole, string> = {
  airPressure: "pressure",
  springRate: "springRate",
  preload: "preload",
  spacers: "spacers",
  // Cases have one name for every means of progression, and count a climb switch as LSC.
  secondaryPressure: "spacers",
  rampControl: "spacers",
  climbSwitch: "LSC",
  lsc: "LSC",
  hsc: "HSC",
  lsr: "LSR",
  hsr: "HSR",
  hbo: "HBO",
  other: "other",
};

/** Facts and settings have no fixed keys, and a value may be prose. */
export type CaseValues = Partial<Record<string, unknown>>;
const valuesSchema = mixed((value): value is CaseValues => typeof value === "object").nullable();

const componentSchema = object({
  brand: string().nullable(),
  model: string().nullable(),
  year: number().nullable(),
  damper: string().nullable(),
  travelMm: number().nullable(),
  strokeMm: number().nullable(),
  springType: string<"air" | "coil">().oneOf(["air", "coil"]).nullable(),
}).nullable();

const changeSchema = object({
  end: string().required(),
  adjuster: string().required(),
  direction: string().required(),
});
export type CaseChange = InferType<typeof changeSchema>;

export const tuneCaseSchema = object({
  id: string().required(),
  riderText: string().required(),
  end: string().oneOf(TUNE_ENDS).nullable(),
  riderWeightKg: number().nullable(),
  fork: componentSchema,
  shock: componentSchema,
  currentSettings: object({ fork: valuesSchema, shock: valuesSchema }).nullable(),
  facts: valuesSchema,
  expectedKind: string()
    .oneOf(["changes", "service", "clarify"] as const)
    .nullable(),
  acceptableChanges: array(changeSchema).nullable(),
  harmfulChanges: array(changeSchema).nullable(),
});
export type TuneCase = InferType<typeof tuneCaseSchema>;

/** A case without its labels, which only the scores may read. */
export type TuneCaseInput = Omit<TuneCase, "expectedKind" | "acceptableChanges" | "harmfulChanges">;

export function listCaseEnds(facts: TuneCase["facts"]): SuspensionKind[] {
  return facts?.bikeType === "hardtail" ? ["fork"] : ["fork", "shock"];
}
