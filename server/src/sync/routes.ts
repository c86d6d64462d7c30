import { ApiError } from "@detent/domain/api";
import { createEnumSchema, idSchema, RECORD_TYPES, timestampSchema } from "@detent/domain/records";
import { SYNC_LIMITS, syncEndpoint, type Patch } from "@detent/domain/sync";
import { array, mixed, number, object } from "yup";

import type { AppDependencies } from "../dependencies.ts";
import type { Router } from "../http/router.ts";
import { applyMutations } from "./apply-mutations.ts";
import { readChangePage } from "./read-changes.ts";

const patchEnvelopeSchema = object({
  operation: createEnumSchema(["create", "update", "delete"]),
  type: createEnumSchema(RECORD_TYPES),
  id: idSchema,
  fields: object().when("operation", { is: "delete", otherwise: (schema) => schema.defined() }),
});

/** The fields are validated for each mutation, so that one invalid mutation cannot block a queue. */
function hasPatchEnvelope(value: unknown): value is Patch {
  return patchEnvelopeSchema.isValidSync(value, { strict: true });
}

const patchSchema = mixed(hasPatchEnvelope)
  .typeError("${path} must have a valid operation, type, id and fields")
  .defined();

const syncRequestSchema = object({
  cursor: number().integer().min(0).max(Number.MAX_SAFE_INTEGER).defined(),
  mutations: array(
    object({
      id: idSchema,
      editedAt: timestampSchema,
      patches: array(patchSchema).max(SYNC_LIMITS.patchesPerRequest).defined(),
    }),
  )
    .max(SYNC_LIMITS.patchesPerRequest)
    .defined(),
});

export function addSyncRoutes(router: Router, { database, getNow }: AppDependencies): void {
  router.addUserEndpoint(syncEndpoint, syncRequestSchema, async ({ userId, body }) => {
    const patchCount = body.mutations.flatMap(({ patches }) => patches).length;
    if (patchCount > SYNC_LIMITS.patchesPerRequest) {
      const message = `mutations must have at most ${SYNC_LIMITS.patchesPerRequest} patches, received ${patchCount}`;
      throw new ApiError("invalid_request", message, "mutations");
    }
    const rejections = await applyMutations(database, userId, body.mutations, getNow());
    return { rejections, ...(await readChangePage(database, userId, body.cursor)) };
  });
}
