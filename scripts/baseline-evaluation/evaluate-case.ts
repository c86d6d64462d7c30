import type { AdviceModel } from "@detent/domain/advice";
import { ADVICE_TIMEOUT_MS } from "@detent/domain/api";
import { validateBaseline, type BaselineContext } from "@detent/domain/baseline";
import { buildAdjusters } from "@detent/domain/catalog";
import {
  createEnumSchema,
  createNumberSchema,
  nameSchema,
  NUMBER_LIMITS,
  RIDING_STYLES,
  type Component,
} from "@detent/domain/records";
import { findSetupValue } from "@detent/domain/setup";
import { randomUUID } from "node:crypto";
import { mixed, object, type InferType } from "yup";

export const baselineCaseSchema = object({
  id: mixed<string | number>().required(),
  brand: nameSchema,
  model: nameSchema,
  year: createNumberSchema(NUMBER_LIMITS.year).integer().nullable().default(null),
  travelMm: createNumberSchema(NUMBER_LIMITS.travelMm).nullable().default(null),
  riderWeightKg: createNumberSchema(NUMBER_LIMITS.riderWeightKg),
  style: createEnumSchema(RIDING_STYLES).lowercase().nullable().default(null),
  expectedPsi: createNumberSchema(NUMBER_LIMITS.adjusterValue).positive().nullable().default(null),
});
export type BaselineCase = InferType<typeof baselineCaseSchema>;

export interface BaselineOutput {
  id: BaselineCase["id"];
  /** Null for a coil fork. */
  pressurePsi: number | null;
  isEstimate: boolean;
}

function buildFork({ brand, model, year, travelMm }: BaselineCase): Component {
  const details = { kind: "fork", brand, model, year, travelMm, damper: null } as const;
  const adjusters = buildAdjusters(details);
  return {
    ...details,
    id: randomUUID(),
    bikeId: randomUUID(),
    strokeMm: null,
    springType: adjusters.some(({ role }) => role === "springRate") ? "coil" : "air",
    adjusters,
    installedAt: null,
    removedAt: null,
    createdAt: new Date().toISOString(),
  };
}

export async function evaluateBaselineCase(
  model: AdviceModel,
  baselineCase: BaselineCase,
): Promise<BaselineOutput> {
  const fork = buildFork(baselineCase);
  const context: BaselineContext = {
    riderWeightKg: baselineCase.riderWeightKg,
    style: baselineCase.style ?? "trail",
    terrain: "mixed",
    components: [fork],
  };

  const modelValues = await model.generateBaseline(context, {
    signal: AbortSignal.timeout(ADVICE_TIMEOUT_MS),
  });
  const baselines = validateBaseline(context, modelValues);
  const values = baselines.flatMap((baseline) => baseline.values);
  return {
    id: baselineCase.id,
    pressurePsi: findSetupValue(values, fork.id, "Air pressure") ?? null,
    isEstimate: baselines.some(({ isEstimate }) => isEstimate),
  };
}
