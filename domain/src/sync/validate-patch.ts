import { ApiError, validateInput } from "../api/index.ts";
import { hasActiveSubscription, INTEGRATION_IDS, type User } from "../records/index.ts";
import type { Patch } from "./patches.ts";
import { DEVICE_WRITE_POLICIES } from "./write-policy.ts";

function requiresSubscription(patch: Patch): boolean {
  if (patch.operation === "delete") return false;
  const { fields } = patch;
  return (
    (patch.type === "ride" && "source" in fields && fields.source === "health") ||
    ("connected" in fields && fields.connected === true)
  );
}

/** Throws an ApiError unless `user` may write `patch` from a device and its fields are valid. */
export function validatePatch(patch: Patch, user: User, now: Date): void {
  const policy = DEVICE_WRITE_POLICIES[patch.type];
  const createForbiddenError = () =>
    new ApiError("forbidden_write", `a device cannot ${patch.operation} ${patch.type} ${patch.id}`);

  if (patch.operation === "delete") {
    if (!policy.isDeletable) throw createForbiddenError();
    return;
  }

  const schema = policy[patch.operation];
  const isServerIntegration = patch.type === "integration" && patch.id !== INTEGRATION_IDS.health;
  if (!schema || isServerIntegration) throw createForbiddenError();

  const forbiddenField = Object.keys(patch.fields).find(
    (name) => !Object.hasOwn(schema.fields, name),
  );
  if (forbiddenField !== undefined) {
    throw new ApiError(
      "forbidden_write",
      `a device cannot write this field of ${patch.type}`,
      forbiddenField,
    );
  }
  validateInput(schema, patch.fields);
  if (patch.operation === "create" && patch.fields.id !== patch.id) {
    throw new ApiError("invalid_request", `fields.id must equal the patch id ${patch.id}`, "id");
  }
  if (requiresSubscription(patch) && !hasActiveSubscription(user, now)) {
    throw new ApiError("subscription_required", "ride import requires an active subscription");
  }
}
