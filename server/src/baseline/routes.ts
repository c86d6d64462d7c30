import { ApiError, baselineEndpoint, type BaselineRequest } from "@detent/domain/api";
import { validateBaseline } from "@detent/domain/baseline";
import {
  createEnumSchema,
  createNumberSchema,
  idSchema,
  listInstalledSuspension,
  NUMBER_LIMITS,
  RIDING_STYLES,
  TERRAINS,
  type Component,
} from "@detent/domain/records";
import { eq } from "drizzle-orm";
import { object } from "yup";

import { callModelWithDeadline } from "../advice/call-model.ts";
import { selectAdviceModel } from "../advice/select-model.ts";
import type { Database } from "../db/database.ts";
import { components as componentsTable } from "../db/tables/bikes.ts";
import type { AppDependencies } from "../dependencies.ts";
import { consumeRateLimit } from "../http/rate-limits.ts";
import type { Router } from "../http/router.ts";
import { getRecord, listRecords } from "../records/read-records.ts";

const baselineRequestSchema = object({
  bikeId: idSchema,
  componentId: idSchema.nullable(),
  riderWeightKg: createNumberSchema(NUMBER_LIMITS.riderWeightKg),
  style: createEnumSchema(RIDING_STYLES),
  terrain: createEnumSchema(TERRAINS),
});

async function readRequestedComponents(
  database: Database,
  userId: string,
  { bikeId, componentId }: BaselineRequest,
): Promise<Component[]> {
  await getRecord(database, userId, "bike", bikeId);
  const components = listInstalledSuspension(
    await listRecords(database, userId, "component", eq(componentsTable.bikeId, bikeId)),
  ).filter(({ id }) => componentId === null || id === componentId);
  if (components.length > 0) return components;

  const field = componentId === null ? "bikeId" : "componentId";
  throw new ApiError("invalid_request", `${field} matches no installed fork or shock`, field);
}

export function addBaselineRoutes(router: Router, dependencies: AppDependencies): void {
  const { database, languageModel } = dependencies;

  router.addUserEndpoint(baselineEndpoint, baselineRequestSchema, async ({ userId, body }) => {
    await consumeRateLimit(dependencies, "advicePerUser", userId);
    const components = await readRequestedComponents(database, userId, body);
    const user = await getRecord(database, userId, "user", userId);
    const model = selectAdviceModel(languageModel, user);

    const { riderWeightKg, style, terrain } = body;
    const context = { riderWeightKg, style, terrain, components };
    const values = await callModelWithDeadline(dependencies, (signal) =>
      model.generateBaseline(context, { signal }),
    );
    if (!values) throw new ApiError("advice_failed", "the model failed or missed the deadline");
    return { baselines: validateBaseline(context, values), adviceSource: model.source };
  });
}
