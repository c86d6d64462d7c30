import type { BikeRecords } from "../records/index.ts";
import type { Patch } from "../sync/index.ts";

/**
 * True for a user action that makes the purpose of notifications evident: adding a task, logging a
 * service, or logging a ride by hand while a task is tracked. Imports are left out, as they run at launch.
 */
export function shouldRequestPermission(
  patches: readonly Patch[],
  bikes: readonly BikeRecords[],
): boolean {
  const hasServiceItems = bikes.some(({ serviceItems }) =>
    serviceItems.some(({ removedAt }) => removedAt === null),
  );
  return (
    hasServiceItems &&
    patches.some((patch) => {
      if (patch.operation !== "create") return false;
      if (patch.type === "ride")
        return "source" in patch.fields && patch.fields.source === "manual";
      return patch.type === "serviceItem" || patch.type === "serviceLog";
    })
  );
}
